import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSetting } from '@/src/context/useSettings';
import { replaceMinusSigns } from '@/src/services/formatting/decimalDigits';
import { fitResult } from '@/src/services/formatting/fitText';
import { formatComplex } from '@/src/services/formatting/formatComplex';
import type { Complex } from '@/src/services/math/complex';
import { FONT_SIZES, MIN_TOUCH_SIZE, PRESSED_OPACITY, SPACING } from '@/src/services/theme/tokens';

import { SecondLine } from './SecondLine';
import { useCopyText } from './useCopyText';
import { useResultFormat } from './useResultFormat';
import { useResultGesture } from './useResultGesture';

const COMPACT_FONT_SIZE = 28;

/** Just above Inter's ascent plus descent, so that no platform clips a glyph. */
const LINE_HEIGHT_RATIO = 1.22;

interface ResultValueProps {
  readonly value: Complex;
  readonly isFinal: boolean;
  readonly isCompact: boolean;
  /** The available width in points. */
  readonly width: number;
}

export function ResultValue({ value, isFinal, isCompact, width }: ResultValueProps): ReactNode {
  const significantDigits = useSetting('sigDigits');
  const copyText = useCopyText();
  const { format, cycleNotation, moveDecimalPoint } = useResultFormat(value);
  const text = formatComplex(value, significantDigits, format);
  const { lines, fontSize } = fitResult(
    text,
    width,
    isCompact ? COMPACT_FONT_SIZE : FONT_SIZES.display,
  );
  useAnnouncement(isFinal ? `Equals ${text}` : null);

  const copyResult = (): Promise<void> => copyText(replaceMinusSigns(text), 'Result copied');
  const { gesture, isPressed } = useResultGesture({
    onTap: cycleNotation,
    onLongPress: copyResult,
    onSwipe: moveDecimalPoint,
  });
  const actions = [
    { name: 'activate', label: 'Change notation', run: cycleNotation },
    { name: 'longpress', label: 'Copy', run: copyResult },
    { name: 'movePointLeft', label: 'Move decimal point left', run: () => moveDecimalPoint(-1) },
    { name: 'movePointRight', label: 'Move decimal point right', run: () => moveDecimalPoint(1) },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.area, isCompact && styles.compactArea, isPressed && styles.pressed]}
      >
        <View
          accessible
          role="button"
          aria-label="Result"
          aria-valuetext={text}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          style={styles.value}
        >
          <AppText
            weight={isFinal ? 'semibold' : 'medium'}
            color={isFinal ? 'accent' : 'text'}
            isTabular
            allowFontScaling={false}
            style={[styles.text, { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }]}
          >
            {lines.join('\n')}
          </AppText>
        </View>
        {!isCompact && <SecondLine value={value} width={width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Numbers run left to right in every locale.
  area: { flex: 1, paddingTop: SPACING.xs, direction: 'ltr' },
  compactArea: { paddingTop: 0, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  value: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  text: { textAlign: 'right' },
});
