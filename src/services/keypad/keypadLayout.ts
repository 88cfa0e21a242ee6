import type { WorkspaceKeyId } from '../workspace/workspaceInput';

const VARIABLE_KEY_PREFIX = 'variable:';

/** A key of the Var page that inserts a letter, such as `variable:Z_1`. */
type VariableKeyId = `${typeof VARIABLE_KEY_PREFIX}${string}`;

/** The keys that open a sheet. */
export const SHEET_KEY_IDS = ['Name', 'Solve', 'All'] as const;
export type SheetKeyId = (typeof SHEET_KEY_IDS)[number];

/** A key that acts on the calculation. */
export type InputKeyId = WorkspaceKeyId | '=' | VariableKeyId | SheetKeyId;

export const KEYPAD_TABS = ['Main', 'Trig', 'More', 'abc', 'Var'] as const;
export type KeypadTab = (typeof KEYPAD_TABS)[number];
export type KeypadPage = KeypadTab | 'Greek';

/** The keys that change what the keypad shows. */
const MODIFIER_KEY_IDS = [...KEYPAD_TABS, 'shift', 'capsLock', 'greek', 'latin'] as const;
type ModifierKeyId = (typeof MODIFIER_KEY_IDS)[number];

export type KeypadKeyId = InputKeyId | ModifierKeyId;
export type KeyRows = readonly (readonly KeypadKeyId[])[];

export const PAGE_ROWS: Readonly<Record<KeypadPage, KeyRows>> = {
  Main: [
    ['s', 't', 'f', 'ω', 'j', 'π', 'e'],
    ['sin', 'cos', 'tan', 'ln', 'log', 'eˣ', '∠'],
    ['a/b', 'x²', 'xʸ', 'x⁻¹', '√', '(', ')'],
  ],
  Trig: [
    ['sin⁻¹', 'cos⁻¹', 'tan⁻¹', 'atan2', '°', 'u(x)'],
    ['sinh', 'cosh', 'tanh', 'sinh⁻¹', 'cosh⁻¹', 'tanh⁻¹'],
    ['sec', 'csc', 'cot', 'floor', 'ceil', 'round'],
  ],
  More: [
    ['∫', 'd/dx', 'Σ', 'ⁿ√', 'log_b', '10ˣ', 'n!'],
    ['abs', 'arg', 'Re', 'Im', 'conj', '∥', '∞'],
    ['prefix:p', 'prefix:n', 'prefix:µ', 'prefix:m', 'prefix:k', 'prefix:M', 'prefix:G'],
  ],
  abc: [
    ['q', 'w', 'e', 'r', 't', 'y', 'u', 'i', 'o', 'p'],
    ['a', 's', 'd', 'f', 'g', 'h', 'j', 'k', 'l', 'xₙ'],
    ['shift', 'z', 'x', 'c', 'v', 'b', 'n', 'm', '(', ')', 'greek'],
  ],
  Greek: [
    ['α', 'β', 'γ', 'δ', 'ζ', 'θ'],
    ['λ', 'μ', 'π', 'σ', 'τ', 'xₙ'],
    ['φ', 'ω', 's', '(', ')', 'latin'],
  ],
  // The variables' own keys are above this row.
  Var: [['Name', 'Solve', '∥', '(', ')', 'All']],
};

export const NUMERIC_ROWS: KeyRows = [
  ['7', '8', '9', '⌫', 'AC'],
  ['4', '5', '6', '×', '÷'],
  ['1', '2', '3', '+', '−'],
  ['0', '.', 'EXP', 'Ans', '='],
];

/** The keys beside the tabs. */
export const ARROW_ROWS: KeyRows = [['←', '→']];

/** The keys that step through the expression. They repeat while they are held. */
export const CURSOR_KEYS: readonly KeypadKeyId[] = ['←', '→', '⌫'];

export function isModifierKey(keyId: KeypadKeyId): keyId is ModifierKeyId {
  return MODIFIER_KEY_IDS.some((modifierKeyId) => modifierKeyId === keyId);
}

export function isSheetKey(keyId: KeypadKeyId): keyId is SheetKeyId {
  return SHEET_KEY_IDS.some((sheetKeyId) => sheetKeyId === keyId);
}

export function isVariableKey(keyId: KeypadKeyId): keyId is VariableKeyId {
  return keyId.startsWith(VARIABLE_KEY_PREFIX);
}

export function getVariableKeyId(symbolId: string): VariableKeyId {
  return `${VARIABLE_KEY_PREFIX}${symbolId}`;
}

export function getKeySymbolId(keyId: VariableKeyId): string {
  return keyId.slice(VARIABLE_KEY_PREFIX.length);
}
