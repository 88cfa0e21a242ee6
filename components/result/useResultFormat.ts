import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/src/context/ServicesContext';
import type { ResultForm } from '@/src/services/expression/layoutResult';
import {
  AUTOMATIC_FORMAT,
  getNextFormat,
  getPointShift,
  shiftDecimalPoint,
} from '@/src/services/formatting/numberFormat';
import { type DecimalValue, isFiniteValue } from '@/src/services/math/decimal/decimalValue';

const INITIAL_FORM: ResultForm = { format: AUTOMATIC_FORMAT, isPolar: false };

interface ResultFormat {
  readonly form: ResultForm;
  readonly cycleNotation: () => void;
  /** Moves the decimal point `digitCount` digits to the right, with a haptic tick if it moved. */
  readonly moveDecimalPoint: (digitCount: number) => void;
}

/**
 * Holds the form that the user has chosen for `value`. A new value starts in automatic notation.
 * With `includesPolar`, the polar form ends the cycle of notations.
 */
export function useResultFormat(value: DecimalValue, includesPolar: boolean): ResultFormat {
  const { haptics } = useServices();
  const [choice, setChoice] = useState<{ value: DecimalValue; form: ResultForm } | null>(null);
  if (choice && !shallow(value, choice.value)) setChoice(null);
  const form = choice?.form ?? INITIAL_FORM;

  /** Several swipe events can arrive before the next render, so it takes a function. */
  function updateForm(getForm: (previous: ResultForm) => ResultForm): void {
    setChoice((previous) => ({ value, form: getForm(previous?.form ?? INITIAL_FORM) }));
  }

  function getNextForm({ format, isPolar }: ResultForm): ResultForm {
    if (isPolar) return INITIAL_FORM;
    const nextFormat = getNextFormat(format);
    return { format: nextFormat, isPolar: includesPolar && nextFormat.notation === 'automatic' };
  }

  function moveDecimalPoint(digitCount: number): void {
    const hasDecimalPoint = isFiniteValue(value) && (value.re !== '0' || value.im !== '0');
    const isAtLimit =
      getPointShift(shiftDecimalPoint(form.format, digitCount)) === getPointShift(form.format);
    if (hasDecimalPoint && !isAtLimit) {
      haptics.playTick();
      updateForm(({ format, isPolar }) => ({
        format: shiftDecimalPoint(format, digitCount),
        isPolar,
      }));
    }
  }

  return { form, cycleNotation: () => updateForm(getNextForm), moveDecimalPoint };
}
