/** Converts a version 1 workspace. A damaged part stays damaged, for its schema to reject. */
import map from 'lodash/map';
import matches from 'lodash/matches';
import reject from 'lodash/reject';
import unionBy from 'lodash/unionBy';

import { migratePlotState } from './plotState';
import { getFields, mapItems } from '../storage/recovery';
import { migrateExpression, migrateValue } from '../variables/migrateVersion1';

const isUnsetSlider = matches<object, unknown>({ value: 1, min: 0, max: 10 });

function getSliders(data: unknown): unknown[] {
  const { sliders } = getFields(data);
  return Array.isArray(sliders) ? sliders : [];
}

/** Version 1 also stored the sliders that were never set. Memory's numbers supersede those alone. */
function migrateSnapshot(data: unknown): Record<string, unknown> {
  const supersededIds = map(getSliders(data).filter(isUnsetSlider), 'symbolId');
  return { ...migrateExpression(data), supersededIds, openFormula: null };
}

/**
 * Version 1 recorded no undo step for a slider. Where a snapshot has a letter unset, it takes the
 * value from the state nearer the present, or Undo would reset that slider.
 */
function migrateStack(stack: unknown, workspaceSliders: readonly unknown[]): unknown {
  let sliders = workspaceSliders;
  return mapItems(stack, (snapshot) => {
    const ownSliders = getSliders(snapshot);
    sliders = unionBy(reject(ownSliders, isUnsetSlider), sliders, ownSliders, 'symbolId');
    return migrateSnapshot({ ...getFields(snapshot), sliders });
  });
}

export function migrateWorkspace(data: unknown): unknown {
  const { undoStack, redoStack, ans, plot } = getFields(data);
  return {
    ...migrateSnapshot(data),
    undoStack: migrateStack(undoStack, getSliders(data)),
    redoStack: migrateStack(redoStack, getSliders(data)),
    ans: migrateValue(ans),
    ansAngleUnit: null,
    plot: migratePlotState(plot),
  };
}
