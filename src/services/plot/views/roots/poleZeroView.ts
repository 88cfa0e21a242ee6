import { selectRootScale } from './rootScale';
import { drawPlaneGuides } from './rootShapes';
import { createRootTrace, describeMissingRoots, listOpenLoopRoots } from './rootTrace';
import { createPoleVerdict } from './rootVerdicts';
import type { FrequencyResponse } from '../../../analysis/frequencyResponse';
import type { Task } from '../../../scheduling/task';
import type { FrequencyUnit } from '../../frequencyUnit';
import { computeStoredResponse, createModelFactory } from '../../plotResponse';
import type { PlotSource } from '../../plotSource';
import type { PlotView } from '../../plotView';
import { createUnavailableModel } from '../../unavailableCauses';

/** The poles and zeros of H. The scale is that of the stored slider values, so a drag keeps it. */
export function* createPoleZeroView(
  sources: readonly PlotSource[],
  unit: FrequencyUnit,
): Task<PlotView> {
  const responses: FrequencyResponse[] = [];
  for (const source of sources) responses.push(yield* computeStoredResponse(source));
  const scale = selectRootScale(
    responses
      .filter((response) => describeMissingRoots(response) === null)
      .flatMap(listOpenLoopRoots)
      .flatMap(({ roots }) => roots.map(({ value }) => value)),
  );
  return {
    id: 'roots',
    title: 'Pole-zero map',
    note: 'Crosses are poles and circles are zeros. The right half-plane is shaded.',
    xAxis: scale.createAxis('Re'),
    yAxes: [scale.createAxis('Im')],
    isParametric: true,
    inputScale: 1,
    drawGuides: drawPlaneGuides,
    createModel: createModelFactory(function* (response) {
      const unavailableText = describeMissingRoots(response);
      if (unavailableText) return createUnavailableModel(unavailableText);
      const [zeros, poles] = listOpenLoopRoots(response);
      const trace = createRootTrace([zeros, poles], scale, unit);
      return {
        *sampleTrace() {
          return trace;
        },
        *findFitBounds() {
          return trace.findBounds();
        },
        *computeAnalysis() {
          return {
            readouts: [],
            verdict: createPoleVerdict('H', poles.roots),
            drawMarkers: () => [],
          };
        },
      };
    }),
  };
}
