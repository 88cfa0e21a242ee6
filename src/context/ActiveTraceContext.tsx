import type { WorkspaceTrace } from '@/src/services/plot/plotView';

import { createRequiredContext } from './createRequiredContext';

/** The latest samples of the active workspace. Only its consumers redraw during a slider drag. */
export const [ActiveTraceContext, useActiveTrace] =
  createRequiredContext<WorkspaceTrace>('ActiveTraceContext');
