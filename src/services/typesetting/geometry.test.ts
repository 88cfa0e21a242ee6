import { typeKeys } from '@/tests/support/typeKeys';

import { getCursorRectangle, getNodeRectangle } from './geometry';
import { layoutRow } from './layoutRow';

function createFrame(keys) {
  return { box: layoutRow(typeKeys(keys).row), x: 10, y: 50, pointsPerUnit: 0.02 };
}

describe('getCursorRectangle', () => {
  it('is one em tall at the origin of an empty expression', () => {
    expect(getCursorRectangle(createFrame(''), [0])).toMatchObject({ x: 10, height: 20 });
  });

  it('is shorter in an exponent', () => {
    expect(getCursorRectangle(createFrame('2 xʸ 3'), [1, 0, 1]).height).toBeCloseTo(14);
  });
});

describe('getNodeRectangle', () => {
  it('spans a nested digit between its two cursor positions', () => {
    const frame = createFrame('1 a/b 2 3 4');
    const { x, width } = getNodeRectangle(frame, [0, 1, 1]);
    expect(x).toBeCloseTo(getCursorRectangle(frame, [0, 1, 1]).x);
    expect(x + width).toBeCloseTo(getCursorRectangle(frame, [0, 1, 2]).x);
  });

  it('is a full line tall for a decimal point', () => {
    expect(getNodeRectangle(createFrame('1 .'), [1]).height).toBe(20);
  });

  it('covers the placeholder of an empty slot', () => {
    const frame = createFrame('1 a/b');
    const { width, ...cursorPosition } = getCursorRectangle(frame, [0, 1, 0]);
    const rectangle = getNodeRectangle(frame, [0, 1, 0]);
    expect(rectangle).toMatchObject(cursorPosition);
    expect(rectangle.width).toBeGreaterThan(width);
  });
});
