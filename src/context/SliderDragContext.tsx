import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ParameterValues } from '@/src/services/expression/evaluation';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import {
  formatSliderField,
  getParameterValues,
  type Slider,
} from '@/src/services/variables/sliders/slider';
import { createSliderDrag, type SliderDrag } from '@/src/services/variables/sliders/sliderDrag';
import { listSliders, type Variable } from '@/src/services/variables/variable';
import type { WorkspaceId } from '@/src/services/workspace/workspaceId';

import { createRequiredContext } from './createRequiredContext';
import { useActiveWorkspaceId, useUsedVariables } from './useWorkspace';

const [SliderDragContext, useSliderDrag] = createRequiredContext<SliderDrag>('SliderDragContext');
export { useSliderDrag };

export function SliderDragProvider({ children }: PropsWithChildren): ReactNode {
  const [sliderDrag] = useState(createSliderDrag);
  return <SliderDragContext value={sliderDrag}>{children}</SliderDragContext>;
}

export function useIsSliderDragging(): boolean {
  return useStore(useSliderDrag().valuesStore, (values) => values !== null);
}

function useDraggedValues(isEnabled: boolean): ParameterValues | null {
  return useStore(useSliderDrag().valuesStore, (values) => (isEnabled ? values : null));
}

/** Returns the slider values of a workspace, including those of the drags in progress. */
export function useParameterValues(workspaceId: WorkspaceId): ParameterValues {
  const variables = useUsedVariables(workspaceId);
  const storedValues = useMemo(() => getParameterValues(listSliders(variables)), [variables]);
  const draggedValues = useDraggedValues(useActiveWorkspaceId() === workspaceId);
  return useMemo(() => ({ ...storedValues, ...draggedValues }), [storedValues, draggedValues]);
}

/** Returns `variables` with the values of the drags in progress, which it ignores unless `isEnabled`. */
export function useDraggedVariables(
  variables: readonly Variable[],
  isEnabled: boolean,
): readonly Variable[] {
  const draggedValues = useDraggedValues(isEnabled);
  return useMemo(() => {
    if (!draggedValues) return variables;
    return variables.map((variable) =>
      variable.kind === 'number' && variable.symbolId in draggedValues
        ? { ...variable, value: createExactValue(draggedValues[variable.symbolId]) }
        : variable,
    );
  }, [variables, draggedValues]);
}

/** Returns the text of a slider's value, following a drag unless another screen covers the caller. */
export function useLiveSliderText(slider: Slider): string {
  return formatSliderField({ ...slider, value: useLiveSliderField(slider, 'value') }, 'value');
}

export function useLiveSliderField(slider: Slider, field: 'value'): number {
  const isFocused = useIsFocused();
  const draggedValue = useStore(useSliderDrag().valuesStore, (values) =>
    isFocused ? values?.[slider.symbolId] : undefined,
  );
  return draggedValue ?? slider[field];
}
