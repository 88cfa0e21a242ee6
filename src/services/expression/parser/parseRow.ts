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

function parseItem(node: StandaloneNode, path: NodePath, formulas: Formulas): RowItem {
  switch (node.type) {
    case 'operator':
    case 'postfix':
      return { kind: node.value, path };
    case 'symbol':
      return { kind: 'operand', tree: parseSymbol(node, path), path };
    case 'constant':
      return { kind: 'operand', tree: parseConstant(node.id, path), path };
    case 'recalled':
      return { kind: 'operand', tree: createDecimalNode(node.value), path };
    case 'infinity':
      return { kind: 'operand', tree: createNumberNode(Infinity), path };
    case 'exponentMarker':
      throw new ParseFailure('error', 'E goes once in a number, straight after its digits', path);
    case 'prefix':
      throw new ParseFailure('error', `The prefix ${node.value} must follow a number`, path);
    default: {
      const kind = node.type === 'power' ? 'exponent' : 'operand';
      return { kind, tree: parseStructure(node, path, formulas), path };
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
  const tree: ParsedNode = functionName
    ? { type: 'call', name: functionName, args: [content], path }
    : content;
  items.push({ kind: 'operand', tree, path });
}

/**
 * Parses a row that is not empty. Brackets use an explicit stack, so only structures add to the
 * call depth. An unmatched bracket is closed at the edge of the row.
 */
function parseNodes(row: Row, rowPath: NodePath, formulas: Formulas): ParsedNode {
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
      items.push(parseItem(node, path, formulas));
      if (isFormulaCall(row, index, formulas)) index += FORMULA_ARGUMENT_LENGTH;
    }
  }
  for (let group = openGroups.pop(); group; group = openGroups.pop()) reduceGroup(items, group);
  return parseOperators(items);
}

/** Parses a row that is not empty. Throws a ParseFailure at its first unfinished or invalid node. */
export function parseRow(row: Row, formulas: Formulas): ParsedNode {
  return parseNodes(row, [], formulas);
}
