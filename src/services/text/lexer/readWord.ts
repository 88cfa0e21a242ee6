import { createScan, createValueLexeme, type Scan } from './lexeme';
import {
  checkUnknownCall,
  createFunctionScan,
  hasAccidentalFunction,
  readSymbol,
} from './readCall';
import { isInlineFunction, isWordStart, readName, splitWord } from './readName';
import { findConstant } from '../../constants/catalogue';
import { createPower, createSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { formatSubscript, formatSuperscript } from '../../formatting/scriptDigits';
import { IDENTIFIER, LETTERS, matchAt, WORD_END } from '../patterns';
import { createDigits } from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

const WORD = new RegExp(IDENTIFIER, 'y');
const CONSTANT = /const\( ?([^() ]*) ?\)/y;
const INFINITY = new RegExp(`∞|\\b(?:inf(?:inity|ty)?|oo)${WORD_END}`, 'iy');
const OPENING_BRACKET = / ?[([{]/y;
const OPERAND_START = new RegExp(`\\^| [${LETTERS}\\d.√]`, 'y');
const SPACED_NEIGHBOUR = /(?<=[\w)] )|\w+ \w/y;

/** log_3, log_{b}, and the log2 of "log2 256". */
const LOGARITHM_WITH_BASE = new RegExp(
  `log(?:_\\{(\\d+|[a-z])\\}|_(\\d+|[a-z])|(\\d+)(?= ?\\(| [${LETTERS}\\d.]))`,
  'iy',
);
const NAMED_LOGARITHMS: Readonly<Partial<Record<string, string>>> = {
  2: 'log2',
  10: 'log10',
  e: 'ln',
};

/** Words that have a meaning elsewhere, so that they are neither names nor products. */
const RESERVED_WORD =
  /^(?:NaN|nan|[Aa]ns|zoo|eps|dB|deg|rad|mod|min|max|rpm|kWh|undefined|None|[Tt]rue|[Ff]alse)$/;

/** Four or more small letters with a vowel inside are a word, such as gain, unlike abcd. */
const WORD_SPELLING = /^(?=[a-z]{4,}$).+[aeiou]./;

function readConstant(text: string, index: number): Scan | null {
  const infinity = matchAt(INFINITY, text, index)?.[0];
  if (infinity) return createScan(createValueLexeme(infinity, [{ type: 'infinity' }]));
  const [source, id] = matchAt(CONSTANT, text, index) ?? [];
  if (!source) return null;
  if (!findConstant(id)) throw new TextError(`Unknown constant ${quoteText(id)}.`);
  return createScan(createValueLexeme(source, [{ type: 'constant', id }]));
}

function readLogarithmWithBase(text: string, index: number): Scan | null {
  const match = matchAt(LOGARITHM_WITH_BASE, text, index);
  if (!match) return null;
  const base = match[1] ?? match[2] ?? match[3];
  const name = NAMED_LOGARITHMS[base];
  const baseRow = /\d/.test(base) ? createDigits(base) : [createSymbol(base)];
  return name ? createFunctionScan(match[0], name) : createFunctionScan(match[0], 'log', baseRow);
}

/** Reads a function in any letter case. Without a bracket, u, Re and Im are parameters, as U always is. */
function readFunction(
  identifier: string,
  text: string,
  index: number,
  scope: TextScope,
): Scan | null {
  const endIndex = index + identifier.length;
  const isCall = matchAt(OPENING_BRACKET, text, endIndex)
    ? identifier !== 'U'
    : /^(?:lg|.{3,})$/.test(identifier) &&
      !scope.declaredNames.has(identifier) &&
      matchAt(OPERAND_START, text, endIndex);
  return isCall ? createFunctionScan(identifier) : null;
}

/** Refuses prose. In code, a word is a name only where operators set it apart from its neighbours. */
function checkUnknownWord(identifier: string, text: string, index: number, isName: boolean): void {
  const parts = splitWord(identifier);
  const looseLetters = parts.filter((part) => part.length === 1).join('');
  const isWord = isName
    ? /^[a-z]{3,}$/.test(looseLetters) && matchAt(SPACED_NEIGHBOUR, text, index)
    : WORD_SPELLING.test(looseLetters) || hasAccidentalFunction(parts);
  if (isWord || RESERVED_WORD.test(identifier)) {
    throw new TextError(
      `Unknown word ${quoteText(identifier)}. Assign it a value, or use one letter with a subscript as in K_p.`,
    );
  }
}

/** Nobody writes a power of 0 or 1, so f0 and t1 have subscripts, while s2 may have been s². */
function resolveLostSuperscript(name: string, scan: Scan, scope: TextScope): Scan {
  // Code often numbers its times and frequencies, as in t2 and f2.
  const pattern = scope.isCode ? /^([sω])(?![01]$)(\d+)$/ : /^(e|[stfω](?![01]$))(\d+)$/;
  const [, letter, digits] = pattern.exec(name) ?? [];
  if (!letter || scope.declaredNames.has(name)) return scan;
  const readings = `${letter}${formatSuperscript(digits)} or ${letter}${formatSubscript(digits)}`;
  const power = createValueLexeme(name, [createSymbol(letter), createPower(createDigits(digits))]);
  const message = `${quoteText(name)} could mean ${readings}.`;
  return scope.choose('digits', message, [createScan(power), scan]);
}

/** Reads the constant, function or name at `index` of `text`. Returns null if none starts there. */
export function readWord(text: string, index: number, scope: TextScope): Scan | null {
  const identifier = matchAt(WORD, text, index)?.[0] ?? '';
  const knownScan =
    readConstant(text, index) ??
    readLogarithmWithBase(text, index) ??
    readFunction(identifier, text, index, scope);
  if (knownScan || identifier === '') return knownScan;

  const name = readName(identifier, text, index, scope);
  if (isWordStart(text, index) && !scope.declaredNames.has(identifier)) {
    checkUnknownCall(identifier, text, index + identifier.length);
    checkUnknownWord(identifier, text, index, name === identifier);
  }
  if (isInlineFunction(name) && !scope.declaredNames.has(name)) return createFunctionScan(name);
  return resolveLostSuperscript(name, readSymbol(name, text, index + name.length, scope), scope);
}
