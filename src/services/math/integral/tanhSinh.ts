import type { Segment } from './adaptiveSimpson';
import { type Estimate, scaleEstimate } from '../estimate';

const { exp, log, PI } = Math;

/**
 * Takahasi and Mori's substitution x = lower + (upper - lower)·(1 + tanh(π/2·sinh u))/2. The new
 * integrand vanishes smoothly at both ends, its samples reach every scale beside each limit, and
 * their uneven spacing cannot alias a periodic f. f must be finite at both limits.
 */
export function substituteTanhSinh({ f, lower, upper }: Segment): Segment {
  const length = upper - lower;

  /** Returns the |u| at which x is within an ulp of `limit`. */
  function getBound(limit: number): number {
    const logGap = log(Number.EPSILON) + log(Math.min(length, Math.abs(limit) || length));
    return Math.asinh((log(length) - logGap) / PI);
  }

  // x is measured from the nearer limit, since 1 - tanh rounds to 0 long before the gap does.
  function evaluateIntegrand(u: number): Estimate {
    const growth = exp(u < 0 ? -u : u);
    const decay = exp((PI / 4) * (1 / growth - growth));
    const divisor = 1 + decay * decay;
    const gap = (length * decay * decay) / divisor;
    const derivative = ((PI / 2) * (growth + 1 / growth) * gap) / divisor;
    return scaleEstimate(f(u < 0 ? lower + gap : upper - gap), derivative);
  }

  return { f: evaluateIntegrand, lower: -getBound(lower), upper: getBound(upper) };
}
