import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSliderField, type Slider } from '@/src/services/variables/sliders/slider';

import { ParameterName } from './ParameterName';
import { LimitField, RangeField, ValueField } from './SliderFields';
import { SliderTrack } from './SliderTrack';

/** In characters of both limits. At the track's ends, more would leave a 360 pt screen little track. */
const MAX_LIMITS_LENGTH = 12;

export const SliderRow = memo(function SliderRow({
  slider,
}: {
  readonly slider: Slider;
}): ReactNode {
  const limitsText = formatSliderField(slider, 'min') + formatSliderField(slider, 'max');
  const hasShortLimits = limitsText.length <= MAX_LIMITS_LENGTH;
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ParameterName symbolId={slider.symbolId} fontSize={20} />
      </View>
      <ValueField slider={slider} />
      {hasShortLimits && <LimitField slider={slider} field="min" />}
      <SliderTrack slider={slider} />
      {hasShortLimits ? <LimitField slider={slider} field="max" /> : <RangeField slider={slider} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { minWidth: 28 },
});
