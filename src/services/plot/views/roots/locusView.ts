import memoize from 'lodash/memoize';

import { createLocusSolver, type LocusSolver } from './locusSolver';
import { createBranchCurves, evaluateBranch, listKeyPoints } from './locusTrace';
import { frameRoots, LINEAR_SCALE } from './rootScale';
import { drawPlaneGuides } from './rootShapes';
import {
  createRootTrace,
  describeMissingRoots,
  listOpenLoopRoots,
  type RootSet,
} from './rootTrace';
import { createIntervalVerdict, createPoleVerdict } from './rootVerdicts';
import type { FrequencyResponse } from '../../../analysis/frequencyResponse';
import { findClosedLoopPoles } from '../../../analysis/locus/parametricLoop';
import type { Region } from '../../../analysis/locus/poleFamily';
import { listHiddenPoles } from '../../../analysis/rational/rationalFunction';
import { formatSymbolId } from '../../../editor/formatSymbol';
import type { ParameterValues } from '../../../expression/evaluation';
import type { SyntaxNode } from '../../../expression/syntaxTree';
import { type Complex, createComplex } from '../../../math/complex';
import { getCenter, getSpan, type Interval } from '../../../math/interval';
import { shareTask } from '../../../scheduling/shareTask';
import type { Task } from '../../../scheduling/task';
import type { FrequencyUnit } from '../../frequencyUnit';
import { computeStoredResponse, createModelFactory } from '../../plotResponse';
import type { PlotSource } from '../../plotSource';
import type { PlotModel, PlotView, SampleRequest, Trace } from '../../plotView';
import { createUnavailableModel, describeCause, getSystemName } from '../../unavailableCauses';

/** What the models of one view share. */
interface LocusContext {
  readonly unit: FrequencyUnit;
  readonly isOverlaid: boolean;
  readonly findRegion: (request: SampleRequest) => Task<Region>;
}

function listValues(rootSets: readonly Pick<RootSet, 'roots'>[]): Complex[] {
  return rootSets.flatMap(({ roots }) => roots.map(({ value }) => value));
}

function* listStoredRoots(sources: readonly PlotSource[]): Task<Complex[]> {
  const values: Complex[] = [];
  for (const source of sources) {
    const response = yield* computeStoredResponse(source);
    const roots = yield* findClosedLoopPoles(response);
    if (roots) values.push(...listValues([...listOpenLoopRoots(response), { roots }]));
  }
  return values;
}

/** The radius is twice that of the ranges, since equal scales extend one of them. */
function createRegion(xRange: Interval, yRange: Interval, columnCount: number): Region {
  const size = Math.max(getSpan(xRange), getSpan(yRange));
  return {
    center: createComplex(getCenter(xRange), getCenter(yRange)),
    radius: size,
    resolution: size / columnCount,
  };
}

function* solveLocusModel(
  solver: LocusSolver,
  response: FrequencyResponse,
  parameterValues: ParameterValues,
  { unit, isOverlaid, findRegion }: LocusContext,
): Task<PlotModel> {
  const movingPoles = yield* findClosedLoopPoles(response);
  if (!movingPoles) {
    return createUnavailableModel(
      `${describeCause('orderTooHigh', true)}, so its roots can’t be drawn.`,
    );
  }
  const { symbolId, name } = solver;
  const poles = [...movingPoles, ...listHiddenPoles(response.factorization.rational)];
  // Alone, the roots of H contrast with the locus. In an overlay, their colour tells whose they are.
  const color = isOverlaid ? undefined : 'text';
  const rootSets: RootSet[] = [
    ...listOpenLoopRoots(response).map((rootSet): RootSet => ({ ...rootSet, color })),
    { kind: 'closed-loop-pole', roots: poles },
  ];

  function* sampleTrace(request: SampleRequest): Task<Trace> {
    const region = yield* findRegion(request);
    const locus = yield* solver.solveLocus(parameterValues);
    const samples = locus ? yield* locus.traceRegion(region) : [];
    const branches = createBranchCurves(samples);
    const rootTrace = createRootTrace(rootSets, LINEAR_SCALE, unit);
    return {
      curves: [...branches, ...rootTrace.curves],
      findBounds: () => frameRoots([...listValues(rootSets), ...listKeyPoints(samples, region)]),
      evaluateAt: (input, curveIndex) =>
        curveIndex < branches.length
          ? evaluateBranch(
              solver,
              samples,
              { ...parameterValues, [symbolId]: input },
              curveIndex,
              unit,
            )
          : rootTrace.evaluateAt(input, curveIndex - branches.length),
      getSummary: rootTrace.getSummary,
    };
  }

  return {
    sampleTrace,
    *findFitBounds(request) {
      return (yield* sampleTrace(request)).findBounds();
    },
    *computeAnalysis() {
      const analysis = { readouts: [], drawMarkers: () => [] };
      const locus = yield* solver.solveLocus(parameterValues);
      if (!locus) return { ...analysis, verdict: createPoleVerdict(getSystemName(true), poles) };
      const intervals = yield* locus.findStableIntervals();
      return {
        ...analysis,
        verdict: createIntervalVerdict(intervals, name, poles),
        stableValues: { symbolId, intervals },
      };
    },
  };
}

/** The closed-loop poles as one slider varies. An overlaid workspace uses the same letter if it has it. */
export function createLocusView(
  sources: readonly PlotSource[],
  locusSymbolId: string | null,
  unit: FrequencyUnit,
): PlotView {
  const [{ tree: activeTree, sliders: activeSliders }] = sources;
  const { symbolId: activeSymbolId, name } = createLocusSolver(
    activeTree,
    activeSliders,
    locusSymbolId,
  );
  const getSolver = memoize((tree: SyntaxNode) => {
    const sliders = sources.find((source) => source.tree === tree)?.sliders ?? activeSliders;
    return createLocusSolver(tree, sliders, activeSymbolId);
  });
  // The default region uses the stored slider values, as the axes do during a drag.
  const getStoredRoots = shareTask(() => listStoredRoots(sources));
  function* findRegion({ viewport, columnCount }: SampleRequest): Task<Region> {
    if (viewport) return createRegion(viewport.xRange, viewport.yRanges[0], columnCount);
    const { xExtent, yExtents } = frameRoots(yield* getStoredRoots());
    return createRegion(xExtent, yExtents[0], columnCount);
  }
  const context = { unit, isOverlaid: sources.length > 1, findRegion };
  const menuOptions = activeSliders.map(({ symbolId }) => ({
    label: `Vary ${formatSymbolId(symbolId)}`,
    role: 'radio' as const,
    isChecked: symbolId === activeSymbolId,
    change: { locusSymbolId: symbolId },
  }));

  return {
    id: 'closedLoopRoots',
    title: 'Root locus',
    note: 'Lines and squares are poles of H/(1 + H). Crosses and circles are poles and zeros of H.',
    xAxis: LINEAR_SCALE.createAxis('Re'),
    yAxes: [{ ...LINEAR_SCALE.createAxis('Im'), title: `Poles as ${name} varies` }],
    isParametric: true,
    inputScale: 1,
    menuOptions: menuOptions.length > 1 ? menuOptions : undefined,
    drawGuides: drawPlaneGuides,
    createModel: createModelFactory(function* (response, tree, parameterValues) {
      const unavailableText = describeMissingRoots(response);
      if (unavailableText) return createUnavailableModel(unavailableText);
      return yield* solveLocusModel(getSolver(tree), response, parameterValues, context);
    }),
  };
}
