/** Plain text has no bars or raised type, so these decide where an operand ends. */
import type { LexemeReader } from './lexemeReader';
import type { Row } from '../../editor/nodes';
import { isPlainSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { isFactorStart, isSymbol, isValue, type Lexeme } from '../lexer/lexeme';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

export interface Context extends Pick<TextScope, 'choose' | 'dialect'> {
  readonly reader: LexemeReader;
}

export function isAttachedValue(lexeme: Lexeme | undefined): boolean {
  return isValue(lexeme) && !lexeme?.hasSpaceBefore;
}

/** Asks whether the `operandName` that starts at `startIndex` includes the next lexeme. */
function chooseExtent(
  { reader, choose }: Context,
  operandName: string,
  startIndex: number,
): boolean {
  const message = `It’s unclear where the ${operandName} ${reader.quoteFrom(startIndex, 1)} ends.`;
  return choose(operandName, message, [true, false]);
}

/** Tells whether the reader is between two values with no space or bracket to separate them. */
function isInsideRun(reader: LexemeReader): boolean {
  return isValue(reader.peekLexeme(-1)) && isAttachedValue(reader.peekLexeme());
}

/** Asks about e^-2t, 2^nT and 2^3j. In s^2LC the exponent clearly ends with its number. */
export function continuesExponent(context: Context, baseIndex: number, base: Row): boolean {
  const { reader } = context;
  const endsWithNumber =
    reader.peekLexeme(-1)?.kind === 'number' &&
    !isPlainSymbol(base.at(-1), 'e') &&
    !/^[ij]$/.test(reader.peekLexeme()?.text ?? '');
  return isInsideRun(reader) && !endsWithNumber && chooseExtent(context, 'exponent of', baseIndex);
}

/** Asks about √LC and √2π. */
export function continuesRadicand(context: Context, radicalIndex: number): boolean {
  return isInsideRun(context.reader) && chooseExtent(context, 'root', radicalIndex);
}

/** Asks about 1/R C, where C may be above or below the bar, but not 1/s e^(-s) or V/R sin(t). */
export function continuesDivisor(context: Context, slashIndex: number): boolean {
  const { reader } = context;
  const next = reader.peekLexeme();
  if (!next?.hasSpaceBefore || !isFactorStart(next)) return isFactorStart(next);
  const isFunction =
    next.kind === 'function' || (next.text === 'e' && reader.peekLexeme(1)?.text === '^');
  return !isFunction && chooseExtent(context, 'denominator of', slashIndex);
}

/** Asks about sin x/2 and sin 2*x, but not sin x / cos x. */
export function continuesArgument({ reader, choose }: Context, functionIndex: number): boolean {
  const nextText = reader.peekLexeme()?.text ?? '';
  const mayContinue =
    /^[(√∛∜]$/.test(nextText) ||
    (/^[*/]$/.test(nextText) && reader.peekLexeme(1)?.kind !== 'function');
  const message = `It’s unclear where the argument in ${reader.quoteFrom(functionIndex, 2)} ends.`;
  return mayContinue && choose('argument', message, [true, false]);
}

/** Asks about (s+1)2, which is usually a power whose superscript was lost in a PDF. */
export function startsLostExponent({ reader, choose }: Context): boolean {
  if (reader.peekLexeme()?.kind !== 'number' || isSymbol(reader.peekLexeme(-1), 'jπ')) return false;
  const message = `An operator is missing in ${reader.quoteFrom(reader.index - 1, 1)}.`;
  if (reader.peekLexeme(-1)?.kind === 'number') throw new TextError(message);
  return choose('lost exponent', message, [true, false]);
}

/** A question arises only in a chain such as 2^3^2, since the readings are otherwise equal. */
export function takesLeftPowerFirst({ choose, dialect }: Context): boolean {
  const message = '“a^b^c” takes the left power first in MATLAB and spreadsheets.';
  return dialect !== null && choose('power order', message, [true, false]);
}

/** Tells Python's 7//2 from R1//R2, which are in parallel. */
export function isFloorDivision({ reader, choose }: Context): boolean {
  if (reader.peekLexeme()?.text !== '//') return false;
  const operands = [reader.peekLexeme(-1), reader.peekLexeme(1)];
  if (operands.some((operand) => /^[RrZX]|\d[kKM]/.test(operand?.text ?? ''))) return false;
  return choose('//', '“//” could mean parallel or a division that rounds down.', [false, true]);
}

/** An operand may be missing only at the end of a row, which then arrives unfinished. */
export function checkMissingOperand({ reader }: Context): void {
  const next = reader.peekLexeme();
  if (next && next.text !== ')' && next.text !== ',') {
    throw new TextError(`A value is missing before ${quoteText(next.text)}.`);
  }
}
