import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { useListLayout } from '@/components/lists/useListLayout';
import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { SPACING } from '@/src/services/theme/tokens';

interface StoreBarProps {
  /** Null when there is no result to store. */
  readonly resultText: string | null;
  readonly onStore: () => void;
}

/** In characters: the longest number that fits on one line at title size on a 360 pt screen. */
const MAX_TITLE_LENGTH = 17;

/** The bar does not scroll, so its text size is limited to leave room for the list. */
export function StoreBar({ resultText, onStore }: StoreBarProps): ReactNode {
  const { columnStyle } = useListLayout();
  const { bottomMargin } = useScreenLayout();
  const hasResult = resultText !== null;
  const isLongResult = hasResult && resultText.length > MAX_TITLE_LENGTH;
  return (
    <Card style={[styles.bar, columnStyle, { marginBottom: bottomMargin }]}>
      <View accessible style={styles.result}>
        <AppText size="caption" color="secondaryText" isControlLabel>
          Current result
        </AppText>
        <AppText
          size={isLongResult ? 'body' : 'title'}
          weight="medium"
          color={hasResult ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {hasResult ? preventBreakAfterSign(resultText) : 'None'}
        </AppText>
      </View>
      <Button label="Store" variant={hasResult ? 'primary' : 'secondary'} onPress={onStore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  result: { flex: 1, gap: 2 },
});
