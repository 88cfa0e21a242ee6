import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/src/context/ServicesContext';
import {
  AUTOMATIC_FORMAT,
  getNextFormat,
  getPointShift,
  type NumberFormat,
  shiftDecimalPoint,
} from '@/src/services/formatting/numberFormat';
import { type Complex, isFiniteComplex, isZeroComplex } from '@/src/services/math/complex';

interface ResultFormat {
  readonly format: NumberFormat;
  readonly cycleNotation: () => void;
  /** Moves the decimal point `digitCount` digits to the right, with a haptic tick if it moved. */
  readonly moveDecimalPoint: (digitCount: number) => void;
}

/** Holds the format that the user has chosen for `value`. A new value starts in automatic. */
export function useResultFormat(value: Complex): ResultFormat {
  const { haptics } = useServices();
  const [format, setFormat] = useState(AUTOMATIC_FORMAT);
  const [formattedValue, setFormattedValue] = useState(value);
  if (!shallow(value, formattedValue)) {
    setFormattedValue(value);
    setFormat(AUTOMATIC_FORMAT);
  }

  function moveDecimalPoint(digitCount: number): void {
    const hasDecimalPoint = isFiniteComplex(value) && !isZeroComplex(value);
    const isAtLimit =
      getPointShift(shiftDecimalPoint(format, digitCount)) === getPointShift(format);
    if (hasDecimalPoint && !isAtLimit) {
      haptics.playTick();
      // Several swipe events can arrive before the next render.
      setFormat((currentFormat) => shiftDecimalPoint(currentFormat, digitCount));
    }
  }

  return { format, cycleNotation: () => setFormat(getNextFormat), moveDecimalPoint };
}
