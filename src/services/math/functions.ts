/** The double column of the function table. */
import {
  type Complex,
  createComplex,
  getArgument,
  getMagnitude,
  isNanComplex,
  UNDEFINED,
} from './complex';

export { conjugateComplex } from './complex';
export * from './exponentials';
export { computeFactorial } from './factorial';
export * from './inverseTrigonometry';
export { computeRoot, computeSqrt } from './powers';
export * from './stepFunctions';
export * from './trigonometry';

function wrapRealResult(getResult: (z: Complex) => number): (z: Complex) => Complex {
  return (z) => (isNanComplex(z) ? UNDEFINED : createComplex(getResult(z)));
}

export const computeAbs = wrapRealResult(getMagnitude);
export const computeArg = wrapRealResult(getArgument);
export const getRealPart = wrapRealResult((z) => z.re);
export const getImaginaryPart = wrapRealResult((z) => z.im);

export function computeAtan2(y: Complex, x: Complex): Complex {
  return createComplex(getArgument({ re: x.re, im: y.re }));
}
