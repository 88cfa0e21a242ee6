import type { TimeSamples } from '../../analysis/timeSampling/sampleTimeFunction';
import { formatComplex } from '../../formatting/formatComplex';
import type { Complex } from '../../math/complex';
import { uniteIntervals, type Interval } from '../../math/interval';
import { describeValues } from '../describeValues';
import { findExtentWithoutPoles } from '../extent';
import {
  formatExactQuantity,
  formatQuantity,
  formatReadoutValue,
  PRECISE_DIGITS,
} from '../formatQuantities';
import type { Curve, Trace } from '../plotView';

function createCurves({ times, re, im, isComplex }: TimeSamples): Curve[] {
  const real = { name: 'real', paneIndex: 0, inputs: times, xs: times, ys: re };
  if (!isComplex) return [real];
  return [
    { ...real, legendLabel: 'Re' },
    { ...real, name: 'imaginary', ys: im, isDashed: true, legendLabel: 'Im' },
  ];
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
    getSummary: () =>
      [
        `From ${formatQuantity(xRange.min, 's')} to ${formatQuantity(xRange.max, 's')}.`,
        ...curves.map(describeCurve),
      ].join(' '),
  };
}
