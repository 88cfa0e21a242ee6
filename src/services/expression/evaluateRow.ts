import { compileExpression } from './compileExpression';
import { detectPlotMode } from './detectPlotMode';
import type { Evaluation, EvaluationOptions } from './evaluation';
import { parseRow } from './parser/parseRow';
import type { SyntaxNode } from './syntaxTree';
import type { Row } from '../editor/nodes';
import { addComplex, isNanComplex, UNDEFINED, ZERO } from '../math/complex';

function evaluateConstantTree(tree: SyntaxNode, options: EvaluationOptions): Evaluation {
  const expression = compileExpression(tree, options);
  const value = expression.evaluate(0);
  const failure = expression.getFailure();
  if (!failure) {
    // Adding zero turns a -0 part into +0.
    return { status: 'value', value: isNanComplex(value) ? UNDEFINED : addComplex(value, ZERO) };
  }
  if (failure.reason === 'overBudget' && options.profile === 'live') {
    return { status: 'overBudget' };
  }
  return { status: 'error', error: { message: failure.message, path: failure.path } };
}

/** Returns the value of `row`, the plot that it defines, or the reason why it has neither. */
export function evaluateRow(row: Row, options: EvaluationOptions): Evaluation {
  const parsed = parseRow(row);
  if (parsed.status !== 'parsed') return parsed;
  const detection = detectPlotMode(row);
  if (detection.status === 'error') return detection;
  if (detection.mode) return { status: 'plot', mode: detection.mode, tree: parsed.tree };
  return evaluateConstantTree(parsed.tree, options);
}
