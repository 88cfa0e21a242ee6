import { createValueLexeme, type Lexeme } from './lexeme';
import { checkUnknownCall, hasEmbeddedFunctionName, readSymbol } from './readCall';
import { isInlineFunction, isWordStart, readName, splitWord } from './readName';
import { findConstant } from '../../constants/catalogue';
import type { Row } from '../../editor/nodes';
import { createPower, createSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { formatSubscript, formatSuperscript } from '../../formatting/scriptDigits';
import { IDENTIFIER, LETTERS, matchAt } from '../patterns';
import { findCall } from '../rows/callTable';
import { createDigits } from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

const WORD = new RegExp(`${IDENTIFIER}|∞`, 'y');
const CONSTANT = /const\( ?([^() ]*) ?\)/y;
const INFINITY = /^(?:∞|inf(?:inity)?|oo)$/i;
const OPENING_BRACKET = / ?[([{]/y;
const OPERAND_START = new RegExp(`\\^| [${LETTERS}\\d.√]`, 'y');
const SPACED_NEIGHBOUR = /(?<=[\w)] )|\w+ \w/y;

/** log_3, log_{b}, and the log2 of "log2 256". */
const LOGARITHM_WITH_BASE = new RegExp(
  `log(?:_\\{(\\d+|[a-z])\\}|_(\\d+|[a-z])|(\\d+)(?= ?\\(| [${LETTERS}\\d.]))`,
  'iy',
);

/** Words that have a meaning elsewhere, so that they are neither names nor products. */
const RESERVED_WORD =
  /^(?:NaN|nan|[Aa]ns|zoo|eps|dB|deg|rad|mod|min|max|rpm|kWh|undefined|None|[Tt]rue|[Ff]alse)$/;

/** Four or more small letters with a vowel inside are a word, such as gain, unlike abcd. */
const WORD_SPELLING = /^(?=[a-z]{4,}$).+[aeiou]./;

function createFunctionLexeme(text: string, name = text, base?: Row): Lexeme | null {
  const call = findCall(name);
  return call ? { kind: 'function', text, call, base } : null;
}

function readConstant(identifier: string, text: string, index: number): Lexeme | null {
  if (INFINITY.test(identifier) && (identifier === '∞' || isWordStart(text, index))) {
    return createValueLexeme(identifier, [{ type: 'infinity' }]);
  }
  const [source, id] = matchAt(CONSTANT, text, index) ?? [];
  if (!source) return null;
  if (!findConstant(id)) throw new TextError(`Unknown constant ${quoteText(id)}.`);
  return createValueLexeme(source, [{ type: 'constant', id }]);
}

function readLogarithmWithBase(text: string, index: number): Lexeme | null {
  const match = matchAt(LOGARITHM_WITH_BASE, text, index);
  if (!match) return null;
  const base = match[1] ?? match[2] ?? match[3];
  if (/^(?:2|10|e)$/.test(base)) return createFunctionLexeme(match[0], `log${base}`);
  const baseRow = /\d/.test(base) ? createDigits(base) : [createSymbol(base)];
  return createFunctionLexeme(match[0], 'log', baseRow);
}

/** Tells whether the function `name`, which ends at `endIndex`, is called there or is a variable. */
function isCalled(name: string, text: string, endIndex: number, scope: TextScope): boolean {
  if (matchAt(OPENING_BRACKET, text, endIndex)) return name !== 'U';
  const operandStart = matchAt(OPERAND_START, text, endIndex)?.[0];
  if (!operandStart || scope.declaredNames.has(name)) return false;
  // Without a bracket, u and re are variables, and Re and Im may be.
  if (!/^(?:Re|Im)$/.test(name) || operandStart === '^') return /^(?:lg|.{3,})$/.test(name);
  if (/\d/.test(operandStart)) {
    throw new TextError(`Put brackets around the argument of “${name}”.`);
  }
  const message = `“${name}” could be a part of a complex value, or a variable.`;
  return operandStart === ' z' || scope.choose('complex part', message, [true, false]);
}

/** Refuses prose. In code, a word is a name only where operators set it apart from its neighbours. */
function checkUnknownWord(identifier: string, text: string, index: number, isName: boolean): void {
  const parts = splitWord(identifier);
  const singleLetters = parts.filter((part) => part.length === 1).join('');
  const isWord = isName
    ? /^[a-z]{3,}$/.test(singleLetters) && matchAt(SPACED_NEIGHBOUR, text, index)
    : WORD_SPELLING.test(singleLetters) || hasEmbeddedFunctionName(parts);
  if (isWord || RESERVED_WORD.test(identifier)) {
    throw new TextError(
      `Unknown word ${quoteText(identifier)}. Assign it a value, or use one letter with a subscript as in K_p.`,
    );
  }
}

/** Asks whether s2 was s². A power of 0 or 1 is implausible, so f0 and t1 have subscripts. */
function resolveLostSuperscript(name: string, symbol: Lexeme, scope: TextScope): Lexeme {
  // Code often numbers its times and frequencies, as in t2 and f2.
  const pattern = scope.isCode ? /^([sω])(?![01]$)(\d+)$/ : /^(e|[stfω](?![01]$))(\d+)$/;
  const [, letter, digits] = pattern.exec(name) ?? [];
  if (!letter || scope.declaredNames.has(name)) return symbol;
  const readings = `${letter}${formatSuperscript(digits)} or ${letter}${formatSubscript(digits)}`;
  const power = createValueLexeme(name, [createSymbol(letter), createPower(createDigits(digits))]);
  const message = `${quoteText(name)} could mean ${readings}.`;
  return scope.choose('digits', message, [power, symbol]);
}

/** Reads the constant, function or name at `index` of `text`. Returns null if none starts there. */
export function readWord(text: string, index: number, scope: TextScope): Lexeme | null {
  const identifier = matchAt(WORD, text, index)?.[0];
  if (!identifier) return null;
  const endIndex = index + identifier.length;
  const lexeme = readConstant(identifier, text, index) ?? readLogarithmWithBase(text, index);
  if (lexeme) return lexeme;
  const call = createFunctionLexeme(identifier);
  if (call && isCalled(identifier, text, endIndex, scope)) return call;

  const name = readName(identifier, text, index, scope);
  if (isWordStart(text, index) && !scope.declaredNames.has(identifier)) {
    checkUnknownCall(identifier, text, endIndex);
    if (identifier.length > 1) checkUnknownWord(identifier, text, index, name === identifier);
  }
  if (isInlineFunction(name) && !scope.declaredNames.has(name)) return createFunctionLexeme(name);
  return resolveLostSuperscript(name, readSymbol(name, text, index + name.length, scope), scope);
}
