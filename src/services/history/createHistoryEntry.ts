import uuid from 'react-native-uuid';

import type { HistoryEntry } from './history';
import type { Evaluation, PlotMode } from '../expression/evaluation';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { formatPolar, formatValue } from '../formatting/formatValue';
import type { CalculationInput } from '../workspace/calculationInput';

type EntryResult = Pick<HistoryEntry, 'resultText' | 'polarText' | 'plotMode'>;

const PLOT_TITLES: Readonly<Record<PlotMode, string>> = {
  frequency: 'Bode plot',
  time: 'Time plot',
};

function describeResult(evaluation: Evaluation, significantDigits: number): EntryResult | null {
  if (evaluation.status === 'plot') {
    return { resultText: PLOT_TITLES[evaluation.mode], plotMode: evaluation.mode };
  }
  if (evaluation.status !== 'value') return null;
  return {
    resultText: formatValue(evaluation.value, significantDigits),
    polarText: formatPolar(evaluation.value, significantDigits) ?? undefined,
    plotMode: null,
  };
}

/** Returns null if `evaluation`, that of `input`, is neither a value nor a plot. */
export function createHistoryEntry(
  input: CalculationInput,
  evaluation: Evaluation,
  significantDigits: number,
): HistoryEntry | null {
  const result = describeResult(evaluation, significantDigits);
  if (!result) return null;
  const resolution = resolveExpression(input.row, input.variables, input.angleUnit);
  const usesAngleUnit = resolution.status === 'resolved' && resolution.dependsOnAngleUnit;
  return {
    id: uuid.v4(),
    ...input,
    ...result,
    angleUnit: usesAngleUnit ? input.angleUnit : null,
    createdAt: new Date().toISOString(),
  };
}
