import type { Row } from '@/src/services/editor/nodes';
import type { ExpressionInput } from '@/src/services/expression/evaluateRow';
import type { AngleUnit, ParameterValues } from '@/src/services/expression/evaluation';
import { getFormulas } from '@/src/services/expression/resolve/definitions';
import { resolveExpression } from '@/src/services/expression/resolve/resolveExpression';
import { createSlider } from '@/src/services/variables/sliders/slider';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import { createSliderVariable, type Variable } from '@/src/services/variables/variable';

import { parseText } from './parseText';

export interface InputOptions {
  angleUnit?: AngleUnit;
  parameterValues?: ParameterValues;
  /** The text of each formula, by symbol id. */
  formulas?: Record<string, string>;
}

export function createVariables({ parameterValues = {}, formulas = {} }: InputOptions): Variable[] {
  return [
    ...Object.entries(parameterValues).map(([symbolId, value]) =>
      createSliderVariable({ ...createSlider(symbolId), value }),
    ),
    ...Object.entries(formulas).map(
      ([symbolId, text]) => ({ kind: 'formula', symbolId, row: parseText(text) }) as const,
    ),
  ];
}

export function createFormulas(formulas: Record<string, string>) {
  return getFormulas(createVariables({ formulas }));
}

/** `options` defaults to radians, and to 1 for each letter. */
export function createInput(row: Row, options: InputOptions = {}) {
  const variables = listUsedVariables(row, createVariables(options));
  return { row, variables, angleUnit: options.angleUnit ?? 'rad' } satisfies ExpressionInput;
}

export function resolveRow(row: Row, options?: InputOptions) {
  const { variables, angleUnit } = createInput(row, options);
  return resolveExpression(row, variables, angleUnit);
}

/** Converts `text` to a syntax tree. Throws unless it is a complete expression. */
export function resolveText(text: string, options?: InputOptions) {
  const resolution = resolveRow(parseText(text), options);
  if (resolution.status !== 'resolved') {
    throw new Error(`resolveExpression for "${text}" returned ${JSON.stringify(resolution)}`);
  }
  return resolution.tree;
}
