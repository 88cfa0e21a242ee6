import { drawMarginMarkers, drawResponseMarkers } from './bodeMarkers';
import type { BodeOptions } from './bodeTrace';
import {
  CLOSED_LOOP_NOTE,
  describeClosedLoop,
  describeLoop,
  describeResponse,
  MARGIN_NOTE,
  RESPONSE_NOTE,
} from './frequencyReadouts';
import type { FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import { computeClosedLoopMetrics } from '../../analysis/readouts/closedLoopMetrics';
import { computeResponseMetrics } from '../../analysis/readouts/responseMetrics';
import type { Task } from '../../scheduling/task';
import type { BodeMode } from '../../workspace/plotState';
import type { PlotAnalysis } from '../plotView';

function* analyzeResponse(
  response: FrequencyResponse,
  { unit, isAbsolute }: BodeOptions,
): Task<PlotAnalysis> {
  const { cutoffs, peak, notch } = yield* computeResponseMetrics(response);
  return {
    ...(yield* describeResponse(response, unit, isAbsolute)),
    note: RESPONSE_NOTE,
    drawMarkers: (pane) => drawResponseMarkers(pane, [peak, notch], cutoffs),
  };
}

function* analyzeLoop(response: FrequencyResponse, { unit }: BodeOptions): Task<PlotAnalysis> {
  const margins = yield* computeMargins(response);
  return {
    ...(yield* describeLoop(response, unit)),
    note: MARGIN_NOTE,
    drawMarkers: (pane) => drawMarginMarkers(pane, margins, response),
  };
}

function* analyzeClosedLoop(
  response: FrequencyResponse,
  { unit, isAbsolute }: BodeOptions,
): Task<PlotAnalysis> {
  const { bandwidth, peak, maxSensitivity } = yield* computeClosedLoopMetrics(response);
  return {
    ...(yield* describeClosedLoop(response, unit, isAbsolute)),
    note: CLOSED_LOOP_NOTE,
    drawMarkers: (pane) => drawResponseMarkers(pane, [peak, maxSensitivity], [bandwidth]),
  };
}

/** For each position of the switch, computes the tiles and markers from the open-loop `response`. */
export const BODE_ANALYZERS: Record<BodeMode, typeof analyzeResponse> = {
  response: analyzeResponse,
  loop: analyzeLoop,
  closedLoop: analyzeClosedLoop,
};
