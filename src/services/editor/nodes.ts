import type { FunctionName } from './functionNames';
import { SI_PREFIX_EXPONENTS } from '../formatting/siPrefix';
import type { Complex } from '../math/complex';

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '.'] as const;
export const OPERATORS = ['+', '−', '×', '÷', '∥', '∠'] as const;
export const POSTFIX_OPERATORS = ['!', '°'] as const;

export type Digit = (typeof DIGITS)[number];
export type Operator = (typeof OPERATORS)[number];
export type PostfixOperator = (typeof POSTFIX_OPERATORS)[number];
export type SiPrefix = keyof typeof SI_PREFIX_EXPONENTS;

export const SI_PREFIXES = Object.keys(SI_PREFIX_EXPONENTS) as SiPrefix[];

/** One Latin or Greek letter. An empty `subscript` is a placeholder for the next character. */
export interface SymbolToken {
  readonly type: 'symbol';
  readonly name: string;
  readonly subscript?: string;
  /** Present while the next character extends a non-empty `subscript`. */
  readonly isSubscriptOpen?: true;
}

export type Token =
  | SymbolToken
  | { readonly type: 'digit'; readonly value: Digit }
  /** The E of 3E−2. The sign and digits that follow belong to the number. */
  | { readonly type: 'exponentMarker' }
  | { readonly type: 'prefix'; readonly value: SiPrefix }
  | { readonly type: 'operator'; readonly value: Operator }
  | { readonly type: 'postfix'; readonly value: PostfixOperator }
  /** A physical constant, by its catalogue id. */
  | { readonly type: 'constant'; readonly id: string }
  /** Ans or a stored value at full precision. `label` is "Ans" or the memory letter. */
  | { readonly type: 'recalled'; readonly label: string; readonly value: Complex }
  /** A one-argument function's name together with its opening bracket. */
  | { readonly type: 'function'; readonly name: FunctionName }
  | { readonly type: 'openBracket' }
  | { readonly type: 'closeBracket' };

/** The slots of each structure, in the order in which the cursor visits them. */
export const SLOT_NAMES = {
  fraction: ['numerator', 'denominator'],
  /** A sibling of its base, which precedes it in the row. */
  power: ['exponent'],
  sqrt: ['radicand'],
  root: ['degree', 'radicand'],
  atan2: ['y', 'x'],
  logBase: ['base', 'argument'],
  integral: ['lower', 'upper', 'body', 'variable'],
  derivative: ['variable', 'body', 'point'],
} as const;

export type StructureType = keyof typeof SLOT_NAMES;
export type SlotName = (typeof SLOT_NAMES)[StructureType][number];

export const STRUCTURE_TYPES = Object.keys(SLOT_NAMES) as StructureType[];

export interface Structure {
  readonly type: StructureType;
  /** One row for each name in `SLOT_NAMES[type]`. */
  readonly slots: readonly Row[];
}

export type EditorNode = Token | Structure;
export type Row = readonly EditorNode[];

/** Pairs of (node index, slot index) down to a row, then the index of a node in that row. */
export type NodePath = readonly number[];

/** Pairs of (node index, slot index) down to a row, then a position from 0 to the row's length. */
export type CursorPath = readonly number[];

export interface EditorState {
  readonly row: Row;
  readonly cursor: CursorPath;
}

export const EMPTY_EDITOR_STATE: EditorState = { row: [], cursor: [0] };

export function isStructure(node: EditorNode): node is Structure {
  return 'slots' in node;
}
