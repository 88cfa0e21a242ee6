import uuid from 'react-native-uuid';

import type { Calculation, HistoryEntry } from './history';
import type { AngleUnit } from '../expression/evaluation';
import { resolveExpression } from '../expression/resolve/resolveExpression';

/** Returns an entry for `calculation`, evaluated now under `angleUnit`. */
export function createHistoryEntry(calculation: Calculation, angleUnit: AngleUnit): HistoryEntry {
  const resolution = resolveExpression(calculation.row, calculation.variables, angleUnit);
  const usesAngleUnit = resolution.status === 'resolved' && resolution.dependsOnAngleUnit;
  return {
    ...calculation,
    id: uuid.v4(),
    angleUnit: usesAngleUnit ? angleUnit : null,
    createdAt: new Date().toISOString(),
  };
}
