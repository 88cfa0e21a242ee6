import { LexemeReader } from './lexemeReader';
import {
  checkMissingOperand,
  continuesArgument,
  continuesDivisor,
  continuesExponent,
  continuesRadicand,
  isAttachedValue,
  isFloorDivision,
  startsLostExponent,
  takesLeftPowerFirst,
} from './operandEnds';
import { wrapInBrackets } from '../../editor/brackets';
import type { EditorNode, Row } from '../../editor/nodes';
import { createOperator, createPower } from '../../editor/tokens';
import { type FunctionLexeme, isFactorStart, isValue, type Lexeme } from '../lexer/lexeme';
import { buildProduct, type Operand, type ProductItem } from '../rows/buildProduct';
import { buildCall, buildFunction } from '../rows/callTable';
import {
  adjustBrackets,
  appendPostfix,
  checkRowLimits,
  createDigits,
  createStructure,
  stripBrackets,
} from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

const ROOT_DEGREES = { '∛': '3', '∜': '4' } as const;
const SUM_OPERATORS = { '+': '+', '-': '−', '∥': '∥', '//': '∥' } as const;

function readSum(reader: LexemeReader): Row {
  const nodes = [...readProduct(reader)];
  let operator;
  while ((operator = reader.acceptPunctuation('+', '-', '∥', '//'))) {
    nodes.push(createOperator(SUM_OPERATORS[operator]), ...readProduct(reader));
  }
  return nodes;
}

function readProduct(reader: LexemeReader, firstOperand = readOperand(reader)): Row {
  const items: ProductItem[] = [{ operator: '*', ...firstOperand }];
  let operator: ProductItem['operator'] | undefined;
  // A factor with no operator before it follows a divisor, and multiplies the quotient.
  while (
    (operator = isFactorStart(reader.peekLexeme())
      ? '*'
      : reader.acceptPunctuation('*', '×', '/', '÷'))
  ) {
    items.push({ operator, ...(operator === '/' ? readDivisor(reader) : readOperand(reader)) });
  }
  if (!isFloorDivision(reader)) return buildProduct(items);
  reader.skipLexeme();
  const quotient = buildProduct([...items, { operator: '/', ...readOperand(reader) }]);
  const nodes = buildFunction('floor', quotient);
  return reader.readNested(() => readProduct(reader, { signs: [], nodes }));
}

function readSigns(reader: LexemeReader): Row {
  const signs: EditorNode[] = [];
  let sign;
  while ((sign = reader.acceptPunctuation('+', '-')))
    signs.push(createOperator(SUM_OPERATORS[sign]));
  return signs;
}

function readOperand(reader: LexemeReader, canContinue = isFactorStart): Operand {
  const signs = readSigns(reader);
  const nodes = readFactors(reader, canContinue);
  while (reader.acceptPunctuation('∠')) {
    nodes.push(createOperator('∠'), ...readSigns(reader), ...readFactors(reader));
  }
  return { signs, nodes };
}

/** A divisor may contain spaces if a space also sets it off from the slash. */
function readDivisor(reader: LexemeReader): Operand {
  const slashIndex = reader.index - 1;
  return reader.peekLexeme()?.hasSpaceBefore
    ? readOperand(reader)
    : readOperand(reader, () => continuesDivisor(reader, slashIndex));
}

/** Reads juxtaposed factors for as long as `canContinue` accepts the next lexeme. */
function readFactors(reader: LexemeReader, canContinue = isFactorStart): EditorNode[] {
  const nodes: EditorNode[] = [];
  while (canContinue(reader.peekLexeme())) {
    const factor = reader.readNested(() => readFactor(reader));
    nodes.push(...adjustBrackets(factor, nodes.at(-1)));
  }
  if (nodes.length === 0) checkMissingOperand(reader);
  return nodes;
}

function readFactor(reader: LexemeReader, isExponent = false): Row {
  const startIndex = reader.index;
  let factor = readPrimary(reader);
  if (isExponent && takesLeftPowerFirst(reader)) return factor;
  let operator: '^' | '!' | '°' | '†' | undefined;
  while (
    (operator = startsLostExponent(reader) ? '^' : reader.acceptPunctuation('^', '!', '°', '†'))
  ) {
    if (operator === '^') {
      const start = readSigned(reader, () => readFactor(reader, true));
      const exponent = readRest(reader, start, continuesExponent(reader, startIndex, factor));
      factor = appendPostfix(factor, createPower(exponent));
    } else if (operator === '†') {
      factor = buildFunction('conj', stripBrackets(factor));
    } else {
      factor = appendPostfix(factor, { type: 'postfix', value: operator });
    }
  }
  return factor;
}

/** Reads any signs, and then calls `read` one level deeper. */
function readSigned(reader: LexemeReader, read: () => Row): Row {
  return [...readSigns(reader), ...reader.readNested(read)];
}

/** Completes the exponent or radicand that begins with `start`. */
function readRest(reader: LexemeReader, start: Row, isContinued: boolean): Row {
  if (!isContinued) return stripBrackets(start);
  return [...start, ...adjustBrackets(readFactors(reader, isAttachedValue), start.at(-1))];
}

function readPrimary(reader: LexemeReader): Row {
  const lexeme = reader.peekLexeme();
  if (lexeme && lexeme.kind !== 'punctuation') {
    reader.skipLexeme();
    return lexeme.kind === 'function' ? readCall(reader, lexeme) : lexeme.nodes;
  }
  if (reader.acceptPunctuation('(')) {
    const content = readExpression(reader);
    reader.skipLexeme();
    return wrapInBrackets(content);
  }
  const radicalIndex = reader.index;
  const radical = reader.acceptPunctuation('√', '∛', '∜');
  if (!radical) {
    checkMissingOperand(reader);
    return [];
  }
  const start = readSigned(reader, () => readFactor(reader));
  const radicand = readRest(reader, start, continuesRadicand(reader, radicalIndex));
  return radical === '√'
    ? [createStructure('sqrt', radicand)]
    : [createStructure('root', createDigits(ROOT_DEGREES[radical]), radicand)];
}

function readArguments(reader: LexemeReader, functionIndex: number): Row[] {
  if (isValue(reader.peekLexeme())) {
    const nodes = readFactors(reader, isValue);
    const isContinued = continuesArgument(reader, functionIndex);
    return [isContinued ? readProduct(reader, { signs: [], nodes }) : nodes];
  }
  if (!reader.acceptPunctuation('(')) {
    throw new TextError(
      `Put brackets around the argument in ${reader.quoteFrom(functionIndex, 2)}.`,
    );
  }
  const args: Row[] = [];
  do {
    args.push(stripBrackets(readSum(reader)));
  } while (reader.acceptPunctuation(',', ')') === ',');
  return args;
}

function readCall(reader: LexemeReader, lexeme: FunctionLexeme): Row {
  const functionIndex = reader.index - 1;
  const hasExponent = reader.acceptPunctuation('^');
  const exponent = hasExponent && stripBrackets(readSigned(reader, () => readPrimary(reader)));
  const args = [...readArguments(reader, functionIndex), ...(lexeme.base ? [lexeme.base] : [])];
  return buildCall(lexeme.text, lexeme.call, args, exponent, reader.scope.choose);
}

/** Reads up to a closing bracket or the end of the text. */
function readExpression(reader: LexemeReader): Row {
  const row = readSum(reader);
  if (reader.acceptPunctuation(',')) {
    throw new TextError('The text has a list with “,”. Paste one value at a time.');
  }
  checkMissingOperand(reader);
  return row;
}

/**
 * Arranges `lexemes`, whose brackets are balanced, as an editor row. It follows the precedence of
 * `parseRow` only to find where each slot of a fraction, power or root ends.
 */
export function buildRow(lexemes: readonly Lexeme[], scope: TextScope): Row {
  return checkRowLimits(readExpression(new LexemeReader(lexemes, scope)));
}
