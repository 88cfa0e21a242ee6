import type { Pane } from './pane';
import { drawLabel, estimateLabelWidth, LABEL_BASELINE_OFFSET } from './paneShapes';
import type { PlotSource } from './plotSource';
import type { Trace } from './plotView';
import type { Shape } from '../drawing/shapes';
import { compileExpression } from '../expression/compileExpression';
import { getParameterValues } from '../variables/sliders/slider';

export const NOTHING_TO_PLOT_TEXT = 'Nothing to plot in this range';
const OUT_OF_VIEW_TEXT = 'The curve is out of view';

/** In points. */
const NOTICE_HEIGHT = 26;

export function hasFiniteSample(traces: readonly Trace[]): boolean {
  return traces.some(({ curves }) => curves.some(({ ys }) => ys.some(Number.isFinite)));
}

/** Says so in `pane` if `trace` has values there and `curveShapes`, its drawing, shows none of them. */
export function drawOutOfViewNotice(
  pane: Pane,
  trace: Trace,
  curveShapes: readonly Shape[],
): Shape[] {
  if (curveShapes.some((shape) => shape.kind !== 'path' || shape.d !== '')) return [];
  const curves = trace.curves.filter(({ paneIndex }) => paneIndex === pane.index);
  if (!hasFiniteSample([{ ...trace, curves }])) return [];
  const x = pane.x + pane.width / 2;
  const y = pane.y + pane.height / 2;
  const width = estimateLabelWidth(OUT_OF_VIEW_TEXT);
  const backdrop = { x: x - width / 2, y: y - NOTICE_HEIGHT / 2, width, height: NOTICE_HEIGHT };
  return [
    { kind: 'rectangle', ...backdrop, cornerRadius: NOTICE_HEIGHT / 2, fill: 'background' },
    drawLabel(
      OUT_OF_VIEW_TEXT,
      { x, y: y + LABEL_BASELINE_OFFSET },
      { id: `out-of-view-${pane.index}`, fill: 'text', fontWeight: 'medium' },
    ),
  ];
}

/** Returns the reason that the middle of an empty `trace` cannot be drawn, if one is known. */
export function findFailureMessage(
  { mode, tree, sliders }: PlotSource,
  trace: Trace,
): string | undefined {
  const { inputs } = trace.curves[0];
  const parameterValues = getParameterValues(sliders);
  const expression = compileExpression(tree, { parameterValues, profile: 'plot' });
  const { re, im } = expression.evaluate(inputs[Math.floor(inputs.length / 2)]);
  if (mode !== 'time' && re === 0 && im === 0) return 'The value is 0, which is −∞ dB';
  return expression.getFailure()?.message;
}
