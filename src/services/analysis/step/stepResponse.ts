import { createDelayLoopCurve } from './delayLoop/delayLoopCurve';
import { createModalCurve } from './modalCurve';
import type { TimeCurve } from './timeCurve';
import { isZeroComplex, ONE, ZERO } from '../../math/complex';
import type { Task } from '../../scheduling/task';
import { computeClosedLoop } from '../closedLoop';
import type { FrequencyResponse } from '../frequencyResponse';
import { computeDcGain } from '../polesAndZeros';
import { classifyPoles, type Stability } from '../rational/poleStability';
import {
  createMonomial,
  getOrderAt,
  getRelativeDegree,
  isZeroFunction,
  listHiddenPoles,
  multiplyRationals,
  type RationalFunction,
} from '../rational/rationalFunction';
import { assessClosedLoop } from '../stability';
import {
  type NonRationalReason,
  solveClosedLoop,
  splitDelay,
  type RationalTransferFunction,
} from '../transferFunction';

/** 'delayedSum': a delay that is no factor of H. 'advance': a negative delay. */
export type NoStepReason = NonRationalReason | 'improper' | 'delayedSum' | 'advance';

/**
 * Only 'settling' has metrics. 'hiddenUnstable' is a closed loop in which a zero cancels a
 * right-half-plane pole: its output does not show the mode that diverges inside the loop.
 */
type StepBehavior =
  | 'settling'
  | 'zeroFinalValue'
  | 'integrating'
  | 'undamped'
  | 'unstable'
  | 'hiddenUnstable'
  | 'undecided';

/** The response y(t) to a unit step at t = 0. It is 0 until `delay`, and then curve(t − delay). */
export interface StepResponse {
  readonly status: 'solved';
  readonly curve: TimeCurve;
  /** Seconds. */
  readonly delay: number;
  readonly behavior: StepBehavior;
  /** Null unless the behavior is 'settling' or 'zeroFinalValue'. */
  readonly finalValue: number | null;
  readonly hasHiddenUnstablePole: boolean;
}

type StepSolution =
  StepResponse | { readonly status: 'unavailable'; readonly reason: NoStepReason };

interface System {
  /** Null if it is beyond the range or the precision of a double. */
  readonly curve: TimeCurve | null;
  readonly dcGain: number;
  /** That of the poles other than s = 0. */
  readonly stability: Stability | 'undecided';
}

/** Below this, the tolerances of the metrics underflow. */
const MIN_DC_GAIN = 1e-290;

function classifySystem({ stability, dcGain }: System): StepBehavior {
  if (stability === 'unstable' || stability === 'undecided') return stability;
  if (!Number.isFinite(dcGain)) return 'integrating';
  if (stability === 'marginal') return 'undamped';
  return dcGain === 0 ? 'zeroFinalValue' : 'settling';
}

function createRationalSystem({ rational, poles }: RationalTransferFunction): System {
  return {
    curve: createModalCurve(multiplyRationals(rational, createMonomial(ONE, -1))),
    dcGain: computeDcGain(rational),
    stability: classifyPoles(poles.filter(({ value }) => !isZeroComplex(value))),
  };
}

function* solveDelayLoop(response: FrequencyResponse, plant: RationalFunction): Task<System> {
  const loopGain = computeDcGain(plant);
  const dcGain = Number.isFinite(loopGain) ? loopGain / (1 + loopGain) : 1;
  return {
    curve: createDelayLoopCurve(plant, response.factorization.delay, dcGain),
    dcGain,
    stability: (yield* assessClosedLoop(response))?.stability ?? 'undecided',
  };
}

function hasDcUnderflow(rational: RationalFunction, dcGain: number): boolean {
  const isDcGainZero = isZeroFunction(rational) || getOrderAt(rational, ZERO) > 0;
  return !isDcGainZero && Math.abs(dcGain) < MIN_DC_GAIN;
}

/** Returns whether H, a rational function times a delay, has a pole outside the left half-plane. */
export function lacksFinalValue(response: FrequencyResponse): boolean {
  const { plant } = splitDelay(response);
  return plant.status === 'rational' && classifyPoles(plant.poles) !== 'stable';
}

/** Returns why there is no step response, where the form of H tells that without solving for it. */
function findNoStepReason(response: FrequencyResponse, isClosedLoop: boolean): NoStepReason | null {
  const { plant, delay } = splitDelay(response);
  if (plant.status === 'unavailable') {
    if (plant.reason !== 'deadTime' && plant.reason !== 'sampled') return plant.reason;
    if (isClosedLoop) return null;
    return plant.reason === 'sampled' ? plant.reason : 'delayedSum';
  }
  if (delay < 0) return 'advance';
  return !isClosedLoop && getRelativeDegree(plant.rational) < 0 ? 'improper' : null;
}

/** Solves for the step response of H or, with `isClosedLoop`, of H/(1 + H). */
export function* solveStepResponse(
  response: FrequencyResponse,
  isClosedLoop: boolean,
): Task<StepSolution> {
  const reason = findNoStepReason(response, isClosedLoop);
  if (reason) return { status: 'unavailable', reason };
  const { plant, delay } = splitDelay(response);
  if (plant.status === 'unavailable') return yield* solvePredictorStep(response);
  const transferFunction = isClosedLoop && delay === 0 ? yield* solveClosedLoop(plant) : plant;
  if (transferFunction.status === 'unavailable') return transferFunction;

  const { rational } = transferFunction;
  if (getRelativeDegree(rational) < 0) return { status: 'unavailable', reason: 'improper' };
  const system =
    isClosedLoop && delay > 0
      ? yield* solveDelayLoop(response, rational)
      : createRationalSystem(transferFunction);
  const { curve, dcGain } = system;
  if (!curve || hasDcUnderflow(rational, dcGain)) {
    return { status: 'unavailable', reason: 'orderTooHigh' };
  }
  const hasHiddenUnstablePole = listHiddenPoles(rational).length > 0;
  const behavior =
    isClosedLoop && hasHiddenUnstablePole ? 'hiddenUnstable' : classifySystem(system);
  const finalValue = behavior === 'settling' || behavior === 'zeroFinalValue' ? dcGain : null;
  return { status: 'solved', curve, delay, behavior, finalValue, hasHiddenUnstablePole };
}

/** The sums of delays cancel in the closed loop of a matched Smith predictor or a deadbeat controller. */
function* solvePredictorStep(response: FrequencyResponse): Task<StepSolution> {
  const step = yield* solveStepResponse((yield* computeClosedLoop(response)).complementary, false);
  if (step.status === 'unavailable') {
    return { ...step, reason: findNoStepReason(response, false) ?? step.reason };
  }
  const isUnstable = (yield* assessClosedLoop(response))?.stability === 'unstable';
  if (!isUnstable || step.finalValue === null) return step;
  return { ...step, behavior: 'hiddenUnstable', finalValue: null, hasHiddenUnstablePole: true };
}

/** Returns y(time). At the first jump it is the limit from the right. */
export function evaluateStep({ curve, delay }: StepResponse, time: number): number {
  return time < delay ? 0 : curve.takeSample(time - delay, 0).value;
}
