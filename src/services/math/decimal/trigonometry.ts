/** The circular and hyperbolic functions and the principal values of their inverses, in radians. */
import {
  addComplex,
  conjugateComplex,
  createReal,
  type DecimalComplex,
  divideByJ,
  divideComplex,
  getNorm,
  INFINITY,
  multiplyByJ,
  multiplyComplex,
  negateComplex,
  ONE,
  subtractComplex,
} from './complex';
import { addReals, type Decimal, DECIMAL_ONE } from './decimal';
import { computeSqrt } from './exponentials';
import { computeRealSqrt } from './integerArithmetic';
import { computeLog1p, computeSinhAndCosh, getArgument, getUnitPhasor } from './primitives';

/** Returns sin(x + jy) = sin x·cosh y + j·cos x·sinh y. */
function combineSine(sinX: Decimal, cosX: Decimal, y: Decimal): DecimalComplex {
  const { sinh, cosh } = computeSinhAndCosh(y);
  return { re: sinX.times(cosh), im: cosX.times(sinh) };
}

/** Returns tan(x + jy) = (sin x·cos x + j·sinh y·cosh y) / (cos²x + sinh²y), where nothing cancels. */
function combineTangent(sinX: Decimal, cosX: Decimal, y: Decimal): DecimalComplex {
  const { sinh, cosh } = computeSinhAndCosh(y);
  const divisor = getNorm({ re: cosX, im: sinh });
  if (divisor.isZero()) return INFINITY;
  return { re: sinX.times(cosX).div(divisor), im: sinh.times(cosh).div(divisor) };
}

export function computeSin(z: DecimalComplex): DecimalComplex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineSine(sinX, cosX, z.im);
}

/** cos z = sin(π/2 - z). */
export function computeCos(z: DecimalComplex): DecimalComplex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineSine(cosX, sinX, z.im.neg());
}

export function computeTan(z: DecimalComplex): DecimalComplex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineTangent(sinX, cosX, z.im);
}

/** cot z = tan(π/2 - z). */
export function computeCot(z: DecimalComplex): DecimalComplex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineTangent(cosX, sinX, z.im.neg());
}

export function computeSec(z: DecimalComplex): DecimalComplex {
  return divideComplex(ONE, computeCos(z));
}

export function computeCsc(z: DecimalComplex): DecimalComplex {
  return divideComplex(ONE, computeSin(z));
}

/** sinh z = sin(jz)/j. */
export function computeSinh(z: DecimalComplex): DecimalComplex {
  return divideByJ(computeSin(multiplyByJ(z)));
}

/** cosh z = cos(jz). */
export function computeCosh(z: DecimalComplex): DecimalComplex {
  return computeCos(multiplyByJ(z));
}

/** tanh z = tan(jz)/j. */
export function computeTanh(z: DecimalComplex): DecimalComplex {
  return divideByJ(computeTan(multiplyByJ(z)));
}

/** asinh x = ln(1 + x + x²/(1 + √(1 + x²))) for x >= 0. */
function computeRealAsinh(x: Decimal): Decimal {
  if (x.isZero()) return x;
  const square = x.times(x);
  return computeLog1p(x.abs().plus(square.div(computeRealSqrt(square.plus(1)).plus(1)))).times(x.s);
}

/** Like acos and acosh, uses Kahan's products of square roots, which are accurate near z = ±1. */
export function computeAsin(z: DecimalComplex): DecimalComplex {
  const differenceRoot = computeSqrt(subtractComplex(ONE, z));
  const sumRoot = computeSqrt(addComplex(ONE, z));
  return {
    re: getArgument({ re: multiplyComplex(differenceRoot, sumRoot).re, im: z.re }),
    im: computeRealAsinh(multiplyComplex(conjugateComplex(differenceRoot), sumRoot).im),
  };
}

export function computeAcos(z: DecimalComplex): DecimalComplex {
  const differenceRoot = computeSqrt(subtractComplex(ONE, z));
  const sumRoot = computeSqrt(addComplex(ONE, z));
  return {
    re: getArgument({ re: sumRoot.re, im: differenceRoot.re }).times(2),
    im: computeRealAsinh(multiplyComplex(conjugateComplex(sumRoot), differenceRoot).im),
  };
}

export function computeAcosh(z: DecimalComplex): DecimalComplex {
  const differenceRoot = computeSqrt(subtractComplex(z, ONE));
  const sumRoot = computeSqrt(addComplex(z, ONE));
  return {
    re: computeRealAsinh(multiplyComplex(conjugateComplex(differenceRoot), sumRoot).re),
    im: getArgument({ re: sumRoot.re, im: differenceRoot.im }).times(2),
  };
}

/** atanh z = -ln((1 - z)/(1 + z))/2, with |1 + z|² = |1 - z|² + 4x. */
export function computeAtanh(z: DecimalComplex): DecimalComplex {
  const { re: x, im: y } = z;
  if (x.lt(0)) return negateComplex(computeAtanh(negateComplex(z)));
  const difference = subtractComplex(ONE, z);
  const quotientDirection = {
    re: addReals(difference.re.times(x.plus(1)), y.times(y).neg()),
    im: y.times(-2),
  };
  return {
    re: computeLog1p(x.times(4).div(getNorm(difference))).div(4),
    im: getArgument(quotientDirection).div(-2),
  };
}

/** asinh z = asin(jz)/j. */
export function computeAsinh(z: DecimalComplex): DecimalComplex {
  return divideByJ(computeAsin(multiplyByJ(z)));
}

/** atan z = atanh(jz)/j. */
export function computeAtan(z: DecimalComplex): DecimalComplex {
  if (z.im.isZero()) return createReal(getArgument({ re: DECIMAL_ONE, im: z.re }));
  return divideByJ(computeAtanh(multiplyByJ(z)));
}
