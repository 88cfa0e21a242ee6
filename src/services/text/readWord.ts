import { findCall } from './callTable';
import { LETTER_RANGES, matchAt, type Lexeme } from './lexeme';
import { createDigits } from './rowBuilders';
import { isBareFunction, parseSymbolPart, splitWord } from './splitWord';
import { TextError } from './textError';
import { findConstant } from '../constants/catalogue';
import type { Row, SymbolToken } from '../editor/nodes';
import { createSymbol, isPlainSymbol } from '../editor/tokens';
import { quoteText } from '../formatting/quoteText';
import { formatSubscript, formatSuperscript } from '../formatting/scriptDigits';

const WORD = new RegExp(`[${LETTER_RANGES}]+`, 'y');
const CALLED_NAME = new RegExp(`[${LETTER_RANGES}\\d_]{1,40}(?= ?[([])`, 'y');
const CONSTANT = /const\( ?([^() ]*) ?\)/y;
const LOGARITHM_WITH_BASE = /log(?:_\{(\d+|[a-z])\}|_(\d+|[a-z])|(10)(?= ))/iy;
const NAMED_LOGARITHMS: Readonly<Partial<Record<string, string>>> = {
  2: 'log2',
  10: 'log10',
  e: 'ln',
};

/** _{any}, _12, _in or _L. A letter before another underscore starts the next symbol: R_fC_f. */
const SUBSCRIPT = new RegExp(
  `_(?:\\{([${LETTER_RANGES}\\d]+)\\}|(\\d+|[a-z]+\\d*|[A-Z]+\\d*|[${LETTER_RANGES}])(?!_))?`,
  'y',
);
const DIGIT_RUN = /\d+/y;

function createFunctionLexeme(text: string, name: string, base?: Row): Lexeme | null {
  const call = findCall(name);
  return call ? { kind: 'function', text, call, base } : null;
}

function readConstant(text: string, index: number): Lexeme | null {
  const match = matchAt(CONSTANT, text, index);
  if (!match) {
    return null;
  }
  const [constantText, id] = match;
  if (!findConstant(id)) {
    throw new TextError(`Unknown constant ${quoteText(id)}.`);
  }
  return { kind: 'symbol', text: constantText, nodes: [{ type: 'constant', id }] };
}

function readLogarithmWithBase(text: string, index: number): Lexeme | null {
  const match = matchAt(LOGARITHM_WITH_BASE, text, index);
  if (!match) {
    return null;
  }
  const base = match[1] ?? match[2] ?? match[3];
  const name = NAMED_LOGARITHMS[base];
  const baseRow = /\d/.test(base) ? createDigits(base) : [createSymbol(base)];
  return name
    ? createFunctionLexeme(match[0], name)
    : createFunctionLexeme(match[0], 'log', baseRow);
}

function createSymbolLexeme(text: string, symbol: SymbolToken, subscript = ''): Lexeme {
  const nodes = [createSymbol(symbol.name, (symbol.subscript ?? '') + subscript)];
  return { kind: 'symbol', text, nodes };
}

/** Nobody writes a power of 0 or 1, so f0 and t1 have subscripts, while s2 may have been s². */
function checkLostSuperscript(letter: string, digits: string): void {
  if (letter === 'e' || (/^[stfω]$/.test(letter) && !/^[01]$/.test(digits))) {
    const readings = `${letter}${formatSuperscript(digits)} or ${letter}${formatSubscript(digits)}`;
    throw new TextError(`${quoteText(letter + digits)} could mean ${readings}. Use ^ or _.`);
  }
}

/** Reads the subscript, if any, that follows the symbol named `part` at `index` of `text`. */
function readSubscriptedSymbol(part: string, text: string, index: number): Lexeme {
  const symbol = parseSymbolPart(part);
  const subscript = matchAt(SUBSCRIPT, text, index);
  if (subscript) {
    const [subscriptText, bracedText, bareText = ''] = subscript;
    if (/^[a-z][st]$/.test(bareText)) {
      throw new TextError(
        `${quoteText(part + subscriptText)} could be ${part}_${bareText[0]}*${bareText[1]} or ${part}_{${bareText}}. Write one of those.`,
      );
    }
    return createSymbolLexeme(part + subscriptText, symbol, bracedText ?? bareText);
  }
  const digits = matchAt(DIGIT_RUN, text, index)?.[0];
  if (!digits || isPlainSymbol(symbol, 'jπ')) {
    return createSymbolLexeme(part, symbol);
  }
  checkLostSuperscript(part, digits);
  return createSymbolLexeme(part + digits, symbol, digits);
}

/** Reads the run of letters at `index` of `text`, or returns null if none starts there. */
export function readWord(text: string, index: number): Lexeme[] | null {
  const word = matchAt(WORD, text, index)?.[0];
  if (!word) {
    return null;
  }
  if (word === 'inf') {
    return [{ kind: 'symbol', text: word, nodes: [{ type: 'infinity' }] }];
  }
  const calledName = matchAt(CALLED_NAME, text, index)?.[0];
  const namedLexeme =
    readConstant(text, index) ??
    readLogarithmWithBase(text, index) ??
    // A capital U is a parameter, although other function names may be in any case.
    (calledName && calledName !== 'U' ? createFunctionLexeme(calledName, calledName) : null);
  if (namedLexeme) {
    return [namedLexeme];
  }
  return splitWord(word, calledName).map((part, partIndex, parts) => {
    const isLast = partIndex === parts.length - 1;
    const isUnitStep = isLast && part === 'u' && calledName === word;
    const functionLexeme = (isUnitStep || isBareFunction(part)) && createFunctionLexeme(part, part);
    if (functionLexeme) {
      return functionLexeme;
    }
    return isLast
      ? readSubscriptedSymbol(part, text, index + word.length)
      : createSymbolLexeme(part, parseSymbolPart(part));
  });
}
