import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useLiveSliderText } from '@/src/context/SliderDragContext';
import { useOpenSliderPad } from '@/src/context/SliderPadContext';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { RADII, SPACING } from '@/src/services/theme/tokens';
import {
  formatSliderField,
  getMaxValueLength,
  type Slider,
} from '@/src/services/variables/sliders/slider';
import { describeSliderField } from '@/src/services/variables/sliders/sliderEdits';

interface SliderProps {
  readonly slider: Slider;
}

/** In points. */
const MIN_VALUE_WIDTH = 62;
const MIN_FONT_SIZE = 11;
const VALUE_FONT_SIZE = 14;

/** A tabular digit's width as a fraction of the font size, with its share of the field's padding. */
const CHARACTER_WIDTH_RATIO = 0.72;

/** The only part of a slider's row that renders during a drag. */
function ValueText({ slider, width }: SliderProps & { readonly width: number }): ReactNode {
  const text = useLiveSliderText(slider);
  const fittingFontSize = width / (CHARACTER_WIDTH_RATIO * text.length);
  const fontSize = clamp(fittingFontSize, MIN_FONT_SIZE, VALUE_FONT_SIZE);
  return (
    <AppText
      weight="semibold"
      isTabular
      isControlLabel
      maxFontSizeMultiplier={clamp(fittingFontSize / fontSize, 1, MAX_CONTROL_FONT_SCALE)}
      style={{ fontSize }}
    >
      {text}
    </AppText>
  );
}

/** Its width depends on the range, so that the track does not move under a dragging finger. */
export function ValueField({ slider }: SliderProps): ReactNode {
  const styles = useStyles();
  const openSliderPad = useOpenSliderPad();
  const textWidth = CHARACTER_WIDTH_RATIO * MIN_FONT_SIZE * getMaxValueLength(slider);
  const width = Math.max(MIN_VALUE_WIDTH, Math.ceil(textWidth));
  return (
    <TouchTarget
      aria-label={describeSliderField(slider.symbolId, 'value')}
      aria-valuetext={formatSliderField(slider, 'value')}
      onPress={() => openSliderPad({ symbolId: slider.symbolId, field: 'value' })}
    >
      <View style={[styles.field, styles.value, { width }]}>
        <ValueText slider={slider} width={width} />
      </View>
    </TouchTarget>
  );
}

export function LimitField({
  slider,
  field,
}: SliderProps & { readonly field: 'min' | 'max' }): ReactNode {
  const styles = useStyles();
  const openSliderPad = useOpenSliderPad();
  const text = formatSliderField(slider, field);
  return (
    <TouchTarget
      aria-label={describeSliderField(slider.symbolId, field)}
      aria-valuetext={text}
      onPress={() => openSliderPad({ symbolId: slider.symbolId, field })}
    >
      <View style={[styles.field, styles.limit]}>
        <AppText size="caption" color="secondaryText" isControlLabel>
          {text}
        </AppText>
      </View>
    </TouchTarget>
  );
}

/** Both limits in one field of two lines, which has no room for a larger text size. */
export function RangeField({ slider }: SliderProps): ReactNode {
  const styles = useStyles();
  const openSliderPad = useOpenSliderPad();
  const lines = [`${formatSliderField(slider, 'min')} to`, formatSliderField(slider, 'max')];
  return (
    <TouchTarget
      aria-label={`Range of ${formatSymbolId(slider.symbolId)}`}
      aria-valuetext={lines.join(' ')}
      onPress={() => openSliderPad({ symbolId: slider.symbolId, field: 'min' })}
    >
      <View style={[styles.field, styles.limit]}>
        <AppText color="secondaryText" allowFontScaling={false} style={styles.rangeText}>
          {lines.join('\n')}
        </AppText>
      </View>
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
  value: { marginRight: SPACING.xs },
  limit: { paddingHorizontal: SPACING.xs },
  rangeText: { fontSize: MIN_FONT_SIZE, lineHeight: 13, paddingHorizontal: 2 },
}));
