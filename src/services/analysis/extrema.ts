import type { FrequencyResponse } from './frequencyResponse';
import { probeResponse } from './gridEvaluation';
import type { ResponsePoint } from './responsePoint';
import type { Task } from '../scheduling/task';

export type Quantity = 'magnitudeDb' | 'phaseDeg';

/** Three points of which the middle one is the most extreme. */
type Bracket = readonly [left: ResponsePoint, middle: ResponsePoint, right: ResponsePoint];

const GOLDEN_SECTION = (3 - Math.sqrt(5)) / 2;

/** Narrow the bracket to 1e-3 of its width, from where a parabola is accurate to 1e-6 of it. */
const GOLDEN_STEP_COUNT = 14;

/** dB or degrees. A smaller bump is rounding noise on a flat trace. */
const MIN_PROMINENCE = 1e-10;

/** A comb filter has extrema without end, and past these they share pixels. */
const MAX_EXTREMUM_COUNTS = { closedForm: 256, irrational: 24, calculus: 4 };

function getParabolaVertex([left, middle, right]: Bracket, quantity: Quantity): number {
  const leftWidth = middle.omega - left.omega;
  const rightWidth = right.omega - middle.omega;
  const leftWeight = rightWidth * (middle[quantity] - left[quantity]);
  const rightWeight = leftWidth * (middle[quantity] - right[quantity]);
  const shift = (leftWeight * rightWidth - rightWeight * leftWidth) / (leftWeight + rightWeight);
  return middle.omega + (Number.isFinite(shift) ? shift / 2 : 0);
}

function* locateExtremum(
  response: FrequencyResponse,
  bracket: Bracket,
  quantity: Quantity,
): Task<ResponsePoint> {
  let [left, best, right] = bracket;
  const sign = Math.sign(best[quantity] - left[quantity]);
  for (let stepIndex = 0; stepIndex <= GOLDEN_STEP_COUNT; stepIndex++) {
    const farEnd = right.omega - best.omega > best.omega - left.omega ? right : left;
    const omega =
      stepIndex < GOLDEN_STEP_COUNT
        ? best.omega + GOLDEN_SECTION * (farEnd.omega - best.omega)
        : getParabolaVertex([left, best, right], quantity);
    const probe = yield* probeResponse(response, omega);
    const isBetter = sign * (probe[quantity] - best[quantity]) > 0;
    const newEnd = isBetter ? best : probe;
    if (isBetter) best = probe;
    if (newEnd.omega < best.omega) left = newEnd;
    else right = newEnd;
  }
  return best;
}

function listBrackets(points: readonly ResponsePoint[], quantity: Quantity): Bracket[] {
  const brackets: Bracket[] = [];
  let previousChange = NaN;
  for (let index = 1; index < points.length; index++) {
    const change = points[index][quantity] - points[index - 1][quantity];
    if (change * previousChange <= 0 && previousChange !== 0) {
      const prominence = Math.abs(change - previousChange);
      if (prominence > MIN_PROMINENCE && prominence < Infinity) {
        brackets.push([points[index - 2], points[index - 1], points[index]]);
      }
    }
    previousChange = change;
  }
  return brackets;
}

/** Locates the local extrema of `quantity` that `points` bracket. */
export function* findExtrema(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
  quantity: Quantity,
): Task<ResponsePoint[]> {
  const brackets = listBrackets(points, quantity).slice(0, MAX_EXTREMUM_COUNTS[response.kind]);
  const extrema: ResponsePoint[] = [];
  for (const bracket of brackets) extrema.push(yield* locateExtremum(response, bracket, quantity));
  return extrema;
}
