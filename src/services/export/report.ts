import compact from 'lodash/compact';

import { formatParameterValue, sortSliders } from './symbolValues';
import type { CalculationInput } from '../calculation/calculationInput';
import type { Drawing } from '../drawing/shapes';
import type { AngleUnit } from '../expression/evaluation';
import { parseRow } from '../expression/parseRow';
import { dependsOnAngleUnit } from '../expression/treeQueries';
import { replaceMinusSigns } from '../formatting/decimalDigits';
import { formatComplex } from '../formatting/formatComplex';
import { formatSecondLine } from '../formatting/formatSecondLine';
import { formatSymbolId } from '../formatting/formatSymbol';
import type { Complex } from '../math/complex';
import type { PlotFigure } from '../plot/plotFigure';
import type { Readout } from '../plot/plotView';
import { formatExpressionText } from '../text/formatExpressionText';

export type ReportExpression = PlotFigure['traces'][number];

/** The content of an export, independent of its format. */
export interface Report {
  readonly title: string;
  /** The active workspace's expression, then the overlaid ones. */
  readonly expressions: readonly ReportExpression[];
  readonly plot: Drawing | null;
  /** The result, or the margins of the first expression. */
  readonly readouts: readonly Readout[];
  readonly stabilityText: string | null;
  /** What a reader must know to reproduce the numbers. */
  readonly notes: readonly string[];
  readonly clipboardText: string;
}

const ANGLE_UNIT_NOTES: Record<AngleUnit, string> = {
  rad: 'Angles in the expression are in radians.',
  deg: 'Angles in the expression are in degrees.',
};

function findAngleUnitNote(
  expressions: readonly ReportExpression[],
  angleUnit: AngleUnit,
): string | null {
  const hasAngle = expressions.some(({ row }) => {
    const parseResult = parseRow(row);
    return parseResult.status === 'parsed' && dependsOnAngleUnit(parseResult.tree);
  });
  return hasAngle ? ANGLE_UNIT_NOTES[angleUnit] : null;
}

function findMarginNote({ readouts, traces }: PlotFigure): string | null {
  if (readouts.length === 0) return null;
  return traces.length > 1
    ? `Margins are those of curve ${traces[0].workspaceId}, with unity negative feedback.`
    : 'Margins assume unity negative feedback.';
}

function formatReadout({ label, value, detail }: Readout): string {
  return detail ? `${label}: ${value} (${detail})` : `${label}: ${value}`;
}

function formatPlotText({ traces, readouts, stabilityText }: PlotFigure): string {
  const [{ row, sliders }] = traces;
  const parameters = sortSliders(sliders).map(
    ({ symbolId, value }) => `${formatSymbolId(symbolId)} = ${formatParameterValue(value)}`,
  );
  const lines = [
    formatExpressionText(row),
    parameters.join(', '),
    ...readouts.map(formatReadout),
    stabilityText,
  ];
  return replaceMinusSigns(compact(lines).join('\n'));
}

export function createCalculationReport(
  input: CalculationInput,
  value: Complex,
  significantDigits: number,
): Report {
  const resultText = formatComplex(value, significantDigits);
  const secondLine = formatSecondLine(input.row, value, significantDigits);
  return {
    title: 'Calculation',
    expressions: [input],
    plot: null,
    readouts: [{ label: 'Result', value: resultText, detail: secondLine ?? undefined }],
    stabilityText: null,
    notes: compact([findAngleUnitNote([input], input.angleUnit)]),
    clipboardText: replaceMinusSigns(resultText),
  };
}

export function createPlotReport(figure: PlotFigure, angleUnit: AngleUnit): Report {
  return {
    title: figure.title,
    expressions: figure.traces,
    plot: figure.drawing,
    readouts: figure.readouts,
    stabilityText: figure.stabilityText,
    notes: compact([findMarginNote(figure), findAngleUnitNote(figure.traces, angleUnit)]),
    clipboardText: formatPlotText(figure),
  };
}
