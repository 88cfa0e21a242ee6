import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useLiveSliderField } from '@/src/context/SliderDragContext';
import { RADII, SPACING } from '@/src/services/theme/tokens';
import { describeSliderField, type SliderField } from '@/src/services/variables/sliders/editSlider';
import { formatSliderNumber, type Slider } from '@/src/services/variables/sliders/slider';

interface SliderFieldButtonProps {
  readonly slider: Slider;
  readonly field: SliderField;
  readonly onPress: (field: SliderField) => void;
}

/** In points. The width is fixed, so that the track does not move under a dragging finger. */
const VALUE_WIDTH = 62;

/** The number of characters that fit `VALUE_WIDTH` at `VALUE_FONT_SIZE`. */
const VALUE_CHARACTER_COUNT = 6;
const VALUE_FONT_SIZE = 14;

export function SliderFieldButton({ slider, field, onPress }: SliderFieldButtonProps): ReactNode {
  const styles = useStyles();
  const text = formatSliderNumber(useLiveSliderField(slider, field));
  const fontSize = VALUE_FONT_SIZE * Math.min(1, VALUE_CHARACTER_COUNT / text.length);
  return (
    <TouchTarget
      aria-label={describeSliderField(slider, field)}
      aria-valuetext={text}
      onPress={() => onPress(field)}
    >
      {field === 'value' ? (
        <View style={[styles.field, styles.value]}>
          <AppText weight="semibold" isTabular isControlLabel style={{ fontSize }}>
            {text}
          </AppText>
        </View>
      ) : (
        <View style={[styles.field, styles.limit]}>
          <AppText size="caption" color="secondaryText" isControlLabel>
            {text}
          </AppText>
        </View>
      )}
    </TouchTarget>
  );
}

const useStyles = createUseStyles((palette) => ({
  field: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: RADII.field,
    backgroundColor: palette.background,
  },
  value: { width: VALUE_WIDTH, marginRight: SPACING.xs },
  limit: { paddingHorizontal: SPACING.xs },
}));
