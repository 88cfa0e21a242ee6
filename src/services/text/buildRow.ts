import isEqual from 'lodash/isEqual';

import { buildProduct, type Operand, type ProductItem } from './buildProduct';
import { getInverseCall, type BareLog } from './callTable';
import { isValue, type FunctionLexeme, type Lexeme } from './lexeme';
import { LexemeReader } from './lexemeReader';
import {
  createDigits,
  createStructure,
  isPlainSymbol,
  stripBrackets,
  unwrapFraction,
} from './rowBuilders';
import {
  checkArgumentCount,
  checkBareArgumentEnd,
  checkExponentEnd,
  checkJuxtaposedNumber,
  checkMissingOperand,
  checkRadicandEnd,
} from './syntaxChecks';
import { TextError } from './textError';
import { wrapInBrackets } from '../editor/brackets';
import type { EditorNode, Row } from '../editor/nodes';
import { createOperator } from '../editor/tokens';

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

function readProduct(context: Context): Row {
  const items: ProductItem[] = [{ operator: '*', ...readOperand(context) }];
  let operator;
  while ((operator = context.reader.acceptPunctuation('*', '×', '/', '÷'))) {
    items.push({ operator, ...readOperand(context) });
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

function readOperand(context: Context): Operand {
  const signs = readSigns(context);
  const parts = [readFactors(context)];
  while (context.reader.acceptPunctuation('∠')) {
    parts.push([createOperator('∠')], readSigns(context), unwrapFraction(readFactors(context)));
  }
  return { signs, nodes: parts.flat() };
}

function isFactorStart(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && (lexeme.kind !== 'punctuation' || '(√∛∜'.includes(lexeme.text));
}

/** Reads juxtaposed factors for as long as `canContinue` accepts the next lexeme. */
function readFactors(context: Context, canContinue = isFactorStart): Row {
  const { reader } = context;
  const factors: Row[] = [];
  while (canContinue(reader.peekLexeme())) {
    const previousNode = factors.at(-1)?.at(-1);
    const acceptsDigit = !previousNode || isPlainSymbol(previousNode, 'jπ');
    if (!acceptsDigit) {
      checkJuxtaposedNumber(reader);
    }
    const factor = reader.readNested(() => readFactor(context));
    // The row of a call such as pow(3,2) starts with a digit, which must not join the one before.
    factors.push(!acceptsDigit && factor[0].type === 'digit' ? wrapInBrackets(factor) : factor);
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
      factor = appendPostfix(factor, createStructure('power', exponent));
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
  return exponent ? appendPostfix(row, createStructure('power', exponent)) : row;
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
