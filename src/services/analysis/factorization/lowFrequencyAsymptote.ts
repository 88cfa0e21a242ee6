import { getBranchOffset, wrapGainPhase } from './continuousLogarithm';
import { type Complex, type ComplexFunction, isFiniteComplex } from '../../math/complex';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

/** A point at which a function follows K·sⁿ. */
interface Asymptote {
  readonly omega: number;
  /** On the branch of n·π/2 + `gainPhase`. */
  readonly phase: number;
  /** arg K, in [−π, π). */
  readonly gainPhase: number;
}

/** Nepers or radians per octave by which a power law may bend. 1 + s^0.3 bends by less throughout. */
const POWER_LAW_TOLERANCE = 0.03;

/** Decades searched upwards; at the lowest ones cosh(s) − 1 and the like are roundoff. */
const SEARCH_DECADE_COUNT = 19;

function snapToRealAxis(phase: number): number {
  const realPhase = Math.PI * Math.round(phase / Math.PI);
  return Math.abs(phase - realPhase) < POWER_LAW_TOLERANCE ? realPhase : phase;
}

/**
 * Finds the lowest decade from `omegaMin` at which the function is a power law. Without one, the
 * phase starts at its principal value at the lowest decade where the logarithm is finite.
 */
export function* findLowFrequencyAsymptote(
  evaluateLogarithm: ComplexFunction,
  omegaMin: number,
): Task<Asymptote> {
  let fallback: Asymptote | null = null;
  for (let decade = 0; decade < SEARCH_DECADE_COUNT; decade++) {
    const omega = omegaMin * 10 ** decade;
    const octaves: Complex[] = [];
    for (const ratio of [1, 2, 4]) {
      octaves.push(evaluateLogarithm(omega * ratio));
      yield UNKNOWN_PROGRESS;
    }
    if (!octaves.every(isFiniteComplex)) continue;

    const [first, second, third] = octaves;
    const phaseChange = second.im + getBranchOffset(second.im, first.im) - first.im;
    const curvature = third.re - 2 * second.re + first.re;
    if (Math.hypot(phaseChange, curvature) < POWER_LAW_TOLERANCE) {
      const powerPhase = ((second.re - first.re) / Math.LN2) * (Math.PI / 2);
      const gainPhase = wrapGainPhase(snapToRealAxis(first.im - powerPhase));
      const phase = first.im + getBranchOffset(first.im, powerPhase + gainPhase);
      return { omega, phase, gainPhase };
    }
    fallback ??= { omega, phase: first.im, gainPhase: 0 };
  }
  return fallback ?? { omega: omegaMin, phase: 0, gainPhase: 0 };
}
