import sortBy from 'lodash/sortBy';

import { addScaled, getLog2Magnitude } from '../../math/scaledComplex';
import type { Task } from '../../scheduling/task';
import { CANCELLATION_TOLERANCE } from '../rational/productSum';
import {
  isSameRational,
  isZeroFunction,
  mergeCancelledPoles,
  multiplyRationals,
  type RationalFunction,
} from '../rational/rationalFunction';
import { addRationals, type SumContext } from '../rational/rationalSum';

/** rational(s) · e^(−delay·s). */
export interface DelayedRational {
  readonly rational: RationalFunction;
  /** Seconds; negative for an advance. */
  readonly delay: number;
}

/** A sum of polynomials, each with its own delay, in ascending order of delay. */
export type QuasiPolynomial = readonly DelayedRational[];

/** Relative. Delays this close differ by rounding, as 0.1 + 0.2 and 0.3 do. */
const DELAY_TOLERANCE = 1e-11;

export function isSameDelay(left: number, right: number): boolean {
  return Math.abs(left - right) <= DELAY_TOLERANCE * Math.abs(left);
}

function addDelays(left: number, right: number): number {
  return isSameDelay(left, -right) ? 0 : left + right;
}

/** Returns the longest period of which each of `delays` is at most `maxMultiple` whole multiples. */
export function findCommonPeriod(delays: readonly number[], maxMultiple: number): number | null {
  const lengths = delays.map(Math.abs).filter((length) => length > 0);
  if (lengths.length === 0) return null;
  const shortest = Math.min(...lengths);
  const longest = Math.max(...lengths);
  for (let divisor = 1; Math.round((divisor * longest) / shortest) <= maxMultiple; divisor++) {
    const period = shortest / divisor;
    if (lengths.every((length) => isSameDelay(length, period * Math.round(length / period)))) {
      return period;
    }
  }
  return null;
}

export function hasConstantCoefficient({ rational }: DelayedRational): boolean {
  return rational.factors.length === 0;
}

export function isSameQuasiPolynomial(left: QuasiPolynomial, right: QuasiPolynomial): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ rational, delay }, index) =>
        isSameDelay(delay, right[index].delay) && isSameRational(rational, right[index].rational),
    )
  );
}

export function multiplyTerms(left: DelayedRational, right: DelayedRational): DelayedRational {
  return {
    rational: multiplyRationals(left.rational, right.rational),
    delay: addDelays(left.delay, right.delay),
  };
}

function groupByDelay(terms: readonly DelayedRational[]): DelayedRational[][] {
  const groups: DelayedRational[][] = [];
  for (const term of sortBy(terms, ({ delay }) => delay)) {
    const group = groups.at(-1);
    if (group && isSameDelay(group[0].delay, term.delay)) group.push(term);
    else groups.push([term]);
  }
  return groups;
}

/** Returns the sum of `constants`, or nothing if it cancels to rounding error. */
function addConstants(constants: readonly RationalFunction[]): RationalFunction[] {
  const gains = constants.map(({ gain }) => gain);
  const gain = gains.reduce(addScaled);
  const ratio = 2 ** (getLog2Magnitude(gain) - Math.max(...gains.map(getLog2Magnitude)));
  if (ratio < CANCELLATION_TOLERANCE) return [];
  return [{ gain, factors: [], cancelledPoles: mergeCancelledPoles(constants) }];
}

/**
 * Adds up the terms that share a delay, and drops the sums that are 0. `isSolved` is false if some
 * stay apart, because the zeros of their sum were not found.
 */
export function* combineTerms(
  terms: readonly DelayedRational[],
  context: SumContext,
): Task<{ sums: DelayedRational[]; isSolved: boolean }> {
  const sums: DelayedRational[] = [];
  let isSolved = true;
  for (const group of groupByDelay(terms)) {
    let rationals = group.map(({ rational }) => rational);
    if (group.every(hasConstantCoefficient)) {
      rationals = addConstants(rationals);
    } else {
      const sum = yield* addRationals(rationals, context);
      if (sum) rationals = isZeroFunction(sum) ? [] : [sum];
      else isSolved = false;
    }
    for (const rational of rationals) sums.push({ rational, delay: group[0].delay });
  }
  return { sums, isSolved };
}
