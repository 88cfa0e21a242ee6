import { isFactorStart, isValue, type FunctionLexeme } from './lexeme';
import type { LexemeReader } from './lexemeReader';
import { TextError } from './textError';
import type { Row } from '../editor/nodes';
import { isPlainSymbol } from '../editor/tokens';
import { quoteText } from '../formatting/quoteText';

/** An operand may be missing only at the end of a row, which then arrives unfinished. */
export function checkMissingOperand(reader: LexemeReader): void {
  const next = reader.peekLexeme();
  if (next && next.text !== ')' && next.text !== ',') {
    throw new TextError(`A value is missing before ${quoteText(next.text)}.`);
  }
}

/** Refuses (s+1)2, which is usually a power whose superscript was lost in a PDF. */
export function checkJuxtaposedNumber(reader: LexemeReader): void {
  if (reader.peekLexeme()?.kind === 'number') {
    const quotedText = reader.quoteFrom(reader.index - 1, 1);
    throw new TextError(`An operator is missing in ${quotedText}. Put * or ^ before the number.`);
  }
}

/** Tells whether the reader is between two values with no space or bracket to separate them. */
function isInsideRun(reader: LexemeReader): boolean {
  const next = reader.peekLexeme();
  return isValue(reader.peekLexeme(-1)) && isValue(next) && !next?.hasSpaceBefore;
}

/** Refuses e^-2t, 2^nT and 2^3j. In s^2LC the exponent clearly ends with its number. */
export function checkExponentEnd(reader: LexemeReader, baseIndex: number, base: Row): void {
  const endsWithNumber =
    reader.peekLexeme(-1)?.kind === 'number' &&
    !isPlainSymbol(base.at(-1), 'e') &&
    !/^[ij]$/.test(reader.peekLexeme()?.text ?? '');
  if (isInsideRun(reader) && !endsWithNumber) {
    throw new TextError(
      `It’s unclear where the exponent of ${reader.quoteFrom(baseIndex, 1)} ends. Put brackets around it.`,
    );
  }
}

/** Refuses √LC and √2π, because plain text has no bar over the radicand. */
export function checkRadicandEnd(reader: LexemeReader, radicalIndex: number): void {
  if (isInsideRun(reader)) {
    throw new TextError(
      `It’s unclear where the root ${reader.quoteFrom(radicalIndex, 1)} ends. Put brackets after the root sign.`,
    );
  }
}

/** Refuses 1/R C, where C may be above or below the bar, and accepts 1/s e^(-s) and V/R sin(t). */
export function checkDivisorEnd(reader: LexemeReader, slashIndex: number): void {
  const next = reader.peekLexeme();
  const isFunction =
    next?.kind === 'function' || (next?.text === 'e' && reader.peekLexeme(1)?.text === '^');
  if (isFactorStart(next) && !isFunction) {
    throw new TextError(
      `It’s unclear where the denominator of ${reader.quoteFrom(slashIndex, 1)} ends. Put brackets around it, or * after it.`,
    );
  }
}

/** Refuses sin x/2 and sin 2*x, and accepts sin x / cos x. */
export function checkBareArgumentEnd(
  reader: LexemeReader,
  functionIndex: number,
  argument: Row,
): void {
  const nextText = reader.peekLexeme()?.text ?? '';
  const mayContinue =
    /^[(√∛∜]$/.test(nextText) ||
    (/^[*/]$/.test(nextText) && reader.peekLexeme(1)?.kind !== 'function');
  if (argument.length === 0 || mayContinue) {
    throw new TextError(
      `Put brackets around the argument in ${reader.quoteFrom(functionIndex, 2)}.`,
    );
  }
}

export function checkArgumentCount({ text, call }: FunctionLexeme, argumentCount: number): void {
  if (!call.argumentCounts.includes(argumentCount)) {
    const expected = call.argumentCounts.join(' or ');
    const noun = expected === '1' ? 'argument' : 'arguments';
    throw new TextError(
      `${quoteText(text)} takes ${expected} ${noun}, not ${argumentCount}. Commas separate them.`,
    );
  }
}
