import dropRightWhile from 'lodash/dropRightWhile';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import type { Script } from './buildScript';
import { isOpeningBracket } from '../../editor/brackets';
import { isStructure, type Row } from '../../editor/nodes';
import { isNumberPart } from '../../editor/operands';
import { isSign } from '../../editor/tokens';
import { measureRow, splitRow } from '../../typesetting/lineBreaking';

/** The expression of a script, one of its assignments, or a part of either. */
export interface Excerpt {
  readonly symbolId?: string;
  readonly row: Row;
}

/** In ems. A wider row is set so small that a difference in it is hard to find. */
const MAX_EXCERPT_WIDTH = 16;

/** Returns the part of each list at the first index where they differ, or null if a list ends there. */
function findDifferentParts<Part>(partLists: readonly (readonly Part[])[]): Part[] | null {
  const partIndex = partLists[0].findIndex((part, index) =>
    partLists.some((parts) => !isEqual(parts[index], part)),
  );
  const parts = partLists.map((list) => list[partIndex]);
  return parts.every(Boolean) && uniqWith(parts, isEqual).length === parts.length ? parts : null;
}

function isPartStart(row: Row, index: number): boolean {
  const node = row[index];
  const startsTerm = isSign(row[index - 1]) && !isNumberPart(row, index - 1);
  return startsTerm || isOpeningBracket(node) || (isStructure(node) && node.type !== 'power');
}

/** Splits `row` into its terms and bracketed factors, or a lone structure into its slots. */
function listParts(row: Row): readonly Row[] {
  const [first] = row;
  return row.length === 1 && isStructure(first) ? first.slots : splitRow(row, isPartStart);
}

function narrowExcerpts(excerpts: Excerpt[]): Excerpt[] {
  const isWide = excerpts.some(({ row }) => measureRow(row) > MAX_EXCERPT_WIDTH);
  const rows = isWide && findDifferentParts(excerpts.map(({ row }) => listParts(row)));
  if (!rows || isEqual(rows[0], excerpts[0].row)) return excerpts;
  return narrowExcerpts(rows.map((row) => ({ row: dropRightWhile(row, isSign) })));
}

/** Returns, for each of the `readings` of one text, the first part in which they differ. */
export function listExcerpts(readings: readonly Script[]): Excerpt[] {
  const lineLists = readings.map(({ row, assignments }): Excerpt[] => [{ row }, ...assignments]);
  return narrowExcerpts(findDifferentParts(lineLists) ?? lineLists.map(([line]) => line));
}
