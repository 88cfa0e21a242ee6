import omit from 'lodash/omit';
import { z } from 'zod';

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

const intervalSchema = z
  .object({ min: z.number(), max: z.number() })
  .refine(({ min, max }) => min < max, 'min must be < max');

const viewportSchema = z.object({ xRange: intervalSchema, yRanges: z.array(intervalSchema) });

export const plotStateSchema: z.ZodType<PlotState> = z.object({
  frequencyViewId: z.enum(FREQUENCY_VIEW_IDS),
  isClosedLoop: z.boolean(),
  isOverlayEnabled: z.boolean(),
  viewports: z.partialRecord(z.enum(PLOT_VIEW_IDS), viewportSchema),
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
