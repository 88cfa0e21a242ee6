import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useHistory, useHistoryActions } from '@/src/context/useHistory';
import { isNamedEntry } from '@/src/services/history/history';

/** Clears the history after a confirmation. Hidden while there is nothing to clear. */
export function ClearHistoryButton(): ReactNode {
  const history = useHistory();
  const { clearHistory } = useHistoryActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmClear(): void {
    clearHistory();
    setIsDialogOpen(false);
  }

  if (history.every(isNamedEntry)) return null;
  return (
    <>
      <Button label="Clear all" variant="destructive" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          title="Clear all history?"
          message="This can’t be undone. Pinned calculations, workspaces and stored values are kept."
          actions={[{ label: 'Clear history', variant: 'destructive', onPress: confirmClear }]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
