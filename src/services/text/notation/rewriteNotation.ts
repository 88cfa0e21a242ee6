import { NOTATION_AMBIGUITIES, resolveAmbiguities, SPREADSHEET_AMBIGUITIES } from './ambiguities';
import { rewriteLists } from './rewriteLists';
import { rewriteTemplates } from './rewriteTemplates';
import { rewriteUnits } from './rewriteUnits';
import {
  applyReplacements,
  BRACKET_GROUP,
  LETTERS,
  OUTSIDE_SUBSCRIPT,
  type Replacement,
} from '../patterns';
import type { TextScope } from '../textScope';

const MODULE_NAME =
  'np|numpy|c?math|Math|mp|mpmath|sp|sym|sympy|scipy|integrate|signal|sig|co|ct|ctl|ctrl|control|matlab';
const MODULE = `\\b(?:(?:(?:${MODULE_NAME})\\.){1,3}|std::)`;

const CODE_NOTATION: readonly Replacement[] = [
  // A wide gap between digits stays, since one space there would group them.
  [/\t/g, '  '],
  [/(?<!\d) {2}| {2}(?!\d)/g, ' '],
  [/\*\*/g, '^'],
  // MATLAB's element-wise operators.
  [/\.([*/^])/g, '$1'],
  [new RegExp(`${MODULE}log\\b`, 'gi'), 'loge'],
  [new RegExp(`${MODULE}A(?=sin|cos)`, 'g'), 'a'],
  // The underscore keeps a module's constant apart from an assigned name, as in pi = np.pi.
  [new RegExp(`${MODULE}tau\\b`, 'g'), '(2π_)'],
  [new RegExp(`${MODULE}pi\\b`, 'gi'), 'π_'],
  [new RegExp(`${MODULE}e\\b`, 'gi'), 'e_'],
  [new RegExp(`${MODULE}I\\b`, 'g'), 'j_'],
  // NumPy prints a scalar as np.float64(0.25).
  [new RegExp(`${MODULE}(?:(?:float|int|complex)\\d+)?`, 'g'), ''],
  [/\bM_PI\b|\bPI\(\)|\bpi\(\)/g, 'pi'],
  [/\bfloat\('inf'\)/g, 'inf'],
  [/, ?sign ?=/g, ','],
  // Python's G.feedback(H) and z.real.
  [/\b(\w+)\.feedback\((?!\))/g, 'feedback($1,'],
  [
    new RegExp(
      `(\\b\\w+(?:${BRACKET_GROUP})?|${BRACKET_GROUP})\\.(feedback|real|imag|conj(?:ugate)?)(?:\\(\\))?`,
      'g',
    ),
    '$2($1)',
  ],
  // Mathematica's Log is natural, and takes a base first.
  [/\bLog\[([^,[\]]+),([^,[\]]+)\]/g, 'log($2,$1)'],
  [/\bLog\[/g, 'loge['],
  // Mathematica's 1.5*^-3.
  [/([\d.])\*\^/g, '$1e'],
  // Julia's 4im.
  [new RegExp(`(?<![${LETTERS}_])(\\d)im\\b(?!\\()${OUTSIDE_SUBSCRIPT}`, 'g'), '$1j'],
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
  // WolframAlpha's coefficient in 1/2 sin(t). 1/2 πf and 1/10 k stay ambiguous.
  [
    /((?:\b\d+|(?:sqrt|√)\(\d+\))\/\d+) (?!(?<=\/[24] )(?:π|pi)|[pnuμmkKMG](?! ?[A-Za-z]))(?=[A-Za-zΑ-ω(√])/g,
    '$1*',
  ],
  // The / of 2∠3π/4 belongs to the angle, whereas that of 2∠30°/4 divides the phasor.
  [/∠ ?(-?)((?:\d+\*?)?(?:π|pi) ?\/ ?\d+)(?= *(?:[-+*×/÷),]|$))/g, '∠$1($2)'],
  // In log|x| the bars also enclose the argument.
  [/((?:ln|lg|log[\d_{}]*) ?)(\|[^|]+\|)/g, '$1($2)'],
  // A star marks a conjugate if it is raised, or has a phasor before it and no operand after it.
  [/\^(?:\*|\{\*\}|\(\*\))/g, '†'],
  [/\*(?= ?(?:[)/×|]|$))(?<=[EIVYZz](?:_?\w|_\{\w+\})?\*|[∠ij][^()]{0,40}\)\*)/g, '†'],
];

/** Bars pair up as absolute values only in a text that does not use || for parallel. */
function rewriteBars(text: string): string {
  return text.includes('||')
    ? text.replace(/\|\|/g, '∥')
    : text.replace(/\|([^|]*[^|(+*/ -]) ?\|/g, ' abs($1)');
}

/** Translates one expression from a program, a textbook or a data sheet into the plain syntax. */
export function rewriteNotation(text: string, scope: TextScope): string {
  const { choose, declaredNames, dialect, hasLists } = scope;
  const code = rewriteTemplates(applyReplacements(text, CODE_NOTATION));
  const unambiguousText = resolveAmbiguities(
    hasLists ? rewriteLists(code) : code,
    [...NOTATION_AMBIGUITIES, ...(dialect === 'spreadsheet' ? SPREADSHEET_AMBIGUITIES : [])],
    choose,
    declaredNames,
  );
  const withoutUnits = rewriteUnits(unambiguousText.replace(/·/g, '*'));
  return rewriteBars(applyReplacements(withoutUnits, TEXTBOOK_NOTATION));
}
