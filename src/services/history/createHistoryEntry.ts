import uuid from 'react-native-uuid';

import type { Calculation, HistoryEntry } from './history';
import type { AngleUnit } from '../expression/evaluation';
import { parseRow } from '../expression/parser/parseRow';
import { dependsOnAngleUnit } from '../expression/treeQueries';

/** Returns an entry for `calculation`, evaluated now under `angleUnit`. */
export function createHistoryEntry(calculation: Calculation, angleUnit: AngleUnit): HistoryEntry {
  const parseResult = parseRow(calculation.row);
  const usesAngleUnit = parseResult.status === 'parsed' && dependsOnAngleUnit(parseResult.tree);
  return {
    ...calculation,
    id: uuid.v4(),
    angleUnit: usesAngleUnit ? angleUnit : null,
    createdAt: new Date().toISOString(),
  };
}
