import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useCrosshair } from '@/src/context/CrosshairContext';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import type { CrosshairDrawing } from '@/src/services/plot/crosshair/drawCrosshair';
import type { ReadoutAnchor } from '@/src/services/plot/crosshair/readoutAnchor';
import { MIN_TOUCH_SIZE, RADII, SPACING, TOUCH_BLOCKING_COLOR } from '@/src/services/theme/tokens';

interface CrosshairReadoutProps {
  readonly drawing: CrosshairDrawing;
  readonly canvasHeight: number;
  /** Absent where the crosshair's position cannot be typed. */
  readonly onPress?: () => void;
}

/** Returns the style of the readout's row, and of the space that leads up to the crosshair. */
function layoutRow(
  anchor: ReadoutAnchor,
  canvasHeight: number,
): Record<'row' | 'leadingSpace', ViewStyle> {
  if (anchor.kind === 'gap') {
    return {
      row: { top: anchor.y - MIN_TOUCH_SIZE / 2, right: 0 },
      leadingSpace: { flexGrow: 1, maxWidth: anchor.x },
    };
  }
  const { x, y, extendsLeft, extendsUp } = anchor;
  const level = extendsUp ? { bottom: canvasHeight - y + SPACING.xs } : { top: y + SPACING.xs };
  return extendsLeft
    ? { row: { ...level, minWidth: x - SPACING.xs }, leadingSpace: { flexGrow: 1 } }
    : { row: { ...level, right: 0 }, leadingSpace: { width: x + SPACING.xs, flexShrink: 1 } };
}

/** Hides the crosshair, whose dot would cover the pole that moves there. */
function ApplyButton({ symbolId, value }: NonNullable<CrosshairDrawing['assignment']>): ReactNode {
  const { setNumber } = useWorkspaceActions();
  const { setCrosshair } = useCrosshair();
  useDoubleTapGuard();

  function applyValue(): void {
    setNumber(symbolId, createExactValue(value));
    setCrosshair(null);
  }

  return <Button label="Apply" isCompact onPress={applyValue} />;
}

/** Lies beside the crosshair, and slides over it where it would otherwise leave the card. */
export function CrosshairReadout({
  drawing: { lines, assignment, readoutAnchor },
  canvasHeight,
  onPress,
}: CrosshairReadoutProps): ReactNode {
  const styles = useStyles();
  const spokenText = lines.join(', ');
  useAnnouncement(spokenText);
  const isInGap = readoutAnchor.kind === 'gap';
  const { row, leadingSpace } = layoutRow(readoutAnchor, canvasHeight);
  const textProps = { isTabular: true, isControlLabel: true, style: styles.text };

  const cells = lines.map((text, index) => (
    <View key={index} style={styles.cell}>
      <AppText {...textProps} color="surface" weight={index === 0 ? 'semibold' : 'regular'}>
        {text}
      </AppText>
      {index === 0 && onPress && <Icon name="pencil" size={12} color="surface" />}
    </View>
  ));
  const values = (
    <View style={[styles.bubble, isInGap && styles.gapBubble]}>
      {chunk(cells, isInGap ? 2 : 1).map((lineCells, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {lineCells}
        </View>
      ))}
    </View>
  );
  const label = `Crosshair: ${spokenText}`;

  return (
    <View style={[styles.row, row]}>
      <View style={[styles.inert, leadingSpace]} />
      {onPress ? (
        <TouchTarget
          aria-label={label}
          accessibilityHint="Types the position"
          onPress={onPress}
          style={[styles.target, isInGap && styles.gapTarget]}
        >
          {values}
        </TouchTarget>
      ) : (
        <View accessible aria-label={label} style={styles.inert}>
          {values}
        </View>
      )}
      {assignment && (
        <View style={styles.action}>
          <ApplyButton {...assignment} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  row: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  target: { backgroundColor: TOUCH_BLOCKING_COLOR },
  gapTarget: { flexShrink: 1 },
  bubble: {
    gap: 2,
    paddingHorizontal: RADII.field,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADII.field,
    backgroundColor: palette.text,
  },
  gapBubble: { gap: 0, paddingVertical: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { fontSize: 12, lineHeight: 15 },
  action: { marginLeft: SPACING.xs, backgroundColor: TOUCH_BLOCKING_COLOR },
}));
