import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';

import {
  fitSliderRange,
  isValidSliderRange,
  type SliderRange,
  sliderRangeEntries,
} from './sliders/sliderRange';
import { isSameRow } from '../editor/isSameRow';
import type { Row } from '../editor/nodes';
import type { ParameterValues } from '../expression/evaluation';
import { createSlider, roundToSupportedDigits, type Slider } from './sliders/slider';
import { rowSchema } from '../editor/rowSchema';
import type { FormulaDefinition, NumberDefinition } from '../expression/resolve/definitions';
import type { InputNotation } from '../formatting/parseNumberInput';
import { PRECISION } from '../math/decimal/decimal';
import {
  createExactValue,
  type DecimalValue,
  decimalValueSchema,
  isRealDouble,
} from '../math/decimal/decimalValue';

export interface NumberVariable extends NumberDefinition, SliderRange {}

export type Variable = NumberVariable | FormulaDefinition;

/** A number that Memory holds under the letter `name`. */
export interface StoredNumber {
  readonly name: string;
  readonly value: DecimalValue;
}

export const symbolIdSchema = v.pipe(v.string(), v.nonEmpty());

export const numberVariableSchema = v.pipe(
  v.object({
    kind: v.literal('number'),
    symbolId: symbolIdSchema,
    value: decimalValueSchema,
    ...sliderRangeEntries,
  }),
  v.check(
    (range) => isValidSliderRange(range),
    'min must be < max, and > 0 on a logarithmic scale',
  ),
);

export const variableSchema: v.GenericSchema<unknown, Variable> = v.variant('kind', [
  numberVariableSchema,
  v.object({ kind: v.literal('formula'), symbolId: symbolIdSchema, row: rowSchema }),
]);

export function createSliderVariable(slider: Slider): NumberVariable {
  return { ...slider, kind: 'number', value: createExactValue(slider.value) };
}

export function createFormula(symbolId: string, row: Row): FormulaDefinition {
  return { kind: 'formula', symbolId, row };
}

/** One object for each letter, so that unchanged lists compare equal item by item. */
const getDefaultVariable = memoize((symbolId: string) =>
  createSliderVariable(createSlider(symbolId)),
);

export function isDefaultVariable(variable: Variable): boolean {
  return isEqual(variable, getDefaultVariable(variable.symbolId));
}

export function findVariable(
  variables: readonly Variable[],
  symbolId: string,
): Variable | undefined {
  return variables.find((variable) => variable.symbolId === symbolId);
}

/** A letter that was never set is 1, on a slider from 0 to 10. */
export function getVariable(variables: readonly Variable[], symbolId: string): Variable {
  return findVariable(variables, symbolId) ?? getDefaultVariable(symbolId);
}

/** Gives `value` to the letter of `variable`. The range follows as it does on the slider's pad. */
export function assignNumber(
  variable: Variable,
  value: DecimalValue,
  notation?: InputNotation,
): NumberVariable {
  const number = variable.kind === 'number' ? variable : getDefaultVariable(variable.symbolId);
  const range = isRealDouble(value) ? fitSliderRange(number, Number(value.re), notation) : number;
  return { ...number, ...range, value };
}

function hasSlider(variable: Variable): variable is NumberVariable {
  return variable.kind === 'number' && isRealDouble(variable.value);
}

/** Returns a slider for each real number among `variables`. */
export function listSliders(variables: readonly Variable[]): Slider[] {
  return variables
    .filter(hasSlider)
    .map(({ kind, value, ...slider }) => ({ ...slider, value: Number(value.re) }));
}

/** Like `listSliders`, but an inexact value has only the digits that its error supports. */
export function listDisplayedSliders(variables: readonly Variable[]): Slider[] {
  return variables.filter(hasSlider).map(({ kind, value, ...slider }) => ({
    ...slider,
    value: roundToSupportedDigits(value, PRECISION),
  }));
}

/** Returns `variables` with the values of the sliders that are being dragged. */
export function applyDraggedValues(
  variables: readonly Variable[],
  draggedValues: ParameterValues | null,
): readonly Variable[] {
  if (!draggedValues) return variables;
  return variables.map((variable) =>
    variable.kind === 'number' && variable.symbolId in draggedValues
      ? { ...variable, value: createExactValue(draggedValues[variable.symbolId]) }
      : variable,
  );
}

/** Puts `changes` first, in place of any variables of the same letters. */
export function mergeVariables(
  variables: readonly Variable[],
  changes: readonly Variable[],
): Variable[] {
  return unionBy(changes, variables, 'symbolId');
}

export function isSameVariable(first: Variable, second: Variable | undefined): boolean {
  if (first === second) return true;
  return first.kind === 'formula' && second?.kind === 'formula'
    ? isSameRow(first.row, second.row)
    : isEqual(first, second);
}

/** Merges those of `changes` that differ. Returns `variables` itself if none does. */
export function updateVariables(
  variables: readonly Variable[],
  changes: readonly Variable[],
): readonly Variable[] {
  const differences = changes.filter(
    (change) => !isSameVariable(change, findVariable(variables, change.symbolId)),
  );
  return differences.length === 0 ? variables : mergeVariables(variables, differences);
}

/** Lists the letters whose formulas `changes` would replace with something else. */
export function listReplacedFormulaIds(
  variables: readonly Variable[],
  changes: readonly Variable[],
): string[] {
  return changes
    .filter((change) => {
      const variable = findVariable(variables, change.symbolId);
      return variable?.kind === 'formula' && !isSameVariable(change, variable);
    })
    .map(({ symbolId }) => symbolId);
}

/** Compares the formulas by identity, in any order. */
export function hasSameFormulas(first: readonly Variable[], second: readonly Variable[]): boolean {
  if (first === second) return true;
  const changes = [...difference(first, second), ...difference(second, first)];
  return changes.every(({ kind }) => kind === 'number');
}
