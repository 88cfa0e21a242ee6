import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';

import { allocateSymbols, findAxisSymbol } from './allocateSymbols';
import { SEVERAL_VALUES_MESSAGE, type Statement, type WrittenRange } from './splitStatements';
import { resolveLostFractionBar, resolveRightHandSide } from './statementAmbiguities';
import { listFreeSymbols } from '../../editor/freeSymbols';
import { NO_FORMULAS, type Row } from '../../editor/nodes';
import { getSymbolId } from '../../editor/symbols';
import { quoteText } from '../../formatting/quoteText';
import { createValueLexeme, type Lexeme } from '../lexer/lexeme';
import { resolveLetters } from '../lexer/resolveLetters';
import { tokenizeText } from '../lexer/tokenizeText';
import { rewriteNotation } from '../notation/rewriteNotation';
import { buildExpression, isList } from '../parser/transferFunctions';
import { bracketBase, stripBrackets } from '../rows/rowBuilders';
import { readAtLine, TextError } from '../textError';
import { checkLexemeCount } from '../textLimits';
import type { TextScope } from '../textScope';

export interface Assignment {
  readonly symbolId: string;
  readonly row: Row;
  readonly range?: WrittenRange;
}

export interface Script {
  /** For the editor. */
  readonly row: Row;
  /** The last assignment to each name. Empty if the text is a single statement. */
  readonly assignments: readonly Assignment[];
}

/** An assignment, or an expression without a `symbolId`. */
interface Entry extends Partial<Assignment> {
  readonly row: Row;
  readonly lineNumber: number;
  readonly usedIds: readonly string[];
}

/** What each name stands for at one statement. Null marks an array, which has no single value. */
type Bindings = Map<string, readonly Lexeme[] | null>;

function bindNames(lexemes: readonly Lexeme[], bindings: Bindings): Lexeme[] {
  let nodeCount = 0;
  return lexemes.flatMap((lexeme) => {
    const binding =
      lexeme.kind === 'symbol' && !lexeme.isLiteral ? bindings.get(lexeme.text) : undefined;
    if (binding === undefined) return [lexeme];
    if (binding === null) throw new TextError(`${quoteText(lexeme.text)} holds a list of values.`);
    nodeCount += sumBy(binding, (part) => ('nodes' in part ? part.nodes.length : 1));
    checkLexemeCount(nodeCount);
    return [{ ...binding[0], hasSpaceBefore: lexeme.hasSpaceBefore }, ...binding.slice(1)];
  });
}

/** The editor shows an unfinished expression, but a script would hide one in a variable. */
function checkFinished(lexemes: readonly Lexeme[]): void {
  const text = lexemes.at(-1)?.text ?? '=';
  if (/^[-+*×/÷^∥∠=]+$/.test(text)) throw new TextError(`A value is missing after “${text}”.`);
}

function buildEntries(statements: readonly Statement[], scope: TextScope): Entry[] {
  const lexemeLists = statements.map((statement) =>
    readAtLine(statement.lineNumber, () =>
      statement.kind === 'value'
        ? tokenizeText(rewriteNotation(resolveRightHandSide(statement, scope), scope), scope)
        : [],
    ),
  );
  const symbols = allocateSymbols(statements, lexemeLists.flat());
  const bindings: Bindings = new Map();
  for (const [name, symbol] of [...resolveLetters(lexemeLists, scope), ...symbols]) {
    bindings.set(name, [createValueLexeme(name, [symbol])]);
  }

  function readStatement(statement: Statement, index: number): Entry[] {
    if (statement.kind === 'declaration') return [];
    if (statement.kind === 'array') {
      const axisSymbol = findAxisSymbol(statement.name);
      bindings.set(statement.name, axisSymbol && [createValueLexeme(statement.name, [axisSymbol])]);
      return [];
    }
    const { name = '', range, lineNumber } = statement;
    const symbol = symbols.get(name);
    const lexemes = bindNames(lexemeLists[index], bindings);
    if (symbol && isList(lexemes)) {
      if (index === statements.length - 1) {
        throw new TextError(
          `${quoteText(name)} is a list. End the text with a call such as tf(num,den).`,
        );
      }
      bindings.set(name, lexemes);
      return [];
    }
    if (symbol && statements.length > 1) checkFinished(lexemes);
    const row = buildExpression(lexemes, scope);
    const entry = { row, range, lineNumber, usedIds: listFreeSymbols(row, NO_FORMULAS) };
    if (!symbol) return [entry];
    // Until its next assignment, a name stands for this definition written out.
    const isReassigned = statements.slice(index + 1).some((later) => later.name === name);
    bindings.set(name, [createValueLexeme(name, isReassigned ? bracketBase(row) : [symbol])]);
    return isReassigned ? [] : [{ ...entry, symbolId: getSymbolId(symbol) }];
  }

  return statements.flatMap((statement, index) =>
    readAtLine(statement.lineNumber, () => readStatement(statement, index)),
  );
}

/** Passes over the assignments that other lines use, so that "H = …, where R = 1k" gives H. */
function selectMainEntry(entries: readonly Entry[]): Entry {
  const isUnused = (entry: Entry): boolean =>
    entries.every((other) => other === entry || !other.usedIds.includes(entry.symbolId ?? ''));
  const mainEntry = findLast(entries, isUnused) ?? entries.at(-1);
  if (!mainEntry) throw new TextError('The text has no expression in it.');
  return mainEntry;
}

/** Gives each assigned name a variable, and finds the expression that the statements lead to. */
export function buildScript(statements: readonly Statement[], scope: TextScope): Script {
  const entries = buildEntries(resolveLostFractionBar(statements, scope.choose), scope);
  const mainEntry = selectMainEntry(entries);
  if (entries.length === 1) return { row: mainEntry.row, assignments: [] };

  const assignments = entries.flatMap(({ symbolId, row, range }) =>
    symbolId ? [{ symbolId, row: stripBrackets(row), range }] : [],
  );
  // An earlier expression may only display a variable, as a line of MATLAB without ; does.
  const strayEntry = entries.find(
    (entry) =>
      entry !== mainEntry &&
      !assignments.some(({ symbolId }) => [entry.symbolId, ...entry.usedIds].includes(symbolId)),
  );
  if (strayEntry) throw new TextError(SEVERAL_VALUES_MESSAGE, strayEntry.lineNumber);
  return { row: mainEntry.row, assignments };
}
