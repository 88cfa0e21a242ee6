import { quoteText } from '../../formatting/quoteText';
import { GREEK_LETTERS_BY_NAME } from '../greekNames';
import { createRewriter, BRACKET_GROUP } from '../patterns';
import { findCall } from '../rows/callTable';
import { TextError } from '../textError';

const LATEX_MARKER = /\\[A-Za-z([$|\\]|^\$.*\$$|&=/;
const UPRIGHT_TEXT = '\\\\(?:math(?:rm|it|bf)|text(?:rm)?|operatorname) ?\\{([^{}]*)\\} ?';

const rewriteLayout = createRewriter([
  [/\s+/g, ' '],
  [/\\\\/g, ';'],
  [/^\{\\(?:display|text)style(.*)\}[.,]?$/, '$1'],
  [/\\?\$|\\[()[\]]|\\(?:begin|end|label|tag)\{[^{}]*\}|&/g, ''],
  [/\\(?:left|right|[Bb]igg?[lr]?|(?:display|text)style|limits|nonumber)(?![A-Za-z])|\\!/g, ''],
  [/\\[,;: ]|\\q?quad|~/g, ' '],
  // Without braces, a script is one letter: T_is is T_i times s.
  [/([_^])([A-Za-z])/g, '$1{$2}'],
  [new RegExp(`_${UPRIGHT_TEXT}`, 'g'), '_{$1}'],
  [/\\(?:mathrm|text|operatorname) ?\{(Re|Im)\}/g, ' $1 '],
  [new RegExp(UPRIGHT_TEXT, 'g'), ' $1'],
  [/\\\{/g, '('],
  [/\\\}/g, ')'],
  [/\\[lr]?vert/g, '|'],
  [/\\\|/g, '∥'],
  [/\{,\}/g, ','],
  [/\^(?:\\circ|\{\\circ ?\})/g, '°'],
  [/\\sqrt(?! ?[{[])/g, '√'],
  [new RegExp(`\\\\sqrt ?\\[(\\w+)\\] ?(${BRACKET_GROUP})`, 'g'), ' root($2, $1)'],
  [/\\[cdt]?frac ?/g, '\\frac'],
  // An argument without braces is one character or command.
  [/\\frac(\w|\\[a-z]+) ?/g, '\\frac{$1}'],
  [new RegExp(`(\\\\frac${BRACKET_GROUP}) ?(\\w|\\\\[a-z]+)`, 'g'), '$1{$2}'],
  [/\{([^{}]*)\\over\b([^{}]*)\}/g, '\\frac{$1}{$2}'],
  [/\\var(?=phi|theta|epsilon)/g, '\\'],
]);

const CHARACTERS_BY_COMMAND = new Map([
  ...GREEK_LETTERS_BY_NAME,
  ...Object.entries({ cdot: '·', times: '×', div: '÷', angle: '∠', parallel: '∥', approx: '=' }),
  ...Object.entries({ ast: '*', degree: '°', infty: '∞', int: '∫', sum: '∑' }),
]);

/** Rewrites each \frac{a}{b} as ({a}/{b}). */
function rewriteFractions(text: string): string {
  const suffixStack: string[] = [];
  let isDenominatorNext = false;
  return text.replace(/\\frac\{|[{}]/g, (brace) => {
    if (brace === '}') {
      const suffix = suffixStack.pop() ?? '';
      isDenominatorNext = suffix === '/';
      return `}${suffix}`;
    }
    if (brace === '{') {
      suffixStack.push(isDenominatorNext ? ')' : '');
      isDenominatorNext = false;
      return '{';
    }
    suffixStack.push('/');
    return '({';
  });
}

function rewriteCommand(command: string): string {
  const name = command.slice(1);
  const character = CHARACTERS_BY_COMMAND.get(name);
  if (!character && !findCall(name)) {
    throw new TextError(`Can’t read the LaTeX command ${quoteText(command)}.`);
  }
  return character ?? ` ${name}`;
}

/** Translates a line of LaTeX into the plain syntax. Any other line is returned unchanged. */
export function rewriteLatex(text: string): string {
  if (!LATEX_MARKER.test(text)) return text;
  return rewriteFractions(rewriteLayout(text))
    .replace(/\\sqrt\[|\\[A-Za-z]+/g, rewriteCommand)
    .replace(/ +/g, ' ')
    .replace(/ (?=[_^}])|([_{Δ]) /g, '$1');
}
