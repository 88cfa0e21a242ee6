import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ParameterValues } from '../../expression/evaluation';
import { updateStore } from '../../storage/updateStore';

/** The sliders under the fingers. They stay outside the workspace, so a drag writes nothing. */
export interface SliderDrag {
  /** Holds null between drags, and changes at most once a frame during them. */
  readonly valuesStore: StoreApi<ParameterValues | null>;
  readonly updateDrag: (symbolId: string, value: number) => void;
  readonly endDrag: (symbolId: string) => void;
}

export function createSliderDrag(): SliderDrag {
  const valuesStore = createStore<ParameterValues | null>(() => null);
  const values = new Map<string, number>();
  let isFrameRequested = false;

  function publishValues(): void {
    updateStore(valuesStore, () => (values.size > 0 ? Object.fromEntries(values) : null));
  }

  // A throttle would replay the touch events that queue up behind a slow frame; this skips them.
  function updateDrag(symbolId: string, value: number): void {
    if (values.get(symbolId) === value) return;
    values.set(symbolId, value);
    if (isFrameRequested) return;
    isFrameRequested = true;
    requestAnimationFrame(() => {
      isFrameRequested = false;
      publishValues();
    });
  }

  function endDrag(symbolId: string): void {
    if (values.delete(symbolId)) publishValues();
  }

  return { valuesStore, updateDrag, endDrag };
}
