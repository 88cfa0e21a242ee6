import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useLiveSliderField } from '@/src/context/SliderDragContext';
import { formatParameter } from '@/src/services/formatting/formatSymbol';
import { formatSliderNumber, type Slider } from '@/src/services/sliders/slider';
import { KEY_GAP } from '@/src/services/theme/tokens';

import { ParameterName } from './ParameterName';

interface ParameterChipProps {
  readonly slider: Slider;
  readonly isSelected: boolean;
  readonly onPress: (symbolId: string) => void;
}

function ParameterChip({ slider, isSelected, onPress }: ParameterChipProps): ReactNode {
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
}

interface ParameterChipsProps {
  readonly sliders: readonly Slider[];
  readonly selectedSymbolId: string;
  readonly onPress: (symbolId: string) => void;
}

export function ParameterChips({
  sliders,
  selectedSymbolId,
  onPress,
}: ParameterChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {sliders.map((slider) => (
        <ParameterChip
          key={slider.symbolId}
          slider={slider}
          isSelected={slider.symbolId === selectedSymbolId}
          onPress={onPress}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: KEY_GAP } });
