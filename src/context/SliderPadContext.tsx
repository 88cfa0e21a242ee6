import { type PropsWithChildren, type ReactNode, useState } from 'react';

import type { SliderField } from '@/src/services/variables/sliders/slider';

import { createRequiredContext } from './createRequiredContext';

/** The number that the slider's pad edits. */
interface SliderPadTarget {
  readonly symbolId: string;
  readonly field: SliderField;
}

/** Null closes the pad. */
type OpenSliderPad = (target: SliderPadTarget | null) => void;

const [TargetContext, useSliderPadTarget] = createRequiredContext<SliderPadTarget | null>(
  'SliderPadTargetContext',
);
const [OpenContext, useOpenSliderPad] =
  createRequiredContext<OpenSliderPad>('OpenSliderPadContext');
export { useOpenSliderPad, useSliderPadTarget };

/** The pad's state lies above the screens, because a rotation remounts their sliders. */
export function SliderPadProvider({ children }: PropsWithChildren): ReactNode {
  const [target, setTarget] = useState<SliderPadTarget | null>(null);
  return (
    <OpenContext value={setTarget}>
      <TargetContext value={target}>{children}</TargetContext>
    </OpenContext>
  );
}
