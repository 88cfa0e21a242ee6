import { findCall } from './callTable';
import { GREEK_LETTERS_BY_NAME } from './greekNames';
import { applyReplacements, type Replacement } from './replacements';
import { TextError } from './textError';
import { quoteText } from '../formatting/quoteText';

const LATEX_MARKER = /\\[A-Za-z([]|^\$.*\$$/;

const LAYOUT: readonly Replacement[] = [
  [/\s+/g, ' '],
  // Wikipedia puts a flattened copy of a formula before its source.
  [/^[^\\]*\{\\(?:display|text)style(.*)\}[.,]?$/, '$1'],
  [/^(?:\$\$?|\\[([])|(?:\$\$?|\\[)\]])$/g, ''],
  [/\\(?:left|right|[Bb]igg?[lr]?)\b|\\!/g, ''],
  [/\\[,;: ]|~/g, ' '],
  // A subscript without braces is one character: R_LC is R_L times C.
  [/_([A-Z])/g, '_{$1}'],
  [/\\(?:mathrm|mathit|text|operatorname) ?\{([^{}]*)\} ?/g, ' $1'],
  [/\\\{/g, '('],
  [/\\\}/g, ')'],
  [/\{,\}/g, ','],
  [/\^(?:\\circ|\{\\circ ?\})/g, '°'],
  [/\\sqrt(?! ?[{[])/g, '√'],
  [/\\sqrt ?\[3\]/g, '∛'],
  [/\\sqrt ?\[4\]/g, '∜'],
  [/\\[cdt]?frac ?/g, '\\frac'],
  [/\\frac(\d)(\d)/g, '\\frac{$1}{$2}'],
  [/\{([^{}]*)\\over\b([^{}]*)\}/g, '\\frac{$1}{$2}'],
  [/\\var(?=phi|theta|epsilon)/g, '\\'],
];

const OPERATORS_BY_COMMAND = new Map(
  Object.entries({ cdot: '*', times: '×', div: '÷', angle: '∠', parallel: '∥', approx: '=' }),
);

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
  const character = GREEK_LETTERS_BY_NAME.get(name) ?? OPERATORS_BY_COMMAND.get(name);
  if (!character && !findCall(name)) {
    throw new TextError(`Can’t read the LaTeX command ${quoteText(command)}.`);
  }
  return character ?? ` ${name}`;
}

/** Translates a LaTeX formula into the plain syntax. Any other text is returned unchanged. */
export function rewriteLatex(text: string): string {
  if (!LATEX_MARKER.test(text)) {
    return text;
  }
  return rewriteFractions(applyReplacements(text, LAYOUT))
    .replace(/\\sqrt\[\w*\]?|\\[A-Za-z]+/g, rewriteCommand)
    .replace(/ +/g, ' ')
    .replace(/ (?=[_^}])|([_{]) /g, '$1')
    .trim();
}
