import fc from 'fast-check';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { listCursorPaths } from '@/tests/support/listCursorPaths';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { layoutEditor } from './editorLayout';
import { findNearestCursor } from './findNearestCursor';
import { getCursorRectangle } from './geometry';
import { isValidCursor } from '../editor/paths';

const VIEWPORT_SIZE = { width: 366, height: 170 };

function tapNearCursor(row, cursor, offset = { x: 0, y: 0 }) {
  const { frame } = layoutEditor(row, VIEWPORT_SIZE);
  const { x, y, height } = getCursorRectangle(frame, cursor);
  return findNearestCursor(frame, { x: x + offset.x, y: y + height / 2 + offset.y });
}

describe('findNearestCursor', () => {
  it('returns each cursor position for a tap at its coordinates', () => {
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        const cursors = listCursorPaths(row);
        expect(cursors.map((cursor) => tapNearCursor(row, cursor))).toEqual(cursors);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a valid cursor for a tap anywhere', () => {
    const coordinate = fc.integer({ min: -200, max: 200 });
    fc.assert(
      fc.property(editorStateArbitrary, coordinate, coordinate, ({ row, cursor }, x, y) => {
        expect(isValidCursor(row, tapNearCursor(row, cursor, { x, y }))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['the nearer side of a digit', '1 2 3', [1], { x: 6, y: 0 }],
    ['the end of the expression from far to its right', '1 a/b 2', [1], { x: 200, y: 20 }],
    ['the start of the expression from its left', '1 a/b 2', [0], { x: -10, y: -20 }],
    ['the denominator from far below', '1 a/b 2 3 4 5', [0, 1, 2], { x: 0, y: 60 }],
    [
      'the end of a short numerator from beside it',
      '1 a/b 2 3 4 5 6 7',
      [0, 0, 1],
      { x: 15, y: 0 },
    ],
    [
      'the end of a short numerator from above the end of the bar',
      '1 a/b 2 3 4 5 6 7',
      [0, 0, 1],
      { x: 36, y: 0 },
    ],
    ['an empty slot from its placeholder', '∫', [0, 1, 0], { x: 8, y: 0 }],
    ['an exponent from above', '2 xʸ 3 4', [1, 0, 1], { x: 0, y: -30 }],
    ['the end of an open bracket group from its implied partner', '( 1', [2], { x: 8, y: 0 }],
  ])('selects %s', (_title, keys, expected, offset) => {
    expect(tapNearCursor(typeKeys(keys).row, expected, offset)).toEqual(expected);
  });
});
