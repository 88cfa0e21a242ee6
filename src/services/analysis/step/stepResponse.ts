import partition from 'lodash/partition';

import { type InverseTransform, invertTransform } from './inverseLaplace';
import { isZeroComplex, ONE, ZERO } from '../../math/complex';
import type { Root } from '../../math/polynomial/polynomial';
import { computeDcGain } from '../polesAndZeros';
import { classifyPoles, countUnstableRoots } from '../rational/poleStability';
import {
  createMonomial,
  getOrderAt,
  getRelativeDegree,
  isZeroFunction,
  multiplyRationals,
} from '../rational/rationalFunction';
import type { NonRationalReason, TransferFunction } from '../transferFunction';

export type NoStepReason = NonRationalReason | 'improper';

/**
 * Only 'settling' has metrics. 'hiddenUnstable' is a closed loop in which a zero cancels a
 * right-half-plane pole: its output does not show the mode that diverges inside the loop.
 */
type StepBehavior =
  'settling' | 'zeroFinalValue' | 'integrating' | 'undamped' | 'unstable' | 'hiddenUnstable';

/** The response y(t) to a unit step at t = 0. */
export interface StepResponse extends InverseTransform {
  readonly status: 'solved';
  readonly behavior: StepBehavior;
  /** Null unless the behavior is 'settling' or 'zeroFinalValue'. */
  readonly finalValue: number | null;
  readonly hasHiddenUnstablePole: boolean;
  /** Returns 0 before t = 0, and the limit from the right at t = 0. */
  readonly evaluate: (time: number) => number;
}

/** Below this, the tolerances of the metrics underflow. */
const MIN_DC_GAIN = 1e-290;

function classifyResponse(poles: readonly Root[], dcGain: number): StepBehavior {
  const [integrators, otherPoles] = partition(poles, ({ value }) => isZeroComplex(value));
  const stability = classifyPoles(otherPoles);
  if (stability === 'unstable') return 'unstable';
  if (integrators.length > 0) return 'integrating';
  if (stability === 'marginal') return 'undamped';
  return dcGain === 0 ? 'zeroFinalValue' : 'settling';
}

export function createStepResponse(
  transferFunction: TransferFunction,
): StepResponse | { readonly status: 'unavailable'; readonly reason: NoStepReason } {
  if (transferFunction.status === 'unavailable') return transferFunction;
  const { rational, poles, isClosedLoop } = transferFunction;
  if (getRelativeDegree(rational) < 0) return { status: 'unavailable', reason: 'improper' };
  const inverse = invertTransform(multiplyRationals(rational, createMonomial(ONE, -1)));
  const dcGain = computeDcGain(rational);
  const isDcGainZero = isZeroFunction(rational) || getOrderAt(rational, ZERO) > 0;
  const hasUnderflow = !isDcGainZero && Math.abs(dcGain) < MIN_DC_GAIN;
  if (!inverse || hasUnderflow) return { status: 'unavailable', reason: 'orderTooHigh' };

  const hasHiddenUnstablePole = countUnstableRoots(rational.cancelledPoles) > 0;
  const behavior =
    isClosedLoop && hasHiddenUnstablePole ? 'hiddenUnstable' : classifyResponse(poles, dcGain);
  const hasFinalValue = behavior === 'settling' || behavior === 'zeroFinalValue';
  return {
    ...inverse,
    status: 'solved',
    behavior,
    finalValue: hasFinalValue ? dcGain : null,
    hasHiddenUnstablePole,
    evaluate: (time) => (time < 0 ? 0 : inverse.takeSample(time, 0).value),
  };
}
