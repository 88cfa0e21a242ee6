import compact from 'lodash/compact';

import { findExtent } from './extent';
import type { PlotAnalysis, PlotView, Readout, Trace } from './plotView';

/** Returns one spoken sentence on the ends and extremes of the samples of the quantity `name`. */
export function describeValues(
  name: string,
  values: readonly number[],
  formatValue: (value: number) => string,
): string {
  const extent = findExtent(values);
  if (!extent) return `${name} has no finite value.`;
  const finiteValues = values.filter(Number.isFinite);
  const [start, end, min, max] = [
    finiteValues[0],
    finiteValues[finiteValues.length - 1],
    extent.min,
    extent.max,
  ].map((value) => formatValue(value));
  if (min === max) return `${name} is constant at ${min}.`;
  const ends = `${name} starts at ${start} and ends at ${end}`;
  // Beside a break the extremes are only those of the nearest samples.
  if (finiteValues.length < values.length) return `${ends}, with breaks where it is not finite.`;
  return `${ends}, with a minimum of ${min} and a maximum of ${max}.`;
}

export function describeReadout({ label, value, detail }: Readout): string {
  return compact([label, value, detail]).join(' ');
}

/** Returns what a screen reader says of a plot: its curves, and then what its markers show. */
export function describePlot(view: PlotView, trace: Trace, analysis: PlotAnalysis | null): string {
  const results = analysis?.readouts.map((readout) => `${describeReadout(readout)}.`) ?? [];
  return [`${view.title}.`, trace.getSummary(), ...results].join(' ');
}
