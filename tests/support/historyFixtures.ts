import type { HistoryEntry } from '@/src/services/history/history';

import { parseText } from './parseText';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns an entry for the expression `text`, created now in workspace 1. */
export function buildHistoryEntry(
  text: string,
  overrides: Partial<HistoryEntry> = {},
): HistoryEntry {
  return {
    id: text,
    workspaceId: 1,
    row: parseText(text),
    variables: [],
    resultText: text,
    plotMode: null,
    angleUnit: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Returns entries one minute apart, newest first, each with its index as id, expression and result. */
export function buildHistory(entryCount: number): HistoryEntry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildHistoryEntry(String(index), {
      createdAt: new Date(Date.now() - index * MILLISECONDS_PER_MINUTE).toISOString(),
    }),
  );
}
