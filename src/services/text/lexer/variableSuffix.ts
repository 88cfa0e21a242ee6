/** Whether a name of two letters, such as Ts, at or Cf, is a product with a plot variable. */
import type { TextScope } from '../textScope';

const LAPLACE_VARIABLE = /\bs(?![a-z_\d])/;

/** A first-order term that is written with *. Its author would not write Ts for T*s. */
const STARRED_VARIABLE = /\* ?[st]\b(?!\^)|\b[st] ?\*/;

/** The capitals that take s or t as a subscript (source, series, total) as often as a factor. */
const SUBSCRIPTED_LETTERS = 'EGINPQRVXYZ';

/** Tells whether reading `name` as a product would mix t with s, or repeat s in a term or a sum. */
function isProductImplausible(name: string, text: string): boolean {
  const sharesPart = (separator: RegExp, pattern: RegExp): boolean =>
    text.split(separator).some((part) => part.includes(name) && pattern.test(part));
  return name.endsWith('s')
    ? sharesPart(/[-+(){}]/, LAPLACE_VARIABLE) || sharesPart(/[()]/, STARRED_VARIABLE)
    : LAPLACE_VARIABLE.test(text);
}

/** Tells whether code has a product without *, as in Ts+1, e^(-at) and s^2+Bs. */
function resemblesProduct(name: string, text: string, { declaredNames }: TextScope): boolean {
  const firstOrderForm = `\\b1 ?\\+ ?${name}\\b(?! ?/)|\\b${name} ?\\+ ?1(?! ?[\\w./])|\\(-${name}\\)`;
  return (
    new RegExp(firstOrderForm).test(text) ||
    (new RegExp(`\\b${name[1]}\\b`).test(text) && !STARRED_VARIABLE.test(text)) ||
    (declaredNames.has(name[0]) && !text.includes('*'))
  );
}

/** Tells whether a textbook has a subscript, as in 12/Rs and 1/Ts, but not Ls^2+Rs or Ts+1. */
function resemblesName(name: string, text: string): boolean {
  const isCoefficient =
    text.includes(`${name[1]}^`) || new RegExp(`(?:\\^|exp)\\W+${name}`).test(text);
  const isPeriod = name === 'Ts' && !/[-+]/.test(text);
  return !isCoefficient && (SUBSCRIPTED_LETTERS.includes(name[0]) || isPeriod);
}

/** Lists the readings of `name` in `text`: its first letter for a product, or all of it. */
export function listSuffixReadings(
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
  if (!scope.isCode) return hasOperator || resemblesName(name, text) ? [letter, name] : [letter];
  return !hasOperator && resemblesProduct(name, text, scope) ? [letter, name] : [name];
}
