/** Above these a fraction is no easier to read than its decimal form. */
const MAX_NUMERATOR = 9999;
const MAX_DENOMINATOR = 999;

export interface Fraction {
  readonly numerator: number;
  readonly denominator: number;
}

/** Returns the small fraction in lowest terms that is close to a positive `value`, or null. */
export function findSimpleFraction(value: number, relativeTolerance: number): Fraction | null {
  // Any fraction this close to `value` is a convergent of its continued fraction.
  let previous: Fraction = { numerator: 1, denominator: 0 };
  let current: Fraction = { numerator: Math.floor(value), denominator: 1 };
  let remainder = value % 1;
  while (current.numerator <= MAX_NUMERATOR && current.denominator <= MAX_DENOMINATOR) {
    if (Math.abs(current.numerator / current.denominator - value) <= relativeTolerance * value) {
      return current;
    }
    const term = Math.floor(1 / remainder);
    remainder = 1 / remainder - term;
    const next = {
      numerator: term * current.numerator + previous.numerator,
      denominator: term * current.denominator + previous.denominator,
    };
    previous = current;
    current = next;
  }
  return null;
}
