import differenceBy from 'lodash/differenceBy';
import orderBy from 'lodash/orderBy';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { parseSymbolId } from '@/src/services/editor/symbols';
import type { ExpressionError } from '@/src/services/expression/evaluation';
import { resolveExpression } from '@/src/services/expression/resolve/resolveExpression';
import { formatShortValue } from '@/src/services/variables/formatShortValue';
import { computeLiveValue, hasPlotVariable } from '@/src/services/variables/liveValue';
import { formatVariableNumber } from '@/src/services/variables/sliders/slider';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import {
  applyDraggedValues,
  mergeVariables,
  type Variable,
} from '@/src/services/variables/variable';
import { isEnteringLetter, listStoredVariables } from '@/src/services/workspace/storedNumbers';

import { useDeferredOutsideDrag, useDraggedValues } from './SliderDragContext';
import { useMemory } from './useMemory';
import { useSetting } from './useSettings';
import { useTask } from './useTask';
import { useActiveWorkspace } from './useWorkspace';

/** What each letter would stand for if it were inserted now. Both lists have the most recent first. */
interface KnownVariables {
  readonly workspaceVariables: readonly Variable[];
  readonly storedVariables: readonly Variable[];
}

/** Many formulas can be on screen, and none of their values is urgent. */
const FORMULA_SLICE_MS = 4;

const NO_VARIABLES: readonly Variable[] = [];

export function useKnownVariables(): KnownVariables {
  const memory = useMemory();
  const variables = useActiveWorkspace((workspace) => workspace.variables);
  const supersededIds = useActiveWorkspace((workspace) => workspace.supersededIds);
  const storedValues = useActiveWorkspace(
    useShallow((workspace) => memory.filter(({ name }) => isEnteringLetter(workspace, name))),
  );
  return useMemo(() => {
    const newestFirst = orderBy(storedValues, 'createdAt', 'desc');
    const storedVariables = listStoredVariables({ variables, supersededIds }, newestFirst);
    const workspaceVariables = differenceBy(variables, storedVariables, 'symbolId');
    return { workspaceVariables, storedVariables };
  }, [variables, supersededIds, storedValues]);
}

/**
 * Returns the short text of a number or of a formula's value, or null for a formula without a single
 * finite one. A formula follows a drag at once and other changes at low priority. `overrides` replace
 * the workspace's variables.
 */
export function useVariableText(variable: Variable, overrides = NO_VARIABLES): string | null {
  const angleUnit = useSetting('angleUnit');
  const workspaceVariables = useDeferredOutsideDrag(
    useActiveWorkspace(({ variables }) => variables),
  );
  const { symbolId } = variable;
  const hasFormula = variable.kind === 'formula' && variable.row.length > 0;
  const input = useMemo(() => {
    if (!hasFormula) return null;
    const row = [parseSymbolId(symbolId)];
    if (hasPlotVariable(row, workspaceVariables)) return null;
    const variables = mergeVariables(listUsedVariables(row, workspaceVariables), overrides);
    return { row, variables };
  }, [symbolId, hasFormula, workspaceVariables, overrides]);
  const draggedValues = useDraggedValues((values) =>
    values && input?.variables.some((used) => used.symbolId in values) ? values : null,
  );
  const createTask = useCallback(
    function* () {
      if (!input) return null;
      const variables = applyDraggedValues(input.variables, draggedValues);
      return yield* computeLiveValue(input.row, variables, angleUnit);
    },
    [input, draggedValues, angleUnit],
  );
  const { result: value } = useTask(createTask, FORMULA_SLICE_MS);
  if (variable.kind === 'formula') return value ? formatShortValue(value) : null;
  return variable.value.im === '0'
    ? formatVariableNumber(variable)
    : formatShortValue(variable.value);
}

/** Returns the error in the open formula. As in the expression, unfinished input is none yet. */
export function useFormulaError(): ExpressionError | null {
  const row = useActiveWorkspace(({ openFormula }) => openFormula?.row);
  const variables = useActiveWorkspace((workspace) => workspace.openFormula && workspace.variables);
  const angleUnit = useSetting('angleUnit');
  return useMemo(() => {
    if (!row || !variables) return null;
    const resolution = resolveExpression(row, listUsedVariables(row, variables), angleUnit);
    return resolution.status === 'error' ? resolution.error : null;
  }, [row, variables, angleUnit]);
}
