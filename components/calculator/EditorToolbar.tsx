import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useCalculation, useCalculationActions } from '@/src/context/CalculationContext';
import { useActiveWorkspace, useWorkspaceActions } from '@/src/context/useWorkspace';
import { listVariables } from '@/src/services/expression/treeQueries';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

import { AngleUnitChip, SDefinitionChip } from '../settings/SettingChips';

export function EditorToolbar({ onOpenExport }: { readonly onOpenExport: () => void }): ReactNode {
  const { evaluation } = useCalculation();
  const { submitExpression } = useCalculationActions();
  const { undoEdit, redoEdit } = useWorkspaceActions();
  const canUndo = useActiveWorkspace((workspace) => workspace.undoStack.length > 0);
  const canRedo = useActiveWorkspace((workspace) => workspace.redoStack.length > 0);
  const hasPlot = evaluation.status === 'plot';

  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <AngleUnitChip />
        {hasPlot && listVariables(evaluation.tree).has('s') && <SDefinitionChip />}
      </View>
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
      <IconButton
        icon="chart-bell-curve-cumulative"
        label="Open plot"
        color={hasPlot ? 'accent' : 'secondaryText'}
        isDisabled={!hasPlot}
        onPress={submitExpression}
      />
      <IconButton icon="export-variant" label="Export" onPress={onOpenExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  chips: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
});
