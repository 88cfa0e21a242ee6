/** Converts a version 1 workspace. A damaged part stays damaged, for its schema to reject. */
import reject from 'lodash/reject';
import unionBy from 'lodash/unionBy';

import { migratePlotState } from './plotState';
import { getFields, mapItems } from '../storage/recovery';
import { migrateExpression, migrateValue } from '../variables/migrateVersion1';

const UNSET_SLIDER = { value: 1, min: 0, max: 10 };

/** Version 1 also stored the sliders that were never set. */
function listSetSliders(snapshot: unknown): unknown[] {
  const { sliders } = getFields(snapshot);
  return Array.isArray(sliders) ? reject(sliders, UNSET_SLIDER) : [sliders];
}

function migrateSnapshot(snapshot: unknown, sliders: readonly unknown[]): Record<string, unknown> {
  const expression = migrateExpression({ ...getFields(snapshot), sliders });
  return { ...expression, supersededIds: [], openFormula: null };
}

/**
 * Version 1 recorded no undo step for a slider. Where a snapshot has a letter unset, it takes the
 * value from the state nearer the present, or Undo would reset that slider.
 */
function migrateStack(stack: unknown, workspaceSliders: readonly unknown[]): unknown {
  let sliders = workspaceSliders;
  return mapItems(stack, (snapshot) => {
    sliders = unionBy(listSetSliders(snapshot), sliders, 'symbolId');
    return migrateSnapshot(snapshot, sliders);
  });
}

export function migrateWorkspace(data: unknown): unknown {
  const { undoStack, redoStack, ans, plot } = getFields(data);
  const sliders = listSetSliders(data);
  return {
    ...migrateSnapshot(data, sliders),
    undoStack: migrateStack(undoStack, sliders),
    redoStack: migrateStack(redoStack, sliders),
    ans: migrateValue(ans),
    ansAngleUnit: null,
    plot: migratePlotState(plot),
  };
}
