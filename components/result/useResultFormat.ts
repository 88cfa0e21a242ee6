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
  const [form, setForm] = useState(INITIAL_FORM);
  const [formattedValue, setFormattedValue] = useState(value);
  if (!shallow(value, formattedValue)) {
    setFormattedValue(value);
    setForm(INITIAL_FORM);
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
      // Several swipe events can arrive before the next render.
      setForm(({ format, isPolar }) => ({
        format: shiftDecimalPoint(format, digitCount),
        isPolar,
      }));
    }
  }

  return { form, cycleNotation: () => setForm(getNextForm), moveDecimalPoint };
}
