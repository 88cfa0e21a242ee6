import mapValues from 'lodash/mapValues';

import { insertDegreeSign } from './angles';
import { insertClosingBracket, insertOpeningBracket } from './bracketInsertion';
import { createRecord } from './createRecord';
import { insertAtCursor } from './cursor';
import { deleteBackward } from './deletion';
import { leaveName } from './implicitMoves';
import { FUNCTION_KEYS, type KeyId, LETTERS, PREFIX_KEYS } from './keys';
import { moveHorizontally, moveVertically } from './movement';
import { DIGITS, type EditorState, EMPTY_EDITOR_STATE, OPERATORS } from './nodes';
import { enterExponent, insertPower } from './powerInsertion';
import { insertFraction, insertStructure } from './structureInsertion';
import { toggleSubscript } from './subscripts';
import {
  insertDigit,
  insertExponentMarker,
  insertImpliedNumber,
  insertLetter,
  insertOperator,
} from './tokenInsertion';
import { createDigit, createOperator, createSymbol, FACTORIAL_SIGN, OPEN_BRACKET } from './tokens';

type Command = (state: EditorState) => EditorState;

/** The keys that insert something that cannot be part of a name. */
const SYNTAX_COMMANDS = {
  ...createRecord(OPERATORS, (operator) => (state: EditorState) => insertOperator(state, operator)),
  ...mapValues(
    FUNCTION_KEYS,
    (name) => (state: EditorState) => insertOpeningBracket(state, { type: 'function', name }),
  ),
  ...mapValues(
    PREFIX_KEYS,
    (value) => (state: EditorState) => insertAtCursor(state, [{ type: 'prefix', value }]),
  ),
  '(': (state) => insertOpeningBracket(state, OPEN_BRACKET),
  ')': insertClosingBracket,
  '°': insertDegreeSign,
  'n!': (state) => insertAtCursor(state, [FACTORIAL_SIGN]),
  EXP: insertExponentMarker,
  'x²': (state) => insertPower(state, [createDigit('2')]),
  'x⁻¹': (state) => insertPower(state, [createOperator('−'), createDigit('1')]),
  xʸ: enterExponent,
  eˣ: (state) => insertStructure(insertAtCursor(state, [createSymbol('e')]), 'power'),
  '10ˣ': (state) => insertStructure(insertImpliedNumber(state, ['1', '0']), 'power'),
  'a/b': insertFraction,
  '√': (state) => insertStructure(state, 'sqrt'),
  'ⁿ√': (state) => insertStructure(state, 'root'),
  atan2: (state) => insertStructure(state, 'atan2'),
  log_b: (state) => insertStructure(state, 'logBase'),
  '∫': (state) => insertStructure(state, 'integral'),
  'd/dx': (state) => insertStructure(state, 'derivative'),
  Σ: (state) => insertStructure(state, 'sum'),
  '∞': (state) => insertAtCursor(state, [{ type: 'infinity' }]),
} satisfies Partial<Record<KeyId, Command>>;

const COMMANDS: Record<KeyId, Command> = {
  ...mapValues(SYNTAX_COMMANDS, (command) => (state: EditorState) => command(leaveName(state))),
  ...createRecord(DIGITS, (digit) => (state: EditorState) => insertDigit(state, digit)),
  ...createRecord(LETTERS, (letter) => (state: EditorState) => insertLetter(state, letter)),
  xₙ: toggleSubscript,
  '⌫': deleteBackward,
  AC: () => EMPTY_EDITOR_STATE,
  '←': (state) => moveHorizontally(state, 'left'),
  '→': (state) => moveHorizontally(state, 'right'),
  '↑': (state) => moveVertically(state, 'up'),
  '↓': (state) => moveVertically(state, 'down'),
};

/** Returns the state after one key press. The caller enforces the size limits. */
export function applyKey(state: EditorState, keyId: KeyId): EditorState {
  return COMMANDS[keyId](state);
}
