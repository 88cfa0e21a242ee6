import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Segment } from './Segment';
import { SegmentTrack } from './SegmentTrack';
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

/** Each option has the role "tab". */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDense,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <SegmentTrack label={label} isDense={isDense}>
      {options.map((option) => (
        <TouchTarget
          key={option.value}
          role="tab"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <Segment
            label={option.label}
            isSelected={option.value === value}
            isDense={isDense}
            trailing={option.trailing}
          />
        </TouchTarget>
      ))}
    </SegmentTrack>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1 } });
