import { type Complex, type ComplexFunction, scaleComplex, UNDEFINED } from '../complex';
import type { Probe } from './simpsonProbes';

/**
 * The change of variable x = lower + (upper - lower)·(1 + tanh(π/2·sinh u))/2. It crowds samples
 * towards the limits, and its uneven spacing cannot alias a periodic integrand.
 */
export interface Substitution {
  readonly uMin: number;
  readonly uMax: number;
  readonly getPoint: (u: number) => number;
  /** f(x(u))·dx/du. After a sample that is not finite it returns UNDEFINED without calling f. */
  readonly integrand: ComplexFunction;
  /** Samples the integrand at exactly `x`. */
  readonly takeProbe: (x: number) => Probe;
  /** Returns the x of the sample that was not finite. */
  readonly getSingularPoint: () => number | null;
}

const { exp, PI } = Math;

/** `lowerGap` and `upperGap` are the distances from each limit at which the range of u ends. */
export function createSubstitution(
  f: ComplexFunction,
  lower: number,
  upper: number,
  lowerGap: number,
  upperGap: number,
): Substitution {
  const interval = upper - lower;
  let singularPoint: number | null = null;

  function invertGap(gap: number): number {
    return Math.asinh((Math.log(interval - gap) - Math.log(gap)) / PI);
  }

  // x is measured from the nearer limit, since 1 - tanh rounds to 0 long before the gap does.
  function mapPoint(u: number): { x: number; derivative: number } {
    const growth = exp(u < 0 ? -u : u);
    const decay = exp((PI / 4) * (1 / growth - growth));
    const divisor = 1 + decay * decay;
    const gap = (interval * decay * decay) / divisor;
    return {
      x: u < 0 ? lower + gap : upper - gap,
      derivative: ((PI / 2) * (growth + 1 / growth) * gap) / divisor,
    };
  }

  function evaluateIntegrand(u: number): Complex {
    if (singularPoint !== null) return UNDEFINED;
    const { x, derivative } = mapPoint(u);
    const { re, im } = f(x);
    if (!Number.isFinite(re + im)) singularPoint = x;
    return { re: re * derivative, im: im * derivative };
  }

  function takeProbe(x: number): Probe {
    const position = -invertGap(x - lower);
    return { position, value: scaleComplex(f(x), mapPoint(position).derivative) };
  }

  return {
    uMin: -invertGap(lowerGap),
    uMax: invertGap(upperGap),
    getPoint: (u) => mapPoint(u).x,
    integrand: evaluateIntegrand,
    takeProbe,
    getSingularPoint: () => singularPoint,
  };
}
