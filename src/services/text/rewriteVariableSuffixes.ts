import uniq from 'lodash/uniq';

import { LETTER_RANGES, WORD_END } from './lexeme';

const CAPITAL_WITH_VARIABLE = new RegExp(`(?<![${LETTER_RANGES}\\d_{])[A-Z][st]${WORD_END}`, 'g');
const FIRST_ORDER_TERM = /\* ?s\b(?!\^)|\bs ?\*/;

/** Tells whether `name` and `pattern` occur in one of the parts between the `separator`s. */
function isInSamePart(text: string, separator: RegExp, name: string, pattern: RegExp): boolean {
  return text.split(separator).some((part) => part.includes(name) && pattern.test(part));
}

/** Tells whether reading `name` as a product would mix t with s, or repeat s in a term or a sum. */
function isParameterName(name: string, text: string): boolean {
  if (name.endsWith('t')) {
    return /\bs\b/.test(text);
  }
  return (
    isInSamePart(text, /[-+()]/, name, /\bs\b/) ||
    isInSamePart(text, /[()]/, name, FIRST_ORDER_TERM)
  );
}

/** Gives a subscript to the names in Ts*s, L*s+Rs and Kt/s. In Ts+1 the s stays a factor. */
export function rewriteVariableSuffixes(text: string): string {
  const parameterNames = uniq(text.match(CAPITAL_WITH_VARIABLE)).filter((name) =>
    isParameterName(name, text),
  );
  return text.replace(CAPITAL_WITH_VARIABLE, (name) =>
    parameterNames.includes(name) ? `${name[0]}_${name[1]}` : name,
  );
}
