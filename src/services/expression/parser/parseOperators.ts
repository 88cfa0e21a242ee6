/**
 * Operator precedence within one pair of brackets, loosest first:
 *
 *   sum        = parallel (("+" | "−") parallel)*
 *   parallel   = product ("∥" product)*
 *   product    = signed (("×" | "÷") signed)*
 *   signed     = ("+" | "−")* juxtaposed
 *   juxtaposed = factor (factor | "∠" angle suffix*)*
 *   angle      = ("+" | "−")* factor+ "°"?
 *   factor     = operand suffix*
 *   suffix     = exponent | "!" | "°"
 */
import { ParseFailure } from './parseFailure';
import type { NodePath, Operator, PostfixOperator } from '../../editor/nodes';
import type { BinaryOperator } from '../syntaxTree';
import { joinOperands, type ParsedNode } from './parsedTree';

/** An element of a row whose numbers, structures and bracket groups are already parsed. */
export type RowItem =
  | { readonly kind: 'operand' | 'exponent'; readonly tree: ParsedNode; readonly nodeIndex: number }
  | { readonly kind: Operator | PostfixOperator; readonly nodeIndex: number };

interface ItemStream {
  readonly items: readonly RowItem[];
  readonly rowPath: NodePath;
  index: number;
}

const INFIX_OPERATORS: Partial<
  Record<RowItem['kind'], { operator: BinaryOperator; precedence: number }>
> = {
  '+': { operator: 'add', precedence: 1 },
  '−': { operator: 'subtract', precedence: 1 },
  '∥': { operator: 'parallel', precedence: 2 },
  '×': { operator: 'multiply', precedence: 3 },
  '÷': { operator: 'divide', precedence: 3 },
};

function peekItem(stream: ItemStream): RowItem | undefined {
  return stream.items[stream.index];
}

function getItemPath({ rowPath }: ItemStream, { nodeIndex }: RowItem): NodePath {
  return [...rowPath, nodeIndex];
}

function createMissingOperandFailure(stream: ItemStream): ParseFailure {
  const item = peekItem(stream);
  const previous = stream.items[stream.index - 1];
  // The ∠ key inserts the ° ahead of the cursor, so input before a ° is still being typed.
  if (!item || (item.kind === '°' && previous)) {
    const noun = previous.kind === '∠' ? 'an angle' : 'a value';
    const message = `Enter ${noun} after ${previous.kind}`;
    return new ParseFailure('incomplete', message, getItemPath(stream, previous));
  }
  const path = getItemPath(stream, item);
  if (item.kind === 'exponent') {
    return new ParseFailure('incomplete', 'Enter a base before the exponent', path);
  }
  const status = item.kind === '°' ? 'incomplete' : 'error';
  return new ParseFailure(status, `Enter a value before ${item.kind}`, path);
}

function parseSuffixes(stream: ItemStream, operand: ParsedNode, terminator?: '°'): ParsedNode {
  for (let tree = operand; ; stream.index++) {
    const item = peekItem(stream);
    if (item?.kind === 'exponent') {
      const isAfterExponent = stream.items[stream.index - 1].kind === 'exponent';
      if (isAfterExponent) throw createMissingOperandFailure(stream);
      tree = joinOperands('power', tree, item.tree);
    } else if (item?.kind === '!') {
      tree = { type: 'call', name: 'factorial', args: [tree], path: getItemPath(stream, item) };
    } else if (item?.kind === '°' && terminator !== '°') {
      tree = { type: 'degrees', operand: tree };
    } else {
      return tree;
    }
  }
}

function parseFactor(stream: ItemStream, terminator?: '°'): ParsedNode {
  const item = peekItem(stream);
  if (item?.kind !== 'operand') throw createMissingOperandFailure(stream);
  stream.index++;
  return parseSuffixes(stream, item.tree, terminator);
}

function parseSigned(
  stream: ItemStream,
  parseOperand: (stream: ItemStream) => ParsedNode,
): ParsedNode {
  let isNegative = false;
  for (
    let item = peekItem(stream);
    item?.kind === '−' || item?.kind === '+';
    item = peekItem(stream)
  ) {
    if (item.kind === '−') isNegative = !isNegative;
    stream.index++;
  }
  const operand = parseOperand(stream);
  return isNegative ? { type: 'negate', operand } : operand;
}

/** A ° ends the angle, so 2∠30°(1 + j) multiplies the phasor and not its angle. */
function parseAngle(stream: ItemStream): ParsedNode {
  let angle = parseFactor(stream, '°');
  while (peekItem(stream)?.kind === 'operand') {
    angle = joinOperands('multiply', angle, parseFactor(stream, '°'));
  }
  if (peekItem(stream)?.kind !== '°') return angle;
  stream.index++;
  return { type: 'degrees', operand: angle };
}

function parseJuxtaposed(stream: ItemStream): ParsedNode {
  let tree = parseFactor(stream);
  for (;;) {
    const item = peekItem(stream);
    if (item?.kind === 'operand') {
      tree = joinOperands('multiply', tree, parseFactor(stream));
    } else if (item?.kind === '∠') {
      stream.index++;
      const angle = parseSigned(stream, parseAngle);
      const path = getItemPath(stream, item);
      tree = parseSuffixes(stream, { type: 'phasor', magnitude: tree, angle, path });
    } else {
      return tree;
    }
  }
}

function parseInfix(stream: ItemStream, minPrecedence: number): ParsedNode {
  let tree = parseSigned(stream, parseJuxtaposed);
  for (let item = peekItem(stream); item; item = peekItem(stream)) {
    const infix = INFIX_OPERATORS[item.kind];
    if (!infix || infix.precedence < minPrecedence) break;
    stream.index++;
    tree = joinOperands(infix.operator, tree, parseInfix(stream, infix.precedence + 1));
  }
  return tree;
}

/** Combines `items`, which must not be empty, into one tree. Throws a ParseFailure. */
export function parseOperators(items: readonly RowItem[], rowPath: NodePath): ParsedNode {
  return parseInfix({ items, rowPath, index: 0 }, 1);
}
