/** What a call is: whether the bracket after a name holds its arguments or another factor. */
import { createValueLexeme, type Lexeme } from './lexeme';
import { isInlineFunction, parseName, splitWord } from './readName';
import { getSymbolId } from '../../editor/symbols';
import { quoteText } from '../../formatting/quoteText';
import { BRACKET_GROUP, createSplitter, matchAt, splitAtCommas } from '../patterns';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

/** The bracket group after a name. Only its first character matches if it is nested too deeply. */
const ARGUMENTS = new RegExp(` ?(?=[([])(?:${BRACKET_GROUP}|.)`, 'y');

/** Greek letters that name special functions, so that gamma(5) is not 5γ. */
const SPECIAL_FUNCTION = /^(?:[Gg]amma|[Dd]elta|zeta|psi|Γ|δ)$/;

/** Spellings that are function names rather than products such as sRC: erf, Erf, MAX. */
const FUNCTION_SPELLING = /^(?:[a-z]{2,}|[A-Z]{3,}|.*[a-z]{3}.*|[A-Z][a-z]{2})$/;

/** Words that are spelled like functions, but are known as factors. */
const KNOWN_FACTOR = /^(?:jw|tu|[A-Z](?:in|out|ref|min|max|rms|load|eq|th|dc|cc|dd|ee|pp|ss))$/;

/** G(s), H(jω), x(0), V(out), f(2) and θ(t-1), which as products would have no brackets. */
const SIGNAL = /^(?![ejstπω]\(|pi\().+\((?:[fstxzω0]|j[wω]|in|out)\)$|^f\([\d.]+\)$|^[Hθ]\(t[-+]/;

/** The products in which a comma is a decimal one: K(1,5s+1), V(1-0,25) and π(0,5). */
const DECIMAL_COMMA_FORM = /\ds\b|[-+]0,\d|^[πj]\W/;

const splitTerms = createSplitter('(?<=[^eE^*/])[-+]');

/** Tells whether a function's name is only the end of a longer one, as in cumsin or gammaln. */
export function hasEmbeddedFunctionName(parts: readonly string[]): boolean {
  const functionIndex = parts.findIndex(isInlineFunction);
  return functionIndex > 0 && /^(?![ijt]$)[a-z]+$/.test(parts.slice(0, functionIndex).join(''));
}

function isSpelledAsFunction(identifier: string): boolean {
  const parts = splitWord(identifier);
  const word = parts.join('');
  if (parts.some(isInlineFunction)) {
    const endsWithFunction = word === identifier && isInlineFunction(parts[parts.length - 1]);
    return !endsWithFunction || hasEmbeddedFunctionName(parts);
  }
  const hasUnknownParts = parts.some((part) => /^(?:[^j]|[A-Z].*)$/.test(part));
  return (
    SPECIAL_FUNCTION.test(word) ||
    (hasUnknownParts && FUNCTION_SPELLING.test(word) && !KNOWN_FACTOR.test(word))
  );
}

/** Refuses the word `identifier`, which ends at `endIndex`, if it calls an unknown function. */
export function checkUnknownCall(identifier: string, text: string, endIndex: number): void {
  const group = matchAt(ARGUMENTS, text, endIndex)?.[0].replace(/ /g, '');
  if (!group) return;
  const message = `Unknown function ${quoteText(identifier)}.`;
  const isList = splitAtCommas(group.slice(1, -1)).length > 1;
  if (isList && !DECIMAL_COMMA_FORM.test(identifier + group)) throw new TextError(message);
  if (isSpelledAsFunction(identifier)) {
    throw new TextError(`${message} To multiply, put * before the bracket.`);
  }
}

/** Reads the symbol `name`, which ends at `endIndex`. G(s) is G if G has a definition. */
export function readSymbol(name: string, text: string, endIndex: number, scope: TextScope): Lexeme {
  const symbol = parseName(name);
  const lexeme = createValueLexeme(name, [symbol], name);
  const source = matchAt(ARGUMENTS, text, endIndex)?.[0];
  if (!source) return lexeme;

  const group = source.replace(/ /g, '');
  const call = quoteText(name + group);
  if (!scope.declaredNames.has(name) && !scope.formulaIds.includes(getSymbolId(symbol))) {
    if (!SIGNAL.test(name + group)) return lexeme;
    throw new TextError(
      `${call} is a function that the text doesn’t define. Paste its formula too.`,
    );
  }
  const parameterList = scope.parameterLists.get(name);
  const isOwnVariable = parameterList ? group === parameterList : /^\([stfω]\)$/.test(group);
  if (isOwnVariable) return { ...lexeme, text: name + source };
  if (!parameterList && splitTerms(group.slice(1, -1)).length > 1) return lexeme;
  throw new TextError(
    `Can’t evaluate ${call}. Write the value into its formula, or put * before the bracket.`,
  );
}
