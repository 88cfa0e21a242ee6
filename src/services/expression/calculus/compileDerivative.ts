import type { BodyScope } from './bodyScope';
import { type CompiledNode, type Evaluator, recordFailure } from '../compileContext';
import { differentiateTree } from './differentiateTree';
import { hasImaginaryPart, UNDEFINED } from '../../math/complex';
import { roundToError, snapToShortDecimal } from '../../math/estimate';
import type { TemplateNode } from '../syntaxTree';

export function compileDerivative(
  { body, path }: TemplateNode,
  [pointOperand]: readonly CompiledNode[],
  scope: BodyScope,
): Evaluator {
  const { state, bindings } = scope.context;

  return () => {
    const point = pointOperand.evaluate();
    if (hasImaginaryPart(point)) {
      const message = 'The point of a derivative must be real';
      return recordFailure(state, { reason: 'complexArgument', message, path });
    }
    const slope = Number.isFinite(point.re) ? differentiateTree(body, point.re, scope) : null;
    if (!slope) return UNDEFINED;
    if (!Number.isFinite(slope.error)) {
      const message = 'A value inside this derivative is too large for an accurate result';
      return recordFailure(state, { reason: 'outOfRange', message, path });
    }
    const value = snapToShortDecimal(slope);
    // To an enclosing integral or derivative, dropped digits would be additional noise.
    return bindings.length > 0 ? value : roundToError({ value, error: slope.error });
  };
}
