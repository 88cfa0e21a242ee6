import unionBy from 'lodash/unionBy';
import * as v from 'valibot';

import { type Slider, SLIDER_SCALES, type SliderRange } from './sliders/slider';
import { rowSchema } from '../editor/rowSchema';
import type { FormulaDefinition, NumberDefinition } from '../expression/resolve/definitions';
import { createExactValue, decimalValueSchema, isRealDouble } from '../math/decimal/decimalValue';

export interface NumberVariable extends NumberDefinition, SliderRange {}

export type Variable = NumberVariable | FormulaDefinition;

const symbolIdSchema = v.pipe(v.string(), v.nonEmpty());

export const variableSchema: v.GenericSchema<unknown, Variable> = v.pipe(
  v.variant('kind', [
    v.object({
      kind: v.literal('number'),
      symbolId: symbolIdSchema,
      value: decimalValueSchema,
      min: v.number(),
      max: v.number(),
      scale: v.picklist(SLIDER_SCALES),
      isRangeTyped: v.boolean(),
    }),
    v.object({ kind: v.literal('formula'), symbolId: symbolIdSchema, row: rowSchema }),
  ]),
  v.check(
    (variable) => variable.kind === 'formula' || variable.min < variable.max,
    'min must be < max',
  ),
);

export function createSliderVariable(slider: Slider): NumberVariable {
  return { ...slider, kind: 'number', value: createExactValue(slider.value) };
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
