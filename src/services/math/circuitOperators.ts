import {
  type Complex,
  divideComplex,
  INFINITY,
  isFiniteComplex,
  isInNormalRange,
  isNanComplex,
  isZeroComplex,
  multiplyComplex,
  UNDEFINED,
  ZERO,
} from './complex';
import { addWithoutRoundoff } from './roundoff';

/** Returns a∥b = ab/(a + b). Zero is a short circuit and infinity an open circuit. */
export function combineInParallel(a: Complex, b: Complex): Complex {
  if (isNanComplex(a) || isNanComplex(b)) return UNDEFINED;
  if (isZeroComplex(a) || isZeroComplex(b)) return ZERO;
  if (!isFiniteComplex(a)) return b;
  if (!isFiniteComplex(b)) return a;

  const sum = addWithoutRoundoff(a, b);
  if (isZeroComplex(sum)) return INFINITY;
  const product = multiplyComplex(a, b);
  return isInNormalRange(product)
    ? divideComplex(product, sum)
    : multiplyComplex(a, divideComplex(b, sum));
}
