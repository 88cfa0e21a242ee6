import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useLiveSliderField } from '@/src/context/SliderDragContext';
import { formatParameter } from '@/src/services/editor/formatSymbol';
import { formatSliderNumber, type Slider } from '@/src/services/variables/sliders/slider';

import { ParameterName } from './ParameterName';

interface ParameterChipProps {
  readonly slider: Slider;
  readonly isSelected: boolean;
  readonly onPress: (symbolId: string) => void;
}

export const ParameterChip = memo(function ParameterChip({
  slider,
  isSelected,
  onPress,
}: ParameterChipProps): ReactNode {
  const { symbolId } = slider;
  const value = useLiveSliderField(slider, 'value');
  return (
    <Chip
      label={formatSliderNumber(value)}
      accessibilityLabel={formatParameter(symbolId, value)}
      accessibilityHint={isSelected ? 'Edits the value' : 'Shows the slider'}
      leading={
        <ParameterName symbolId={symbolId} fontSize={17} color={isSelected ? 'accent' : 'text'} />
      }
      isSelected={isSelected}
      onPress={() => onPress(symbolId)}
    />
  );
});
