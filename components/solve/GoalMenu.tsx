import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import type { Goal } from '@/src/services/analysis/solve/listGoals';
import { SPACING } from '@/src/services/theme/tokens';

interface GoalMenuProps {
  readonly goals: readonly Goal[];
  readonly selectedId: string;
  readonly onSelect: (goalId: string) => void;
}

export function GoalMenu({ goals, selectedId, onSelect }: GoalMenuProps): ReactNode {
  return (
    <View role="radiogroup">
      {goals.map(({ id, name }) => (
        <TouchTarget
          key={id}
          role="radio"
          aria-label={name}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.row}
        >
          <AppText color={id === selectedId ? 'accent' : 'text'} style={styles.name}>
            {name}
          </AppText>
          {id === selectedId && <Icon name="check" color="accent" />}
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  name: { flex: 1 },
});
