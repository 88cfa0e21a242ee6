import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSetting } from '@/src/context/useSettings';
import { useActiveWorkspace } from '@/src/context/useWorkspace';
import { layoutResult } from '@/src/services/expression/layoutResult';
import { formatAllDigits, hasPolarForm } from '@/src/services/formatting/formatValue';
import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, SPACING } from '@/src/services/theme/tokens';

import { ResultText } from './ResultText';
import { useCopyText } from './useCopyText';
import { useResultFormat } from './useResultFormat';
import { useResultGesture } from './useResultGesture';

interface ResultValueProps {
  readonly value: DecimalValue;
  readonly isFinal: boolean;
  readonly isCompact: boolean;
  /** The available width in points. */
  readonly width: number;
}

export function ResultValue({ value, isFinal, isCompact, width }: ResultValueProps): ReactNode {
  const significantDigits = useSetting('sigDigits');
  const copyText = useCopyText();
  const row = useActiveWorkspace((workspace) => workspace.row);
  const { form, cycleNotation, moveDecimalPoint } = useResultFormat(
    value,
    isCompact && hasPolarForm(value),
  );
  const { main, second } = layoutResult(row, value, {
    ...form,
    significantDigits,
    width,
    isCompact,
  });
  useAnnouncement(isFinal ? `Equals ${main.text}` : null);

  const copyResult = (): Promise<void> =>
    copyText(formatAllDigits(value, form.format), 'Result copied');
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
      <View collapsable={false} style={[styles.area, isPressed && styles.pressed]}>
        <View
          accessible
          role="button"
          aria-label="Result"
          aria-valuetext={main.text}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          style={[
            isCompact ? styles.compactValue : styles.value,
            isCompact && second && styles.upperValue,
          ]}
        >
          <ResultText
            {...main}
            weight={isFinal ? 'semibold' : 'medium'}
            color={isFinal ? 'accent' : 'text'}
          />
        </View>
        {second && (
          <View
            accessible
            accessibilityRole="text"
            aria-label="Other form"
            aria-valuetext={second.text}
            style={isCompact && styles.compactSecondLine}
          >
            <ResultText {...second} weight="regular" color="secondaryText" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Numbers run left to right in every locale.
  area: { flex: 1, direction: 'ltr' },
  pressed: { opacity: PRESSED_OPACITY },
  value: { height: MIN_TOUCH_SIZE, marginTop: SPACING.xs, justifyContent: 'center' },
  compactValue: { flex: 1, justifyContent: 'center' },
  // The compact second line overlaps this padding, so that the button keeps its full height.
  upperValue: { paddingBottom: SPACING.lg },
  compactSecondLine: { position: 'absolute', left: 0, right: 0, bottom: SPACING.xs },
});
