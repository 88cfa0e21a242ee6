/** What a call is: whether the bracket after a name holds its arguments or another factor. */
import { createScan, createValueLexeme, type Scan } from './lexeme';
import { isInlineFunction, parseName, splitWord } from './readName';
import type { Row } from '../../editor/nodes';
import { getSymbolId } from '../../editor/symbols';
import { isPlainSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { BRACKET_GROUP, createSplitter, matchAt } from '../patterns';
import { findCall } from '../rows/callTable';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

const OPENING_BRACKET = / ?[([]/y;
const ARGUMENTS = new RegExp(` ?(${BRACKET_GROUP})`, 'y');

/** Greek letters that name special functions, so that gamma(5) is not 5γ. */
const SPECIAL_FUNCTION = /^(?:[Gg]amma|[Dd]elta|zeta|psi|Γ|δ)$/;

/** Spellings that are function names rather than products such as sRC: erf, Erf, MAX. */
const FUNCTION_SPELLING = /^(?:[a-z]{2,}|[A-Z]{3,}|.*[a-z]{3}.*|[A-Z][a-z]{2})$/;

/** Words that are spelled like functions, but are known as factors. */
const KNOWN_FACTOR = /^(?:jw|tu|[A-Z](?:in|out|ref|min|max|rms|load|eq|th|dc|cc|dd|ee|pp|ss))$/;

/** The arguments of G(s), H(jω) and x(0), which a product would not put in brackets. */
const LONE_VARIABLE = /^\((?:[fstxzω0]|j[wω])\)$/;

/** The products in which a comma is a decimal one: K(1,5s+1), V(1-0,25) and π(0,5). */
const DECIMAL_COMMA_FORM = /\ds\b|[-+]0,\d|^[πj]\W/;

const splitTerms = createSplitter('(?<=[^eE^*/])[-+]');
const splitArguments = createSplitter(',');

export function createFunctionScan(text: string, name = text, base?: Row): Scan | null {
  const call = findCall(name);
  return call ? createScan({ kind: 'function', text, call, base }) : null;
}

/** Tells whether a function's name is only the end of a longer one, as in cumsin or gammaln. */
export function hasAccidentalFunction(parts: readonly string[]): boolean {
  const functionIndex = parts.findIndex(isInlineFunction);
  return functionIndex > 0 && /^(?![ijt]$)[a-z]+$/.test(parts.slice(0, functionIndex).join(''));
}

function isSpelledAsFunction(identifier: string): boolean {
  const parts = splitWord(identifier);
  const word = parts.join('');
  if (parts.some(isInlineFunction)) {
    const endsWithFunction = word === identifier && isInlineFunction(parts[parts.length - 1]);
    return !endsWithFunction || hasAccidentalFunction(parts);
  }
  const hasLooseLetters = parts.some((part) => /^(?:[^j]|[A-Z].*)$/.test(part));
  return (
    SPECIAL_FUNCTION.test(word) ||
    (hasLooseLetters && FUNCTION_SPELLING.test(word) && !KNOWN_FACTOR.test(word))
  );
}

/** Returns the bracket group at `index`, without spaces. It is "()" if it is nested too deeply. */
function findArguments(text: string, index: number): { group: string; length: number } | null {
  if (!matchAt(OPENING_BRACKET, text, index)) return null;
  const [source, group] = matchAt(ARGUMENTS, text, index) ?? ['', '()'];
  return { group: group.replace(/ /g, ''), length: source.length };
}

function isSum(group: string): boolean {
  return splitTerms(group.slice(1, -1)).length > 1;
}

/** Refuses the word `identifier`, which ends at `endIndex`, if it calls an unknown function. */
export function checkUnknownCall(identifier: string, text: string, endIndex: number): void {
  const group = findArguments(text, endIndex)?.group;
  if (!group) return;
  const message = `Unknown function ${quoteText(identifier)}.`;
  const isList = splitArguments(group.slice(1, -1)).length > 1;
  if (isList && !DECIMAL_COMMA_FORM.test(identifier + group)) throw new TextError(message);
  if (isSpelledAsFunction(identifier)) {
    throw new TextError(`${message} To multiply, put * before the bracket.`);
  }
}

/** Reads the symbol `name`, which ends at `endIndex`. G(s) is G if G has a definition. */
export function readSymbol(name: string, text: string, endIndex: number, scope: TextScope): Scan {
  const symbol = parseName(name);
  const scan = createScan(createValueLexeme(name, [symbol]));
  const call = findArguments(text, endIndex);
  if (!call) return scan;

  const { group, length } = call;
  const quotedCall = quoteText(name + group);
  const parameterList = scope.parameterLists.get(name);
  if (scope.declaredNames.has(name) || scope.formulaIds.includes(getSymbolId(symbol))) {
    const isOwnVariable = parameterList ? group === parameterList : /^\([stfω]\)$/.test(group);
    if (isOwnVariable) return { ...scan, length: name.length + length };
    if (!parameterList && isSum(group)) return scan;
    throw new TextError(
      `Can’t evaluate ${quotedCall}. Write the value into its formula, or put * before the bracket.`,
    );
  }
  if (/^[Hθ]\(t(?:[-+][\w.]+)?\)$/.test(name + group)) {
    const message = `${quotedCall} could be the unit step or a product.`;
    return scope.choose('unit step', message, [createFunctionScan(name, 'u') ?? scan, scan]);
  }
  const isFactor = isPlainSymbol(symbol, 'ejstπω');
  if (!isFactor && (LONE_VARIABLE.test(group) || /^f\([\d.]+\)$/.test(name + group))) {
    throw new TextError(
      `${quotedCall} is a function that the text doesn’t define. Paste its formula too.`,
    );
  }
  return scan;
}
