import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import * as v from 'valibot';

import type { Interval } from '../math/interval';
import type { Settings } from '../settings/settings';
import { getFields } from '../storage/recovery';

/** The views of an expression in s, ω or f, in the order of the toggle. */
export const FREQUENCY_VIEW_IDS = ['bode', 'nyquist', 'step', 'roots'] as const;
const CLOSED_LOOP_VIEW_IDS = ['closedLoopBode', 'closedLoopStep', 'closedLoopRoots'] as const;
const PLOT_VIEW_IDS = [...FREQUENCY_VIEW_IDS, ...CLOSED_LOOP_VIEW_IDS, 'time'] as const;

/** What the Bode view takes H to be, in the order of its switch. */
export const BODE_MODES = ['response', 'loop', 'closedLoop'] as const;
const MAGNITUDE_SCALES = ['decibel', 'absolute'] as const;

export type FrequencyViewId = (typeof FREQUENCY_VIEW_IDS)[number];
export type PlotViewId = (typeof PLOT_VIEW_IDS)[number];
export type BodeMode = (typeof BODE_MODES)[number];
type MagnitudeScale = (typeof MAGNITUDE_SCALES)[number];

/**
 * The visible ranges, in coordinates that are linear on the screen. A frequency axis holds
 * log10(ω / (rad/s)), so a viewport stays valid when the axis unit changes.
 */
export interface Viewport {
  readonly xRange: Interval;
  /** One range for each pane, from the top. */
  readonly yRanges: readonly Interval[];
}

/** The ranges that the user typed on the axes of a graph. */
export interface TypedRanges {
  readonly xRange: Interval;
  /** One for each pane. Null scales the pane to its curves. */
  readonly typedYRanges: readonly (Interval | null)[];
}

/** What the user chose to see: by Reset, by Fit, by a gesture or by typing. */
export type Framing = 'default' | 'fit' | Viewport | TypedRanges;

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
  /** A view without an entry shows its default range, or is fitted if that would hide a feature. */
  readonly viewports: Readonly<Partial<Record<PlotViewId, Framing>>>;
}

const intervalSchema = v.pipe(
  v.object({ min: v.number(), max: v.number() }),
  v.check(({ min, max }) => min < max, 'min must be < max'),
);

const framingSchema = v.union([
  v.picklist(['default', 'fit']),
  v.object({ xRange: intervalSchema, yRanges: v.array(intervalSchema) }),
  v.object({ xRange: intervalSchema, typedYRanges: v.array(v.nullable(intervalSchema)) }),
]);

export const plotStateSchema: v.GenericSchema<PlotState> = v.object({
  frequencyViewId: v.picklist(FREQUENCY_VIEW_IDS),
  bodeMode: v.nullable(v.picklist(BODE_MODES)),
  magnitudeScale: v.picklist(MAGNITUDE_SCALES),
  hasAsymptotes: v.boolean(),
  isClosedLoop: v.nullable(v.boolean()),
  locusSymbolId: v.nullable(v.string()),
  isOverlayEnabled: v.boolean(),
  viewports: v.record(v.picklist(PLOT_VIEW_IDS), framingSchema),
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

export function isClosedLoopView(viewId: PlotViewId): boolean {
  return CLOSED_LOOP_VIEW_IDS.some((closedLoopViewId) => closedLoopViewId === viewId);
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

export function setFraming(plotState: PlotState, viewId: PlotViewId, framing: Framing): PlotState {
  return { ...plotState, viewports: { ...plotState.viewports, [viewId]: framing } };
}

/** Turning the overlay on fits each view that the user had framed around one curve. */
export function toggleOverlay(plotState: PlotState): PlotState {
  if (plotState.isOverlayEnabled) return { ...plotState, isOverlayEnabled: false };
  const viewports = mapValues(plotState.viewports, (): Framing => 'fit');
  return { ...plotState, isOverlayEnabled: true, viewports };
}

export function hasSameFrequencyRange(first: Settings, second: Settings): boolean {
  return first.freqMin === second.freqMin && first.freqMax === second.freqMax;
}

export function hasSameTimeRange(first: Settings, second: Settings): boolean {
  return first.tMin === second.tMin && first.tMax === second.tMax;
}

/** Drops the framing of each view whose default range has changed, so that the new one shows. */
export function applyDefaultRanges(
  plotState: PlotState,
  settings: Settings,
  previousSettings: Settings,
): PlotState {
  const viewIds = [
    ...(hasSameFrequencyRange(settings, previousSettings) ? [] : ['bode', 'closedLoopBode']),
    ...(hasSameTimeRange(settings, previousSettings) ? [] : ['time']),
  ];
  if (!viewIds.some((viewId) => viewId in plotState.viewports)) return plotState;
  const viewports = pickBy(plotState.viewports, (_, viewId) => !viewIds.includes(viewId));
  return { ...plotState, viewports };
}
