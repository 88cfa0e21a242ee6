/** Plain text has no bars or raised type, so these decide where an operand ends. */
import type { LexemeReader } from './lexemeReader';
import type { Row } from '../../editor/nodes';
import { isPlainSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { isFactorStart, isSymbol, isValue, type Lexeme } from '../lexer/lexeme';
import { TextError } from '../textError';

export function isAttachedValue(lexeme: Lexeme | undefined): boolean {
  return isValue(lexeme) && !lexeme?.hasSpaceBefore;
}

/** Asks whether the `operandName` that starts at `startIndex` includes the next lexeme. */
function chooseExtent(reader: LexemeReader, operandName: string, startIndex: number): boolean {
  const message = `It’s unclear where the ${operandName} ${reader.quoteFrom(startIndex, 1)} ends.`;
  return reader.scope.choose(operandName, message, [true, false]);
}

/** Tells whether the reader is between two values with no space or bracket to separate them. */
function isInsideRun(reader: LexemeReader): boolean {
  return isValue(reader.peekLexeme(-1)) && isAttachedValue(reader.peekLexeme());
}

/** Asks about e^-2t, 2^nT and 2^3j. In s^2LC the exponent clearly ends with its number. */
export function continuesExponent(reader: LexemeReader, baseIndex: number, base: Row): boolean {
  const endsWithNumber =
    reader.peekLexeme(-1)?.kind === 'number' &&
    !isPlainSymbol(base.at(-1), 'e') &&
    !/^[ij]$/.test(reader.peekLexeme()?.text ?? '');
  return isInsideRun(reader) && !endsWithNumber && chooseExtent(reader, 'exponent of', baseIndex);
}

/** Asks about √LC and √2π. */
export function continuesRadicand(reader: LexemeReader, radicalIndex: number): boolean {
  return isInsideRun(reader) && chooseExtent(reader, 'root', radicalIndex);
}

/** Asks about 1/R C, where C may be above or below the bar, but not 1/s e^(-s) or V/R sin(t). */
export function continuesDivisor(reader: LexemeReader, slashIndex: number): boolean {
  const next = reader.peekLexeme();
  if (!next?.hasSpaceBefore || !isFactorStart(next)) return isFactorStart(next);
  const isFunction =
    next.kind === 'function' || (next.text === 'e' && reader.peekLexeme(1)?.text === '^');
  return !isFunction && chooseExtent(reader, 'denominator of', slashIndex);
}

/** Asks about sin x/2 and sin 2*x, but not sin x / cos x. */
export function continuesArgument(reader: LexemeReader, functionIndex: number): boolean {
  const nextText = reader.peekLexeme()?.text ?? '';
  const mayContinue =
    /^[(√∛∜]$/.test(nextText) ||
    (/^[*/]$/.test(nextText) && reader.peekLexeme(1)?.kind !== 'function');
  if (!mayContinue) return false;
  const message = `It’s unclear where the argument in ${reader.quoteFrom(functionIndex, 2)} ends.`;
  return reader.scope.choose('argument', message, [true, false]);
}

/** Asks about (s+1)2, which is usually a power whose superscript was lost in a PDF. */
export function startsLostExponent(reader: LexemeReader): boolean {
  if (reader.peekLexeme()?.kind !== 'number' || isSymbol(reader.peekLexeme(-1), 'jπ')) return false;
  const message = `An operator is missing in ${reader.quoteFrom(reader.index - 1, 1)}.`;
  if (reader.peekLexeme(-1)?.kind === 'number') throw new TextError(message);
  return reader.scope.choose('lost exponent', message, [true, false]);
}

/** Asks whether the exponent ends at the second ^ of 2^3^2. */
export function takesLeftPowerFirst(reader: LexemeReader): boolean {
  const { dialect } = reader.scope;
  if (reader.peekLexeme()?.text !== '^' || !dialect || dialect === 'python') return false;
  const message = '“a^b^c” takes the left power first in MATLAB and spreadsheets.';
  return reader.scope.choose('power order', message, [true, false]);
}

/** Tells Python's 7//2 from R1//R2, which are in parallel. */
export function isFloorDivision(reader: LexemeReader): boolean {
  if (reader.peekLexeme()?.text !== '//') return false;
  const operands = [reader.peekLexeme(-1), reader.peekLexeme(1)];
  if (operands.some((operand) => /^[RrZX]|\d[kKM]/.test(operand?.text ?? ''))) return false;
  return reader.scope.choose('//', '“//” could mean parallel or a division that rounds down.', [
    false,
    true,
  ]);
}

/** An operand may be missing only at the end of a row, which then arrives unfinished. */
export function checkMissingOperand(reader: LexemeReader): void {
  const next = reader.peekLexeme();
  if (next && next.text !== ')' && next.text !== ',') {
    throw new TextError(`A value is missing before ${quoteText(next.text)}.`);
  }
}
