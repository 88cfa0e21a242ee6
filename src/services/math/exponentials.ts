import { createFromPolar } from './angles';
import {
  type Complex,
  createComplex,
  divideComplex,
  getArgument,
  getLargestPart,
  isZeroComplex,
  scaleComplex,
  UNDEFINED,
} from './complex';
import { addReals } from './roundoff';

export function computeExp(z: Complex): Complex {
  const magnitude = Math.exp(z.re);
  return z.im === 0 ? { re: magnitude, im: 0 } : createFromPolar(magnitude, z.im);
}

/** Returns ln|z| without forming |z|, which can overflow or round to 1. */
export function getLogMagnitude(z: Complex): number {
  const larger = getLargestPart(z);
  const smaller = Math.min(Math.abs(z.re), Math.abs(z.im));
  if (smaller === 0 || larger === Infinity) return Math.log(larger);
  return addReals(Math.log(larger), Math.log1p((smaller / larger) ** 2) / 2);
}

export function computeLn(z: Complex): Complex {
  return { re: getLogMagnitude(z), im: getArgument(z) };
}

function isPositiveReal(z: Complex): boolean {
  return z.im === 0 && z.re > 0;
}

export function computeLog10(z: Complex): Complex {
  if (isPositiveReal(z)) return createComplex(Math.log10(z.re));
  return scaleComplex(computeLn(z), Math.LOG10E);
}

export function computeLog2(z: Complex): Complex {
  if (isPositiveReal(z)) return createComplex(Math.log2(z.re));
  return scaleComplex(computeLn(z), Math.LOG2E);
}

export function computeLogBase(z: Complex, base: Complex): Complex {
  return isZeroComplex(base) ? UNDEFINED : divideComplex(computeLn(z), computeLn(base));
}
