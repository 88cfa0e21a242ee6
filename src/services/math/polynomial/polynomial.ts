import {
  addComplex,
  type Complex,
  divideComplex,
  getMagnitude,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
  ZERO,
} from '../complex';

/** Coefficients in ascending powers. */
export type Polynomial = readonly Complex[];

export interface Root {
  readonly value: Complex;
  readonly multiplicity: number;
}

/** The polynomial leadingCoefficient · Π(z − root)^multiplicity. */
export interface FactoredPolynomial {
  readonly leadingCoefficient: Complex;
  readonly roots: readonly Root[];
}

export interface Expansion {
  readonly polynomial: Polynomial;
  /** For each coefficient, the summed magnitudes of its terms, which scale its rounding error. */
  readonly bounds: readonly number[];
}

/** Lists each root as often as its multiplicity. */
export function listRootValues(roots: readonly Root[]): Complex[] {
  return roots.flatMap(({ value, multiplicity }) => new Array<Complex>(multiplicity).fill(value));
}

/** Multiplies out leadingCoefficient · Π(z − root)^multiplicity. */
export function expandRoots(leadingCoefficient: Complex, roots: readonly Root[]): Expansion {
  const polynomial = [leadingCoefficient];
  const bounds = [getMagnitude(leadingCoefficient)];
  for (const { value, multiplicity } of roots) {
    const magnitude = getMagnitude(value);
    for (let repeatIndex = 0; repeatIndex < multiplicity; repeatIndex++) {
      polynomial.unshift(ZERO);
      bounds.unshift(0);
      for (let power = 0; power < polynomial.length - 1; power++) {
        const product = multiplyComplex(value, polynomial[power + 1]);
        polynomial[power] = subtractComplex(polynomial[power], product);
        bounds[power] += magnitude * bounds[power + 1];
      }
    }
  }
  return { polynomial, bounds };
}

export function differentiatePolynomial(polynomial: Polynomial): Polynomial {
  return polynomial.slice(1).map((coefficient, index) => scaleComplex(coefficient, index + 1));
}

function findDominantPower(polynomial: Polynomial, point: Complex): number {
  const logRadius = Math.log(getMagnitude(point));
  const logTerms = polynomial.map(
    (coefficient, power) => Math.log(getMagnitude(coefficient)) + power * logRadius,
  );
  return logTerms.indexOf(Math.max(...logTerms));
}

/**
 * Divides by (z − root) for a non-zero root. The division runs from both ends towards the dominant
 * term, which absorbs the remainder, so it is stable for a root of any magnitude.
 */
export function deflatePolynomial(polynomial: Polynomial, root: Complex): Polynomial {
  const degree = polynomial.length - 1;
  const dominantPower = findDominantPower(polynomial, root);
  const quotient = new Array<Complex>(degree);

  let coefficient = ZERO;
  for (let power = degree - 1; power >= dominantPower; power--) {
    coefficient = addComplex(polynomial[power + 1], multiplyComplex(root, coefficient));
    quotient[power] = coefficient;
  }
  coefficient = ZERO;
  for (let power = 0; power < dominantPower; power++) {
    coefficient = divideComplex(subtractComplex(coefficient, polynomial[power]), root);
    quotient[power] = coefficient;
  }
  return quotient;
}
