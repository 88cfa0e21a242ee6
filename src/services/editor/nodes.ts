import { createRecord } from './createRecord';
import type { FunctionName } from './functionNames';
import { TEMPLATE_NAMES, TEMPLATES } from './templates';
import { SI_PREFIX_EXPONENTS } from '../formatting/siPrefix';
import type { DecimalValue } from '../math/decimal/decimalValue';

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

interface OperatorToken {
  readonly type: 'operator';
  readonly value: Operator;
  /** Present on a typed ∠ until the user deletes its °. */
  readonly suppliesDegreeSign?: true;
}

export type Token =
  | SymbolToken
  | { readonly type: 'digit'; readonly value: Digit }
  /** The E of 3E−2. The sign and digits that follow belong to the number. */
  | { readonly type: 'exponentMarker' }
  | { readonly type: 'prefix'; readonly value: SiPrefix }
  | OperatorToken
  /** `isSupplied` marks a ° or a closing bracket that `deriveDegreeSigns` maintains. */
  | { readonly type: 'postfix'; readonly value: PostfixOperator; readonly isSupplied?: true }
  /** A physical constant, by its catalogue id. */
  | { readonly type: 'constant'; readonly id: string }
  /** Ans or a stored value at full precision. `label` is "Ans" or the memory letter. */
  | { readonly type: 'recalled'; readonly label: string; readonly value: DecimalValue }
  | { readonly type: 'infinity' }
  /** A one-argument function's name together with its opening bracket. */
  | { readonly type: 'function'; readonly name: FunctionName }
  /** `hasProductDot` marks a bracket that multiplies the formula before it. */
  | { readonly type: 'openBracket'; readonly hasProductDot?: true }
  | { readonly type: 'closeBracket'; readonly isSupplied?: true };

/** The slots of each structure, in the order in which the cursor visits them. */
export const SLOT_NAMES = {
  fraction: ['numerator', 'denominator'],
  /** A sibling of its base, which precedes it in the row. */
  power: ['exponent'],
  sqrt: ['radicand'],
  root: ['degree', 'radicand'],
  atan2: ['y', 'x'],
  logBase: ['base', 'argument'],
  ...createRecord(TEMPLATE_NAMES, (name) => TEMPLATES[name].slotNames),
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

/** The row that each letter with a formula stands for, by symbol id. */
export type Formulas = ReadonlyMap<string, Row>;

export const NO_FORMULAS: Formulas = new Map();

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

export function getSlot({ type, slots }: Structure, name: SlotName): Row {
  const slotNames: readonly SlotName[] = SLOT_NAMES[type];
  return slots[slotNames.indexOf(name)];
}
