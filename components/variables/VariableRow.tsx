import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { DeletableRow } from '@/components/lists/DeletableRow';
import { RowBadge } from '@/components/lists/RowBadge';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useSheetLayout } from '@/components/ui/Sheet';
import { useSetting } from '@/src/context/useSettings';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import type { Row } from '@/src/services/editor/nodes';
import { parseSymbolId } from '@/src/services/editor/symbols';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { formatVariableNumber } from '@/src/services/variables/sliders/slider';
import type { Variable } from '@/src/services/variables/variable';

interface VariableRowProps {
  readonly variable: Variable;
  readonly onInsert: (variable: Variable) => void;
  readonly onDelete: (variable: Variable) => void;
  /** Absent for a value in Memory, which only Store changes. */
  readonly onEdit?: (variable: Variable) => void;
}

/** Points, at the default text size. */
const FORMULA_FONT_SIZE = 19;
const MAX_FORMULA_HEIGHT = 72;

/** Points beside a formula: the badge, the Edit button and their spacing. */
const RESERVED_WIDTH = 2 * MIN_TOUCH_SIZE + SPACING.lg + SPACING.md + SPACING.sm;

function Formula({ row }: { readonly row: Row }): ReactNode {
  const { width } = useSheetLayout();
  const { fontScale } = useWindowDimensions();
  if (row.length === 0) return <AppText color="secondaryText">Empty formula</AppText>;
  return (
    <MathView
      row={row}
      fontSize={FORMULA_FONT_SIZE * fontScale}
      maxWidth={width - RESERVED_WIDTH}
      maxHeight={MAX_FORMULA_HEIGHT * fontScale}
    />
  );
}

export const VariableRow = memo(function VariableRow({
  variable,
  onInsert,
  onDelete,
  onEdit,
}: VariableRowProps): ReactNode {
  const significantDigits = useSetting('sigDigits');
  const name = formatSymbolId(variable.symbolId);
  const text =
    variable.kind === 'formula'
      ? describeRow(variable.row)
      : formatVariableNumber(variable, significantDigits);
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <DeletableRow
          label={`${name} = ${text}`}
          hint="Inserts the letter"
          onPress={() => onInsert(variable)}
          onDelete={() => onDelete(variable)}
        >
          <View style={styles.content}>
            <RowBadge>
              <MathView
                row={[parseSymbolId(variable.symbolId)]}
                fontSize={20}
                color="accent"
                maxWidth={42}
              />
            </RowBadge>
            <View style={styles.value}>
              {variable.kind === 'formula' ? (
                <Formula row={variable.row} />
              ) : (
                <AppText isTabular>{text}</AppText>
              )}
            </View>
          </View>
        </DeletableRow>
      </View>
      {onEdit && (
        <IconButton icon="pencil-outline" label={`Edit ${name}`} onPress={() => onEdit(variable)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  main: { flex: 1 },
  value: { flex: 1, paddingVertical: SPACING.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
