import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ParameterValues } from '@/src/services/expression/evaluation';
import type { SliderField } from '@/src/services/variables/sliders/editSlider';
import { getParameterValues, type Slider } from '@/src/services/variables/sliders/slider';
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
  return useStore(useSliderDrag().store, (draggedSlider) => draggedSlider !== null);
}

/** Returns the slider values of a workspace, including the value of a drag in progress. */
export function useParameterValues(workspaceId: WorkspaceId): ParameterValues {
  const isActive = useActiveWorkspaceId() === workspaceId;
  const variables = useUsedVariables(workspaceId);
  const sliders = useMemo(() => listSliders(variables), [variables]);
  const draggedSlider = useStore(useSliderDrag().store, (slider) => (isActive ? slider : null));
  return useMemo(
    () => getParameterValues(draggedSlider ? [...sliders, draggedSlider] : sliders),
    [sliders, draggedSlider],
  );
}

/** Returns a field of `slider`, following a drag of it unless another screen covers the caller. */
export function useLiveSliderField(slider: Slider, field: SliderField): number {
  const isFocused = useIsFocused();
  return useStore(useSliderDrag().store, (draggedSlider) =>
    isFocused && draggedSlider?.symbolId === slider.symbolId ? draggedSlider[field] : slider[field],
  );
}
