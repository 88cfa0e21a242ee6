import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSetting } from '@/src/context/useSettings';
import { useActiveWorkspace } from '@/src/context/useWorkspace';
import { layoutResult } from '@/src/services/expression/layoutResult';
import { formatAllDigits, hasPolarForm } from '@/src/services/formatting/formatValue';
import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';

import { ResultText } from './ResultText';
import { useCopyText } from './useCopyText';
import { useResultFormat } from './useResultFormat';
import type { ResultCommands } from './useResultGesture';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Change notation' },
  { name: 'longpress', label: 'Copy' },
  { name: 'movePointLeft', label: 'Move decimal point left' },
  { name: 'movePointRight', label: 'Move decimal point right' },
];

export interface ResultValueProps {
  readonly value: DecimalValue;
  readonly isFinal: boolean;
  readonly isCompact: boolean;
  /** The available width in points. */
  readonly width: number;
  readonly ref: Ref<ResultCommands>;
}

export function ResultValue({
  value,
  isFinal,
  isCompact,
  width,
  ref,
}: ResultValueProps): ReactNode {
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

  const commands: ResultCommands = {
    cycleNotation,
    moveDecimalPoint,
    copyResult: () => copyText(formatAllDigits(value, form.format), 'Result copied'),
  };
  useImperativeHandle(ref, () => commands);

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') commands.cycleNotation();
    else if (actionName === 'longpress') commands.copyResult();
    else commands.moveDecimalPoint(actionName === 'movePointLeft' ? -1 : 1);
  }

  return (
    <>
      <View
        accessible
        role="button"
        aria-label="Result"
        aria-valuetext={main.text}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAction}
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
    </>
  );
}

const styles = StyleSheet.create({
  value: { height: MIN_TOUCH_SIZE, marginTop: SPACING.xs, justifyContent: 'center' },
  compactValue: { flex: 1, justifyContent: 'center' },
  // The compact second line overlaps this padding, so that the button keeps its full height.
  upperValue: { paddingBottom: SPACING.lg },
  compactSecondLine: { position: 'absolute', left: 0, right: 0, bottom: SPACING.xs },
});
