import { quoteText } from '../../formatting/quoteText';
import type { TextScope } from '../textScope';

const LAPLACE_VARIABLE = /\bs(?![a-z_\d])/;

/** A first-order term that is written with *. Its author would not write Ts for T*s. */
const STARRED_VARIABLE = /\* ?[st]\b(?!\^)|\b[st] ?\*/;

/** Tells whether `name` and `pattern` occur in one of the parts between the `separator`s. */
function isInSamePart(text: string, separator: RegExp, name: string, pattern: RegExp): boolean {
  return text.split(separator).some((part) => part.includes(name) && pattern.test(part));
}

/** Tells whether reading `name` as a product would mix t with s, or repeat s in a term or a sum. */
function isProductImplausible(name: string, text: string): boolean {
  if (!name.endsWith('s')) return LAPLACE_VARIABLE.test(text);
  return (
    isInSamePart(text, /[-+()]/, name, LAPLACE_VARIABLE) ||
    isInSamePart(text, /[()]/, name, STARRED_VARIABLE)
  );
}

/** Tells whether code shows a sign that `name` is a product, as in Ts+1, e^(-at) and s^2+Bs. */
function resemblesProduct(name: string, text: string, { declaredNames }: TextScope): boolean {
  const [letter, variable] = name;
  return (
    new RegExp(`\\b1 ?\\+ ?${name}\\b(?! ?/)|\\b${name} ?\\+ ?1(?! ?[\\w./])|\\(-${name}\\)`).test(
      text,
    ) ||
    (new RegExp(`\\b${variable}\\b`).test(text) && !STARRED_VARIABLE.test(text)) ||
    (declaredNames.has(letter) && !text.includes('*'))
  );
}

function listReadings(
  name: string,
  text: string,
  isWholeWord: boolean,
  scope: TextScope,
): string[] {
  const [letter, variable] = name;
  if (isProductImplausible(name, text)) return [name];
  if (variable === 'f') return isWholeWord ? [name] : [letter, name];
  if (!isWholeWord || name === 'wt') return [letter];
  const hasOperator = new RegExp(`[*×] ?${name}\\b|\\b${name} ?[*×]`).test(text);
  if (scope.isCode) {
    return !hasOperator && resemblesProduct(name, text, scope) ? [letter, name] : [name];
  }
  // Vs, Is and Vt are usual names of a voltage or a current.
  return hasOperator || 'VI'.includes(letter) ? [letter, name] : [letter];
}

/**
 * Returns the two-letter `name` if it is one name in `text`, or its first letter if the second is a
 * plot variable, as in Ts, at or the Cf of 2πRCf.
 */
export function resolveVariableSuffix(
  name: string,
  text: string,
  isWholeWord: boolean,
  scope: TextScope,
): string {
  const message = `${quoteText(name)} could be ${name[0]} times ${name[1]} or one name.`;
  return scope.choose(`suffix ${name[1]}`, message, listReadings(name, text, isWholeWord, scope));
}
