import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PadField } from '@/components/keypad/numberPad/NumberPadForm';
import { NumberPadKeys } from '@/components/keypad/numberPad/NumberPadKeys';
import type { NumberPadState } from '@/components/keypad/numberPad/useNumberPad';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Goal } from '@/src/services/analysis/solve/listGoals';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

interface TargetFormProps {
  readonly goal: Goal;
  readonly pad: NumberPadState;
  /** Absent when there is only one goal. */
  readonly onChooseGoal?: () => void;
}

export function TargetForm({ goal, pad, onChooseGoal }: TargetFormProps): ReactNode {
  useAnnouncement(pad.rejection);
  return (
    <>
      <View style={styles.row}>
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
        <AppText color="secondaryText" isControlLabel aria-hidden>
          =
        </AppText>
        <PadField pad={pad} fieldIndex={0} />
        {goal.unit !== '' && (
          <AppText color="secondaryText" isControlLabel>
            {goal.unit}
          </AppText>
        )}
      </View>
      {pad.rejection !== null && (
        <AppText role="alert" size="caption" color="error" style={styles.rejection}>
          {pad.rejection}
        </AppText>
      )}
      <View style={styles.keys}>
        <NumberPadKeys doneLabel="Solve" onEditText={pad.editText} onDone={pad.submitAndClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP, paddingLeft: SPACING.xs },
  goalButton: { flexDirection: 'row', alignItems: 'center', maxWidth: '45%' },
  goalName: { flexShrink: 1 },
  rejection: { paddingHorizontal: SPACING.xs },
  keys: { marginTop: SPACING.xs },
});
