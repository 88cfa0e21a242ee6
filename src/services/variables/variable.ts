import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';
import * as v from 'valibot';

import { editSlider } from './sliders/editSlider';
import { isSameRow } from '../editor/isSameRow';
import type { Row } from '../editor/nodes';
import { createSlider, type Slider, SLIDER_SCALES, type SliderRange } from './sliders/slider';
import { rowSchema } from '../editor/rowSchema';
import type { FormulaDefinition, NumberDefinition } from '../expression/resolve/definitions';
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
    min: v.number(),
    max: v.number(),
    scale: v.picklist(SLIDER_SCALES),
    isRangeTyped: v.boolean(),
  }),
  v.check((range) => range.min < range.max, 'min must be < max'),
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

/** Returns the letter of `variable` as the number `value`, with a range that suits it. */
export function assignNumber(variable: Variable, value: DecimalValue): NumberVariable {
  const number = variable.kind === 'number' ? variable : getDefaultVariable(variable.symbolId);
  if (!isRealDouble(value)) return { ...number, value };
  const edit = editSlider({ ...number, value: 1 }, 'value', String(Number(value.re)));
  return { ...number, ...(edit.status === 'edited' && edit.slider), value };
}

/** Returns a slider for each real number among `variables`. */
export function listSliders(variables: readonly Variable[]): Slider[] {
  return variables.flatMap((variable) => {
    if (variable.kind !== 'number' || !isRealDouble(variable.value)) return [];
    const { symbolId, value, min, max, scale, isRangeTyped } = variable;
    return [{ symbolId, value: Number(value.re), min, max, scale, isRangeTyped }];
  });
}

/** Puts `changes` first, in place of any variables of the same letters. */
export function mergeVariables(
  variables: readonly Variable[],
  changes: readonly Variable[],
): Variable[] {
  return unionBy(changes, variables, 'symbolId');
}

function isSameVariable(first: Variable, second: Variable | undefined): boolean {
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
  return first === second || xor(first, second).every(({ kind }) => kind === 'number');
}
