import { applyReplacements, OUTSIDE_SUBSCRIPT, type Replacement, WORD_END } from '../patterns';

/** The exponent of a power of ten, as it is typed or as it comes from a superscript or LaTeX. */
const POWER_OF_TEN = '10\\^(?:-?\\d+|[({]-?\\d+[)}])';

/** Matches `unit` as a whole word after a number, whose end is the first group. */
function createUnitPattern(unit: string): RegExp {
  return new RegExp(
    `(${POWER_OF_TEN}|\\d(?<!_\\d{1,9})) ?(?:${unit})${WORD_END}${OUTSIDE_SUBSCRIPT}`,
    'g',
  );
}

const UNITS: readonly Replacement[] = [
  // The prefix in 10^3 kΩ needs a number of its own, or it would scale the exponent.
  [new RegExp(`${POWER_OF_TEN}(?= ?[fpnuμmkKMGT](?:Ω|Hz|[Oo]hm|rad|[FHVAWS]\\b))`, 'g'), '$&*1'],
  [createUnitPattern('K(?:Ω|Hz|[Oo]hms?)'), '$1k '],
  // The Ω in 2Ω^2 and sin(2Ω t) is a parameter.
  [createUnitPattern('([pnuμmkMG]?) ?(?:Ω(?!\\^| t\\b)|Hz|[Oo]hms?|rad/s(?:ec)?)'), '$1$2 '],
  // Without a prefix, the letter in 2A or 5V is a parameter.
  [createUnitPattern('([pnumkMG]|μ ?)[FHVAWS]'), '$1$2 '],
  [createUnitPattern('[Mm]eg|MEG'), '$1M '],
  // The editor has no femto or tera prefix.
  [createUnitPattern('fF'), '$1e-15 '],
  [createUnitPattern('THz'), '$1e12 '],
  // The second in these must not become the Laplace variable. Without the space, 2m/s is 0.002/s.
  [createUnitPattern(' m/s(?:\\^2|\\^\\(2\\))?| J[* ]s'), '$1 '],
  [createUnitPattern('deg(?:rees?)?'), '$1°'],
  // A lone value such as "8.8 n". In a longer text a spaced letter may be a factor.
  [/^(-?[\d.,]+) ([pnuμmkMG])$/, '$1$2'],
];

/** Drops the unit after each number and keeps its SI prefix: "4.7 kΩ" becomes "4.7k". */
export function rewriteUnits(text: string): string {
  return applyReplacements(text, UNITS);
}
