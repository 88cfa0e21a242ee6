import type { Segment } from './adaptiveSimpson';
import { type Estimate, scaleEstimate } from '../estimate';

const { exp, log } = Math;

/** c in the substitution. With the usual π/2, an oscillating f needs 60% more samples. */
const SLOPE = 0.8;

/**
 * Takahasi and Mori's substitution x = lower + (upper - lower)·(1 + tanh(c·sinh u))/2. The new
 * integrand vanishes smoothly at both ends, its samples reach every scale beside each limit, and
 * their uneven spacing cannot alias a periodic f. f must be finite at both limits.
 */
export function substituteTanhSinh({ f, lower, upper }: Segment): Segment {
  const length = upper - lower;

  /** Returns the |u| at which x is within an ulp of `limit`. */
  function getBound(limit: number): number {
    const logGap = log(Number.EPSILON) + log(Math.min(length, Math.abs(limit) || length));
    return Math.asinh((log(length) - logGap) / (2 * SLOPE));
  }

  // x is measured from the nearer limit, since 1 - tanh rounds to 0 long before the gap does.
  function evaluateIntegrand(u: number): Estimate {
    const growth = exp(u < 0 ? -u : u);
    const decay = exp(SLOPE * (1 / growth - growth));
    const gap = (length * decay) / (1 + decay);
    const derivative = (SLOPE * (growth + 1 / growth) * gap) / (1 + decay);
    return scaleEstimate(f(u < 0 ? lower + gap : upper - gap), derivative);
  }

  return { f: evaluateIntegrand, lower: -getBound(lower), upper: getBound(upper) };
}
