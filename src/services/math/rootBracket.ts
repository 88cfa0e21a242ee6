import { sampleInStep, type Sampler } from '../scheduling/sampleInStep';
import type { Task } from '../scheduling/task';

/** The state of the Illinois method: two points at which a function has opposite signs. */
interface RootBracket {
  readonly opposite: number;
  readonly oppositeError: number;
  readonly latest: number;
  readonly latestError: number;
}

/** Every step with this period bisects, which bounds the work at a jump or a multiple root. */
const BISECTION_PERIOD = 4;

/** Relative to the initial width. It stands in for a smaller |x|, since ulps shrink without end at 0. */
const MIN_SCALE_RATIO = 1e-6;

export function createBracket(
  opposite: number,
  oppositeError: number,
  latest: number,
  latestError: number,
): RootBracket {
  return { opposite, oppositeError, latest, latestError };
}

/** Returns the next point to evaluate. */
export function getSecantPoint({
  opposite,
  oppositeError,
  latest,
  latestError,
}: RootBracket): number {
  return latest + (opposite - latest) * (latestError / (latestError - oppositeError));
}

/** Halving the error of an end that stays keeps the convergence superlinear. */
function narrowBracket(bracket: RootBracket, point: number, error: number): RootBracket {
  return Math.sign(error) === Math.sign(bracket.latestError)
    ? createBracket(bracket.opposite, bracket.oppositeError / 2, point, error)
    : createBracket(bracket.latest, bracket.latestError, point, error);
}

/**
 * Narrows `initialBracket` to an ulp, or until `latestError` is 0 or NaN, and yields after each
 * evaluation. The sign change that it ends on may be a root, a jump or a pole.
 */
export function* findSignChange(getError: Sampler, initialBracket: RootBracket): Task<RootBracket> {
  let bracket = initialBracket;
  const minScale = MIN_SCALE_RATIO * Math.abs(bracket.latest - bracket.opposite);
  for (let stepCount = 1; Math.abs(bracket.latestError) > 0; stepCount++) {
    const min = Math.min(bracket.opposite, bracket.latest);
    const max = Math.max(bracket.opposite, bracket.latest);
    const resolution = Number.EPSILON * Math.max(-min, max, minScale) + Number.MIN_VALUE;
    if (max - min <= resolution) break;
    const secantPoint = getSecantPoint(bracket);
    const isBisecting =
      stepCount % BISECTION_PERIOD === 0 ||
      max - min < 4 * resolution ||
      !Number.isFinite(secantPoint + bracket.oppositeError);
    const point = isBisecting
      ? min + (max - min) / 2
      : Math.min(Math.max(secantPoint, min + resolution), max - resolution);
    bracket = narrowBracket(bracket, point, yield* sampleInStep(getError, point));
  }
  return bracket;
}
