import {
  type CompileContext,
  type CompiledNode,
  type EvaluationState,
  type Evaluator,
  recordFailure,
} from './compileContext';
import type { AngleUnit, EvaluationFailure } from './evaluation';
import { FUNCTION_TABLE, type FunctionName } from './functionTable';
import type { SyntaxNode } from './syntaxTree';
import { convertFromRadians } from '../math/angles';
import { hasImaginaryPart } from '../math/complex';

type CallNode = Extract<SyntaxNode, { type: 'call' }>;

function requireRealArgument(
  evaluateArgument: Evaluator,
  { name, path }: CallNode,
  state: EvaluationState,
): Evaluator {
  const message = `${FUNCTION_TABLE[name].label} is not defined for complex numbers`;
  const failure: EvaluationFailure = { reason: 'complexArgument', message, path };
  return () => {
    const z = evaluateArgument();
    return hasImaginaryPart(z) ? recordFailure(state, failure) : z;
  };
}

function bindArguments(
  name: FunctionName,
  [evaluateFirst, evaluateSecond]: readonly Evaluator[],
  angleUnit: AngleUnit,
): Evaluator {
  const { arity, compute } = FUNCTION_TABLE[name];
  return arity === 1
    ? () => compute(evaluateFirst(), angleUnit)
    : () => compute(evaluateFirst(), evaluateSecond());
}

export function compileCall(
  node: CallNode,
  args: readonly CompiledNode[],
  { options: { angleUnit }, state }: CompileContext,
): Evaluator {
  const { isRealOnly, angleRole } = FUNCTION_TABLE[node.name];
  const evaluators = args.map(({ evaluate }) =>
    isRealOnly ? requireRealArgument(evaluate, node, state) : evaluate,
  );
  const evaluateCall = bindArguments(node.name, evaluators, angleUnit);
  return angleRole === 'result'
    ? () => convertFromRadians(evaluateCall(), angleUnit)
    : evaluateCall;
}
