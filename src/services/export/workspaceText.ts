import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import findKey from 'lodash/findKey';
import sortBy from 'lodash/sortBy';

import { isExactDouble } from './symbolValues';
import type { Row } from '../editor/nodes';
import { parseSymbolId } from '../editor/symbols';
import { getFormulas } from '../expression/resolve/definitions';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { listVariables } from '../expression/treeQueries';
import { replaceMinusSigns } from '../formatting/decimalDigits';
import { formatNumber } from '../formatting/formatNumber';
import { findPrefixedForm, SI_PREFIX_EXPONENTS } from '../formatting/siPrefix';
import { createDecimal } from '../math/decimal/decimal';
import { isRealDouble } from '../math/decimal/decimalValue';
import type { Settings } from '../settings/settings';
import { formatExpressionTexts } from '../text/formatExpressionText';
import type { ParsedText } from '../text/parseExpressionText';
import { formatExactValue } from '../text/recalledValues';
import { listUsedVariables } from '../variables/usedVariables';
import { createFormula, type NumberVariable, type Variable } from '../variables/variable';

/** The settings that give a text its meaning. */
export type TextSettings = Pick<Settings, 'angleUnit' | 'sDefinition'>;

const SETTING_LINES = {
  angleUnit: { rad: 'Angles: radians', deg: 'Angles: degrees' },
  sDefinition: { jw: 'Frequency: rad/s (s = jω)', j2pif: 'Frequency: Hz (s = j2πf)' },
} satisfies { [Name in keyof TextSettings]: Record<TextSettings[Name], string> };

/** Writes every digit of `value`. A prefix that is one of `names` would have two readings. */
function formatDouble(value: number, names: readonly string[]): string {
  const digitCount = createDecimal(value).precision();
  const prefixed = findPrefixedForm(value, digitCount);
  const isPlainSyntax =
    prefixed &&
    prefixed.prefix in SI_PREFIX_EXPONENTS &&
    !names.includes(prefixed.prefix.normalize('NFKC'));
  return replaceMinusSigns(
    isPlainSyntax ? prefixed.mantissa + prefixed.prefix : formatNumber(value, digitCount),
  );
}

/** Returns text such as "4.7k (47 to 470k, log)". */
function formatNumberVariable({ value, min, max, scale }: NumberVariable, names: string[]): string {
  // Paste reads a complex value or an estimate as one number only in brackets.
  const exactText = formatExactValue(value).replace(/.*[j±].*/, '($&)');
  if (!isRealDouble(value)) return exactText;
  const [valueText, minText, maxText] = [Number(value.re), min, max].map((number) =>
    formatDouble(number, names),
  );
  const scaleText = scale === 'logarithmic' ? ', log' : '';
  return `${isExactDouble(value) ? valueText : exactText} (${minText} to ${maxText}${scaleText})`;
}

/** Paste refuses an assignment that is empty or ends in an operator. */
function bracketUnfinished(text: string): string {
  return /(?:^|[-+])$/.test(text) ? `(${text})` : text;
}

/**
 * Writes `row`, the variables that it uses, the settings that it depends on, and `resultLines`,
 * which each have the form "Label: text". Paste reads all but the results back.
 */
export function formatWorkspaceText(
  row: Row,
  allVariables: readonly Variable[],
  { angleUnit, sDefinition }: TextSettings,
  resultLines: readonly string[] = [],
): string {
  const variables = sortBy(listUsedVariables(row, allVariables), ({ kind }) => kind === 'number');
  const sideRows = variables.flatMap((variable) => [
    [parseSymbolId(variable.symbolId)],
    variable.kind === 'formula' ? variable.row : [],
  ]);
  const [expression, ...sides] = formatExpressionTexts([row, ...sideRows], getFormulas(variables));
  const names = [expression, ...sides].join().split(/[^\wμ]/);
  const variableLines = chunk(sides, 2).map(([name, formula], index) => {
    const variable = variables[index];
    return `${name} = ${variable.kind === 'number' ? formatNumberVariable(variable, names) : bracketUnfinished(formula)}`;
  });

  const resolution = resolveExpression(row, variables, angleUnit);
  const isResolved = resolution.status === 'resolved';
  return compact([
    expression,
    ...variableLines,
    isResolved && resolution.dependsOnAngleUnit && SETTING_LINES.angleUnit[angleUnit],
    isResolved && listVariables(resolution.tree).has('s') && SETTING_LINES.sDefinition[sDefinition],
    ...resultLines.map(replaceMinusSigns),
  ]).join('\n');
}

function dependsOnAngleUnit({ row, assignments }: ParsedText): boolean {
  const formulas = assignments.map((assignment) =>
    createFormula(assignment.symbolId, assignment.row),
  );
  const resolution = resolveExpression(row, listUsedVariables(row, formulas), 'rad');
  return resolution.status === 'resolved' && resolution.dependsOnAngleUnit;
}

/** Returns the settings of `text` that differ from `current`. A program's angles are in radians. */
export function findDifferentSettings(
  text: ParsedText,
  current: TextSettings,
): Partial<TextSettings> {
  const lines =
    text.isFromProgram && dependsOnAngleUnit(text)
      ? [SETTING_LINES.angleUnit.rad]
      : text.footerLines;
  const entries = (['angleUnit', 'sDefinition'] as const).flatMap((name) => {
    const value = findKey(SETTING_LINES[name], (line: string) => lines.includes(line));
    return value && value !== current[name] ? [[name, value]] : [];
  });
  return Object.fromEntries(entries);
}
