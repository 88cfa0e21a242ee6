import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  readonly role: 'radio' | 'checkbox';
  readonly label: string;
  readonly detail?: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

const ICON_NAMES = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

export function ChoiceRow({ role, label, detail, isChecked, onPress }: ChoiceRowProps): ReactNode {
  const { checked, unchecked } = ICON_NAMES[role];
  return (
    <ListRow
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      title={label}
      subtitle={detail}
      leading={isChecked ? <Icon name={checked} color="accent" /> : <Icon name={unchecked} />}
      onPress={onPress}
    />
  );
}
