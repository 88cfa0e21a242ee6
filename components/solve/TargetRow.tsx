import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PadFields } from '@/components/keypad/numberPad/PadFields';
import type { NumberPadState } from '@/components/keypad/numberPad/useNumberPad';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import type { Goal } from '@/src/services/analysis/solve/listGoals';

interface TargetRowProps {
  readonly goal: Goal;
  readonly pad: NumberPadState;
  /** Absent when there is only one goal. */
  readonly onChooseGoal?: () => void;
}

/** The equation to solve, such as "Cutoff = 1k Hz". */
export function TargetRow({ goal, pad, onChooseGoal }: TargetRowProps): ReactNode {
  return (
    <>
      {onChooseGoal ? (
        <TouchTarget
          aria-label="Quantity"
          aria-valuetext={goal.name}
          onPress={onChooseGoal}
          style={styles.goalButton}
        >
          <AppText
            weight="medium"
            color="accent"
            isControlLabel
            numberOfLines={2}
            style={styles.goalName}
          >
            {goal.name}
          </AppText>
          <Icon name="menu-down" color="accent" />
        </TouchTarget>
      ) : (
        <AppText isControlLabel>{goal.name}</AppText>
      )}
      <PadFields pad={pad} unit={goal.unit} />
    </>
  );
}

const styles = StyleSheet.create({
  goalButton: { flexDirection: 'row', alignItems: 'center', maxWidth: '45%' },
  goalName: { flexShrink: 1 },
});
