import { NOTATION_AMBIGUITIES, resolveAmbiguities, SPREADSHEET_AMBIGUITIES } from './ambiguities';
import { rewriteLists } from './rewriteLists';
import { rewriteTemplates } from './rewriteTemplates';
import { rewriteUnits } from './rewriteUnits';
import { BRACKET_GROUP, createRewriter } from '../patterns';
import type { TextScope } from '../textScope';

const MODULE_NAME =
  'np|numpy|c?math|Math|mp|mpmath|sp|sym|sympy|scipy|signal|sig|co|ct|ctl|ctrl|control|matlab';
const MODULE_MEMBER = new RegExp(`\\b(?:(?:${MODULE_NAME})\\.){1,3}(\\w+)`, 'g');

/** The underscore keeps a module's constant apart from an assigned name, as in pi = np.pi. */
const MODULE_MEMBERS = new Map(
  Object.entries({ log: 'loge', tau: '(2π_)', pi: 'π_', e: 'e_', i: 'j_', float64: '' }),
);

const rewriteCodeNotation = createRewriter([
  // A wide gap between digits stays, since one space there would group them.
  [/\t/g, '  '],
  [/ {2}(?!(?<=\d {2})\d)/g, ' '],
  [/\*\*/g, '^'],
  // MATLAB's element-wise operators.
  [/\.([*/^])/g, '$1'],
  [/\bM_PI\b|\bpi\(\)/gi, 'pi'],
  // Python's feedback(G, H, sign=1) and z.real.
  [/, ?sign ?=/g, ','],
  [
    new RegExp(`(\\b\\w+|(?:\\b\\w+)?${BRACKET_GROUP})\\.(real|imag|conjugate)(?:\\(\\))?`, 'g'),
    '$2($1)',
  ],
  // Mathematica's Log is natural, and takes a base first.
  [/\bLog\[([^,[\]]+),([^,[\]]+)\]/g, 'log($2,$1)'],
  [/\bLog\[/g, 'loge['],
  // A spreadsheet's absolute reference.
  [/\$?\b([A-Z])\$(?=\d)/g, '$1'],
]);

const rewriteTextbookNotation = createRewriter([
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
]);

function rewriteModuleMember(_match: string, member: string): string {
  // A module's Asin is the inverse sine, and never has an amplitude A.
  return MODULE_MEMBERS.get(member.toLowerCase()) ?? member.replace(/^A/, 'a');
}

/** Bars pair up as absolute values only in a text that does not use || for parallel. */
function rewriteBars(text: string): string {
  return text.includes('||')
    ? text.replace(/\|\|/g, '∥')
    : text.replace(/\|([^|]*[^|(+*/ -]) ?\|/g, ' abs($1)');
}

/** Translates one expression from a program, a textbook or a data sheet into the plain syntax. */
export function rewriteNotation(source: string, scope: TextScope): string {
  const { choose, declaredNames, dialect, hasLists } = scope;
  let text = source.replace(MODULE_MEMBER, rewriteModuleMember);
  text = rewriteTemplates(rewriteCodeNotation(text));
  if (hasLists) text = rewriteLists(text, declaredNames);
  if (dialect === 'spreadsheet') text = resolveAmbiguities(text, SPREADSHEET_AMBIGUITIES, choose);
  text = resolveAmbiguities(text, NOTATION_AMBIGUITIES, choose, declaredNames);
  return rewriteBars(rewriteTextbookNotation(rewriteUnits(text.replace(/·/g, '*'))));
}
