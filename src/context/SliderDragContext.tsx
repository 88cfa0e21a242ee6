import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useDeferredValue,
  useState,
} from 'react';
import { useStore } from 'zustand';

import type { ParameterValues } from '@/src/services/expression/evaluation';
import { formatSliderField, type Slider } from '@/src/services/variables/sliders/slider';
import { createSliderDrag, type SliderDrag } from '@/src/services/variables/sliders/sliderDrag';

import { createRequiredContext } from './createRequiredContext';

const [SliderDragContext, useSliderDrag] = createRequiredContext<SliderDrag>('SliderDragContext');
export { useSliderDrag };

/** False around content that is scrolled out of view, which then ignores a drag until its release. */
export const IsInViewContext = createContext(true);

export function SliderDragProvider({ children }: PropsWithChildren): ReactNode {
  const [sliderDrag] = useState(createSliderDrag);
  return <SliderDragContext value={sliderDrag}>{children}</SliderDragContext>;
}

/** Selects from the dragged values. They are null between drags, and for a caller that is out of view. */
export function useDraggedValues<Value>(
  selector: (values: ParameterValues | null) => Value,
): Value {
  const isFocused = useIsFocused();
  const isInView = useContext(IsInViewContext) && isFocused;
  return useStore(useSliderDrag().valuesStore, (values) => selector(isInView ? values : null));
}

export function useIsSliderDragging(): boolean {
  return useDraggedValues((values) => values !== null);
}

/** Like `useDeferredValue`, except in a drag, where each frame would interrupt the deferred render. */
export function useDeferredOutsideDrag<Value extends object>(value: Value): Value {
  const isDragging = useIsSliderDragging();
  // The null outlasts the drag by one render, so that the release never shows the value from before.
  const deferredValue = useDeferredValue(isDragging ? null : value);
  return isDragging ? value : (deferredValue ?? value);
}

/** Returns the text of a slider's value, and follows a drag. */
export function useLiveSliderText(slider: Slider): string {
  const value = useDraggedValues((values) => values?.[slider.symbolId] ?? slider.value);
  return formatSliderField({ ...slider, value }, 'value');
}
