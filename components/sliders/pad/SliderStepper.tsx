import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING } from '@/src/services/theme/tokens';
import { formatInRange } from '@/src/services/variables/sliders/slider';
import { stepSliderValue } from '@/src/services/variables/sliders/sliderEdits';
import { getSliderStep, type StepDirection } from '@/src/services/variables/sliders/sliderSteps';
import type { NumberVariable } from '@/src/services/variables/variable';

import { useIsSumLimit } from '../useIsSumLimit';
import type { CreateSliderEdit } from './useEditSlider';

interface SliderStepperProps {
  readonly variable: NumberVariable;
  readonly onEdit: (createEdit: CreateSliderEdit) => void;
}

/** The pad's − and +, with their step between them. */
export function SliderStepper({ variable, onEdit }: SliderStepperProps): ReactNode {
  const styles = useStyles();
  const isInteger = useIsSumLimit(variable.symbolId);
  const step = getSliderStep(variable, isInteger);
  const stepText = step === 'E24' ? step : formatInRange(step, variable, 1);

  function stepValue(direction: StepDirection): void {
    onEdit((current) => stepSliderValue(current, direction, isInteger));
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon="minus" label="Decrease" color="accent" onPress={() => stepValue(-1)} />
      <View style={styles.step}>
        <AppText aria-label={`Step ${stepText}`} size="caption" color="accent" isControlLabel>
          {stepText}
        </AppText>
      </View>
      <IconButton icon="plus" label="Increase" color="accent" onPress={() => stepValue(1)} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    backgroundColor: palette.accentContainer,
  },
  // It overlaps the empty margins of both buttons, whose touches it lets through.
  step: {
    minWidth: 28,
    marginHorizontal: -SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
