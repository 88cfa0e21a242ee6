import { createContext } from 'react';

import type { Interval } from '@/src/services/math/interval';

interface StableIntervals {
  readonly symbolId: string;
  /** Values of the slider. An end may be infinite, or lie outside the slider's range. */
  readonly intervals: readonly Interval[];
}

/** The intervals of one slider in which the closed loop is stable. Its track shades them. */
export const StableIntervalsContext = createContext<StableIntervals | null>(null);
