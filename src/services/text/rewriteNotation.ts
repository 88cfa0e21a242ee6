import { LETTERS } from './lexeme';
import { applyReplacements, type Replacement } from './replacements';
import { rewriteTransferFunctions } from './rewriteTransferFunctions';

const MODULE = '\\b(?:(?:np|numpy|c?math|Math|mp|mpmath|sp|sym|sympy|scipy)\\.|std::)';
const WORD_END = `(?![${LETTERS}\\d_])`;

const REWRITES: readonly Replacement[] = [
  [/\*\*/g, '^'],
  // MATLAB's element-wise operators.
  [/\.([*/^])/g, '$1'],
  [new RegExp(`${MODULE}log\\b`, 'gi'), 'loge'],
  [new RegExp(`${MODULE}tau\\b`, 'g'), '(2pi)'],
  [new RegExp(`${MODULE}E\\b`, 'g'), 'e'],
  [new RegExp(`${MODULE}I\\b`, 'g'), 'j'],
  // NumPy prints a scalar as np.float64(0.25).
  [new RegExp(`${MODULE}(?:(?:float|int|complex)\\d+)?`, 'g'), ''],
  [/\bM_PI\b|\bPI\(\)|\bpi\(\)/g, 'pi'],
  // The / of 2∠3π/4 belongs to the angle, whereas that of 2∠30°/4 divides the phasor.
  [/∠ ?(-?)((?:\d+\*?)?(?:π|pi) ?\/ ?\d+)(?= *(?:[-+*×/÷),]|$))/g, '∠$1($2)'],
  // Units. Without a prefix, the letter in 2A or 5V is a parameter.
  [/(\d) ?K(?=Ω|Hz|[Oo]hm)/g, '$1k'],
  [new RegExp(`(\\d) ?([pnuμmkMG]?)(?:Ω|Hz|[Oo]hms?)${WORD_END}`, 'g'), '$1$2 '],
  [new RegExp(`(\\d) ?([pnuμmkMG])[FHVAW]${WORD_END}`, 'g'), '$1$2 '],
  [new RegExp(`(\\d) ?deg(?:rees?)?${WORD_END}`, 'g'), '$1°'],
  // In log|x| the bars also enclose the argument.
  [/((?:ln|log[\d_{}]*) ?)(\|[^|]+\|)/g, '$1($2)'],
  // A lone value such as "8.8 n". In a longer text a spaced letter is a factor.
  [/^(-?[\d.,]+) ([pnμmkMG])$/, '$1$2'],
];

/** Bars pair up as absolute values only in a text that does not use || for parallel. */
function rewriteBars(text: string): string {
  return text.includes('||')
    ? text.replace(/\|\|/g, '∥')
    : text.replace(/\|([^|]*[^|(+*/ -]) ?\|/g, ' abs($1)');
}

/** Translates the notation of programming languages and data sheets into the plain syntax. */
export function rewriteNotation(text: string): string {
  return rewriteBars(rewriteTransferFunctions(applyReplacements(text, REWRITES)));
}
