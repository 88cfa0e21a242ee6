import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ParameterValues } from '@/src/services/expression/evaluation';
import {
  formatSliderField,
  getParameterValues,
  type Slider,
} from '@/src/services/variables/sliders/slider';
import { createSliderDrag, type SliderDrag } from '@/src/services/variables/sliders/sliderDrag';
import { listSliders } from '@/src/services/variables/variable';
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

/** Returns the slider values of a workspace, following drags unless another screen covers the caller. */
export function useParameterValues(workspaceId: WorkspaceId): ParameterValues {
  const variables = useUsedVariables(workspaceId);
  const storedValues = useMemo(() => getParameterValues(listSliders(variables)), [variables]);
  const isActive = useActiveWorkspaceId() === workspaceId;
  const isFocused = useIsFocused();
  const draggedValues = useStore(useSliderDrag().valuesStore, (values) =>
    isActive && isFocused ? values : null,
  );
  return useMemo(() => ({ ...storedValues, ...draggedValues }), [storedValues, draggedValues]);
}

/** Returns the text of a slider's value, following a drag unless another screen covers the caller. */
export function useLiveSliderText(slider: Slider): string {
  const isFocused = useIsFocused();
  const draggedValue = useStore(useSliderDrag().valuesStore, (values) =>
    isFocused ? values?.[slider.symbolId] : undefined,
  );
  return formatSliderField({ ...slider, value: draggedValue ?? slider.value }, 'value');
}
