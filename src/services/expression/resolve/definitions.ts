import { type Formulas, NO_FORMULAS, type Row } from '../../editor/nodes';
import type { DecimalValue } from '../../math/decimal/decimalValue';

export interface NumberDefinition {
  readonly kind: 'number';
  readonly symbolId: string;
  readonly value: DecimalValue;
}

export interface FormulaDefinition {
  readonly kind: 'formula';
  readonly symbolId: string;
  readonly row: Row;
}

/** What a letter stands for. */
export type Definition = NumberDefinition | FormulaDefinition;

/** Most key presses keep the list of definitions, and so whatever is cached for its formulas. */
const formulaCache = new WeakMap<readonly Definition[], Formulas>();

export function getFormulas(definitions: readonly Definition[]): Formulas {
  if (definitions.length === 0) return NO_FORMULAS;
  let formulas = formulaCache.get(definitions);
  if (!formulas) {
    const formulaDefinitions = definitions.filter((definition) => definition.kind === 'formula');
    formulas = new Map(formulaDefinitions.map(({ symbolId, row }) => [symbolId, row]));
    formulaCache.set(definitions, formulas);
  }
  return formulas;
}
