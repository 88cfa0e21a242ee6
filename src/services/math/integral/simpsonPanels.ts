import groupBy from 'lodash/groupBy';

import {
  addComplex,
  type Complex,
  type ComplexFunction,
  getMagnitude,
  scaleComplex,
  ZERO,
} from '../complex';
import { getMissedHeight, type Probe } from './simpsonProbes';

/** Simpson's rule on an interval and on its two halves. */
export interface Panel {
  readonly start: number;
  readonly width: number;
  /** Five equally spaced values, both ends included. */
  readonly samples: readonly Complex[];
  /** The sum of the rule over the two halves. */
  readonly value: Complex;
  /** `value` minus the rule over the whole panel. */
  readonly difference: Complex;
  /** `value` minus the trapezoidal rule on the same samples. */
  readonly trapezoidDifference: Complex;
  /** |value|. */
  readonly magnitude: number;
  readonly probes: readonly Probe[];
  /** A bound on the area of a peak that only a probe has hit. */
  readonly missedArea: number;
  /** |difference| + missedArea. */
  readonly error: number;
}

interface PanelTotals {
  readonly value: Complex;
  /** Richardson's correction to `value`, which holds once every panel has converged. */
  readonly correction: Complex;
  /** An estimate of ∫|f|. */
  readonly magnitude: number;
  /** How far the nearer of two coarser rules is from `value`, plus every missed area. */
  readonly netError: number;
  readonly worstPanel: Panel;
}

const NO_PROBES: readonly Probe[] = [];

function createPanel(
  start: number,
  width: number,
  samples: readonly Complex[],
  probes: readonly Probe[],
): Panel {
  const endsRe = samples[0].re + samples[4].re;
  const endsIm = samples[0].im + samples[4].im;
  const quartersRe = 4 * (samples[1].re + samples[3].re);
  const quartersIm = 4 * (samples[1].im + samples[3].im);
  const center = samples[2];
  const weight = width / 12;
  const value = {
    re: weight * (quartersRe + endsRe + 2 * center.re),
    im: weight * (quartersIm + endsIm + 2 * center.im),
  };
  const difference = {
    re: weight * (quartersRe - endsRe - 6 * center.re),
    im: weight * (quartersIm - endsIm - 6 * center.im),
  };
  const trapezoidDifference = {
    re: (weight / 4) * (quartersRe - 2 * endsRe - 4 * center.re),
    im: (weight / 4) * (quartersIm - 2 * endsIm - 4 * center.im),
  };
  const missedArea =
    probes.length === 0 ? 0 : width * getMissedHeight(probes, start, width, samples);
  return {
    start,
    width,
    samples,
    value,
    difference,
    trapezoidDifference,
    magnitude: getMagnitude(value),
    probes,
    missedArea,
    error: getMagnitude(difference) + missedArea,
  };
}

/** Creates a panel from its values at the start, the center and the end. */
function samplePanel(
  f: ComplexFunction,
  start: number,
  width: number,
  first: Complex,
  center: Complex,
  last: Complex,
  nearbyProbes: readonly Probe[] = NO_PROBES,
): Panel {
  const samples = [first, f(start + 0.25 * width), center, f(start + 0.75 * width), last];
  if (nearbyProbes.length === 0) return createPanel(start, width, samples, NO_PROBES);
  const probes = nearbyProbes.filter(
    ({ position }) => position > start && position < start + width,
  );
  return createPanel(start, width, samples, probes);
}

export function createUniformPanels(
  f: ComplexFunction,
  start: number,
  end: number,
  panelCount: number,
  probes: readonly Probe[],
): Panel[] {
  const probesByIndex = groupBy(probes, ({ position }) =>
    Math.ceil((panelCount * (position - start)) / (end - start)),
  );
  const panels: Panel[] = [];
  let panelStart = start;
  let first = f(start);
  for (let index = 1; index <= panelCount; index++) {
    const panelEnd = start + ((end - start) * index) / panelCount;
    const width = panelEnd - panelStart;
    const last = f(panelEnd);
    panels.push(
      samplePanel(
        f,
        panelStart,
        width,
        first,
        f(panelStart + width / 2),
        last,
        probesByIndex[index],
      ),
    );
    panelStart = panelEnd;
    first = last;
  }
  return panels;
}

/** Halves each panel whose error is at least `minError`, at four evaluations of `f` each. */
export function bisectPanels(
  f: ComplexFunction,
  panels: readonly Panel[],
  minError: number,
): Panel[] {
  const result: Panel[] = [];
  for (const panel of panels) {
    if (panel.error < minError) {
      result.push(panel);
      continue;
    }
    const { start, samples, probes } = panel;
    const width = panel.width / 2;
    result.push(
      samplePanel(f, start, width, samples[0], samples[1], samples[2], probes),
      samplePanel(f, start + width, width, samples[2], samples[3], samples[4], probes),
    );
  }
  return result;
}

export function sumPanels(panels: readonly Panel[]): PanelTotals {
  let value = ZERO;
  let difference = ZERO;
  let trapezoidDifference = ZERO;
  let magnitude = 0;
  let missedArea = 0;
  let worstPanel = panels[0];
  for (const panel of panels) {
    value = addComplex(value, panel.value);
    difference = addComplex(difference, panel.difference);
    trapezoidDifference = addComplex(trapezoidDifference, panel.trapezoidDifference);
    magnitude += panel.magnitude;
    missedArea += panel.missedArea;
    if (panel.error > worstPanel.error) worstPanel = panel;
  }
  return {
    value,
    correction: scaleComplex(difference, 1 / 15),
    magnitude,
    netError: Math.min(getMagnitude(difference), getMagnitude(trapezoidDifference)) + missedArea,
    worstPanel,
  };
}
