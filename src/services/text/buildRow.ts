import isEqual from 'lodash/isEqual';

import { buildProduct, type Operand, type ProductItem } from './buildProduct';
import { getInverseCall, type BareLog } from './callTable';
import { isFactorStart, isValue, type FunctionLexeme, type Lexeme } from './lexeme';
import { LexemeReader } from './lexemeReader';
import { createDigits, createStructure, stripBrackets, unwrapFraction } from './rowBuilders';
import {
  checkArgumentCount,
  checkBareArgumentEnd,
  checkDivisorEnd,
  checkExponentEnd,
  checkJuxtaposedNumber,
  checkMissingOperand,
  checkRadicandEnd,
} from './syntaxChecks';
import { TextError } from './textError';
import { wrapInBrackets } from '../editor/brackets';
import type { EditorNode, Row } from '../editor/nodes';
import { createOperator, createPower, isPlainSymbol } from '../editor/tokens';

interface Context {
  readonly reader: LexemeReader;
  readonly resolveBareLog: () => BareLog;
}

const ROOT_DEGREES = { '∛': '3', '∜': '4' } as const;
const INVERSE_EXPONENT = [createOperator('−'), ...createDigits('1')];

function readSum(context: Context): Row {
  const parts = [readProduct(context)];
  let operator;
  while ((operator = context.reader.acceptPunctuation('+', '-', '∥'))) {
    parts.push([createOperator(operator === '-' ? '−' : operator)], readProduct(context));
  }
  return parts.flat();
}

/** A factor with no operator before it follows a divisor, and multiplies the quotient. */
function readProductOperator({ reader }: Context): ProductItem['operator'] | undefined {
  return isFactorStart(reader.peekLexeme()) ? '*' : reader.acceptPunctuation('*', '×', '/', '÷');
}

function readProduct(context: Context): Row {
  const items: ProductItem[] = [{ operator: '*', ...readOperand(context) }];
  let operator;
  while ((operator = readProductOperator(context))) {
    const operand = operator === '/' ? readDivisor(context) : readOperand(context);
    items.push({ operator, ...operand });
  }
  return buildProduct(items);
}

function readSigns({ reader }: Context): Row {
  const signs: EditorNode[] = [];
  let sign;
  while ((sign = reader.acceptPunctuation('+', '-'))) {
    signs.push(createOperator(sign === '-' ? '−' : sign));
  }
  return signs;
}

function readOperand(context: Context, canContinue = isFactorStart): Operand {
  const signs = readSigns(context);
  const parts = [readFactors(context, canContinue)];
  while (context.reader.acceptPunctuation('∠')) {
    parts.push([createOperator('∠')], readSigns(context), readFactors(context));
  }
  return { signs, nodes: parts.flat() };
}

/** A divisor may contain spaces only if a space also sets it off from the slash. */
function readDivisor(context: Context): Operand {
  const { reader } = context;
  if (reader.peekLexeme()?.hasSpaceBefore) {
    return readOperand(context);
  }
  const slashIndex = reader.index - 1;
  const divisor = readOperand(context, (next) => isFactorStart(next) && !next?.hasSpaceBefore);
  checkDivisorEnd(reader, slashIndex);
  return divisor;
}

/** A number may start a run of factors, or follow j or π as in j2πf. */
function canPrecedeDigit(node: EditorNode | undefined): boolean {
  return !node || isPlainSymbol(node, 'jπ');
}

/** Adds or removes the brackets around `factor`, so that it has them only where it needs them. */
function adjustBrackets(factor: Row, previousNode: EditorNode | undefined): Row {
  // The row of a call such as pow(3,2) starts with a digit, which must not join the one before.
  if (factor[0].type === 'digit' && !canPrecedeDigit(previousNode)) {
    return wrapInBrackets(factor);
  }
  const followsNumeral = previousNode?.type === 'digit' || previousNode?.type === 'fraction';
  return followsNumeral ? factor : unwrapFraction(factor);
}

/** Reads juxtaposed factors for as long as `canContinue` accepts the next lexeme. */
function readFactors(context: Context, canContinue = isFactorStart): Row {
  const { reader } = context;
  const factors: Row[] = [];
  while (canContinue(reader.peekLexeme())) {
    const previousNode = factors.at(-1)?.at(-1);
    if (!canPrecedeDigit(previousNode)) {
      checkJuxtaposedNumber(reader);
    }
    const factor = reader.readNested(() => readFactor(context));
    factors.push(adjustBrackets(factor, previousNode));
  }
  if (factors.length === 0) {
    checkMissingOperand(reader);
  }
  return factors.flat();
}

function appendPostfix(base: Row, postfix: EditorNode): Row {
  const needsBrackets = ['power', 'integral', 'derivative'].includes(base[base.length - 1].type);
  return [...(needsBrackets ? wrapInBrackets(base) : base), postfix];
}

function readFactor(context: Context): Row {
  const { reader } = context;
  const startIndex = reader.index;
  let factor = readPrimary(context);
  let operator;
  while ((operator = reader.acceptPunctuation('^', '!', '°'))) {
    if (operator === '^') {
      const exponent = readSignedFactor(context);
      checkExponentEnd(reader, startIndex, factor);
      factor = appendPostfix(factor, createPower(exponent));
    } else {
      factor = appendPostfix(factor, { type: 'postfix', value: operator });
    }
  }
  return factor;
}

/** Reads an exponent or radicand. It includes its own powers, so ^ is right-associative. */
function readSignedFactor(context: Context): Row {
  const signs = readSigns(context);
  return stripBrackets([...signs, ...context.reader.readNested(() => readFactor(context))]);
}

function readPrimary(context: Context): Row {
  const { reader } = context;
  const lexeme = reader.peekLexeme();
  if (lexeme && lexeme.kind !== 'punctuation') {
    reader.skipLexeme();
    return lexeme.kind === 'function' ? readCall(context, lexeme) : lexeme.nodes;
  }
  if (reader.acceptPunctuation('(')) {
    const content = readExpression(context);
    reader.skipLexeme();
    return wrapInBrackets(content);
  }
  const radical = reader.acceptPunctuation('√', '∛', '∜');
  if (!radical) {
    checkMissingOperand(reader);
    return [];
  }
  const radicalIndex = reader.index - 1;
  const radicand = readSignedFactor(context);
  checkRadicandEnd(reader, radicalIndex);
  return radical === '√'
    ? [createStructure('sqrt', radicand)]
    : [createStructure('root', createDigits(ROOT_DEGREES[radical]), radicand)];
}

function readArguments(context: Context, functionIndex: number): Row[] {
  const { reader } = context;
  if (!reader.acceptPunctuation('(')) {
    const argument = isValue(reader.peekLexeme()) ? readFactors(context, isValue) : [];
    checkBareArgumentEnd(reader, functionIndex, argument);
    return [argument];
  }
  const args: Row[] = [];
  do {
    args.push(stripBrackets(readSum(context)));
  } while (reader.acceptPunctuation(',', ')') === ',');
  return args;
}

/** An exponent on the name selects the inverse in sin⁻¹ x, and raises the result in sin² x. */
function readCall(context: Context, lexeme: FunctionLexeme): Row {
  const { reader, resolveBareLog } = context;
  const functionIndex = reader.index - 1;
  const exponent = reader.acceptPunctuation('^')
    ? stripBrackets([...readSigns(context), ...reader.readNested(() => readPrimary(context))])
    : null;
  const args = [...readArguments(context, functionIndex), ...(lexeme.base ? [lexeme.base] : [])];
  checkArgumentCount(lexeme, args.length);
  if (isEqual(exponent, INVERSE_EXPONENT)) {
    return getInverseCall(lexeme.text).buildRow(args, resolveBareLog);
  }
  const row = lexeme.call.buildRow(args, resolveBareLog);
  return exponent ? appendPostfix(row, createPower(exponent)) : row;
}

/** Reads up to a closing bracket or the end of the text. */
function readExpression(context: Context): Row {
  const row = readSum(context);
  if (context.reader.acceptPunctuation(',')) {
    throw new TextError('The text has a list with “,”. Paste one value at a time.');
  }
  return row;
}

/**
 * Arranges `lexemes`, whose brackets are balanced, as an editor row. It follows the precedence of
 * `parseRow` only to find where each slot of a fraction, power or root ends.
 */
export function buildRow(lexemes: readonly Lexeme[], resolveBareLog: () => BareLog): Row {
  return readExpression({ reader: new LexemeReader(lexemes), resolveBareLog });
}
