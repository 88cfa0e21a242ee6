import { rewriteCapitalConstants } from './capitalConstants';
import { OUTSIDE_SUBSCRIPT } from './lexeme';
import { applyReplacements, type Replacement } from './replacements';
import { rewriteTransferFunctions } from './rewriteTransferFunctions';
import { rewriteUnits } from './rewriteUnits';
import { rewriteVariableSuffixes } from './rewriteVariableSuffixes';

const MODULE = '\\b(?:(?:np|numpy|c?math|Math|mp|mpmath|sp|sym|sympy|scipy)\\.|std::)';

/** A lookahead for an exponent that is more than an integer: ^(-t), but not ^2 or ^(-1). */
const SYMBOLIC_EXPONENT = '(?=\\^(?!-?\\d|\\(-?\\d+\\)))';

const CODE_NOTATION: readonly Replacement[] = [
  [/\*\*/g, '^'],
  // MATLAB's element-wise operators.
  [/\.([*/^])/g, '$1'],
  [new RegExp(`${MODULE}log\\b`, 'gi'), 'loge'],
  [new RegExp(`${MODULE}A(?=sin|cos)`, 'g'), 'a'],
  [new RegExp(`${MODULE}tau\\b`, 'g'), '(2pi)'],
  [new RegExp(`${MODULE}E\\b`, 'g'), 'e'],
  [new RegExp(`${MODULE}I\\b`, 'g'), 'j'],
  // NumPy prints a scalar as np.float64(0.25).
  [new RegExp(`${MODULE}(?:(?:float|int|complex)\\d+)?`, 'g'), ''],
  [/\bM_PI\b|\bPI\(\)|\bpi\(\)/g, 'pi'],
  // Mathematica's Log is natural, and takes a base first.
  [/\bLog\[([^,[\]]+),([^,[\]]+)\]/g, 'log($2,$1)'],
  [/\bLog\[/g, 'loge['],
  // Mathematica's 1.5*^-3.
  [/([\d.])\*\^/g, '$1e'],
  // Julia's 4im.
  [new RegExp(`(\\d)im\\b(?!\\()${OUTSIDE_SUBSCRIPT}`, 'g'), '$1j'],
];

const TEXTBOOK_NOTATION: readonly Replacement[] = [
  // The letter x as a multiplication sign: 3 x 4 and 1.6x10^-19.
  [/(\d)(?: [xX] (?=\d)| ?[xX] ?(?=10\^))/g, '$1×'],
  // The uncertainty in 6.67430(15)×10^-11.
  [/(\.\d{3}[\d ]*)\(\d\d?\)(?= ?(?:[×*] ?10\^|e-?\d))/g, '$1'],
  // An exponent after a space: 2.5 e-3.
  [/(\d) ([eE][-+]\d+)\b/g, '$1$2'],
  // A function of time has an amplitude: Asin(2πt) is no inverse sine.
  [/\bA(?=(?:sin|cos) ?\([^()]{0,40}(?<![a-z]{2})t\b)/g, 'A*'],
  // In Ke^(-s) and Vu(t), the small letter is no subscript.
  [new RegExp(`(\\b[A-Z][dip]?|_[a-z])(e${SYMBOLIC_EXPONENT}|u(?=\\(t\\b))`, 'g'), '$1 $2'],
  // WolframAlpha's coefficient in 1/2 sin(t). 1/2 πf and 1/10 k stay ambiguous.
  [
    /((?:\b\d+|(?:sqrt|√)\(\d+\))\/\d+) (?!(?<=\/[24] )(?:π|pi)|[pnuμmkKMG](?! ?[A-Za-z]))(?=[A-Za-zΑ-ω(√])/g,
    '$1*',
  ],
  // The / of 2∠3π/4 belongs to the angle, whereas that of 2∠30°/4 divides the phasor.
  [/∠ ?(-?)((?:\d+\*?)?(?:π|pi) ?\/ ?\d+)(?= *(?:[-+*×/÷),]|$))/g, '∠$1($2)'],
  // In log|x| the bars also enclose the argument.
  [/((?:ln|log[\d_{}]*) ?)(\|[^|]+\|)/g, '$1($2)'],
];

/** Bars pair up as absolute values only in a text that does not use || for parallel. */
function rewriteBars(text: string): string {
  return text.includes('||')
    ? text.replace(/\|\|/g, '∥')
    : text.replace(/\|([^|]*[^|(+*/ -]) ?\|/g, ' abs($1)');
}

/** Translates the notation of programming languages and data sheets into the plain syntax. */
export function rewriteNotation(text: string): string {
  const withoutCode = rewriteTransferFunctions(applyReplacements(text, CODE_NOTATION));
  const withoutUnits = rewriteUnits(rewriteCapitalConstants(withoutCode));
  return rewriteVariableSuffixes(rewriteBars(applyReplacements(withoutUnits, TEXTBOOK_NOTATION)));
}
