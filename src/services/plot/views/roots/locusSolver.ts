import isEqual from 'lodash/isEqual';

import {
  createParametricLoop,
  findStableIntervals,
  type LoopParameter,
  type ParametricLoop,
} from '../../../analysis/locus/parametricLoop';
import type { Region } from '../../../analysis/locus/poleFamily';
import { traceLocus, type LocusSample } from '../../../analysis/locus/traceLocus';
import { formatSymbolId } from '../../../editor/formatSymbol';
import { parseSymbolId } from '../../../editor/symbols';
import type { ParameterValues } from '../../../expression/evaluation';
import { createBinaryNode, type SyntaxNode } from '../../../expression/syntaxTree';
import type { Interval } from '../../../math/interval';
import { estimateProgress } from '../../../scheduling/progress';
import { shareTask } from '../../../scheduling/shareTask';
import type { Task } from '../../../scheduling/task';
import { createSlider, type Slider } from '../../../variables/sliders/slider';

/** The locus of one expression against one slider, for fixed values of its other sliders. */
interface Locus {
  readonly traceRegion: (region: Region) => Task<LocusSample[]>;
  readonly findStableIntervals: () => Task<Interval[]>;
}

export interface LocusSolver {
  /** H or, for an expression without sliders, a gain times H. */
  readonly tree: SyntaxNode;
  readonly symbolId: string;
  /** Shown to the user: "K₁" or "gain". */
  readonly name: string;
  readonly hasSlider: boolean;
  /** Returns null if H is rational only at single values of the slider, as with a delay or an exponent. */
  readonly solveLocus: (parameterValues: ParameterValues) => Task<Locus | null>;
}

/** Sweeps of the root finder in a locus that is slow enough to show its progress. */
const EXPECTED_STEP_COUNT = 2000;

/** Stands for the gain on an H without sliders. No letter has this id. */
const GAIN_SLIDER = createSlider('gain');

/** Returns the slider `symbolId` or else one named K, or the first. */
function selectSlider(sliders: readonly Slider[], symbolId: string | null): Slider {
  return (
    sliders.find((slider) => slider.symbolId === symbolId) ??
    sliders.find((slider) => parseSymbolId(slider.symbolId).name.toUpperCase() === 'K') ??
    sliders.at(0) ??
    GAIN_SLIDER
  );
}

function getParameter({ symbolId, value, min, max }: Slider): LoopParameter {
  return { symbolId, scale: Math.abs(value) || max - min };
}

/** Returns a function that calls `compute` only when its argument differs from the previous one. */
function memoizeLatest<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  let latest: { key: Key; result: Result } | undefined;
  return (key) => {
    if (!latest || !isEqual(latest.key, key)) latest = { key, result: compute(key) };
    return latest.result;
  };
}

/** Negative values count if the slider reaches them, or if no other value is stable. */
function createLocus(loop: ParametricLoop, { min, max }: Slider): Locus {
  const signs = [...(min < 0 ? [-1] : []), ...(max > 0 ? [1] : [])];
  const shareTrace = memoizeLatest((region: Region) =>
    shareTask(() => estimateProgress(traceLocus(loop, region, signs), EXPECTED_STEP_COUNT)),
  );
  return {
    traceRegion: (region) => shareTrace(region)(),
    findStableIntervals: shareTask(function* () {
      const intervals = yield* findStableIntervals(loop);
      const reachableIntervals = intervals.filter((interval) => min < 0 || interval.max > 0);
      return reachableIntervals.length > 0 ? reachableIntervals : intervals;
    }),
  };
}

/** A locus does not depend on the value of its own slider, so a drag of that slider reuses it. */
export function createLocusSolver(
  openLoop: SyntaxNode,
  sliders: readonly Slider[],
  preferredSymbolId: string | null,
): LocusSolver {
  const slider = selectSlider(sliders, preferredSymbolId);
  const { symbolId } = slider;
  const hasSlider = slider !== GAIN_SLIDER;
  const tree = hasSlider
    ? openLoop
    : createBinaryNode('multiply', { type: 'parameter', symbolId }, openLoop);
  const shareLocus = memoizeLatest((parameterValues: ParameterValues) =>
    shareTask(function* () {
      const options = { parameterValues, profile: 'plot' } as const;
      const loop = yield* createParametricLoop(tree, getParameter(slider), options);
      return loop && createLocus(loop, slider);
    }),
  );
  return {
    tree,
    symbolId,
    name: formatSymbolId(symbolId),
    hasSlider,
    solveLocus: (parameterValues) => shareLocus({ ...parameterValues, [symbolId]: slider.value })(),
  };
}
