import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { createUseStyles } from './createUseStyles';
import { TouchTarget } from './TouchTarget';

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly accessibilityLabel?: string;
  /** Drawn after the label. */
  readonly trailing?: ReactNode;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Narrows each segment to its minimum touch width. */
  readonly isDense?: boolean;
}

/** The gap in points between the touch target and the track, and between the track and a segment. */
const INSET = 3;

/** Each option has the role "tab". */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDense = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.control, isDense && styles.denseControl]}
    >
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.segment,
                isDense && styles.denseSegment,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                size="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondaryText'}
                isControlLabel
              >
                {option.label}
              </AppText>
              {option.trailing}
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  control: { flexDirection: 'row', paddingHorizontal: INSET },
  denseControl: { paddingHorizontal: 0 },
  track: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: 0,
    right: 0,
    borderRadius: RADII.key,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.functionKey,
  },
  segment: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.key - INSET,
  },
  denseSegment: { marginHorizontal: INSET, paddingHorizontal: 0 },
  selected: { backgroundColor: palette.digitKey },
}));
