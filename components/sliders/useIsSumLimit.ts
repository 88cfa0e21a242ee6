import { useActiveWorkspace } from '@/src/context/useWorkspace';
import { getFormulas } from '@/src/services/expression/resolve/definitions';
import { isSumLimit } from '@/src/services/variables/sliders/sliderSteps';

/** Tells whether the active expression or its open formula uses `symbolId` as a limit of Σ. */
export function useIsSumLimit(symbolId: string): boolean {
  return useActiveWorkspace(({ row, openFormula, variables }) =>
    isSumLimit(symbolId, [...row, ...(openFormula?.row ?? [])], getFormulas(variables)),
  );
}
