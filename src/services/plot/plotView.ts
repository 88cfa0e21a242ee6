import type { Axis } from './axes/axes';
import type { Pane } from './pane';
import type { Point, Shape } from '../drawing/shapes';
import type { ParameterValues } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import type { Interval } from '../math/interval';
import type { Task } from '../scheduling/task';
import type { ColorRole } from '../theme/palettes';
import type { BodeMode, PlotState, PlotViewId, Viewport } from '../workspace/plotState';
import type { WorkspaceId } from '../workspace/workspaceId';

/**
 * One way to plot an expression. A view supplies axes and data; scaling, drawing, gestures, the
 * crosshair, the overlay and the export work on any view. `views/createPlotView.ts` lists them.
 */
export interface PlotView {
  readonly id: PlotViewId;
  /** The heading of an exported figure. */
  readonly title: string;
  /** Printed under an exported figure: how the readouts are defined. */
  readonly note?: string;
  readonly xAxis: Axis;
  /** One axis for each pane, from the top. */
  readonly yAxes: readonly Axis[];
  /** True for a curve in the complex plane, on equal scales; false for the graph of a function. */
  readonly isParametric: boolean;
  /** For a parametric view, what a tap on the crosshair's readout types. A graph types its x. */
  readonly inputAxis?: Axis;
  /** The displayed unit of `Curve.inputs`, in which the crosshair picks round numbers: 2π for Hz. */
  readonly inputScale: number;
  /** The position of the Bode view's switch, once the user has set it. */
  readonly bodeMode?: BodeMode | null;
  /** The choices that the top pane's title opens. */
  readonly menuOptions?: readonly MenuOption[];
  /** Draws the reference lines that depend on no expression. */
  readonly drawGuides: (pane: Pane) => Shape[];
  readonly createModel: (tree: SyntaxNode, parameterValues: ParameterValues) => PlotModel;
}

export interface MenuOption {
  readonly label: string;
  readonly detail?: string;
  /** The radio options of a menu exclude each other. */
  readonly role: 'radio' | 'checkbox';
  readonly isChecked: boolean;
  /** What a tap stores. */
  readonly change: Partial<PlotState>;
}

/** One expression in one view, with fixed parameter values. */
export interface PlotModel {
  /** Absent in a view that shows every expression. Where it gives false, the trace has no curves. */
  readonly isAvailable?: () => Task<boolean>;
  readonly sampleTrace: (request: SampleRequest) => Task<Trace>;
  /** Tests whether the default range hides a feature, so that the plot opens fitted. */
  readonly isHiddenByDefault?: () => Task<boolean>;
  /** Returns the region that Fit frames. For a graph only `xExtent` counts; null suits any range. */
  readonly findFitBounds: (request: SampleRequest) => Task<Bounds>;
  /** Computes the results that do not depend on the viewport. */
  readonly computeAnalysis: () => Task<PlotAnalysis>;
}

export interface SampleRequest {
  /** Null for the view's default range. */
  readonly viewport: Viewport | null;
  readonly sampleCount: number;
  /** The width of a pane in points. */
  readonly columnCount: number;
}

export interface Bounds {
  /** Null for a trace without curves. */
  readonly xExtent: Interval | null;
  /** One extent for each pane; null where no sample is finite. */
  readonly yExtents: readonly (Interval | null)[];
  /** True for a curve that grows without limit. It is framed only as the active one. */
  readonly isDivergent?: boolean;
}

export interface Trace {
  readonly curves: readonly Curve[];
  /** Returns the region that autoscaling frames. */
  readonly findBounds: () => Bounds;
  /** Evaluates the expression exactly at a value between the inputs of `curves[curveIndex]`. */
  readonly evaluateAt: (input: number, curveIndex: number) => TraceValue;
  /** Lists the inputs to which the crosshair snaps. It may leave out those beyond `inputRange`. */
  readonly listSnapInputs?: (inputRange: Interval, curveIndex: number) => Task<readonly number[]>;
  /** Draws what lies under the curves of the active trace. */
  readonly drawUnderlay?: (pane: Pane) => Shape[];
  /** Returns the summary that a screen reader speaks. */
  readonly getSummary: () => string;
}

export interface WorkspaceTrace extends Trace {
  readonly workspaceId: WorkspaceId;
}

/** Samples in plot coordinates, as parallel arrays. A non-finite coordinate breaks the line. */
export interface Curve {
  /** The first part of the id of the curve's shape: "magnitude" in "magnitude-trace-1". */
  readonly name: string;
  readonly paneIndex: number;
  /** The independent variable, ascending: ω in rad/s, t in seconds or a slider's value. */
  readonly inputs: readonly number[];
  readonly xs: readonly number[];
  readonly ys: readonly number[];
  readonly isDashed?: boolean;
  readonly legendLabel?: string;
  /** Present where the samples are separate points, such as poles. It replaces the line. */
  readonly drawPoints?: (pane: Pane, color: ColorRole) => Shape[];
}

export type CurveCoordinates = Pick<Curve, 'xs' | 'ys'>;

export interface TraceValue {
  /** In plot coordinates. */
  readonly points: readonly (Point & { readonly paneIndex: number })[];
  /** The input, then the values there. */
  readonly lines: readonly string[];
  /** The slider value that the crosshair's readout offers to apply. */
  readonly assignment?: { readonly symbolId: string; readonly value: number };
}

/** A number in a tile, which Solve can target. */
export interface Quantity {
  /** The same for every slider value, such as "phaseMargin". */
  readonly id: string;
  /** Shown to the user: "Phase margin". */
  readonly name: string;
  /** In `unit`, without a prefix. */
  readonly value: number;
  /** The unit that the tile shows, such as "Hz" or "°". Empty for a ratio. */
  readonly unit: string;
}

export interface Readout {
  readonly label: string;
  readonly value: string;
  readonly detail?: string;
  /** The numbers in `value` and `detail`. */
  readonly quantities?: readonly Quantity[];
}

/** The conclusion of an analysis, such as whether the closed loop is stable. */
export interface Verdict {
  readonly severity: 'success' | 'info' | 'warning' | 'error';
  readonly text: string;
}

export interface PlotAnalysis {
  /** The tiles beside the plot. */
  readonly readouts: readonly Readout[];
  readonly verdict: Verdict | null;
  /** The position of the Bode view's switch to which the results belong. */
  readonly bodeMode?: BodeMode;
  /** Why the view cannot show the expression. */
  readonly unavailableText?: string;
  /** Replaces the view's note. */
  readonly note?: string;
  /** The values of one slider for which the closed loop is stable. An end may be infinite. */
  readonly stableValues?: { readonly symbolId: string; readonly intervals: readonly Interval[] };
  readonly drawMarkers: (pane: Pane) => Shape[];
}
