import { createScan, createValueLexeme, type Lexeme, type Scan } from './lexeme';
import { readNumber } from './readNumber';
import { readWord } from './readWord';
import { resolveNumbers } from './resolveNumbers';
import { quoteText } from '../../formatting/quoteText';
import { matchAt } from '../patterns';
import { readRecalledValue } from '../recalledValues';
import { TextError } from '../textError';
import { checkDepth, checkLexemeCount } from '../textLimits';
import type { TextScope } from '../textScope';

const OPERATOR = /\/\/|[-+*×/÷^∥∠°!†√∛∜,]/y;
const LIST_KEYWORD = /\b(?:tf|zpk|conv|poly)(?= ?\()|'delay'/y;
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

interface OpenBracket {
  readonly character: string;
  /** Commas separate the arguments of a call and the elements of [1,2]. */
  readonly hasListSyntax: boolean;
}

function describeUnreadable(text: string, index: number): string {
  const character = String.fromCodePoint(text.codePointAt(index) ?? 0);
  if (character === '=') return 'The text is an equation. Paste only one side of the “=”.';
  if (character === ';') return 'Can’t read “;” inside brackets. Put commas between arguments.';
  if (character === '∫')
    return 'Can’t read “∫” without its limits and dx. Write integral(x^2,x,0,1).';
  if (character === "'")
    return `Can’t read ${quoteText(/^'(?:\w*')?/.exec(text.slice(index))?.[0] ?? '')}.`;
  // A PDF without a Unicode mapping puts its symbols in the Private Use Area.
  const isPrintable = character >= ' ' && !/[\u007F-\u009F\uE000-\uF8FF]/.test(character);
  return `Can’t read ${isPrintable ? quoteText(character) : 'an unprintable character in the text'}.`;
}

function readPunctuation(pattern: RegExp, text: string, index: number): Scan | null {
  const match = matchAt(pattern, text, index);
  return match && createScan({ kind: 'punctuation', text: match[0] });
}

function readValue(text: string, index: number, { declaredNames }: TextScope): Scan | null {
  const value = readRecalledValue(text, index, declaredNames.size > 0);
  return value && createScan(createValueLexeme(value.source, [value.token]));
}

/** Updates `openBrackets`. Every bracket becomes a round one, except those of a list. */
function readBracket(
  character: string,
  openBrackets: OpenBracket[],
  previous: Lexeme | undefined,
  hasLists: boolean,
): Scan | null {
  if (OPENING_BRACKETS.includes(character)) {
    const hasListSyntax = hasLists || character === '[' || previous?.kind === 'function';
    openBrackets.push({ character, hasListSyntax });
    checkDepth(openBrackets.length);
    return createScan({ kind: 'punctuation', text: hasLists && character === '[' ? '[' : '(' });
  }
  if (!CLOSING_BRACKETS.includes(character)) return null;
  if (openBrackets.pop()?.character !== OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(character)]) {
    throw new TextError(`The bracket ${quoteText(character)} has no opening bracket.`);
  }
  return createScan({ kind: 'punctuation', text: hasLists && character === ']' ? ']' : ')' });
}

/** Splits one expression in the plain syntax into lexemes, whose brackets are balanced. */
export function tokenizeText(text: string, scope: TextScope): Lexeme[] {
  const lexemes: Lexeme[] = [];
  const openBrackets: OpenBracket[] = [];
  let index = 0;
  while (index < text.length) {
    if (text[index] === ' ') {
      index += 1;
      continue;
    }
    const scan =
      (lexemes.at(-1)?.kind === 'function' ? null : readValue(text, index, scope)) ??
      readPunctuation(OPERATOR, text, index) ??
      readBracket(text[index], openBrackets, lexemes.at(-1), scope.hasLists) ??
      readNumber(text, index, !openBrackets.at(-1)?.hasListSyntax, scope.choose) ??
      (scope.hasLists ? readPunctuation(LIST_KEYWORD, text, index) : null) ??
      readWord(text, index, scope);
    if (!scan) throw new TextError(describeUnreadable(text, index));
    const [first, ...others] = scan.lexemes;
    lexemes.push({ ...first, hasSpaceBefore: text[index - 1] === ' ' }, ...others);
    checkLexemeCount(lexemes.length);
    index += scan.length;
  }
  if (openBrackets.length > 0) {
    throw new TextError(`The bracket ${quoteText(openBrackets[0].character)} is never closed.`);
  }
  return resolveNumbers(lexemes, scope);
}
