import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import { useChangePlotState } from '@/src/context/usePlot';
import type { MenuOption, PlotView } from '@/src/services/plot/plotView';

interface TitleMenuProps {
  readonly view: PlotView;
  readonly onClose: () => void;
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
        <ChoiceRow key={option.label} {...option} onPress={() => selectOption(option)} />
      ))}
    </Sheet>
  );
}
