import type { ContinuousLogarithm } from './continuousLogarithm';
import type { Factorization, IrrationalFunction, PeriodicRoot } from './factorization';
import { RADIANS_PER_TURN } from '../../math/angles';
import {
  type Complex,
  createComplex,
  getArgument,
  getMagnitude,
  negateComplex,
  ONE,
} from '../../math/complex';
import { createMonomial } from '../rational/rationalFunction';

/** Nepers. Rounding the coefficients of a polynomial in z moves a root off the unit circle by less. */
const UNIT_CIRCLE_TOLERANCE = 1e-10;

/** Relative to ω·period. The rounding error of the angle between z and a root. */
const ANGLE_TOLERANCE = 4 * Number.EPSILON;

export function listPeriodicRoots({ irrationalFactors }: Factorization): PeriodicRoot[] {
  return irrationalFactors.flatMap(({ periodicRoot }) => periodicRoot ?? []);
}

/** Returns ln(value)/period, the zero in s that lies nearest to the real axis. */
export function getPrincipalRoot({ value, period }: PeriodicRoot): Complex {
  const logRadius = Math.log(getMagnitude(value));
  const isOnUnitCircle = Math.abs(logRadius) < UNIT_CIRCLE_TOLERANCE;
  return createComplex(isOnUnitCircle ? 0 : logRadius / period, getArgument(value) / period);
}

/** Returns `count` consecutive zeros in s, from the last one at or below `omegaMin`. */
export function listAliases(root: PeriodicRoot, omegaMin: number, count: number): Complex[] {
  const { re, im } = getPrincipalRoot(root);
  const spacing = RADIANS_PER_TURN / root.period;
  const firstIndex = Math.floor((omegaMin - im) / spacing);
  return Array.from({ length: count }, (_, index) =>
    createComplex(re, im + (firstIndex + index) * spacing),
  );
}

/**
 * With value = ρ·e^(jα) and θ = ω·period − α, the function is 1 − ρ·e^(−jθ). For ρ ≤ 1 its real part
 * is never negative, so the principal logarithm is continuous. For ρ > 1 it is −ρ·e^(−jθ) times the
 * conjugate of that form at 1/ρ.
 */
function createPeriodicLogarithm(root: PeriodicRoot): ContinuousLogarithm {
  const { abs, atan2, cos, log, sin } = Math;
  const { re, im: center } = getPrincipalRoot(root);
  const logRadius = re * root.period;
  const gap = 0 - Math.expm1(-abs(logRadius));
  const diameter = 2 * Math.exp(-abs(logRadius));
  const halfPeriod = root.period / 2;

  function evaluateLogarithm(omega: number): Complex {
    const halfAngle = (omega - center) * halfPeriod;
    const sine = sin(halfAngle);
    if (gap === 0 && abs(sine) <= ANGLE_TOLERANCE * omega * root.period) {
      return { re: -Infinity, im: 0 };
    }
    // The half angle keeps every digit of 1 − cos θ near the root.
    const chord = diameter * sine;
    const x = gap + chord * sine;
    const y = chord * cos(halfAngle);
    const logMagnitude = log(x * x + y * y) / 2;
    if (logRadius <= 0) return { re: logMagnitude, im: atan2(y, x) };
    return { re: logMagnitude + logRadius, im: -Math.PI - 2 * halfAngle - atan2(y, x) };
  }

  return { evaluate: evaluateLogarithm, getGainPhase: () => evaluateLogarithm(0).im };
}

/** Returns 1 − value·e^(−period·s). */
export function createPeriodicFunction(periodicRoot: PeriodicRoot): IrrationalFunction {
  const { value, period } = periodicRoot;
  const terms = [
    { rational: createMonomial(ONE, 0), delay: 0 },
    { rational: createMonomial(negateComplex(value), 0), delay: period },
  ];
  return {
    logarithm: createPeriodicLogarithm(periodicRoot),
    isAnalytic: true,
    terms,
    periodicRoot,
  };
}
