import {
  CONSTANT_NODES,
  DEGREE_NODE,
  EULER_NUMBER_NODE,
  IMAGINARY_UNIT_NODE,
} from './constantNodes';
import { type Definition, type FormulaDefinition, getFormulas } from './definitions';
import { formatSymbolId } from '../../editor/formatSymbol';
import { ANGLE_FUNCTIONS, CIRCULAR_FUNCTIONS } from '../../editor/functionNames';
import type { NodePath } from '../../editor/nodes';
import { isPlotVariable, type PlotVariable } from '../../editor/symbols';
import { type DecimalValue, isRealDouble } from '../../math/decimal/decimalValue';
import type { AngleUnit, PlotMode } from '../evaluation';
import type { ParsedNode, PhasorNode, SymbolNode } from '../parser/parsedTree';
import { ParseFailure } from '../parser/parseFailure';
import { parseRow } from '../parser/parseRow';
import {
  type BinaryNode,
  type CallNode,
  createBinaryNode,
  createDecimalNode,
  type SyntaxNode,
  type TemplateNode,
} from '../syntaxTree';

/** The input of one resolution, and what it has found so far. */
export interface ResolveState {
  readonly variables: readonly Definition[];
  readonly angleUnit: AngleUnit;
  readonly parameters: Record<string, DecimalValue>;
  mode: PlotMode | null;
  dependsOnAngleUnit: boolean;
  nodeCount: number;
  depth: number;
}

/** Where a node stands. */
interface Scope {
  readonly state: ResolveState;
  /** The variables of the enclosing templates. */
  readonly boundIds: readonly string[];
  /** The formulas that are being substituted, outermost first. */
  readonly formulaIds: readonly string[];
  /** The letter of the outermost formula, which is highlighted for any error inside it. */
  readonly formulaPath: NodePath | null;
  /** Inside an exponent one degree is π/180 in either angle unit, so e^(j30°) has one value. */
  readonly isInExponent: boolean;
}

/** Nodes, with formulas written out. Each formula that uses another twice doubles the count. */
const MAX_RESOLVED_NODE_COUNT = 10_000;

/** Levels, with formulas written out: above those of any one row, and within the call stack. */
const MAX_RESOLVED_DEPTH = 1100;

const TOO_LARGE_MESSAGE = 'With its formulas written out, this expression is too long';

function resolvePlotVariable(name: PlotVariable, path: NodePath, state: ResolveState): SyntaxNode {
  const mode = name === 't' ? 'time' : 'frequency';
  if (state.mode && state.mode !== mode) {
    throw new ParseFailure('error', 'Mix of time and frequency variables', path);
  }
  state.mode = mode;
  return { type: 'variable', name };
}

function parseFormula(
  { symbolId, row }: FormulaDefinition,
  path: NodePath,
  state: ResolveState,
): ParsedNode {
  if (row.length === 0) {
    throw new ParseFailure('error', `Enter a formula for ${formatSymbolId(symbolId)}`, path);
  }
  try {
    return parseRow(row, getFormulas(state.variables));
  } catch (failure) {
    if (!(failure instanceof ParseFailure)) throw failure;
    throw new ParseFailure('error', `In ${formatSymbolId(symbolId)}: ${failure.message}`, path);
  }
}

function resolveFormula(formula: FormulaDefinition, path: NodePath, scope: Scope): SyntaxNode {
  const cycleIndex = scope.formulaIds.indexOf(formula.symbolId);
  if (cycleIndex >= 0) {
    const [name, nextName] = scope.formulaIds.slice(cycleIndex).map(formatSymbolId);
    const route = nextName ? ` through ${nextName}` : '';
    throw new ParseFailure('error', `${name} depends on itself${route}`, path);
  }
  return resolveNode(parseFormula(formula, path, scope.state), {
    ...scope,
    formulaIds: [...scope.formulaIds, formula.symbolId],
    formulaPath: path,
  });
}

function resolveSymbol(node: SymbolNode, scope: Scope): SyntaxNode {
  const { symbolId } = node;
  const { state } = scope;
  const path = scope.formulaPath ?? node.path;
  if (scope.boundIds.includes(symbolId)) return { type: 'boundVariable', symbolId };
  if (isPlotVariable(symbolId)) return resolvePlotVariable(symbolId, path, state);
  const constantNode = CONSTANT_NODES.get(symbolId);
  if (constantNode) return constantNode;

  const definition = state.variables.find((variable) => variable.symbolId === symbolId);
  if (!definition)
    throw new ParseFailure('error', `${formatSymbolId(symbolId)} has no value`, path);
  if (definition.kind === 'formula') return resolveFormula(definition, path, scope);
  if (!isRealDouble(definition.value)) return createDecimalNode(definition.value);
  state.parameters[symbolId] = definition.value;
  return { type: 'parameter', symbolId };
}

function convertFromDegrees(angle: SyntaxNode): SyntaxNode {
  return createBinaryNode('multiply', DEGREE_NODE, angle);
}

/** Returns `operand`° in the current angle unit. */
function resolveDegrees(operand: ParsedNode, scope: Scope): SyntaxNode {
  const { state, isInExponent } = scope;
  const degrees = resolveNode(operand, scope);
  state.dependsOnAngleUnit ||= !isInExponent;
  return state.angleUnit === 'deg' && !isInExponent ? degrees : convertFromDegrees(degrees);
}

/** Returns the angle of a phasor or a circular function in radians. */
function resolveAngle(node: ParsedNode, outerScope: Scope): SyntaxNode {
  const scope = { ...outerScope, isInExponent: false };
  if (node.type === 'negate') return { type: 'negate', operand: resolveAngle(node.operand, scope) };
  if (node.type === 'degrees') return convertFromDegrees(resolveNode(node.operand, scope));
  scope.state.dependsOnAngleUnit = true;
  const angle = resolveNode(node, scope);
  return scope.state.angleUnit === 'deg' ? convertFromDegrees(angle) : angle;
}

/** r∠θ = r·exp(jθ). */
function resolvePhasor(node: PhasorNode, scope: Scope): SyntaxNode {
  const magnitude = resolveNode(node.magnitude, scope);
  const exponent = createBinaryNode(
    'multiply',
    IMAGINARY_UNIT_NODE,
    resolveAngle(node.angle, scope),
  );
  const path = scope.formulaPath ?? node.path;
  return createBinaryNode('multiply', magnitude, {
    type: 'call',
    name: 'exp',
    args: [exponent],
    path,
  });
}

function resolvePower({ left, right }: BinaryNode<ParsedNode>, scope: Scope): SyntaxNode {
  const base = resolveNode(left, scope);
  const exponent = resolveNode(right, { ...scope, isInExponent: true });
  return left.type === 'symbol' && base === EULER_NUMBER_NODE
    ? { type: 'call', name: 'exp', args: [exponent], path: scope.formulaPath ?? left.path }
    : createBinaryNode('power', base, exponent);
}

function resolveCall(node: CallNode<ParsedNode>, scope: Scope): SyntaxNode {
  const { name } = node;
  const args = CIRCULAR_FUNCTIONS.includes(name)
    ? [resolveAngle(node.args[0], scope)]
    : resolveNodes(node.args, scope);
  const call: SyntaxNode = { type: 'call', name, args, path: scope.formulaPath ?? node.path };
  if (!ANGLE_FUNCTIONS.includes(name)) return call;
  scope.state.dependsOnAngleUnit = true;
  return scope.state.angleUnit === 'deg' ? createBinaryNode('divide', call, DEGREE_NODE) : call;
}

function resolveTemplate(node: TemplateNode<ParsedNode>, scope: Scope): SyntaxNode {
  return {
    ...node,
    operands: resolveNodes(node.operands, scope),
    body: resolveNode(node.body, { ...scope, boundIds: [...scope.boundIds, node.symbolId] }),
    path: scope.formulaPath ?? node.path,
  };
}

/** Array.map would add a native frame, and Hermes allows fewer of those than a tree has levels. */
function resolveNodes(nodes: readonly ParsedNode[], scope: Scope): SyntaxNode[] {
  const trees: SyntaxNode[] = [];
  for (const node of nodes) trees.push(resolveNode(node, scope));
  return trees;
}

function resolveByType(node: ParsedNode, scope: Scope): SyntaxNode {
  switch (node.type) {
    case 'number':
      return node;
    case 'symbol':
      return resolveSymbol(node, scope);
    case 'negate':
      return { type: 'negate', operand: resolveNode(node.operand, scope) };
    case 'degrees':
      return resolveDegrees(node.operand, scope);
    case 'phasor':
      return resolvePhasor(node, scope);
    case 'binary':
      return node.operator === 'power'
        ? resolvePower(node, scope)
        : createBinaryNode(
            node.operator,
            resolveNode(node.left, scope),
            resolveNode(node.right, scope),
          );
    case 'call':
      return resolveCall(node, scope);
    case 'template':
      return resolveTemplate(node, scope);
  }
}

function resolveNode(node: ParsedNode, scope: Scope): SyntaxNode {
  const { state } = scope;
  state.nodeCount += 1;
  state.depth += 1;
  if (state.nodeCount > MAX_RESOLVED_NODE_COUNT || state.depth > MAX_RESOLVED_DEPTH) {
    throw new ParseFailure('error', TOO_LARGE_MESSAGE, scope.formulaPath ?? []);
  }
  const tree = resolveByType(node, scope);
  state.depth -= 1;
  return tree;
}

/** Fills `state` with what it finds. Throws a ParseFailure. */
export function resolveTree(tree: ParsedNode, state: ResolveState): SyntaxNode {
  return resolveNode(tree, {
    state,
    boundIds: [],
    formulaIds: [],
    formulaPath: null,
    isInExponent: false,
  });
}
