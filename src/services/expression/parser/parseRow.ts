import without from 'lodash/without';

import { joinOperands, type ParsedNode } from './parsedTree';
import { ParseFailure } from './parseFailure';
import { parseNumber } from './parseNumber';
import { parseOperators, type RowItem } from './parseOperators';
import { findConstant } from '../../constants/catalogue';
import { createRecord } from '../../editor/createRecord';
import { FORMULA_ARGUMENT_LENGTH, isFormulaCall } from '../../editor/formulaCalls';
import { findBoundSymbolId } from '../../editor/freeSymbols';
import type { FunctionName } from '../../editor/functionNames';
import {
  type EditorNode,
  type Formulas,
  type NodePath,
  type Row,
  SLOT_NAMES,
  type SlotName,
  type Structure,
  type SymbolToken,
} from '../../editor/nodes';
import { getSymbolId } from '../../editor/symbols';
import { TEMPLATES } from '../../editor/templates';
import { createExactValue } from '../../math/decimal/decimalValue';
import { FUNCTION_TABLE } from '../functionTable';
import { createDecimalNode, createNumberNode } from '../syntaxTree';

/** A node that is no digit, operator or bracket. */
type StandaloneNode = Exclude<
  EditorNode,
  { type: 'digit' | 'operator' | 'postfix' | 'function' | 'openBracket' | 'closeBracket' }
>;

interface BracketGroup {
  /** The index of the group's first item. */
  readonly itemIndex: number;
  readonly nodeIndex: number;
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

function parseSymbol(symbol: SymbolToken, path: NodePath): ParsedNode {
  if (symbol.subscript === '') {
    throw new ParseFailure('incomplete', `Enter the subscript of ${symbol.name}`, path);
  }
  return { type: 'symbol', symbolId: getSymbolId(symbol), path };
}

function parseConstant(id: string, path: NodePath): ParsedNode {
  const constant = findConstant(id);
  if (!constant) throw new ParseFailure('error', `Unknown constant “${id}”`, path);
  return createDecimalNode(createExactValue(constant.value));
}

/** Returns the tree of a structure, or of the exponent alone for a power. */
function parseStructure(structure: Structure, path: NodePath, formulas: Formulas): ParsedNode {
  const { type, slots } = structure;
  const slotNames: readonly SlotName[] = SLOT_NAMES[type];

  function parseSlot(name: SlotName): ParsedNode {
    const slotIndex = slotNames.indexOf(name);
    if (slots[slotIndex].length === 0) {
      throw new ParseFailure('incomplete', `Enter ${SLOT_DESCRIPTIONS[name]}`, [
        ...path,
        slotIndex,
        0,
      ]);
    }
    return parseNodes(slots[slotIndex], [...path, slotIndex], formulas);
  }

  function parseVariable(): string {
    const symbolId = findBoundSymbolId(structure);
    if (symbolId) return symbolId;
    const slotIndex = slotNames.indexOf('variable');
    const variablePath = [...path, slotIndex, 0];
    throw slots[slotIndex].length === 0
      ? new ParseFailure('incomplete', `Enter ${SLOT_DESCRIPTIONS.variable}`, variablePath)
      : new ParseFailure('error', 'The variable must be a single letter', variablePath);
  }

  switch (type) {
    case 'fraction':
      return joinOperands('divide', parseSlot('numerator'), parseSlot('denominator'));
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
    default: {
      const symbolId = parseVariable();
      // In cursor order, so that the first unfinished slot is the one reported.
      const trees = createRecord(without(slotNames, 'variable'), parseSlot);
      const operands = TEMPLATES[type].operandNames.map((name) => trees[name]);
      return { type: 'template', name: type, symbolId, body: trees.body, operands, path };
    }
  }
}

function parseStandaloneNode(node: StandaloneNode, path: NodePath, formulas: Formulas): ParsedNode {
  switch (node.type) {
    case 'symbol':
      return parseSymbol(node, path);
    case 'constant':
      return parseConstant(node.id, path);
    case 'recalled':
      return createDecimalNode(node.value);
    case 'infinity':
      return createNumberNode(Infinity);
    case 'exponentMarker':
      throw new ParseFailure('error', 'E goes once in a number, straight after its digits', path);
    case 'prefix':
      throw new ParseFailure('error', `The prefix ${node.value} must follow a number`, path);
    default:
      return parseStructure(node, path, formulas);
  }
}

/** Replaces the items of `group`, which run to the end of `items`, with one operand. */
function reduceGroup(items: RowItem[], group: BracketGroup, rowPath: NodePath): void {
  const { itemIndex, nodeIndex, functionName } = group;
  const path = [...rowPath, nodeIndex];
  const definition = functionName && FUNCTION_TABLE[functionName];
  if (definition?.arity === 2) {
    throw new ParseFailure('error', `${definition.label} needs two values`, path);
  }
  if (itemIndex === items.length) {
    const location = definition ? `for ${definition.label}` : 'inside the brackets';
    throw new ParseFailure('incomplete', `Enter a value ${location}`, path);
  }
  const content = parseOperators(items.splice(itemIndex), rowPath);
  const tree: ParsedNode = functionName
    ? { type: 'call', name: functionName, args: [content], path }
    : content;
  items.push({ kind: 'operand', tree, nodeIndex });
}

/**
 * Parses a row that is not empty. Brackets use an explicit stack, so only structures add to the
 * call depth. An unmatched bracket is closed at the edge of the row.
 */
function parseNodes(row: Row, rowPath: NodePath, formulas: Formulas): ParsedNode {
  const items: RowItem[] = [];
  const openGroups: BracketGroup[] = [];
  for (let nodeIndex = 0; nodeIndex < row.length; nodeIndex++) {
    const node = row[nodeIndex];
    switch (node.type) {
      case 'digit': {
        const { value: tree, endIndex } = parseNumber(row, nodeIndex, rowPath);
        items.push({ kind: 'operand', tree, nodeIndex });
        nodeIndex = endIndex - 1;
        break;
      }
      case 'operator':
      case 'postfix':
        items.push({ kind: node.value, nodeIndex });
        break;
      case 'openBracket':
        openGroups.push({ itemIndex: items.length, nodeIndex });
        break;
      case 'function':
        openGroups.push({ itemIndex: items.length, nodeIndex, functionName: node.name });
        break;
      case 'closeBracket':
        reduceGroup(items, openGroups.pop() ?? { itemIndex: 0, nodeIndex }, rowPath);
        break;
      default: {
        const tree = parseStandaloneNode(node, [...rowPath, nodeIndex], formulas);
        items.push({ kind: node.type === 'power' ? 'exponent' : 'operand', tree, nodeIndex });
        if (isFormulaCall(row, nodeIndex, formulas)) nodeIndex += FORMULA_ARGUMENT_LENGTH;
      }
    }
  }
  for (let group = openGroups.pop(); group; group = openGroups.pop()) {
    reduceGroup(items, group, rowPath);
  }
  return parseOperators(items, rowPath);
}

/** Parses a row that is not empty. Throws a ParseFailure at its first unfinished or invalid node. */
export function parseRow(row: Row, formulas: Formulas): ParsedNode {
  return parseNodes(row, [], formulas);
}
