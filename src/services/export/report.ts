import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { formatWorkspaceText, type TextSettings } from './workspaceText';
import type { Drawing } from '../drawing/shapes';
import type { AngleUnit } from '../expression/evaluation';
import { formatSecondLine } from '../expression/formatSecondLine';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { formatValue } from '../formatting/formatValue';
import type { DecimalValue } from '../math/decimal/decimalValue';
import type { FigureEntry, PlotFigure } from '../plot/plotFigure';
import type { Readout } from '../plot/plotView';
import type { Settings } from '../settings/settings';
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

function formatEntry(
  { row, variables, readouts, statement }: FigureEntry,
  settings: TextSettings,
): string {
  const resultLines = compact([
    ...readouts.map(formatReadout),
    statement && `Result: ${statement}`,
  ]);
  return formatWorkspaceText(row, variables, settings, resultLines);
}

function formatEntries(entries: readonly FigureEntry[], settings: TextSettings): string {
  if (entries.length === 1) return formatEntry(entries[0], settings);
  return entries
    .map((entry) => `Workspace ${entry.workspaceId}\n${formatEntry(entry, settings)}`)
    .join('\n\n');
}

export function createCalculationReport(
  input: CalculationInput,
  value: DecimalValue,
  settings: Settings,
): Report {
  const resultText = formatValue(value, settings.sigDigits);
  const secondLine = formatSecondLine(input.row, value, settings.sigDigits);
  const readouts = [{ label: 'Result', value: resultText, detail: secondLine ?? undefined }];
  const entries = [{ ...input, sliders: listSliders(input.variables), readouts, statement: null }];
  return {
    title: 'Calculation',
    entries,
    plot: null,
    notes: compact([findAngleUnitNote(entries, settings.angleUnit)]),
    clipboardText: formatEntries(entries, settings),
  };
}

export function createPlotReport(figure: PlotFigure, settings: TextSettings): Report {
  const entries = sortBy(figure.entries, 'workspaceId');
  return {
    title: figure.title,
    entries,
    plot: figure.drawing,
    notes: compact([figure.note, findAngleUnitNote(entries, settings.angleUnit)]),
    clipboardText: formatEntries(entries, settings),
  };
}
