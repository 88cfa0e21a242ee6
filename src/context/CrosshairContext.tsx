import {
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';

import type { Crosshair } from '@/src/services/plot/crosshair/crosshair';
import type { PlotViewId } from '@/src/services/workspace/plotState';

import { createRequiredContext } from './createRequiredContext';

interface CrosshairState {
  readonly crosshair: Crosshair | null;
  readonly setCrosshair: Dispatch<SetStateAction<Crosshair | null>>;
}

const [CrosshairContext, useCrosshair] = createRequiredContext<CrosshairState>('CrosshairContext');
export { useCrosshair };

/** Keeps the crosshair through a rotation, and hides it when `viewId` changes. */
export function CrosshairProvider({
  viewId,
  children,
}: PropsWithChildren<{ readonly viewId: PlotViewId }>): ReactNode {
  const [crosshair, setCrosshair] = useState<Crosshair | null>(null);
  const [previousViewId, setPreviousViewId] = useState(viewId);
  if (viewId !== previousViewId) {
    setPreviousViewId(viewId);
    setCrosshair(null);
  }
  const state = useMemo(() => ({ crosshair, setCrosshair }), [crosshair]);
  return <CrosshairContext value={state}>{children}</CrosshairContext>;
}
