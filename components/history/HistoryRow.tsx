import dayjs from 'dayjs';
import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { DeletableRow } from '@/components/lists/DeletableRow';
import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { useListLayout } from '@/components/lists/useListLayout';
import { AppText } from '@/components/ui/AppText';
import { WorkspaceDot } from '@/components/ui/WorkspaceDot';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { parseSymbolId } from '@/src/services/editor/symbols';
import type { FormulaDefinition } from '@/src/services/expression/resolve/definitions';
import { type HistoryEntry, isNamedEntry } from '@/src/services/history/history';
import { ANGLE_UNIT_NAMES } from '@/src/services/settings/unitNames';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { formatVariableNumber } from '@/src/services/variables/sliders/slider';

interface HistoryRowProps {
  readonly entry: HistoryEntry;
  readonly onLoad: (entry: HistoryEntry) => void;
  readonly onName: (entry: HistoryEntry) => void;
  readonly onDelete: (entry: HistoryEntry) => void;
}

/** In points at the default text size. A taller expression shrinks to fit. */
const MAX_EXPRESSION_HEIGHT = 140;
const EXPRESSION_FONT_SIZE = 20;
const FORMULA_FONT_SIZE = 16;

/** In points at the default text size: a letter with a subscript, and its equals sign. */
const FORMULA_NAME_WIDTH = 52;

/** Bounds the height of a row. The others are counted. */
const MAX_FORMULA_COUNT = 4;

function formatCaption({ workspaceId, angleUnit }: HistoryEntry): string {
  const workspaceName = `Workspace ${workspaceId}`;
  return angleUnit ? `${workspaceName}, in ${ANGLE_UNIT_NAMES[angleUnit]}` : workspaceName;
}

interface FormulaListProps {
  readonly formulas: readonly FormulaDefinition[];
  readonly maxWidth: number;
}

function FormulaList({ formulas, maxWidth }: FormulaListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fontSize = FORMULA_FONT_SIZE * fontScale;
  return (
    <View style={styles.formulas}>
      {formulas.slice(0, MAX_FORMULA_COUNT).map(({ symbolId, row }) => (
        <View key={symbolId} style={styles.formula}>
          <MathView row={[parseSymbolId(symbolId)]} fontSize={fontSize} color="secondaryText" />
          <AppText size="caption" color="secondaryText">
            =
          </AppText>
          <MathView
            row={row}
            fontSize={fontSize}
            color="secondaryText"
            maxWidth={maxWidth - FORMULA_NAME_WIDTH * fontScale}
            maxHeight={(MAX_EXPRESSION_HEIGHT / 2) * fontScale}
          />
        </View>
      ))}
      {formulas.length > MAX_FORMULA_COUNT && (
        <AppText size="caption" color="secondaryText">
          and {formulas.length - MAX_FORMULA_COUNT} more
        </AppText>
      )}
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  onLoad,
  onName,
  onDelete,
}: HistoryRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useListLayout().columnWidth - 2 * SPACING.lg;
  const isPinned = isNamedEntry(entry);
  const caption = formatCaption(entry);
  const time = dayjs(entry.createdAt).format(isPinned ? 'D MMM YYYY' : 'HH:mm');
  const formulas = entry.variables.filter((variable) => variable.kind === 'formula');
  const numberTexts = entry.variables
    .filter((variable) => variable.kind === 'number')
    .map((variable) => `${formatSymbolId(variable.symbolId)} = ${formatVariableNumber(variable)}`);
  const label = compact([
    entry.name,
    `${describeRow(entry.row)} gives ${entry.resultText}`,
    entry.polarText,
    ...formulas.map(({ symbolId, row }) => `${formatSymbolId(symbolId)} = ${describeRow(row)}`),
    ...numberTexts,
    caption,
    time,
  ]).join(', ');

  return (
    <DeletableRow
      label={label}
      hint="Loads the calculation"
      cornerButton={{
        icon: isPinned ? 'pin' : 'pin-outline',
        label: isPinned ? `Rename or unpin ${entry.name}` : 'Name and pin',
        color: isPinned ? 'accent' : 'secondaryText',
        onPress: () => onName(entry),
      }}
      onPress={() => onLoad(entry)}
      onDelete={() => onDelete(entry)}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          {isPinned && <AppText weight="semibold">{entry.name}</AppText>}
          <View style={styles.header}>
            <WorkspaceDot workspaceId={entry.workspaceId} />
            <AppText size="caption" color="secondaryText" style={styles.caption}>
              {caption}
            </AppText>
            <AppText size="caption" color="secondaryText" isTabular>
              {time}
            </AppText>
          </View>
        </View>
        <MathView
          row={entry.row}
          fontSize={EXPRESSION_FONT_SIZE * fontScale}
          maxWidth={contentWidth}
          maxHeight={MAX_EXPRESSION_HEIGHT * fontScale}
        />
        {formulas.length > 0 && <FormulaList formulas={formulas} maxWidth={contentWidth} />}
        <View style={styles.resultLine}>
          {numberTexts.map((text) => (
            <AppText key={text} size="caption" color="secondaryText">
              {text}
            </AppText>
          ))}
          <AppText
            weight="medium"
            color={entry.plotMode ? 'accent' : 'text'}
            isTabular
            style={styles.result}
          >
            {preventBreakAfterSign(entry.resultText)}
          </AppText>
          {entry.polarText !== undefined && (
            <AppText size="label" color="secondaryText" isTabular style={styles.polarForm}>
              {entry.polarText}
            </AppText>
          )}
        </View>
      </View>
    </DeletableRow>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { gap: 2, paddingTop: 2, paddingRight: MIN_TOUCH_SIZE - SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flex: 1 },
  formulas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  formula: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  resultLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  result: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  polarForm: { width: '100%', textAlign: 'right' },
});
