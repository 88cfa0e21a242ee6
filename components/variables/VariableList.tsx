import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SheetFrame, useSheetLayout } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useOpenSliderPad } from '@/src/context/SliderPadContext';
import { useStores } from '@/src/context/StoresContext';
import { useUndoableDeletion } from '@/src/context/useUndoableDeletion';
import { useKnownVariables } from '@/src/context/useVariables';
import { useActiveWorkspaceId, useWorkspaceActions } from '@/src/context/useWorkspace';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { parseSymbolId } from '@/src/services/editor/symbols';
import { mergeMemory } from '@/src/services/memory/memory';
import { updateStore } from '@/src/services/storage/updateStore';
import { SPACING } from '@/src/services/theme/tokens';
import { listSliders, type Variable } from '@/src/services/variables/variable';

import { VariableRow } from './VariableRow';

interface Deletion {
  readonly symbolId: string;
  readonly restore: () => void;
}

/** Enough rows to fill a phone's screen, so that the sheet opens at its final height. */
const INITIAL_CELL_COUNT = 15;

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 2;

function describeDeletions(deletions: readonly Deletion[]): string {
  return `Deleted ${deletions.map(({ symbolId }) => formatSymbolId(symbolId)).join(', ')}`;
}

function undoDeletions(deletions: readonly Deletion[]): void {
  deletions.forEach(({ restore }) => restore());
}

/** A sheet of every variable and stored value. `onClose` is called once one is inserted or opened. */
export function VariableList({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { workspaceVariables, storedVariables } = useKnownVariables();
  const workspaceId = useActiveWorkspaceId();
  const actions = useWorkspaceActions();
  const { memory } = useStores();
  const openSliderPad = useOpenSliderPad();
  const { contentStyle } = useSheetLayout();
  const offerUndo = useUndoableDeletion(describeDeletions, undoDeletions);

  function insertLetter({ symbolId }: Variable): void {
    if (actions.insertNodes([parseSymbolId(symbolId)])) onClose();
  }

  function editVariable(variable: Variable): void {
    const { symbolId } = variable;
    if (listSliders([variable]).length > 0) return openSliderPad({ symbolId, field: 'value' });
    actions.editFormula(symbolId);
    return onClose();
  }

  function deleteVariable(variable: Variable): void {
    actions.deleteVariable(variable.symbolId);
    const restore = (): void => {
      actions.selectWorkspace(workspaceId);
      actions.setVariables([variable]);
    };
    offerUndo({ symbolId: variable.symbolId, restore });
  }

  function deleteStoredValue({ symbolId }: Variable): void {
    const [deletedValues, keptValues] = partition(memory.getState(), { name: symbolId });
    updateStore(memory, () => keptValues);
    const restore = (): void => updateStore(memory, (values) => mergeMemory(deletedValues, values));
    offerUndo({ symbolId, restore });
  }

  const sections = [
    { key: 'workspace', data: workspaceVariables, onEdit: editVariable, onDelete: deleteVariable },
    { key: 'memory', data: storedVariables, onDelete: deleteStoredValue },
  ].filter(({ data }) => data.length > 0);
  const footer =
    sections.length > 0 ? (
      <AppText size="caption" color="secondaryText" style={styles.footnote}>
        Tap to insert. Swipe left to delete.
      </AppText>
    ) : (
      <EmptyState
        icon="variable"
        title="No variables yet"
        message="Type a number or a formula, then tap Name on the Var page."
      />
    );
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetSectionList
        sections={sections}
        keyExtractor={({ symbolId }) => symbolId}
        renderSectionHeader={({ section }) =>
          section.key === 'memory' ? <SectionHeader title="Memory" /> : null
        }
        renderItem={({ item, section: { onEdit, onDelete } }) => (
          <VariableRow
            variable={item}
            onInsert={insertLetter}
            onEdit={onEdit}
            onDelete={onDelete}
          />
        )}
        ListHeaderComponent={<SheetHeader title="Variables" onClose={onClose} />}
        ListFooterComponent={footer}
        contentContainerStyle={contentStyle}
        initialNumToRender={INITIAL_CELL_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
