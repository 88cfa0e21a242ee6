import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { getOffsetToReveal, layoutEditor, listVisibleTiles } from './editorLayout';
import { getCursorRectangle } from './geometry';
import { UNITS_PER_EM } from './mathStyle';

const VIEWPORT_SIZE = { width: 366, height: 170 };
const ORIGIN = { x: 0, y: 0 };

function layoutKeys(keys) {
  return layoutEditor(typeKeys(keys).row, VIEWPORT_SIZE);
}

function getFontSize({ frame }) {
  return frame.pointsPerUnit * UNITS_PER_EM;
}

describe('layoutEditor', () => {
  it('centres a short expression vertically', () => {
    const { y, height } = layoutKeys('1 + 2').bounds;
    expect(y + height / 2).toBe(VIEWPORT_SIZE.height / 2);
  });

  it('sets a short expression larger on a tablet', () => {
    const layout = layoutEditor(typeKeys('1').row, { width: 796, height: 400 });
    expect(getFontSize(layout)).toBeGreaterThan(getFontSize(layoutKeys('1')));
  });

  it('shrinks a longer expression instead of scrolling it', () => {
    const layout = layoutKeys('1 '.repeat(28));
    expect(getFontSize(layout)).toBeLessThan(getFontSize(layoutKeys('1')));
    expect(layout.maxScrollOffset).toEqual(ORIGIN);
  });

  it.each([
    ['x', '1 '.repeat(100)],
    ['y', '1 a/b '.repeat(20)],
  ])('scrolls along %s once it has shrunk to 16 pt', (axis, keys) => {
    const layout = layoutKeys(keys);
    expect(getFontSize(layout)).toBe(16);
    expect(layout.maxScrollOffset[axis]).toBeGreaterThan(0);
  });
});

describe('getOffsetToReveal', () => {
  it('brings the cursor into view from any offset', () => {
    const size = { width: 120, height: 50 };
    const offsetArbitrary = fc.record({ x: fc.nat(500), y: fc.nat(500) });
    fc.assert(
      fc.property(editorStateArbitrary, offsetArbitrary, ({ row, cursor }, startOffset) => {
        const layout = layoutEditor(row, size);
        const target = getCursorRectangle(layout.frame, cursor);
        const offset = getOffsetToReveal(layout, startOffset, target);
        const left = target.x - offset.x;
        const top = target.y - offset.y;
        expect(
          Math.min(left, top, size.width - left, size.height - top - target.height),
        ).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not scroll for a cursor that is already in view', () => {
    const layout = layoutKeys('1 '.repeat(100));
    const offset = { x: 300, y: 0 };
    expect(getOffsetToReveal(layout, offset, getCursorRectangle(layout.frame, [50]))).toEqual(
      offset,
    );
  });
});

describe('listVisibleTiles', () => {
  const largeLayout = layoutKeys('1 2 3 4 5 6 7 + 1 a/b '.repeat(99));
  const offset = { x: 4000, y: 1000 };

  it('has no tile for an empty expression', () => {
    expect(listVisibleTiles(layoutKeys(''), ORIGIN)).toEqual([]);
  });

  it('has one tile for a short expression, even at the offset of an earlier long one', () => {
    const layout = layoutKeys('1 + 2');
    expect(listVisibleTiles(layout, offset)).toEqual([layout.bounds]);
  });

  it('covers the viewport exactly once', () => {
    const getOverlap = (tile, axis, length) =>
      Math.max(
        0,
        Math.min(tile[axis] + tile[length], offset[axis] + VIEWPORT_SIZE[length]) -
          Math.max(tile[axis], offset[axis]),
      );
    const coveredArea = sumBy(
      listVisibleTiles(largeLayout, offset),
      (tile) => getOverlap(tile, 'x', 'width') * getOverlap(tile, 'y', 'height'),
    );
    expect(coveredArea).toBe(VIEWPORT_SIZE.width * VIEWPORT_SIZE.height);
  });

  it('draws a bounded area of the largest expression', () => {
    const tiles = listVisibleTiles(largeLayout, offset);
    expect(sumBy(tiles, ({ width, height }) => width * height)).toBeLessThanOrEqual(12 * 320 ** 2);
  });
});
