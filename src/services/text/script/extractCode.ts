import { type Line, mapLines } from './splitLines';
import { rewriteLatex } from '../notation/rewriteLatex';
import { isSpiceLine, rewriteSpice } from '../notation/rewriteSpice';
import { createRewriter, IDENTIFIER } from '../patterns';
import { checkLimit } from '../textLimits';

const PROMPT = /^(?:>>>?|octave:\d+>|In ?\[\d+\](?::=|:)|\.\.\.:? )/;
const ASSIGNMENT = new RegExp(`^\\\\?${IDENTIFIER}(?:\\([^()]*\\))?\\s*&?=`);
const ASSIGNED_NAME = new RegExp(`${IDENTIFIER}(?=\\s*=)`, 'g');

const removeNonCode = createRewriter([
  // Markdown's marks, and the quotation marks of a string.
  [/^```\w*$/, ''],
  [/^[`"“]([^`"”]*)[`"”]$/, '$1'],
  [/^\*\*(.+)\*\*$/, '$1'],
  [PROMPT, ''],
  [/^Out\[\d+\][:=]/, ''],
  // The header and footer of a transfer function that MATLAB, Octave or python-control prints.
  [/^(?:Transfer function(?: '.*|:)|<TransferFunction>.*|(?:In|Out)puts \(1\).*)$/, ''],
  [/^(?:Continuous-time .*|Model Properties)$/, ''],
  // A string keeps its first word, so that a % or a bracket in a label is not read as code.
  [/([(,=[\s][rf]?)(['"])(\w*).*?\2/g, "$1'$3'"],
  // Python's formatting operator, whose operand becomes a further argument.
  [/' ?% ?(?=[\w(].*\))/g, "',"],
  // Comments. After an operand a % may be a remainder, and a // may be parallel.
  [/(?<!\d)#.*|#(?!\d).*|(?:^|(?<=;))\s*(?:%|\/\/).*|\/\*.{0,200}?\*\//g, ''],
  [/\s\/\/ ?(?:[A-Za-z]+ [A-Za-z]|[a-z]{4}).*/, ''],
]);

/** A % comment, with its first word if that could be the right operand of a remainder. */
const PERCENT_COMMENT = /(?:(?<=\S) % ?(\w+)(?= ?[-+*/),;]|$)|(?<![\d\\])%|%(?=[A-Za-z]{2})).*/;

/** The rule of a printed fraction, after Octave's output name, MATLAB's delay or "G(s) =". */
const FRACTION_RULE = /^(?:y1:\s+|(.*[=*])\s+)?-+$/;

/** A break next to an infix operator or inside a bracket's edge. "-2" starts a new value. */
const UNFINISHED_END = /[-+*·/^×÷∥∠=]$/;
const CONTINUED_START = /^(?:[+*·/^×÷∥∠)\]}]|- )/;
const CONTINUATION_MARK = /(?:(?<!\d{10})\.\.\.|(?<!\\)\\|(?<=[,([{]))$/;

/** MATLAB's common scale factor, which applies to both parts of a complex value. */
const SCALE_FACTOR = /\b1\.0e[-+]\d+ \*$/;

/** A console prints rounded values after a prompt: MATLAB's under "x =", Python's bare. */
function removeConsoleOutput(lines: readonly Line[]): Line[] {
  let prompt: string | undefined;
  let isOutput = false;
  return lines.filter(({ text }) => {
    const linePrompt = PROMPT.exec(text)?.[0];
    prompt = linePrompt ?? prompt;
    const startsOutput = prompt === '>>>' || /^(?:\w+ =$|ans =|Out\[)/.test(text);
    isOutput = prompt !== undefined && linePrompt === undefined && (isOutput || startsOutput);
    return !isOutput;
  });
}

/** Keeps the % of 7 % 3, and of a % b where b is a variable, so that it is refused. */
function removePercentComments(lines: readonly Line[]): Line[] {
  const earlierNames = new Set<string>();
  return mapLines(lines, (text) => {
    const isOperand = (word: string): boolean =>
      /^\d+$/.test(word) || earlierNames.has(word) || (lines.length === 1 && !text.includes('='));
    const code = text.replace(PERCENT_COMMENT, (comment, word: string | undefined) =>
      word && isOperand(word) ? comment : '',
    );
    code.match(ASSIGNED_NAME)?.forEach((name) => earlierNames.add(name));
    return code;
  });
}

function joinFractions(lines: readonly Line[]): Line[] {
  const result: Line[] = [];
  for (const line of lines) {
    const rule = result.length > 1 && FRACTION_RULE.exec(result[result.length - 1].text);
    if (rule && !line.text.includes('=')) {
      const [{ lineNumber, text }] = result.splice(-2);
      const numeratorIndex = text.lastIndexOf('=') + 1;
      const prefix = text.slice(0, numeratorIndex) + (rule[1] ?? '');
      const fraction = `((${text.slice(numeratorIndex)})/(${line.text}))`;
      result.push({ lineNumber, text: prefix + fraction });
    } else {
      result.push(line);
    }
  }
  return result;
}

/** Returns the two lines as one, or null if `next` starts a statement. */
function findJoinedText(text: string, next: string): string | null {
  if (SCALE_FACTOR.test(text)) return `${text}(${next})`;
  if (CONTINUATION_MARK.test(text)) return `${text.replace(CONTINUATION_MARK, '').trim()} ${next}`;
  const splitsLatexFraction = text.endsWith('}') && next.startsWith('{');
  const isContinued =
    UNFINISHED_END.test(text) || CONTINUED_START.test(next) || splitsLatexFraction;
  return isContinued && !ASSIGNMENT.test(next) ? `${text} ${next}` : null;
}

function joinContinuations(lines: readonly Line[]): Line[] {
  const result: Line[] = [];
  for (const line of lines) {
    const previous = result.at(-1);
    const text = previous && findJoinedText(previous.text, line.text);
    if (text) {
      checkLimit('lineLength', text.length);
      result[result.length - 1] = { ...previous, text };
    } else {
      result.push(line);
    }
  }
  return result;
}

/** Drops prompts, output and comments, puts each statement on one line, and translates LaTeX. */
export function extractCode(lines: readonly Line[]): Line[] {
  const isSpice = lines.some(({ text }) => isSpiceLine(text));
  const inputLines = isSpice ? mapLines(lines, rewriteSpice) : removeConsoleOutput(lines);
  const codeLines = removePercentComments(mapLines(inputLines, removeNonCode));
  return mapLines(joinContinuations(joinFractions(codeLines)), rewriteLatex);
}
