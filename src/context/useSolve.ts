import { useCallback, useMemo } from 'react';

import {
  type Goal,
  type GoalList,
  listGoals,
  type TileReader,
} from '@/src/services/analysis/solve/listGoals';
import type { SolveOutcome, Unknown } from '@/src/services/analysis/solve/solution';
import { getFormulas } from '@/src/services/expression/resolve/definitions';
import { isSumLimit } from '@/src/services/variables/sliders/sliderSteps';

import { useCreatePlot } from './usePlot';
import { useSetting } from './useSettings';
import { useTask } from './useTask';
import { useActiveWorkspace, useActiveWorkspaceId, useUsedVariables } from './useWorkspace';

/** Returns the letters of the active expression that stand for numbers. */
export function useUnknowns(): readonly Unknown[] {
  const row = useActiveWorkspace((workspace) => workspace.row);
  const variables = useUsedVariables(useActiveWorkspaceId());
  return useMemo(
    () =>
      variables
        .filter((variable) => variable.kind === 'number')
        .map(({ symbolId, value, min, max }) => ({
          symbolId,
          start: Number.isFinite(Number(value.re)) ? Number(value.re) : max,
          min,
          max,
          isInteger: isSumLimit(symbolId, row, getFormulas(variables)),
        })),
    [row, variables],
  );
}

/** Returns what `unknown` can be solved for, or null while the plot is being analysed. */
export function useGoals(unknown: Unknown): GoalList | null {
  const row = useActiveWorkspace((workspace) => workspace.row);
  const variables = useUsedVariables(useActiveWorkspaceId());
  const angleUnit = useSetting('angleUnit');
  const createPlot = useCreatePlot();
  const createTask = useCallback(
    function* () {
      const view = (yield* createPlot())?.view;
      const readTiles: TileReader = function* (tree, parameterValues) {
        if (!view) return [];
        const { readouts } = yield* view.createModel(tree, parameterValues).computeAnalysis();
        return readouts.flatMap(({ quantities }) => quantities ?? []);
      };
      return yield* listGoals({ row, variables, angleUnit }, unknown, readTiles);
    },
    [row, variables, angleUnit, createPlot, unknown],
  );
  const { result, progress } = useTask(createTask);
  return progress === null && result ? result : null;
}

/** Runs the search while the caller is mounted. `outcome` is null until it ends. */
export function useSolve(
  goal: Goal,
  target: number,
): { outcome: SolveOutcome | null; progress: number } {
  const { result, progress } = useTask(useCallback(() => goal.solveFor(target), [goal, target]));
  return { outcome: progress === null && result ? result : null, progress: progress ?? 1 };
}
