import compact from 'lodash/compact';

import { quoteText } from '../../formatting/quoteText';
import { createRewriter, LETTERS, WORD_END } from '../patterns';
import type { TextScope } from '../textScope';

/** The exponent of a power of ten, as it is typed or as it comes from a superscript or LaTeX. */
const POWER_OF_TEN = '10\\^(?:-?\\d+|[({]-?\\d+[)}])';

/** The last digit of a number, as in 4k7, j4 or sin30, but not of a name such as rad2deg or R_1. */
const LAST_DIGIT = `\\d(?= ?[${LETTERS}])(?<!(?:\\b(?!(?:j|sin|cos|tan)\\d)[A-Za-z]|_\\{?)[${LETTERS}\\d]{1,99})`;

/** A number and one letter that may be its unit. Attached, m is milli and s is the variable. */
const QUANTITY = /^(-?[\d.,]+(?:[eE][-+]?\d+)?)(\s+|(?![ms]))([VAHFWSJNCTKms])$/;

/** Matches `unit` as a whole word after a number, whose end is the first group. */
function createUnitPattern(unit: string): RegExp {
  return new RegExp(`(${POWER_OF_TEN}|${LAST_DIGIT}) ?(?:${unit})${WORD_END}`, 'g');
}

/** Drops the unit after each number and keeps its SI prefix: "4.7 kΩ" becomes "4.7k". */
export const rewriteUnits = createRewriter([
  // The prefix in 10^3 kΩ needs a number of its own, or it would scale the exponent.
  [new RegExp(`${POWER_OF_TEN}(?= ?[fpnuμmkKMGT](?:Ω|Hz|[Oo]hm|rad|[FHVAWS]\\b))`, 'g'), '$&*1'],
  [createUnitPattern('K(?:Ω|Hz|[Oo]hms?)'), '$1k '],
  // The Ω in 2Ω^2 and sin(2Ω t) is a variable.
  [createUnitPattern('([pnuμmkMG]?) ?(?:Ω(?!\\^| t\\b)|Hz|[Oo]hms?|rad/s(?:ec)?)'), '$1$2 '],
  // Without a prefix, the letter in 2A or 5V is a variable.
  [createUnitPattern('([pnumkMG]|μ ?)[FHVAWS]'), '$1$2 '],
  [createUnitPattern('[Mm]eg|MEG'), '$1M '],
  // The editor has no femto or tera prefix.
  [createUnitPattern('fF'), '$1e-15 '],
  [createUnitPattern('THz'), '$1e12 '],
  // The second in these must not become the Laplace variable. Without the space, 2m/s is 0.002/s.
  [createUnitPattern(' m/s(?:\\^2|\\^\\(2\\))?| J[* ]s'), '$1 '],
  [createUnitPattern('deg(?:rees?)?'), '$1°'],
  // Julia's imaginary unit.
  [createUnitPattern('im(?! ?\\()'), '$1j'],
  // A single value such as "8.8 n". In a longer text a spaced letter may be a factor.
  [/^(-?[\d.,]+) ([pnuμmkMG])$/, '$1$2'],
]);

/** Drops the one-letter unit of a `text` that is assigned to `name`, as in "I = 2 A". */
export function rewriteQuantity(text: string, name: string, scope: TextScope): string {
  const [, number, space, letter] = QUANTITY.exec(text) ?? [];
  if (!letter) return text;
  const mayBeVariable =
    letter === 's' || scope.declaredNames.has(letter) || !(space || scope.isCode);
  const readings = compact([
    (space || letter !== 'K') && number,
    'Km'.includes(letter) && number + letter.toLowerCase(),
    mayBeVariable && letter !== name && `${number}×${letter}`,
  ]);
  const message = `The ${letter} in ${quoteText(text)} could be a unit.`;
  return scope.choose(`unit ${space}${letter} ${readings.length}`, message, readings);
}
