/**
 * Principal values in radians. asin, acos and acosh use Kahan's products of square roots, which
 * keep full precision near the branch points and never square the argument.
 */
import { rotateByQuarterTurns } from './angles';
import {
  addComplex,
  type Complex,
  conjugateComplex,
  createComplex,
  getArgument,
  getMagnitude,
  multiplyComplex,
  negateComplex,
  ONE,
  scaleComplex,
  subtractComplex,
} from './complex';
import { getLogMagnitude } from './exponentials';
import { computeSqrt } from './powers';

function isInUnitInterval(z: Complex): boolean {
  return z.im === 0 && Math.abs(z.re) <= 1;
}

/** Returns asinh of one part of conj(a)·b, even if the product overflows. */
function computeAsinhOfProduct(a: Complex, b: Complex, part: keyof Complex): number {
  const product = multiplyComplex(conjugateComplex(a), b)[part];
  if (Number.isFinite(product)) return Math.asinh(product);
  const half = multiplyComplex(conjugateComplex(a), scaleComplex(b, 1 / 2))[part];
  return Math.asinh(half) + Math.sign(half) * Math.LN2;
}

export function computeAsin(z: Complex): Complex {
  if (isInUnitInterval(z)) return createComplex(Math.asin(z.re));
  const differenceRoot = computeSqrt(subtractComplex(ONE, z));
  const sumRoot = computeSqrt(addComplex(ONE, z));
  return {
    re: Math.atan2(z.re, Math.abs(multiplyComplex(differenceRoot, sumRoot).re)),
    im: computeAsinhOfProduct(differenceRoot, sumRoot, 'im'),
  };
}

export function computeAcos(z: Complex): Complex {
  if (isInUnitInterval(z)) return createComplex(Math.acos(z.re));
  const differenceRoot = computeSqrt(subtractComplex(ONE, z));
  const sumRoot = computeSqrt(addComplex(ONE, z));
  return {
    re: 2 * Math.atan2(differenceRoot.re, sumRoot.re),
    im: computeAsinhOfProduct(sumRoot, differenceRoot, 'im'),
  };
}

export function computeAcosh(z: Complex): Complex {
  const differenceRoot = computeSqrt(subtractComplex(z, ONE));
  const sumRoot = computeSqrt(addComplex(z, ONE));
  return {
    re: computeAsinhOfProduct(differenceRoot, sumRoot, 're'),
    im: 2 * Math.atan2(differenceRoot.im, sumRoot.re),
  };
}

/** atanh z = (ln(1 + z) - ln(1 - z)) / 2. */
export function computeAtanh(z: Complex): Complex {
  if (z.re < 0) return negateComplex(computeAtanh(negateComplex(z)));
  const sum = addComplex(ONE, z);
  const difference = subtractComplex(ONE, z);
  const im = (getArgument(sum) - getArgument(difference)) / 2;

  const distance = getMagnitude(difference);
  if (distance === Infinity) return { re: 0, im };
  if (distance < 0.5) return { re: (getLogMagnitude(sum) - Math.log(distance)) / 2, im };
  // Away from z = 1 the logarithms cancel, so use |1 + z|² = |1 - z|² + 4·Re z.
  return { re: Math.log1p((4 * (z.re / distance)) / distance) / 4, im };
}

/** asinh z = -j·asin(jz). */
export function computeAsinh(z: Complex): Complex {
  return rotateByQuarterTurns(computeAsin(rotateByQuarterTurns(z, 1)), -1);
}

/** atan z = -j·atanh(jz). */
export function computeAtan(z: Complex): Complex {
  if (z.im === 0) return createComplex(Math.atan(z.re));
  return rotateByQuarterTurns(computeAtanh(rotateByQuarterTurns(z, 1)), -1);
}
