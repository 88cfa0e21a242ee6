/** The decimal column of the function table. Each function has the name of its double counterpart. */
import { createReal, type DecimalComplex, getMagnitude, ONE, ZERO } from './complex';
import { getArgument } from './primitives';

export { conjugateComplex } from './complex';
export * from './exponentials';
export { computeFactorial } from './factorial';
export * from './trigonometry';

export function computeAbs(z: DecimalComplex): DecimalComplex {
  return createReal(getMagnitude(z));
}

export function computeArg(z: DecimalComplex): DecimalComplex {
  return createReal(getArgument(z));
}

export function computeAtan2(y: DecimalComplex, x: DecimalComplex): DecimalComplex {
  return computeArg({ re: x.re, im: y.re });
}

export function getRealPart({ re }: DecimalComplex): DecimalComplex {
  return createReal(re);
}

export function getImaginaryPart({ im }: DecimalComplex): DecimalComplex {
  return createReal(im);
}

export function computeFloor({ re }: DecimalComplex): DecimalComplex {
  return createReal(re.floor());
}

export function computeCeil({ re }: DecimalComplex): DecimalComplex {
  return createReal(re.ceil());
}

/** Rounds half away from zero. */
export function computeRound({ re }: DecimalComplex): DecimalComplex {
  return createReal(re.round());
}

export function computeUnitStep({ re }: DecimalComplex): DecimalComplex {
  return re.lt(0) ? ZERO : ONE;
}
