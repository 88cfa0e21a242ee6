import { ParseFailure } from './parseFailure';
import { parseNumber } from './parseNumber';
import { EULER_NUMBER_NODE, parseOperators, type RowItem } from './parseOperators';
import { findConstant } from '../../constants/catalogue';
import type { FunctionName } from '../../editor/functionNames';
import {
  type EditorNode,
  type NodePath,
  type Row,
  SLOT_NAMES,
  type SlotName,
  type Structure,
  type SymbolToken,
} from '../../editor/nodes';
import { getSymbolId, PLOT_VARIABLES } from '../../editor/symbols';
import type { ExpressionError } from '../evaluation';
import { findBoundSymbolId } from '../freeSymbols';
import { FUNCTION_TABLE } from '../functionTable';
import { createBinaryNode, createNumberNode, type SyntaxNode } from '../syntaxTree';

type ParseResult =
  | { readonly status: 'parsed'; readonly tree: SyntaxNode }
  | { readonly status: 'empty' }
  | { readonly status: 'incomplete' | 'error'; readonly error: ExpressionError };

/** The symbol ids that the enclosing integrals and derivatives bind. */
type BoundIds = readonly string[];

/** A node that is neither part of a number's digits nor a bracket. */
type StandaloneNode = Exclude<
  EditorNode,
  { type: 'digit' | 'function' | 'openBracket' | 'closeBracket' }
>;

interface BracketGroup {
  /** The index of the group's first item. */
  readonly itemIndex: number;
  readonly path: NodePath;
  readonly functionName?: FunctionName;
}

const SLOT_DESCRIPTIONS: Readonly<Record<SlotName, string>> = {
  numerator: 'the numerator',
  denominator: 'the denominator',
  exponent: 'the exponent',
  radicand: 'a value under the root',
  degree: 'the degree of the root',
  y: 'y in atan2(y, x)',
  x: 'x in atan2(y, x)',
  base: 'the base of the logarithm',
  argument: 'a value for the logarithm',
  lower: 'the lower limit',
  upper: 'the upper limit',
  body: 'the function',
  variable: 'the variable',
  point: 'the point of the derivative',
};

const RESERVED_SYMBOL_NODES = new Map<string, SyntaxNode>([
  ['j', createNumberNode(0, 1)],
  ['π', createNumberNode(Math.PI)],
  ['e', EULER_NUMBER_NODE],
  ...PLOT_VARIABLES.map((name) => [name, { type: 'variable', name }] as const),
]);

function parseSymbol(symbol: SymbolToken, path: NodePath, boundIds: BoundIds): SyntaxNode {
  if (symbol.subscript === '') {
    throw new ParseFailure('incomplete', `Enter the subscript of ${symbol.name}`, path);
  }
  const symbolId = getSymbolId(symbol);
  if (boundIds.includes(symbolId)) return { type: 'boundVariable', symbolId };
  return RESERVED_SYMBOL_NODES.get(symbolId) ?? { type: 'parameter', symbolId };
}

function parseConstant(id: string, path: NodePath): SyntaxNode {
  const constant = findConstant(id);
  if (!constant) throw new ParseFailure('error', `Unknown constant “${id}”`, path);
  return createNumberNode(constant.value);
}

/** Returns the tree of a structure, or of the exponent alone for a power. */
function parseStructure(structure: Structure, path: NodePath, boundIds: BoundIds): SyntaxNode {
  const { type, slots } = structure;
  const slotNames: readonly SlotName[] = SLOT_NAMES[type];

  function parseSlot(name: SlotName, slotBoundIds = boundIds): SyntaxNode {
    const slotIndex = slotNames.indexOf(name);
    if (slots[slotIndex].length === 0) {
      throw new ParseFailure('incomplete', `Enter ${SLOT_DESCRIPTIONS[name]}`, [
        ...path,
        slotIndex,
        0,
      ]);
    }
    return parseNodes(slots[slotIndex], [...path, slotIndex], slotBoundIds);
  }

  function parseBinding(): { symbolId: string; body: SyntaxNode } {
    const symbolId = findBoundSymbolId(structure);
    if (symbolId) return { symbolId, body: parseSlot('body', [...boundIds, symbolId]) };
    const slotIndex = slotNames.indexOf('variable');
    const variablePath = [...path, slotIndex, 0];
    throw slots[slotIndex].length === 0
      ? new ParseFailure('incomplete', `Enter ${SLOT_DESCRIPTIONS.variable}`, variablePath)
      : new ParseFailure('error', 'The variable must be a single letter', variablePath);
  }

  switch (type) {
    case 'fraction':
      return createBinaryNode('divide', parseSlot('numerator'), parseSlot('denominator'));
    case 'power':
      return parseSlot('exponent');
    case 'sqrt':
      return { type: 'call', name: type, args: [parseSlot('radicand')], path };
    case 'root':
      return { type: 'call', name: type, args: [parseSlot('radicand'), parseSlot('degree')], path };
    case 'atan2':
      return { type: 'call', name: type, args: [parseSlot('y'), parseSlot('x')], path };
    case 'logBase':
      return { type: 'call', name: type, args: [parseSlot('argument'), parseSlot('base')], path };
    case 'integral':
      return {
        type,
        lower: parseSlot('lower'),
        upper: parseSlot('upper'),
        ...parseBinding(),
        path,
      };
    case 'derivative':
      return { type, ...parseBinding(), point: parseSlot('point'), path };
  }
}

function parseItem(node: StandaloneNode, path: NodePath, boundIds: BoundIds): RowItem {
  switch (node.type) {
    case 'operator':
    case 'postfix':
      return { kind: node.value, path };
    case 'symbol':
      return { kind: 'operand', tree: parseSymbol(node, path, boundIds), path };
    case 'constant':
      return { kind: 'operand', tree: parseConstant(node.id, path), path };
    case 'recalled':
      return { kind: 'operand', tree: { type: 'number', value: node.value }, path };
    case 'exponentMarker':
      throw new ParseFailure('error', 'E goes once in a number, straight after its digits', path);
    case 'prefix':
      throw new ParseFailure('error', `The prefix ${node.value} must follow a number`, path);
    default: {
      const kind = node.type === 'power' ? 'exponent' : 'operand';
      return { kind, tree: parseStructure(node, path, boundIds), path };
    }
  }
}

/** Replaces the items of `group`, which run to the end of `items`, with one operand. */
function reduceGroup(items: RowItem[], { itemIndex, path, functionName }: BracketGroup): void {
  const definition = functionName && FUNCTION_TABLE[functionName];
  if (definition?.arity === 2) {
    throw new ParseFailure('error', `${definition.label} needs two values`, path);
  }
  if (itemIndex === items.length) {
    const location = definition ? `for ${definition.label}` : 'inside the brackets';
    throw new ParseFailure('incomplete', `Enter a value ${location}`, path);
  }
  const content = parseOperators(items.splice(itemIndex));
  const tree: SyntaxNode = functionName
    ? { type: 'call', name: functionName, args: [content], path }
    : content;
  items.push({ kind: 'operand', tree, path });
}

/**
 * Parses a row that is not empty. Brackets use an explicit stack, so only structures add to the
 * call depth. An unmatched bracket is closed at the edge of the row.
 */
function parseNodes(row: Row, rowPath: NodePath, boundIds: BoundIds): SyntaxNode {
  const items: RowItem[] = [];
  const openGroups: BracketGroup[] = [];
  for (let index = 0; index < row.length; index++) {
    const node = row[index];
    const path = [...rowPath, index];
    if (node.type === 'digit') {
      const { value: tree, endIndex } = parseNumber(row, index, rowPath);
      items.push({ kind: 'operand', tree, path });
      index = endIndex - 1;
    } else if (node.type === 'openBracket') {
      openGroups.push({ itemIndex: items.length, path });
    } else if (node.type === 'function') {
      openGroups.push({ itemIndex: items.length, path, functionName: node.name });
    } else if (node.type === 'closeBracket') {
      reduceGroup(items, openGroups.pop() ?? { itemIndex: 0, path });
    } else {
      items.push(parseItem(node, path, boundIds));
    }
  }
  for (let group = openGroups.pop(); group; group = openGroups.pop()) reduceGroup(items, group);
  return parseOperators(items);
}

/** Builds the syntax tree of an editor row, or reports the first unfinished or invalid node. */
export function parseRow(row: Row): ParseResult {
  if (row.length === 0) return { status: 'empty' };
  try {
    return { status: 'parsed', tree: parseNodes(row, [], []) };
  } catch (failure) {
    if (!(failure instanceof ParseFailure)) throw failure;
    return { status: failure.status, error: { message: failure.message, path: failure.path } };
  }
}
