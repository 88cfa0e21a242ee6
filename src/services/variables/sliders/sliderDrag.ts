import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Slider } from './slider';

/** The slider under the finger. It stays outside the workspace, so a drag writes nothing. */
export interface SliderDrag {
  /** Holds null between drags, and changes at most once a frame during one. */
  readonly store: StoreApi<Slider | null>;
  readonly updateDrag: (slider: Slider) => void;
  readonly endDrag: () => void;
}

export function createSliderDrag(): SliderDrag {
  const store = createStore<Slider | null>(() => null);
  let pendingSlider: Slider | null = null;

  function publishPendingSlider(): void {
    if (pendingSlider) store.setState(pendingSlider);
    pendingSlider = null;
  }

  // A throttle would replay the touch events that queue up behind a slow frame; this skips them.
  function updateDrag(slider: Slider): void {
    if (!pendingSlider) requestAnimationFrame(publishPendingSlider);
    pendingSlider = slider;
  }

  function endDrag(): void {
    pendingSlider = null;
    store.setState(null);
  }

  return { store, updateDrag, endDrag };
}
