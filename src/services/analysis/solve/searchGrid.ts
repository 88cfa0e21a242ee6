import range from 'lodash/range';

import type { Unknown } from './solution';

interface GridDensity {
  /** Bands about the magnitude of the start, each that many decades to both sides. */
  readonly bands: readonly { readonly decadeCount: number; readonly decadeStep: number }[];
  /** The number of even steps across the slider's range. */
  readonly sliderStepCount: number;
  /** The grid approaches the start in this many decades, which finds a narrow resonance there. */
  readonly nearDecadeCount: number;
}

const FINE_DENSITY: GridDensity = {
  bands: [
    { decadeCount: 4, decadeStep: 1 / 32 },
    { decadeCount: 40, decadeStep: 1 / 8 },
    { decadeCount: 300, decadeStep: 5 },
  ],
  sliderStepCount: 200,
  nearDecadeCount: 9,
};

const COARSE_DENSITY: GridDensity = {
  bands: [
    { decadeCount: 3, decadeStep: 1 / 4 },
    { decadeCount: 16, decadeStep: 1 },
  ],
  sliderStepCount: 10,
  nearDecadeCount: 1,
};

/** Significant digits of a grid point. Round points can be exact solutions. */
const DECADE_POINT_PRECISION = 3;
const OTHER_POINT_PRECISION = 14;

/** Returns the values at which a search samples, with 0 and the start among them. */
export function createSolveGrid({ start, min, max }: Unknown, isCostly: boolean): number[] {
  const { bands, sliderStepCount, nearDecadeCount } = isCostly ? COARSE_DENSITY : FINE_DENSITY;
  const center = Math.round(Math.log10(Math.abs(start) || Math.max(-min, max)));
  const magnitudes = bands
    .flatMap(({ decadeCount, decadeStep }) => range(-decadeCount, decadeCount, decadeStep))
    .map((offset) => Number((10 ** (center + offset)).toPrecision(DECADE_POINT_PRECISION)));
  const offsets = range(1, nearDecadeCount + 1, bands[1].decadeStep).map((n) => start / 10 ** n);
  const otherPoints = [
    ...range(sliderStepCount + 1).map((index) => min + (max - min) * (index / sliderStepCount)),
    ...offsets.flatMap((offset) => [start - offset, start + offset]),
  ].map((x) => Number(x.toPrecision(OTHER_POINT_PRECISION)));
  return [0, start, ...otherPoints, ...magnitudes.flatMap((x) => [x, -x])];
}
