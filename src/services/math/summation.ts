import { addComplex, getMagnitude, ZERO } from './complex';
import { type Estimate, type EstimateFunction, getRoundingError } from './estimate';
import type { Task } from '../scheduling/task';

/** A sum or an integral. */
export interface Total extends Estimate {
  /** Σ|f| or ∫|f|, to which tolerances are relative. */
  readonly magnitude: number;
}

/** A running sum, and the roundoff that it has lost. */
interface CompensatedSum {
  sum: number;
  compensation: number;
}

/** Relative to Σ|f| or ∫|f|. With a larger error, a total near 0 is not known to have cancelled. */
export const MAX_CANCELLED_ERROR_RATIO = 0.01;

export const ZERO_TOTAL: Total = { value: ZERO, error: 0, magnitude: 0 };

/** Neumaier's variant of Kahan summation. */
function addCompensated(state: CompensatedSum, term: number): void {
  const { sum } = state;
  state.sum = sum + term;
  state.compensation +=
    Math.abs(sum) >= Math.abs(term) ? sum - state.sum + term : term - state.sum + sum;
}

function getCompensatedValue({ sum, compensation }: CompensatedSum): number {
  return Number.isFinite(sum) ? sum + compensation : sum;
}

export function addTotals(a: Total, b: Total): Total {
  const value = addComplex(a.value, b.value);
  const error = a.error + b.error + getRoundingError(value);
  return { value, error, magnitude: a.magnitude + b.magnitude };
}

/** Returns the sum of `getTerm` over the integers from `first` to `last`, yielding after each. */
export function* computeSum(getTerm: EstimateFunction, first: number, last: number): Task<Total> {
  const re = { sum: 0, compensation: 0 };
  const im = { sum: 0, compensation: 0 };
  let error = 0;
  let magnitude = 0;
  for (let index = first; index <= last && !Number.isNaN(magnitude); index++) {
    const term = getTerm(index);
    addCompensated(re, term.value.re);
    if (term.value.im !== 0) addCompensated(im, term.value.im);
    error += term.error;
    magnitude += getMagnitude(term.value);
    yield (index - first + 1) / (last - first + 1);
  }
  const value = { re: getCompensatedValue(re), im: getCompensatedValue(im) };
  const isExact = error === 0 && Number.isSafeInteger(magnitude);
  return { value, error: isExact ? 0 : error + getRoundingError(value), magnitude };
}
