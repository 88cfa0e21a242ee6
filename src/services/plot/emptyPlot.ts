import type { PlotSource } from './plotSource';
import type { Trace } from './plotView';
import { compileExpression } from '../expression/compileExpression';
import { getParameterValues } from '../variables/sliders/slider';

export const NOTHING_TO_PLOT_TEXT = 'Nothing to plot in this range';

export function hasFiniteSample(traces: readonly Trace[]): boolean {
  return traces.some(({ curves }) => curves.some(({ ys }) => ys.some(Number.isFinite)));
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
