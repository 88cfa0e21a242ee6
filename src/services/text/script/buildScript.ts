import findLast from 'lodash/findLast';

import { allocateSymbols } from './allocateSymbols';
import { SEVERAL_VALUES_MESSAGE, type Statement, type WrittenRange } from './splitStatements';
import { listFreeSymbols } from '../../editor/freeSymbols';
import { NO_FORMULAS, type Row } from '../../editor/nodes';
import { getSymbolId } from '../../editor/symbols';
import { createSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import type { Lexeme } from '../lexer/lexeme';
import { resolveLetters } from '../lexer/resolveLetters';
import { tokenizeText } from '../lexer/tokenizeText';
import { rewriteNotation } from '../notation/rewriteNotation';
import { rewriteQuantity } from '../notation/rewriteUnits';
import { buildRow } from '../parser/buildRow';
import { isListRow, LIST_ID, LIST_MESSAGE } from '../rows/lists';
import { bracketBase, isPlainNumber, stripBrackets } from '../rows/rowBuilders';
import { readAtLine, TextError } from '../textError';
import { checkLimit } from '../textLimits';
import type { TextScope } from '../textScope';

export interface Assignment {
  readonly symbolId: string;
  readonly row: Row;
  readonly range?: WrittenRange;
}

export interface Script {
  /** For the editor. Empty if the text only assigns letters that the editor uses already. */
  readonly row: Row;
  /** The last assignment to each name. */
  readonly assignments: readonly Assignment[];
}

/** An assignment, or an expression if `symbolId` is empty. */
interface Entry extends Assignment {
  readonly lineNumber: number;
  readonly usedIds: readonly string[];
}

/** What each name stands for at one statement. Null marks an array, which has no single value. */
type Bindings = Map<string | undefined, Row | null>;

/** The plot variable that an array of samples stands for, by the array's name. */
const AXIS_LETTERS = new Map(
  Object.entries({ t: 't', time: 't', f: 'f', freq: 'f', w: 'ω', omega: 'ω' }),
);

function bindNames(lexemes: readonly Lexeme[], bindings: Bindings): Lexeme[] {
  let nodeCount = 0;
  return lexemes.map((lexeme) => {
    const nodes = bindings.get(lexeme.name);
    if (nodes === undefined) return lexeme;
    if (nodes === null) throw new TextError(`${quoteText(lexeme.text)} holds a list of values.`);
    nodeCount += nodes.length;
    checkLimit('lexemeCount', nodeCount);
    return { ...lexeme, nodes };
  });
}

/** The editor shows an unfinished expression, but a script would hide one in a variable. */
function checkFinished(lexemes: readonly Lexeme[]): void {
  const text = lexemes.at(-1)?.text ?? '=';
  if (/^[-+*×/÷^∥∠=]+$/.test(text)) throw new TextError(`A value is missing after “${text}”.`);
}

function tokenizeStatement({ name, text, lineNumber }: Statement, scope: TextScope): Lexeme[] {
  const expression = name ? rewriteQuantity(text, name, scope) : text;
  return readAtLine(lineNumber, () => tokenizeText(rewriteNotation(expression, scope), scope));
}

function buildEntries(statements: readonly Statement[], scope: TextScope): Entry[] {
  const lexemeLists = statements.map((statement) => tokenizeStatement(statement, scope));
  const symbols = allocateSymbols(
    statements.flatMap(({ kind, name }) => (kind === 'value' && name) || []),
    [
      ...lexemeLists.flat().flatMap(({ name }) => name ?? []),
      ...scope.usedIds,
      ...scope.formulaIds,
    ],
  );
  const lastIndices = new Map(statements.map(({ name }, index) => [name, index]));
  const bindings: Bindings = new Map();
  for (const [name, letter] of resolveLetters(lexemeLists, scope)) {
    bindings.set(name, [createSymbol(letter)]);
  }
  for (const [name, symbol] of symbols) bindings.set(name, [symbol]);

  function readStatement(index: number): Entry[] {
    const { kind, name = '', range, lineNumber } = statements[index];
    const axisLetter = AXIS_LETTERS.get(name);
    if (kind === 'array') bindings.set(name, axisLetter ? [createSymbol(axisLetter)] : null);
    if (kind === 'array' || kind === 'declaration') return [];

    const symbol = symbols.get(name);
    if (symbol && statements.length > 1) checkFinished(lexemeLists[index]);
    const row = buildRow(bindNames(lexemeLists[index], bindings), scope);
    const usedIds = listFreeSymbols(row, NO_FORMULAS);
    if (usedIds.includes(LIST_ID)) {
      const isNamedList = symbol && index < statements.length - 1 && isListRow(row);
      if (!isNamedList) throw new TextError(LIST_MESSAGE);
      bindings.set(name, row);
      return [];
    }
    if (!symbol) return [{ symbolId: '', row, lineNumber, usedIds }];
    // Until its next assignment, a name stands for this definition written out.
    const isReassigned = lastIndices.get(name) !== index;
    bindings.set(name, isReassigned ? bracketBase(row) : [symbol]);
    return isReassigned ? [] : [{ symbolId: getSymbolId(symbol), row, range, lineNumber, usedIds }];
  }

  return statements.flatMap(({ lineNumber }, index) =>
    readAtLine(lineNumber, () => readStatement(index)),
  );
}

/** Returns the last entry that no other uses, so that "H = …, where R = 1k" gives H. */
function selectMainEntry(entries: readonly Entry[]): Entry {
  const isUnused = (entry: Entry): boolean =>
    entries.every((other) => other === entry || !other.usedIds.includes(entry.symbolId));
  const mainEntry = findLast(entries, isUnused) ?? entries.at(-1);
  if (!mainEntry) throw new TextError('The text has no expression in it.');
  return mainEntry;
}

/** Tells whether the text defines a letter of the editor, or is a list of numbers that sets one. */
function assignsUsedLetter(entries: readonly Entry[], main: Entry, scope: TextScope): boolean {
  if (main.symbolId === '' || main.usedIds.includes(main.symbolId)) return false;
  const candidates = isPlainNumber(main.row) ? entries : [main];
  return candidates.some(({ symbolId }) => scope.usedIds.includes(symbolId));
}

/**
 * Refuses an expression that uses no variable of the text. Outside code this includes `main`, since
 * a PDF copies a fraction as two lines without its bar.
 */
function checkExpressions(entries: readonly Entry[], main: Entry, scope: TextScope): void {
  for (const entry of entries) {
    if (entry.symbolId !== '' || (entry === main && scope.isCode)) continue;
    if (!entries.some(({ symbolId }) => entry.usedIds.includes(symbolId))) {
      throw new TextError(SEVERAL_VALUES_MESSAGE, entry.lineNumber);
    }
  }
}

/** Gives each assigned name a variable, and finds the expression that the statements lead to. */
export function buildScript(statements: readonly Statement[], scope: TextScope): Script {
  const entries = buildEntries(statements, scope);
  const main = selectMainEntry(entries);
  const assignments = entries.flatMap(({ symbolId, row, range }) =>
    symbolId ? { symbolId, row: stripBrackets(row), range } : [],
  );
  if (entries.length > 1) checkExpressions(entries, main, scope);
  if (assignsUsedLetter(entries, main, scope)) return { row: [], assignments };
  // The left-hand side of a single formula, as in H(s) = 1/s, is only a label.
  const isFormula = !isPlainNumber(main.row) || statements[0].parameterList !== undefined;
  return { row: main.row, assignments: entries.length === 1 && isFormula ? [] : assignments };
}
