import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { DeletableRow } from '@/components/lists/DeletableRow';
import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { useListLayout } from '@/components/lists/useListLayout';
import { AppText } from '@/components/ui/AppText';
import { WorkspaceDot } from '@/components/ui/WorkspaceDot';
import { formatParameter } from '@/src/services/editor/formatSymbol';
import type { HistoryEntry } from '@/src/services/history/history';
import { ANGLE_UNIT_NAMES } from '@/src/services/settings/unitNames';
import { SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { listSliders } from '@/src/services/variables/variable';

interface HistoryRowProps {
  readonly entry: HistoryEntry;
  readonly onLoad: (entry: HistoryEntry) => void;
  readonly onDelete: (entry: HistoryEntry) => void;
}

/** In points at the default text size. A taller expression shrinks to fit. */
const MAX_EXPRESSION_HEIGHT = 140;
const EXPRESSION_FONT_SIZE = 20;

function formatCaption({ workspaceId, angleUnit }: HistoryEntry): string {
  const workspaceName = `Workspace ${workspaceId}`;
  return angleUnit ? `${workspaceName}, in ${ANGLE_UNIT_NAMES[angleUnit]}` : workspaceName;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  onLoad,
  onDelete,
}: HistoryRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { columnWidth } = useListLayout();
  const caption = formatCaption(entry);
  const time = dayjs(entry.createdAt).format('HH:mm');
  const parameters = listSliders(entry.variables).map(({ symbolId, value }) =>
    formatParameter(symbolId, value),
  );

  return (
    <DeletableRow
      label={[
        `${describeRow(entry.row)} gives ${entry.resultText}`,
        ...parameters,
        caption,
        time,
      ].join(', ')}
      hint="Loads the calculation"
      onPress={() => onLoad(entry)}
      onDelete={() => onDelete(entry)}
    >
      <View style={styles.content}>
        <View style={styles.header}>
          <WorkspaceDot workspaceId={entry.workspaceId} />
          <AppText size="caption" color="secondaryText" style={styles.caption}>
            {caption}
          </AppText>
          <AppText size="caption" color="secondaryText" isTabular>
            {time}
          </AppText>
        </View>
        <MathView
          row={entry.row}
          fontSize={EXPRESSION_FONT_SIZE * fontScale}
          maxWidth={columnWidth - 2 * SPACING.lg}
          maxHeight={MAX_EXPRESSION_HEIGHT * fontScale}
        />
        <View style={styles.resultLine}>
          {parameters.map((parameter) => (
            <AppText key={parameter} size="caption" color="secondaryText">
              {parameter}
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
        </View>
      </View>
    </DeletableRow>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flex: 1 },
  resultLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  result: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
