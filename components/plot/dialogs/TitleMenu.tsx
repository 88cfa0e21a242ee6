import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useChangePlotState } from '@/src/context/usePlot';
import type { MenuOption, PlotView } from '@/src/services/plot/plotView';

interface TitleMenuProps {
  readonly view: PlotView;
  readonly onClose: () => void;
}

function getIconName({ role, isChecked }: MenuOption): IconName {
  if (role === 'radio') return isChecked ? 'radiobox-marked' : 'radiobox-blank';
  return isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

/** The choices behind the title of the top pane. A tap applies one and closes the menu. */
export function TitleMenu({ view, onClose }: TitleMenuProps): ReactNode {
  const changePlotState = useChangePlotState();

  function selectOption({ change }: MenuOption): void {
    changePlotState(change);
    onClose();
  }

  return (
    <Sheet isOpen title={view.title} onClose={onClose}>
      {view.menuOptions?.map((option) => (
        <ListRow
          key={option.label}
          role={option.role}
          aria-label={option.label}
          aria-checked={option.isChecked}
          accessibilityHint={option.detail}
          title={option.label}
          subtitle={option.detail}
          leading={
            <Icon name={getIconName(option)} color={option.isChecked ? 'accent' : undefined} />
          }
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
