import { LexemeReader } from './lexemeReader';
import {
  checkMissingOperand,
  type Context,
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
  createDigits,
  createStructure,
  stripBrackets,
} from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

const ROOT_DEGREES = { '∛': '3', '∜': '4' } as const;
const SUM_OPERATORS = { '+': '+', '-': '−', '∥': '∥', '//': '∥' } as const;

function readSum(context: Context): Row {
  const parts = [readProduct(context)];
  let operator;
  while ((operator = context.reader.acceptPunctuation('+', '-', '∥', '//'))) {
    parts.push([createOperator(SUM_OPERATORS[operator])], readProduct(context));
  }
  return parts.flat();
}

function readProduct(context: Context, firstOperand = readOperand(context)): Row {
  const { reader } = context;
  const items: ProductItem[] = [{ operator: '*', ...firstOperand }];
  let operator: ProductItem['operator'] | undefined;
  // A factor with no operator before it follows a divisor, and multiplies the quotient.
  while (
    (operator = isFactorStart(reader.peekLexeme())
      ? '*'
      : reader.acceptPunctuation('*', '×', '/', '÷'))
  ) {
    items.push({ operator, ...(operator === '/' ? readDivisor(context) : readOperand(context)) });
  }
  if (!isFloorDivision(context)) return buildProduct(items);
  reader.skipLexeme();
  const quotient = buildProduct([...items, { operator: '/', ...readOperand(context) }]);
  const nodes = buildFunction('floor', quotient);
  return reader.readNested(() => readProduct(context, { signs: [], nodes }));
}

function readSigns({ reader }: Context): Row {
  const signs: EditorNode[] = [];
  let sign;
  while ((sign = reader.acceptPunctuation('+', '-')))
    signs.push(createOperator(SUM_OPERATORS[sign]));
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

/** A divisor may contain spaces if a space also sets it off from the slash. */
function readDivisor(context: Context): Operand {
  const slashIndex = context.reader.index - 1;
  return context.reader.peekLexeme()?.hasSpaceBefore
    ? readOperand(context)
    : readOperand(context, () => continuesDivisor(context, slashIndex));
}

/** Reads juxtaposed factors for as long as `canContinue` accepts the next lexeme. */
function readFactors(context: Context, canContinue = isFactorStart): Row {
  const { reader } = context;
  const factors: Row[] = [];
  while (canContinue(reader.peekLexeme())) {
    const factor = reader.readNested(() => readFactor(context));
    factors.push(adjustBrackets(factor, factors.at(-1)?.at(-1)));
  }
  if (factors.length === 0) checkMissingOperand(context);
  return factors.flat();
}

function readFactor(context: Context): Row {
  const { reader } = context;
  const startIndex = reader.index;
  let factor = readPrimary(context);
  let operator: '^' | '!' | '°' | '†' | undefined;
  while (
    (operator = startsLostExponent(context) ? '^' : reader.acceptPunctuation('^', '!', '°', '†'))
  ) {
    if (operator === '^') {
      const read = takesLeftPowerFirst(context) ? readPrimary : readFactor;
      const base = factor;
      const exponent = readScript(context, read, () =>
        continuesExponent(context, startIndex, base),
      );
      factor = appendPostfix(factor, createPower(exponent));
    } else if (operator === '†') {
      factor = buildFunction('conj', stripBrackets(factor));
    } else {
      factor = appendPostfix(factor, { type: 'postfix', value: operator });
    }
  }
  return factor;
}

/** Reads an exponent or a radicand: signs, what `read` reads, and the rest of its run if it continues. */
function readScript(
  context: Context,
  read: (context: Context) => Row,
  isContinued = (): boolean => false,
): Row {
  const nodes = [...readSigns(context), ...context.reader.readNested(() => read(context))];
  if (!isContinued()) return stripBrackets(nodes);
  return [...nodes, ...adjustBrackets(readFactors(context, isAttachedValue), nodes.at(-1))];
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
  const radicalIndex = reader.index;
  const radical = reader.acceptPunctuation('√', '∛', '∜');
  if (!radical) {
    checkMissingOperand(context);
    return [];
  }
  const radicand = readScript(context, readFactor, () => continuesRadicand(context, radicalIndex));
  return radical === '√'
    ? [createStructure('sqrt', radicand)]
    : [createStructure('root', createDigits(ROOT_DEGREES[radical]), radicand)];
}

function readArguments(context: Context, functionIndex: number): Row[] {
  const { reader } = context;
  if (isValue(reader.peekLexeme())) {
    const nodes = readFactors(context, isValue);
    const isContinued = continuesArgument(context, functionIndex);
    return [isContinued ? readProduct(context, { signs: [], nodes }) : nodes];
  }
  if (!reader.acceptPunctuation('(')) {
    throw new TextError(
      `Put brackets around the argument in ${reader.quoteFrom(functionIndex, 2)}.`,
    );
  }
  const args: Row[] = [];
  do {
    args.push(stripBrackets(readSum(context)));
  } while (reader.acceptPunctuation(',', ')') === ',');
  return args;
}

function readCall(context: Context, lexeme: FunctionLexeme): Row {
  const functionIndex = context.reader.index - 1;
  const exponent = context.reader.acceptPunctuation('^') ? readScript(context, readPrimary) : null;
  const args = [...readArguments(context, functionIndex), ...(lexeme.base ? [lexeme.base] : [])];
  return buildCall(lexeme.text, lexeme.call, args, exponent, context.choose);
}

/** Reads up to a closing bracket or the end of the text. */
function readExpression(context: Context): Row {
  const row = readSum(context);
  if (context.reader.acceptPunctuation(',')) {
    throw new TextError('The text has a list with “,”. Paste one value at a time.');
  }
  checkMissingOperand(context);
  return row;
}

/**
 * Arranges `lexemes`, whose brackets are balanced, as an editor row. It follows the precedence of
 * `parseRow` only to find where each slot of a fraction, power or root ends.
 */
export function buildRow(lexemes: readonly Lexeme[], { choose, dialect }: TextScope): Row {
  return readExpression({ reader: new LexemeReader(lexemes), choose, dialect });
}
