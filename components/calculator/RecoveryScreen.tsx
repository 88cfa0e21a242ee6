import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWorkspaceActions } from '@/src/context/useWorkspace';

/** Replaces the app after a render error. Clearing escapes an error that stored input repeats. */
export function RecoveryScreen({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { loadExpression } = useWorkspaceActions();

  function clearAndRetry(): void {
    loadExpression([], []);
    onRetry();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your work is saved. If this happens again, clear the current expression. Undo brings it back."
      >
        <Button label="Try again" onPress={onRetry} />
        <Button label="Clear the expression" variant="plain" onPress={clearAndRetry} />
      </EmptyState>
    </Screen>
  );
}
