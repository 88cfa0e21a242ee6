import type { ExpressionError, PlotMode } from './evaluation';
import { listFreeSymbols } from './freeSymbols';
import type { Row } from '../editor/nodes';
import type { PlotVariable } from '../editor/symbols';

type PlotModeDetection =
  /** `mode` is null when the row has no free plot variable. */
  | { readonly status: 'detected'; readonly mode: PlotMode | null }
  | { readonly status: 'error'; readonly error: ExpressionError };

const MODES_BY_SYMBOL_ID: Partial<Record<string, PlotMode>> = {
  t: 'time',
  s: 'frequency',
  f: 'frequency',
  ω: 'frequency',
} satisfies Record<PlotVariable, PlotMode>;

/** An error points at the first variable that conflicts with an earlier one. */
export function detectPlotMode(row: Row): PlotModeDetection {
  let mode: PlotMode | null = null;
  for (const { symbolId, path } of listFreeSymbols(row)) {
    const symbolMode = MODES_BY_SYMBOL_ID[symbolId];
    if (!symbolMode) continue;
    if (mode && mode !== symbolMode) {
      return { status: 'error', error: { message: 'Mix of time and frequency variables', path } };
    }
    mode = symbolMode;
  }
  return { status: 'detected', mode };
}
