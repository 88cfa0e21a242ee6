import omit from 'lodash/omit';
import * as v from 'valibot';

import type { Interval } from '../math/interval';
import { getFields } from '../storage/recovery';

/** The views of an expression in s, ω or f, in the order of the toggle. */
export const FREQUENCY_VIEW_IDS = ['bode', 'nyquist', 'step', 'roots'] as const;
const PLOT_VIEW_IDS = [
  ...FREQUENCY_VIEW_IDS,
  'closedLoopBode',
  'closedLoopStep',
  'closedLoopRoots',
  'time',
] as const;

/** What the Bode view takes H to be, in the order of its switch. */
export const BODE_MODES = ['response', 'loop', 'closedLoop'] as const;
const MAGNITUDE_SCALES = ['decibel', 'absolute'] as const;

export type FrequencyViewId = (typeof FREQUENCY_VIEW_IDS)[number];
export type PlotViewId = (typeof PLOT_VIEW_IDS)[number];
export type BodeMode = (typeof BODE_MODES)[number];
export type MagnitudeScale = (typeof MAGNITUDE_SCALES)[number];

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
  /** Null until the user sets it; the view then derives it from H. */
  readonly bodeMode: BodeMode | null;
  readonly magnitudeScale: MagnitudeScale;
  readonly hasAsymptotes: boolean;
  /** Whether Step and Roots show H/(1 + H) instead of H. Null until the user sets it. */
  readonly isClosedLoop: boolean | null;
  /** The slider that the root locus varies. Null, or a letter not in use, selects the default. */
  readonly locusSymbolId: string | null;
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
  bodeMode: v.nullable(v.picklist(BODE_MODES)),
  magnitudeScale: v.picklist(MAGNITUDE_SCALES),
  hasAsymptotes: v.boolean(),
  isClosedLoop: v.nullable(v.boolean()),
  locusSymbolId: v.nullable(v.string()),
  isOverlayEnabled: v.boolean(),
  viewports: v.record(v.picklist(PLOT_VIEW_IDS), viewportSchema),
});

export const DEFAULT_PLOT_STATE: PlotState = {
  frequencyViewId: 'bode',
  bodeMode: null,
  magnitudeScale: 'decibel',
  hasAsymptotes: false,
  isClosedLoop: null,
  locusSymbolId: null,
  isOverlayEnabled: false,
  viewports: {},
};

/** In version 1 `isClosedLoop` defaults to false, so false is a choice only on the Step view. */
export function migratePlotState(data: unknown): unknown {
  const fields = getFields(data);
  const isChosen = fields.isClosedLoop || fields.frequencyViewId === 'step';
  return { ...DEFAULT_PLOT_STATE, ...fields, isClosedLoop: isChosen ? fields.isClosedLoop : null };
}

/** Returns `plotState` itself when it has no viewport, so that an edit re-renders no subscriber. */
export function resetViewports(plotState: PlotState): PlotState {
  return Object.keys(plotState.viewports).length === 0
    ? plotState
    : { ...plotState, viewports: {} };
}

/** For a new expression: returns each choice that describes H to its automatic value. */
export function resetPlotChoices(plotState: PlotState): PlotState {
  return { ...plotState, bodeMode: null, isClosedLoop: null, locusSymbolId: null, viewports: {} };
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
