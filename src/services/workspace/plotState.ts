import omit from 'lodash/omit';
import * as v from 'valibot';

import type { Interval } from '../math/interval';

/** The views of an expression in s, ω or f, in the order of the toggle. */
export const FREQUENCY_VIEW_IDS = ['bode', 'nyquist', 'step'] as const;
const PLOT_VIEW_IDS = [...FREQUENCY_VIEW_IDS, 'closedLoopStep', 'time'] as const;

export type FrequencyViewId = (typeof FREQUENCY_VIEW_IDS)[number];
export type PlotViewId = (typeof PLOT_VIEW_IDS)[number];

/**
 * The visible ranges, in coordinates that are linear on the screen. A frequency axis holds
 * log10(ω / (rad/s)), so a viewport stays valid when the axis unit changes.
 */
export interface Viewport {
  readonly xRange: Interval;
  /** One range for each pane, from the top. */
  readonly yRanges: readonly Interval[];
}

export interface PlotState {
  readonly frequencyViewId: FrequencyViewId;
  /** Whether the Step view shows H/(1 + H) instead of H. */
  readonly isClosedLoop: boolean;
  readonly isOverlayEnabled: boolean;
  /** A view without an entry shows its default range, autoscaled. */
  readonly viewports: Readonly<Partial<Record<PlotViewId, Viewport>>>;
}

const intervalSchema = v.pipe(
  v.object({ min: v.number(), max: v.number() }),
  v.check(({ min, max }) => min < max, 'min must be < max'),
);

const viewportSchema = v.object({ xRange: intervalSchema, yRanges: v.array(intervalSchema) });

export const plotStateSchema: v.GenericSchema<PlotState> = v.object({
  frequencyViewId: v.picklist(FREQUENCY_VIEW_IDS),
  isClosedLoop: v.boolean(),
  isOverlayEnabled: v.boolean(),
  viewports: v.record(v.picklist(PLOT_VIEW_IDS), viewportSchema),
});

export const DEFAULT_PLOT_STATE: PlotState = {
  frequencyViewId: 'bode',
  isClosedLoop: false,
  isOverlayEnabled: false,
  viewports: {},
};

/** Returns `plotState` itself when it has no viewport, so that an edit re-renders no subscriber. */
export function resetViewports(plotState: PlotState): PlotState {
  return Object.keys(plotState.viewports).length === 0
    ? plotState
    : { ...plotState, viewports: {} };
}

/** A null `viewport` returns the view `viewId` to its default range. */
export function setViewport(
  plotState: PlotState,
  viewId: PlotViewId,
  viewport: Viewport | null,
): PlotState {
  const { viewports } = plotState;
  return {
    ...plotState,
    viewports: viewport ? { ...viewports, [viewId]: viewport } : omit(viewports, viewId),
  };
}
