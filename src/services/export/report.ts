import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { formatParameterValue } from './symbolValues';
import type { Drawing } from '../drawing/shapes';
import { formatSymbolId } from '../editor/formatSymbol';
import type { AngleUnit } from '../expression/evaluation';
import { formatSecondLine } from '../expression/formatSecondLine';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { replaceMinusSigns } from '../formatting/decimalDigits';
import { formatComplex } from '../formatting/formatComplex';
import type { Complex } from '../math/complex';
import type { FigureEntry, PlotFigure } from '../plot/plotFigure';
import type { Readout } from '../plot/plotView';
import { formatExpressionText } from '../text/formatExpressionText';
import { listSliders } from '../variables/variable';
import type { CalculationInput } from '../workspace/calculationInput';

/** The content of an export, independent of its format. */
export interface Report {
  readonly title: string;
  /** One for each workspace shown, in the order of the tabs. */
  readonly entries: readonly FigureEntry[];
  readonly plot: Drawing | null;
  /** What a reader must know to reproduce the numbers. */
  readonly notes: readonly string[];
  readonly clipboardText: string;
}

const ANGLE_UNIT_NOTES: Record<AngleUnit, string> = {
  rad: 'Angles in the expression are in radians.',
  deg: 'Angles in the expression are in degrees.',
};

function findAngleUnitNote(entries: readonly FigureEntry[], angleUnit: AngleUnit): string | null {
  const hasAngle = entries.some(({ row, variables }) => {
    const resolution = resolveExpression(row, variables, angleUnit);
    return resolution.status === 'resolved' && resolution.dependsOnAngleUnit;
  });
  return hasAngle ? ANGLE_UNIT_NOTES[angleUnit] : null;
}

function formatReadout({ label, value, detail }: Readout): string {
  return detail ? `${label}: ${value} (${detail})` : `${label}: ${value}`;
}

function formatEntry({ row, sliders, readouts, statement }: FigureEntry): string {
  const parameters = sliders.map(
    ({ symbolId, value }) => `${formatSymbolId(symbolId)} = ${formatParameterValue(value)}`,
  );
  const lines = [
    formatExpressionText(row),
    parameters.join(', '),
    ...readouts.map(formatReadout),
    statement,
  ];
  return replaceMinusSigns(compact(lines).join('\n'));
}

function formatEntries(entries: readonly FigureEntry[]): string {
  if (entries.length === 1) return formatEntry(entries[0]);
  return entries
    .map((entry) => `Workspace ${entry.workspaceId}\n${formatEntry(entry)}`)
    .join('\n\n');
}

export function createCalculationReport(
  input: CalculationInput,
  value: Complex,
  significantDigits: number,
): Report {
  const resultText = formatComplex(value, significantDigits);
  const secondLine = formatSecondLine(input.row, value, significantDigits);
  const readouts = [{ label: 'Result', value: resultText, detail: secondLine ?? undefined }];
  const entries = [{ ...input, sliders: listSliders(input.variables), readouts, statement: null }];
  return {
    title: 'Calculation',
    entries,
    plot: null,
    notes: compact([findAngleUnitNote(entries, input.angleUnit)]),
    clipboardText: replaceMinusSigns(resultText),
  };
}

export function createPlotReport(figure: PlotFigure, angleUnit: AngleUnit): Report {
  const entries = sortBy(figure.entries, 'workspaceId');
  return {
    title: figure.title,
    entries,
    plot: figure.drawing,
    notes: compact([figure.note, findAngleUnitNote(entries, angleUnit)]),
    clipboardText: formatEntries(entries),
  };
}
