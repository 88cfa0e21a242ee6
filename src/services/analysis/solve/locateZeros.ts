/** Turns three neighbouring samples of a residual into the points at which it may be 0. */
import { findMaximum, type PeakBracket } from '../../math/extremum';
import { createBracket, findSignChange } from '../../math/rootBracket';
import type { Task } from '../../scheduling/task';

/** The quantity minus its target at `x`. `value` is NaN where the quantity has no finite value. */
export interface Residual {
  readonly x: number;
  readonly value: number;
  readonly error: number;
}

export type ResidualFunction = (x: number) => Task<Residual>;

/** A residual below this fraction of its error ends a refinement. */
const NEGLIGIBLE_ERROR_FRACTION = 1e-3;

/** Relative to the residual. A shallower minimum among the samples is roundoff. */
const MIN_DIP_DEPTH = 1e-13;

/** A minimum of |residual| below this fraction of its depth touches 0. */
const MAX_CONTACT_RATIO = 1e-11;

/** A minimum is located once it varies by less than this fraction of its size and of its depth. */
const MINIMUM_TOLERANCE = 0.01;

/** Returns the sign change between two samples, unless it is plainly a pole or a jump. */
function* locateCrossing(f: ResidualFunction, start: Residual, end: Residual): Task<number[]> {
  function* getValue(x: number): Task<number> {
    const { value, error } = yield* f(x);
    return Math.abs(value) < NEGLIGIBLE_ERROR_FRACTION * error ? 0 : value;
  }
  const bracket = createBracket(start.x, start.value, end.x, end.value);
  const { latest, latestError, opposite } = yield* findSignChange(getValue, bracket);
  if (latestError === 0) return [latest];
  const gap = Math.abs(latestError - (yield* f(opposite)).value);
  return gap < Math.abs(start.value - end.value) / 2 ? [latest] : [];
}

/** Returns the two crossings, or the point of contact, at a minimum of |residual|. */
function* searchDip(f: ResidualFunction, samples: readonly Residual[]): Task<number[]> {
  const sign = -Math.sign(samples[0].value);
  const [left, best, right] = samples.map(({ x, value }) => ({ x, height: sign * value }));
  const isDip = left.height < best.height && right.height <= best.height && best.height <= 0;
  const baseHeight = Math.min(left.height, right.height);
  const minDepth = samples[1].error + MIN_DIP_DEPTH * Math.abs(baseHeight);
  if (!isDip || right.height === 0 || best.height - baseHeight <= minDepth) return [];

  function* getHeight(x: number): Task<number> {
    return sign * (yield* f(x)).value;
  }
  const isLocated = ([a, { height }, c]: PeakBracket): boolean =>
    height >= 0 ||
    height - Math.min(a.height, c.height) <
      MINIMUM_TOLERANCE * Math.min(-height, height - baseHeight);
  const [, { x, height }] = yield* findMaximum(getHeight, [left, best, right], isLocated);
  const extreme = yield* f(x);
  if (Math.abs(height) <= extreme.error + MAX_CONTACT_RATIO * Math.abs(baseHeight)) return [x];
  if (height < 0) return [];
  return [
    ...(yield* locateCrossing(f, samples[0], extreme)),
    ...(yield* locateCrossing(f, extreme, samples[2])),
  ];
}

/** Bisects towards the edge of the residual's domain. Returns a crossing on the way, or the edge. */
function* searchDomainEdge(
  f: ResidualFunction,
  initialInside: Residual,
  initialOutside: Residual,
  stepCount: number,
): Task<number[]> {
  let [inside, outside] = [initialInside, initialOutside];
  for (let index = 0; index < stepCount; index++) {
    const sample = yield* f(inside.x + (outside.x - inside.x) / 2);
    if (haveOppositeSigns(sample, inside)) return yield* locateCrossing(f, inside, sample);
    if (Number.isNaN(sample.value)) outside = sample;
    else inside = sample;
  }
  return Math.abs(inside.value) < Math.abs(initialInside.value) / 2 ? [inside.x] : [];
}

export function haveOppositeSigns(a: Residual, b: Residual): boolean {
  return Math.sign(a.value) * Math.sign(b.value) < 0;
}

/** Returns the possible zeros between the last two of three `points`, or around the middle one. */
export function* locateZeros(
  f: ResidualFunction,
  points: readonly number[],
  edgeStepCount: number,
): Task<number[]> {
  const [previous, start, end] = [yield* f(points[0]), yield* f(points[1]), yield* f(points[2])];
  if (start.value === 0 && haveOppositeSigns(previous, end)) return [start.x];
  if (haveOppositeSigns(start, end)) return yield* locateCrossing(f, start, end);
  if (Number.isNaN(start.value) === Number.isNaN(end.value)) {
    return yield* searchDip(f, [previous, start, end]);
  }
  // The grid already approaches 0 through every decade.
  if (start.x === 0 || end.x === 0) return [];
  const [inside, outside] = Number.isNaN(end.value) ? [start, end] : [end, start];
  return yield* searchDomainEdge(f, inside, outside, edgeStepCount);
}
