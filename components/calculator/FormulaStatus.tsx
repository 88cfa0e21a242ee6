import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { ResultError } from '@/components/result/ResultMessage';
import { AppText } from '@/components/ui/AppText';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useCalculationSelector } from '@/src/context/CalculationContext';
import { useFormulaError } from '@/src/context/useVariables';
import {
  useActiveWorkspace,
  useActiveWorkspaceId,
  useUsedVariables,
} from '@/src/context/useWorkspace';
import { SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { formatShortValue } from '@/src/services/variables/formatShortValue';
import { findVariable } from '@/src/services/variables/variable';

const STATUS_HEIGHT = 40;

/** The expression, with its value as the open formula changes it. */
function ExpressionSummary(): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const row = useActiveWorkspace((workspace) => workspace.row);
  const valueText = useCalculationSelector(({ evaluation }) =>
    evaluation.status === 'value' ? `= ${formatShortValue(evaluation.value)}` : '',
  );
  return (
    <View
      accessible
      accessibilityRole="text"
      aria-label={`Used in ${describeRow(row)} ${valueText}`.trim()}
      style={styles.summary}
    >
      <AppText size="caption" color="secondaryText" isControlLabel>
        Used in
      </AppText>
      <View onLayout={onLayout} style={styles.expression}>
        {size && <MathView row={row} fontSize={17} maxWidth={size.width} maxHeight={size.height} />}
      </View>
      <AppText size="label" weight="medium" isTabular isControlLabel>
        {valueText}
      </AppText>
    </View>
  );
}

/** Says under an open formula where it is used, or what is wrong with it. */
export function FormulaStatus({ symbolId }: { readonly symbolId: string }): ReactNode {
  const error = useFormulaError();
  const isUsed = findVariable(useUsedVariables(useActiveWorkspaceId()), symbolId) !== undefined;
  return (
    <View style={styles.status}>
      {error && <ResultError message={error.message} />}
      {!error && isUsed && <ExpressionSummary />}
      {!error && !isUsed && (
        <AppText size="caption" color="secondaryText" isControlLabel>
          Not used in the expression
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { height: STATUS_HEIGHT, justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  expression: { flex: 1, height: STATUS_HEIGHT - SPACING.xs, justifyContent: 'center' },
});
