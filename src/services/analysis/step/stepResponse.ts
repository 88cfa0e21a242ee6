import { createDelayLoopCurve } from './delayLoop/delayLoopCurve';
import { createModalCurve } from './modalCurve';
import { createStaircaseCurve } from './sampled/staircaseCurve';
import type { TimeCurve } from './timeCurve';
import { isZeroComplex, ONE, ZERO } from '../../math/complex';
import type { Root } from '../../math/polynomial/polynomial';
import type { Task } from '../../scheduling/task';
import { computeClosedLoop } from '../closedLoop';
import { getPrincipalRoot } from '../factorization/periodicRoots';
import type { FrequencyResponse } from '../frequencyResponse';
import { computeDcGain } from '../polesAndZeros';
import { classifyPoles, type Stability } from '../rational/poleStability';
import {
  createMonomial,
  getOrderAt,
  getRelativeDegree,
  hasRealCoefficients,
  isZeroFunction,
  listHiddenPoles,
  multiplyRationals,
  type RationalFunction,
} from '../rational/rationalFunction';
import { getSampledSystem } from '../sampledSystem';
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

function createUnavailable(reason: NoStepReason): StepSolution {
  return { status: 'unavailable', reason };
}

function classifySystem({ stability, dcGain }: System): StepBehavior {
  if (stability === 'unstable' || stability === 'undecided') return stability;
  if (!Number.isFinite(dcGain)) return 'integrating';
  if (stability === 'marginal') return 'undamped';
  return dcGain === 0 ? 'zeroFinalValue' : 'settling';
}

function classifyNonZeroPoles(poles: readonly Root[]): Stability {
  return classifyPoles(poles.filter(({ value }) => !isZeroComplex(value)));
}

function createRationalSystem({ rational, poles }: RationalTransferFunction): System {
  return {
    curve: createModalCurve(multiplyRationals(rational, createMonomial(ONE, -1))),
    dcGain: computeDcGain(rational),
    stability: classifyNonZeroPoles(poles),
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

function createStep(system: System, delay: number, hasHiddenUnstablePole: boolean): StepSolution {
  const { curve, dcGain } = system;
  if (!curve) return createUnavailable('orderTooHigh');
  const behavior = classifySystem(system);
  const finalValue = behavior === 'settling' || behavior === 'zeroFinalValue' ? dcGain : null;
  return { status: 'solved', curve, delay, behavior, finalValue, hasHiddenUnstablePole };
}

function markHiddenUnstable(step: StepResponse): StepResponse {
  return { ...step, behavior: 'hiddenUnstable', finalValue: null, hasHiddenUnstablePole: true };
}

/** Returns whether H has a known pole outside the left half-plane. */
export function lacksFinalValue(response: FrequencyResponse): boolean {
  const { plant } = splitDelay(response);
  const system = plant.status === 'rational' ? plant : getSampledSystem(response);
  return system !== null && classifyPoles(system.poles) !== 'stable';
}

/** Of the H with a delay inside a sum, only a function of z has a step response. */
function solveSampledStep(response: FrequencyResponse): StepSolution {
  if (response.samplePeriod === null) return createUnavailable('delayedSum');
  const { delay, cancelledFactors } = response.factorization;
  if (delay < 0) return createUnavailable('advance');
  const system = getSampledSystem(response);
  if (!system) return createUnavailable('orderTooHigh');
  if (!hasRealCoefficients(system.rational)) return createUnavailable('complexCoefficients');
  const { dcGain, poles } = system;
  const hasHiddenUnstablePole = cancelledFactors.some(
    ({ periodicRoot }) => periodicRoot && getPrincipalRoot(periodicRoot).re > 0,
  );
  return createStep(
    { curve: createStaircaseCurve(system), dcGain, stability: classifyNonZeroPoles(poles) },
    delay,
    hasHiddenUnstablePole,
  );
}

/**
 * Closes the loop algebraically. That of a sampled H is sampled again, and in that of a matched Smith
 * predictor the sums of delays cancel.
 */
function* solveFactorizedLoopStep(response: FrequencyResponse): Task<StepSolution> {
  const step = yield* solveStepResponse((yield* computeClosedLoop(response)).complementary, false);
  if (step.status === 'unavailable' || step.finalValue === null) return step;
  const isUnstable = (yield* assessClosedLoop(response))?.stability === 'unstable';
  return isUnstable ? markHiddenUnstable(step) : step;
}

/** Solves for the step response of H or, with `isClosedLoop`, of H/(1 + H). */
export function* solveStepResponse(
  response: FrequencyResponse,
  isClosedLoop: boolean,
): Task<StepSolution> {
  const { plant, delay } = splitDelay(response);
  if (plant.status === 'unavailable') {
    if (plant.reason !== 'deadTime' && plant.reason !== 'sampled') return plant;
    return isClosedLoop ? yield* solveFactorizedLoopStep(response) : solveSampledStep(response);
  }
  if (delay < 0) return createUnavailable('advance');
  const transferFunction = isClosedLoop && delay === 0 ? yield* solveClosedLoop(plant) : plant;
  if (transferFunction.status === 'unavailable') return transferFunction;

  const { rational } = transferFunction;
  if (getRelativeDegree(rational) < 0) return createUnavailable('improper');
  const system =
    isClosedLoop && delay > 0
      ? yield* solveDelayLoop(response, rational)
      : createRationalSystem(transferFunction);
  if (hasDcUnderflow(rational, system.dcGain)) return createUnavailable('orderTooHigh');
  const step = createStep(system, delay, listHiddenPoles(rational).length > 0);
  const isHiddenUnstable = isClosedLoop && step.status === 'solved' && step.hasHiddenUnstablePole;
  return isHiddenUnstable ? markHiddenUnstable(step) : step;
}

/** Returns y(time). At the first jump it is the limit from the right. */
export function evaluateStep({ curve, delay }: StepResponse, time: number): number {
  return time < delay ? 0 : curve.takeSample(time - delay, 0).value;
}
