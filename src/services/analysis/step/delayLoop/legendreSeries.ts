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

/** Takes a function of the fraction of an interval, from 0 to 1, and returns its series. */
type Projection = (getValue: (fraction: number) => number) => Series;

/**
 * Returns the least-squares projection of functions that are 0 outside the interval of `width` from
 * x = `start`. It uses Gauss–Legendre quadrature, which is exact for a series.
 */
export function createProjection(start: number, width: number): Projection {
  const fractions = GAUSS_NODES.map(({ x }) => (x + 1) / 2);
  const matrix = BASIS.map((series, degree) =>
    GAUSS_NODES.map(({ weight }, index) => {
      const { value } = evaluateSeries(series, start + fractions[index] * width);
      return ((degree + 0.5) * weight * value * width) / 2;
    }),
  );
  return (getValue) => multiplyMatrixVector(matrix, fractions.map(getValue));
}

/** Bounds the distance of `series` from its mean, `series[0]`, since no |Pₖ| exceeds 1. */
export function boundVariation(series: Series): number {
  let sum = 0;
  for (let degree = 1; degree < TERM_COUNT; degree++) sum += Math.abs(series[degree]);
  return sum;
}
