import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AngleUnitChip, SDefinitionChip } from '@/components/settings/SettingChips';
import { ParameterName } from '@/components/sliders/ParameterName';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBackButton } from '@/components/ui/useBackButton';
import { useCalculationActions, useCalculationSelector } from '@/src/context/CalculationContext';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { useActiveWorkspace, useWorkspaceActions } from '@/src/context/useWorkspace';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { listVariables } from '@/src/services/expression/treeQueries';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

function UndoButtons(): ReactNode {
  const { undoEdit, redoEdit } = useWorkspaceActions();
  const canUndo = useActiveWorkspace((workspace) => workspace.undoStack.length > 0);
  const canRedo = useActiveWorkspace((workspace) => workspace.redoStack.length > 0);
  return (
    <>
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
    </>
  );
}

export const ExpressionToolbar = memo(function ExpressionToolbar({
  onOpenExport,
}: {
  readonly onOpenExport: () => void;
}): ReactNode {
  const { submitExpression } = useCalculationActions();
  const hasPlot = useCalculationSelector(({ evaluation }) => evaluation.status === 'plot');
  const usesS = useCalculationSelector(
    ({ evaluation }) => evaluation.status === 'plot' && listVariables(evaluation.tree).has('s'),
  );
  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>
        <AngleUnitChip />
        {usesS && <SDefinitionChip />}
      </View>
      <UndoButtons />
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
});

/** The heading "C =" over an open formula. */
export function FormulaToolbar({ symbolId }: { readonly symbolId: string }): ReactNode {
  const { closeFormula } = useWorkspaceActions();
  const label = `Formula of ${formatSymbolId(symbolId)}`;
  useBackButton(closeFormula);
  useDoubleTapGuard();
  useAnnouncement(label);
  return (
    <View style={[styles.toolbar, styles.formulaToolbar]}>
      <View accessible role="heading" aria-label={label} style={styles.leading}>
        <ParameterName symbolId={symbolId} fontSize={22} />
        <AppText size="title" isControlLabel>
          =
        </AppText>
      </View>
      <UndoButtons />
      <Button label="Done" isCompact onPress={closeFormula} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  formulaToolbar: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: KEY_GAP },
});
