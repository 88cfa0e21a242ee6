import range from 'lodash/range';
import sortedIndex from 'lodash/sortedIndex';

import type { TimeSamples } from '../../analysis/timeSampling/sampleTimeFunction';
import { formatComplex } from '../../formatting/formatComplex';
import type { Complex } from '../../math/complex';
import { findMaximum, type HeightSample } from '../../math/extremum';
import { uniteIntervals, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import { describeValues } from '../describeValues';
import { findExtentWithoutPoles } from '../extent';
import {
  formatExactQuantity,
  formatQuantity,
  formatReadoutValue,
  PRECISE_DIGITS,
} from '../formatQuantities';
import type { Curve, Trace } from '../plotView';

/** Relative to the value. A smaller turn between samples is roundoff. */
const MIN_RELATIVE_TURN = 1e-12;

function createCurves({ times, re, im, isComplex }: TimeSamples): Curve[] {
  const real = { name: 'real', paneIndex: 0, inputs: times, xs: times, ys: re };
  if (!isComplex) return [real];
  return [
    { ...real, legendLabel: 'Re' },
    { ...real, name: 'imaginary', ys: im, isDashed: true, legendLabel: 'Im' },
  ];
}

function listTurningIndexes({ xs, ys }: Curve, timeRange: Interval): number[] {
  return range(sortedIndex(xs, timeRange.min), sortedIndex(xs, timeRange.max)).filter((index) => {
    const rise = ys[index] - ys[index - 1];
    const fall = ys[index] - ys[index + 1];
    return rise * fall > 0 && Math.abs(rise + fall) > MIN_RELATIVE_TURN * Math.abs(ys[index]);
  });
}

/** Returns the time of the peak or trough in `timeRange`, unless it is one of several there. */
function* findTurningTimes(
  curve: Curve,
  timeRange: Interval,
  getValue: (t: number) => number,
): Task<number[]> {
  const indexes = listTurningIndexes(curve, timeRange);
  if (indexes.length !== 1) return [];
  const [index] = indexes;
  const { xs, ys } = curve;
  const sign = Math.sign(ys[index] - ys[index - 1]);
  const getSample = (offset: number): HeightSample => ({
    x: xs[index + offset],
    height: sign * ys[index + offset],
  });
  const bracket = [getSample(-1), getSample(0), getSample(1)] as const;
  const [, peak] = yield* findMaximum((t) => sign * getValue(t), bracket, 0);
  return [peak.x];
}

export function createTimeTrace(
  samples: TimeSamples,
  xRange: Interval,
  evaluate: (t: number) => Complex,
): Trace {
  const curves = createCurves(samples);
  const describeCurve = ({ name, ys }: Curve): string =>
    describeValues(samples.isComplex ? `The ${name} part` : 'y', ys, formatReadoutValue);
  return {
    curves,
    findBounds: () => ({
      xExtent: xRange,
      yExtents: [uniteIntervals(curves.map((curve) => findExtentWithoutPoles(curve)))],
    }),
    evaluateAt: (t) => {
      const value = evaluate(t);
      const parts = samples.isComplex ? [value.re, value.im] : [value.re];
      return {
        points: parts.map((y) => ({ paneIndex: 0, x: t, y })),
        lines: [
          `t = ${formatExactQuantity(t, 's')}`,
          `y = ${formatComplex(value, PRECISE_DIGITS)}`,
        ],
      };
    },
    listSnapInputs: (timeRange, curveIndex) =>
      findTurningTimes(curves[curveIndex], timeRange, (t) => evaluate(t)[curveIndex ? 'im' : 're']),
    getSummary: () =>
      [
        `From ${formatQuantity(xRange.min, 's')} to ${formatQuantity(xRange.max, 's')}.`,
        ...curves.map(describeCurve),
      ].join(' '),
  };
}
