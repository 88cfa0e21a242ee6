import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SliderField } from '@/src/services/variables/sliders/editSlider';
import type { Slider } from '@/src/services/variables/sliders/slider';

import { ParameterName } from './ParameterName';
import { SliderEditor } from './SliderEditor';
import { SliderFieldButton } from './SliderFieldButton';
import { SliderTrack } from './SliderTrack';

export const SliderRow = memo(function SliderRow({
  slider,
}: {
  readonly slider: Slider;
}): ReactNode {
  const [editedField, setEditedField] = useState<SliderField | null>(null);
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ParameterName symbolId={slider.symbolId} fontSize={20} />
      </View>
      <SliderFieldButton slider={slider} field="value" onPress={setEditedField} />
      <SliderFieldButton slider={slider} field="min" onPress={setEditedField} />
      <SliderTrack slider={slider} />
      <SliderFieldButton slider={slider} field="max" onPress={setEditedField} />
      {editedField && (
        <SliderEditor
          symbolId={slider.symbolId}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { minWidth: 28 },
});
