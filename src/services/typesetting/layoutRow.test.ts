import fc from 'fast-check';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { getRightEdge } from './boxes';
import { layoutRow } from './layoutRow';
import { AXIS_HEIGHT } from './mathStyle';

function layoutKeys(keys) {
  return layoutRow(typeKeys(keys).row);
}

/** Returns the space between each node and the next. */
function listGaps(keys) {
  const { nodes } = layoutKeys(keys);
  return nodes.slice(1).map((node, index) => node.x - getRightEdge(nodes[index]));
}

function getLastSlots(keys) {
  return layoutKeys(keys).nodes.at(-1).box.slots;
}

const getTop = ({ box, y }) => y - box.height;
const getBottom = ({ box, y }) => y + box.depth;
const getCenterX = ({ box, x }) => x + box.width / 2;

describe('spacing', () => {
  it.each([
    ['sets digits and factors tight', '1 2 π s', [0, 0, 0]],
    ['spaces a binary operator on both sides', '1 − 2', [200, 200]],
    ['sets a leading sign tight', '− 2', [0]],
    ['sets a sign after an operator tight', '2 × − 3', [200, 200, 0]],
    ['sets a sign after a bracket tight', '( − 3', [0, 0]],
    ['keeps the exponent of a number together', '3 EXP − 2', [40, 40, 0]],
    ['separates a digit from an exponent', '2 x² 3', [0, 160]],
    ['separates a function name from a factor', '2 sin 1', [160, 0]],
  ])('%s', (_title, keys, expected) => {
    expect(listGaps(keys)).toEqual(expected);
  });
});

describe('fractions', () => {
  it('puts the bar on the math axis', () => {
    const [bar] = layoutKeys('1 a/b 2').nodes[0].box.children;
    expect(bar.y).toBe(-AXIS_HEIGHT);
  });

  it('centres the numerator over the denominator', () => {
    const [numerator, denominator] = getLastSlots('1 a/b s + 1');
    expect(getCenterX(numerator)).toBeCloseTo(getCenterX(denominator));
  });

  it('keeps both baselines when a bracket or a square is typed', () => {
    const listBaselines = (keys) => getLastSlots(keys).map(({ y }) => y);
    expect(listBaselines('( 1 ) a/b s x²')).toEqual(listBaselines('1 a/b s'));
  });
});

describe('powers', () => {
  it('scales nested exponents by 0.7 and then 0.5', () => {
    const [first] = getLastSlots('2 xʸ 2 xʸ 2 xʸ 2');
    const [second] = first.box.nodes[1].box.slots;
    const [third] = second.box.nodes[1].box.slots;
    expect([first, second, third].map(({ box }) => box.style.scale)).toEqual([0.7, 0.5, 0.5]);
  });

  it('raises the exponent above the top of a tall bracket', () => {
    const [, , bracket, power] = layoutKeys('( 1 a/b 2 ) x²').nodes;
    expect(getTop(power.box.slots[0])).toBeLessThan(getTop(bracket));
  });

  it('raises an unchanged exponent when its base grows', () => {
    const state = typeKeys('( 1 ) x² ← ← ← ←');
    const getPowerHeight = ({ row }) => layoutRow(row).nodes.at(-1).box.height;
    expect(getPowerHeight(state)).toBeLessThan(getPowerHeight(typeKeys('a/b 2', state)));
  });

  it('starts the exponent above a subscript', () => {
    const [symbol, power] = layoutKeys('ω xₙ n x²').nodes;
    expect(power.x).toBe(symbol.box.subscript.x);
  });

  it('keeps a descending exponent clear of a subscript', () => {
    const [symbol, power] = layoutKeys('R 1 xʸ j').nodes;
    expect(getBottom(power.box.slots[0])).toBeLessThan(getTop(symbol.box.subscript));
  });

  it('continues after a subscript that is longer than the exponent', () => {
    const [symbol, , next] = layoutKeys('R 1 2 3 x² s').nodes;
    expect(next.x).toBeCloseTo(getRightEdge(symbol));
  });
});

describe('brackets', () => {
  const getFirstBox = (keys) => layoutKeys(keys).nodes[0].box;

  it.each(['( s x² )', '( R 1 )', '( ( s ) )', '( √ 2 )'])(
    'keep their plain size in %s',
    (keys) => {
      expect(getFirstBox(keys)).toEqual(getFirstBox('( s )'));
    },
  );

  it.each(['(', 'sin', 'abs'])('of %s cover a nested fraction', (key) => {
    const [open, fraction, close] = layoutKeys(`${key} 1 a/b 1 + 1 a/b 2 )`).nodes;
    for (const bracket of [open, close]) {
      expect(bracket.box.height).toBeGreaterThan(fraction.box.height);
      expect(bracket.box.depth).toBeGreaterThan(fraction.box.depth);
    }
  });

  it('ignore tall content outside them', () => {
    expect(getFirstBox('( s ) + 1 a/b 2')).toEqual(getFirstBox('( s )'));
  });

  it('stay under twice their plain width at any height', () => {
    expect(getFirstBox(`( ${'1 a/b '.repeat(50)}`).width).toBeLessThan(2 * getFirstBox('(').width);
  });

  it('grow linearly with the depth of nesting', () => {
    const getDepth = (levelCount) => layoutKeys('( 1 a/b '.repeat(levelCount)).depth;
    expect(getDepth(40)).toBeLessThan(2.1 * getDepth(20));
  });
});

describe('roots', () => {
  it('draws the sign around the whole radicand', () => {
    const [sign, radicand] = layoutKeys('√ 1 a/b 2').nodes[0].box.children;
    expect(getTop(sign)).toBeLessThan(getTop(radicand));
    expect(getBottom(sign)).toBeGreaterThan(getBottom(radicand));
    expect(getRightEdge(sign)).toBeGreaterThan(getRightEdge(radicand));
  });

  it('makes room for a long degree', () => {
    const [degree, radicand] = getLastSlots('ⁿ√ 1 2 3 4 → 2');
    expect(degree.x).toBeGreaterThan(0);
    expect(getRightEdge(degree)).toBeLessThan(radicand.x);
  });
});

describe('layoutRow', () => {
  it('reuses the box of a slot that an edit leaves unchanged', () => {
    const state = typeKeys('1 2 a/b 3');
    const getNumerator = ({ row }) => layoutRow(row).nodes[0].box.slots[0].box;
    expect(getNumerator(typeKeys('4', state))).toBe(getNumerator(state));
  });

  it('keeps every box inside its parent', () => {
    const getMaxOverflow = (parent) =>
      Math.max(
        0,
        ...parent.children.flatMap((child) => [
          -child.x,
          getRightEdge(child) - parent.width,
          -getTop(child) - parent.height,
          getBottom(child) - parent.depth,
          getMaxOverflow(child.box),
        ]),
      );
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        expect(getMaxOverflow(layoutRow(row))).toBeCloseTo(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
