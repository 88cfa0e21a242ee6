import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sortedIndexBy from 'lodash/sortedIndexBy';

import type { LocusSolver } from './locusSolver';
import { formatRootLines } from './rootTrace';
import { findClosedLoopPoles } from '../../../analysis/locus/parametricLoop';
import type { Region } from '../../../analysis/locus/poleFamily';
import { interpolatePoles, type LocusSample } from '../../../analysis/locus/traceLocus';
import { describeRoots } from '../../../analysis/polesAndZeros';
import { formatParameter } from '../../../editor/formatSymbol';
import type { ParameterValues } from '../../../expression/evaluation';
import { type Complex, getDistance } from '../../../math/complex';
import { runToCompletion } from '../../../scheduling/task';
import type { FrequencyUnit } from '../../frequencyUnit';
import { createPlotResponse } from '../../plotResponse';
import type { Curve, TraceValue } from '../../plotView';

/** Radii of the region. Framing a point further out would make the roots of H hard to tell apart. */
const KEY_POINT_RADIUS_FACTOR = 1.5;

export function createBranchCurves(samples: readonly LocusSample[]): Curve[] {
  const inputs = samples.map(({ value }) => value);
  return (samples.at(0)?.poles ?? []).map((_, index) => ({
    name: `branch-${index}`,
    paneIndex: 0,
    inputs,
    xs: samples.map(({ poles }) => poles[index].re),
    ys: samples.map(({ poles }) => poles[index].im),
  }));
}

/** Lists the points near `region` at which a branch starts, ends, or meets one of the axes. */
export function listKeyPoints(samples: readonly LocusSample[], region: Region): Complex[] {
  const isReal = ({ im }: Complex): boolean => Math.abs(im) < region.resolution;
  return samples
    .flatMap(({ poles }, sampleIndex) =>
      poles.filter((pole, index) => {
        if (sampleIndex === 0 || sampleIndex === samples.length - 1) return true;
        const previous = samples[sampleIndex - 1].poles[index];
        const next = samples[sampleIndex + 1].poles[index];
        return isReal(pole)
          ? !isReal(previous) || !isReal(next)
          : previous.re * pole.re < -(region.resolution ** 2);
      }),
    )
    .filter((pole) => getDistance(pole, region.center) < KEY_POINT_RADIUS_FACTOR * region.radius);
}

/** Solves the loop at `value`, and reads the pole that lies on the branch `branchIndex`. */
export function evaluateBranch(
  { tree, symbolId, hasSlider }: LocusSolver,
  samples: readonly LocusSample[],
  parameterValues: ParameterValues,
  branchIndex: number,
  unit: FrequencyUnit,
): TraceValue {
  const value = parameterValues[symbolId];
  const endIndex = clamp(
    sortedIndexBy(samples, { value, poles: [] }, 'value'),
    1,
    samples.length - 1,
  );
  const estimate = interpolatePoles(samples[endIndex - 1], samples[endIndex], value)[branchIndex];
  const response = createPlotResponse(tree, parameterValues);
  const poles = describeRoots(runToCompletion(findClosedLoopPoles(response)) ?? []);
  const pole = minBy(poles, (candidate) => getDistance(candidate.value, estimate));
  if (!pole) return { points: [], lines: [] };
  return {
    points: [{ paneIndex: 0, x: pole.value.re, y: pole.value.im }],
    lines: [formatParameter(symbolId, value), ...formatRootLines(pole, unit)],
    assignment: hasSlider ? { symbolId, value } : undefined,
  };
}
