/** The keys on which Name takes a letter and its subscript. */
import { type KeypadKeyId, type KeyRows, PAGE_ROWS } from './keypadLayout';
import { applyShift, type ShiftMode } from './keypadState';
import type { SymbolToken } from '../editor/nodes';
import { parseSymbolId } from '../editor/symbols';
import { createSymbol } from '../editor/tokens';

export interface NameEntry {
  readonly symbol: SymbolToken;
  /** True until the first digit or letter, which replaces the suggested subscript. */
  readonly isSuggested: boolean;
  /** True while letters go into the subscript, as digits always do. */
  readonly isSubscriptOpen: boolean;
  readonly page: 'abc' | 'Greek';
  readonly shiftMode: ShiftMode;
}

/** Characters. A longer name would not fit on a key of the Var page. */
const MAX_SUBSCRIPT_LENGTH = 8;

const DIGIT_ROW: readonly KeypadKeyId[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

export function createNameEntry(suggestedId: string): NameEntry {
  return {
    symbol: parseSymbolId(suggestedId),
    isSuggested: true,
    isSubscriptOpen: false,
    page: 'abc',
    shiftMode: 'once',
  };
}

/** Returns the digits above the keypad's letters, with ⌫ in the position of the brackets. */
export function listNameKeyRows({ page }: NameEntry): KeyRows {
  const letterRows = PAGE_ROWS[page].map((row) =>
    row.filter((keyId) => keyId !== '(').map((keyId) => (keyId === ')' ? '⌫' : keyId)),
  );
  return [DIGIT_ROW, ...letterRows];
}

function setSubscript(entry: NameEntry, subscript: string): NameEntry {
  const symbol = createSymbol(entry.symbol.name, subscript.slice(0, MAX_SUBSCRIPT_LENGTH));
  return { ...entry, symbol, isSuggested: false };
}

/** Returns the entry after the unshifted `keyId`. */
export function applyNameKey(entry: NameEntry, keyId: KeypadKeyId): NameEntry {
  const { symbol, isSuggested, isSubscriptOpen, page, shiftMode } = entry;
  const { subscript = '' } = symbol;
  const typedSubscript = isSuggested ? '' : subscript;
  switch (keyId) {
    case 'shift':
      return { ...entry, shiftMode: shiftMode === 'off' ? 'once' : 'off' };
    case 'greek':
    case 'latin':
      return { ...entry, page: page === 'abc' ? 'Greek' : 'abc', shiftMode: 'off' };
    case 'xₙ':
      return {
        ...setSubscript(entry, typedSubscript),
        isSubscriptOpen: !isSubscriptOpen,
        shiftMode: 'off',
      };
    case '⌫':
      return {
        ...setSubscript(entry, subscript.slice(0, -1)),
        isSubscriptOpen: isSubscriptOpen && subscript !== '',
      };
    default: {
      const character = applyShift(keyId, shiftMode);
      return isSubscriptOpen || DIGIT_ROW.includes(keyId)
        ? setSubscript(entry, typedSubscript + character)
        : { ...entry, symbol: createSymbol(character), isSuggested: false };
    }
  }
}
