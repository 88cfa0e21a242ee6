import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useHistory, useHistoryActions } from '@/src/context/useHistory';

/** Clears the history after a confirmation. Hidden while the history is empty. */
export function ClearHistoryButton(): ReactNode {
  const hasEntries = useHistory().length > 0;
  const { clearHistory } = useHistoryActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmClear(): void {
    clearHistory();
    setIsDialogOpen(false);
  }

  if (!hasEntries) return null;
  return (
    <>
      <Button label="Clear all" variant="destructive" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          title="Clear all history?"
          message="This can’t be undone. Workspaces and stored values are kept."
          actions={[{ label: 'Clear history', variant: 'destructive', onPress: confirmClear }]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
