/** Polynomials on −1 ≤ x ≤ 1 in the Legendre basis P₀, P₁, …. */
import range from 'lodash/range';

import { multiplyMatrixVector } from './linearAlgebra';

/** `TERM_COUNT` coefficients, in ascending degree. */
export type Series = readonly number[];

/** Fits about half a cycle of a sinusoid to seven digits. */
export const TERM_COUNT = 10;

export const DEGREES = range(TERM_COUNT);

export const ZERO_SERIES: Series = DEGREES.map(() => 0);

/** The series of P₀, P₁, …. */
export const BASIS: readonly Series[] = DEGREES.map((basisDegree) =>
  DEGREES.map((degree) => (degree === basisDegree ? 1 : 0)),
);

/** Newton's method doubles the 3 digits of an initial node in each. */
const NEWTON_ITERATION_COUNT = 4;

/** Returns the value and the derivative at `x`, by Bonnet's recurrence. */
export function evaluateSeries(series: Series, x: number): { value: number; slope: number } {
  let value = 0;
  let slope = 0;
  let previous = 0;
  let current = 1;
  let derivative = 0;
  for (let degree = 0; degree < series.length; degree++) {
    const coefficient = series[degree];
    value += coefficient * current;
    slope += coefficient * derivative;
    derivative = (degree + 1) * current + x * derivative;
    const next = ((2 * degree + 1) * x * current - degree * previous) / (degree + 1);
    previous = current;
    current = next;
  }
  return { value, slope };
}

function findGaussNode(index: number): { x: number; weight: number } {
  const series = [...ZERO_SERIES, 1];
  let x = -Math.cos((Math.PI * (index + 0.75)) / (TERM_COUNT + 0.5));
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration++) {
    const { value, slope } = evaluateSeries(series, x);
    x -= value / slope;
  }
  return { x, weight: 2 / ((1 - x * x) * evaluateSeries(series, x).slope ** 2) };
}

const GAUSS_NODES = DEGREES.map(findGaussNode);

/** Maps the values at `GAUSS_NODES` to coefficients, by Gauss–Legendre quadrature. */
const INTERPOLATION_MATRIX = BASIS.map((series, degree) =>
  GAUSS_NODES.map(({ x, weight }) => (degree + 0.5) * weight * evaluateSeries(series, x).value),
);

/** Returns the series that equals `getValue` at the Gauss nodes. */
export function interpolateSeries(getValue: (x: number) => number): Series {
  return multiplyMatrixVector(
    INTERPOLATION_MATRIX,
    GAUSS_NODES.map(({ x }) => getValue(x)),
  );
}

/** Bounds the distance of `series` from its mean, `series[0]`, since no |Pₖ| exceeds 1. */
export function boundVariation(series: Series): number {
  let sum = 0;
  for (let degree = 1; degree < TERM_COUNT; degree++) sum += Math.abs(series[degree]);
  return sum;
}
