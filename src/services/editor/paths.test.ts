import { typeKeys } from '@/tests/support/typeKeys';

import { getRowAtPath, isValidCursor, replaceRowAtPath } from './paths';

const { row } = typeKeys('1 a/b s → + 2');

it('getRowAtPath returns the row that holds a path', () => {
  expect(getRowAtPath(row, [0, 1, 0])).toEqual(typeKeys('s').row);
});

it('getRowAtPath throws for a path through a token', () => {
  expect(() => getRowAtPath(row, [1, 0, 0])).toThrow('path [1, 0, 0] does not address a row');
});

it('replaceRowAtPath keeps the identity of the slots off the path', () => {
  const nextRow = replaceRowAtPath(row, [0, 1, 0], []);
  expect(getRowAtPath(nextRow, [0, 0, 0])).toBe(getRowAtPath(row, [0, 0, 0]));
});

it.each([[[]], [[-1]], [[4]], [[0.5]], [[0, 1]], [[0, 2, 0]], [[0, 1, 2]], [[1, 0, 0]]])(
  'isValidCursor rejects %j',
  (cursor) => {
    expect(isValidCursor(row, cursor)).toBe(false);
  },
);
