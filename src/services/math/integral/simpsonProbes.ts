import { addComplex, type Complex, getDistance, scaleComplex } from '../complex';

/** A value of the integrand between the samples of a panel, taken where a narrow peak may lie. */
export interface Probe {
  readonly position: number;
  readonly value: Complex;
}

function interpolateLinearly(from: Complex, to: Complex, fraction: number): Complex {
  return addComplex(scaleComplex(from, 1 - fraction), scaleComplex(to, fraction));
}

/**
 * Returns the largest distance of a probe from the polyline through the equally spaced `samples`,
 * or 0 if their second differences explain it.
 */
export function getMissedHeight(
  probes: readonly Probe[],
  start: number,
  width: number,
  samples: readonly Complex[],
): number {
  const intervalCount = samples.length - 1;
  let height = 0;
  for (const { position, value } of probes) {
    const offset = (intervalCount * (position - start)) / width;
    const index = Math.min(Math.floor(offset), intervalCount - 1);
    const expected = interpolateLinearly(samples[index], samples[index + 1], offset - index);
    height = Math.max(height, getDistance(value, expected));
  }
  for (let index = 1; index < intervalCount; index++) {
    const midpoint = interpolateLinearly(samples[index - 1], samples[index + 1], 1 / 2);
    if (height <= 2 * getDistance(samples[index], midpoint)) return 0;
  }
  return height;
}
