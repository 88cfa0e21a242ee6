import { LETTERS, SYMBOLIC_EXPONENT, WORD_END } from './lexeme';

const EULER_NUMBER = new RegExp(`\\bE${SYMBOLIC_EXPONENT}`, 'g');
const CAPITAL_I = new RegExp(`(?<![${LETTERS}\\d_{])I${WORD_END}`, 'g');
const I_IN_EXPONENT = /\b(?:[Ee]xp|E\^)[([][^)\]]{0,40}\bI\b/;

/** The names in a numeric result, such as 1/(s + 1 - sqrt(3)*I). I^2 is a current. */
const NUMERIC_NAME = /\b(?:[Ss]qrt|[Ss]in|[Cc]os|[Ee]xp|[Pp]i|s|I(?!\^))\b|\de/g;
const LETTER = new RegExp(`[${LETTERS}]`);

/**
 * Replaces each E and I that SymPy or Mathematica would have written for a constant. Elsewhere
 * these letters are parameters, as in E/R or I^2*R.
 */
export function replaceCapitalConstants(
  text: string,
  replacements: { readonly E: string; readonly I: string },
): string {
  const hasImaginaryUnit = I_IN_EXPONENT.test(text) || !LETTER.test(text.replace(NUMERIC_NAME, ''));
  const result = hasImaginaryUnit ? text.replace(CAPITAL_I, replacements.I) : text;
  return result.replace(EULER_NUMBER, replacements.E);
}
