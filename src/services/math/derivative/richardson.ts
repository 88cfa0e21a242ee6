import { addEstimates, type Estimate, scaleEstimate, ZERO_ESTIMATE } from '../estimate';

/**
 * Richardson extrapolation: returns the value at 0 of the polynomial that takes `samples` at
 * `nodes`, in Lagrange's form. Its error is only the one that it inherits from the samples.
 */
export function extrapolateToZero(
  nodes: readonly number[],
  samples: readonly Estimate[],
): Estimate {
  let limit = ZERO_ESTIMATE;
  for (let index = 0; index < nodes.length; index++) {
    let weight = 1;
    for (let other = 0; other < nodes.length; other++) {
      if (other !== index) weight *= nodes[other] / (nodes[other] - nodes[index]);
    }
    limit = addEstimates(limit, scaleEstimate(samples[index], weight));
  }
  return limit;
}
