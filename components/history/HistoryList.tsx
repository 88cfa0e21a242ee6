import { type ReactNode, useCallback, useState } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { StoredList } from '@/components/lists/StoredList';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/src/context/StoresContext';
import { useDeleteHistoryEntry, useHistory } from '@/src/context/useHistory';
import { useActiveWorkspace } from '@/src/context/useWorkspace';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import type { HistoryEntry } from '@/src/services/history/history';
import { formatSectionTitle, groupHistory } from '@/src/services/history/historySections';
import { listReplacedFormulaIds } from '@/src/services/variables/variable';

import { HistoryRow } from './HistoryRow';
import { NameEntryDialog } from './NameEntryDialog';
import { useLoadEntry } from './useLoadEntry';

/** An entry whose loading waits for consent to replace the formulas of `symbolIds`. */
interface PendingLoad {
  readonly entry: HistoryEntry;
  readonly symbolIds: readonly string[];
}

export function HistoryList(): ReactNode {
  const store = useStores().history;
  const history = useHistory();
  const variables = useActiveWorkspace((workspace) => workspace.variables);
  const deleteEntry = useDeleteHistoryEntry();
  const loadEntry = useLoadEntry();
  const [entryToName, setEntryToName] = useState<HistoryEntry | null>(null);
  const [pendingLoad, setPendingLoad] = useState<PendingLoad | null>(null);

  const requestLoad = useCallback(
    (entry: HistoryEntry) => {
      const symbolIds = listReplacedFormulaIds(variables, entry.variables);
      if (symbolIds.length > 0) setPendingLoad({ entry, symbolIds });
      else loadEntry(entry);
    },
    [variables, loadEntry],
  );

  function confirmLoad(entry: HistoryEntry): void {
    setPendingLoad(null);
    loadEntry(entry);
  }

  return (
    <StoredList
      store={store}
      name="your history"
      emptyState={
        <EmptyState
          icon="history"
          title="No calculations yet"
          message="Press = or open a plot, and the calculation is kept here."
        />
      }
    >
      <GroupedList
        sections={groupHistory(history)}
        formatTitle={(entry) => formatSectionTitle(entry, new Date())}
        getKey={(entry) => entry.id}
        renderRow={(entry) => (
          <HistoryRow
            entry={entry}
            onLoad={requestLoad}
            onName={setEntryToName}
            onDelete={deleteEntry}
          />
        )}
        footnote="Tap a calculation to load it, or its pin to name and keep it. Swipe left to delete it."
      />
      {entryToName && <NameEntryDialog entry={entryToName} onClose={() => setEntryToName(null)} />}
      {pendingLoad && (
        <Dialog
          title={`Replace ${pendingLoad.symbolIds.map(formatSymbolId).join(', ')}?`}
          message={`This calculation would replace ${pendingLoad.symbolIds.length === 1 ? 'a formula' : 'formulas'} of this workspace. To keep both, load it into another workspace.`}
          actions={[
            {
              label: 'Replace',
              variant: 'destructive',
              onPress: () => confirmLoad(pendingLoad.entry),
            },
          ]}
          onDismiss={() => setPendingLoad(null)}
        />
      )}
    </StoredList>
  );
}
