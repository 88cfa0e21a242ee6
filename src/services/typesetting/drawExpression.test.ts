import fc from 'fast-check';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { drawExpression } from './drawExpression';
import { CLOSE_BRACKET, createDigit } from '../editor/tokens';
import { createExactValue } from '../math/decimal/decimalValue';

const SQUARE = { type: 'power', slots: [[createDigit('2')]] };

function drawKeys(keys, options = {}) {
  return drawExpression(typeKeys(keys).row, { fontSize: 20, ...options });
}

function listPaints(row, options = {}) {
  const { shapes } = drawExpression(row, { fontSize: 20, ...options });
  return shapes.map(({ fill, opacity }) => (opacity ? `faint ${fill}` : fill));
}

describe('drawExpression', () => {
  it.each([
    ['an empty expression', [], []],
    ['a whole formula as one path', typeKeys('√ s x² + 1 a/b sin 2 )').row, ['text']],
    ['a constant', [{ type: 'constant', id: 'k_B' }], ['accent']],
    [
      'a recalled value',
      [{ type: 'recalled', label: 'Ans', value: createExactValue(1, 2) }],
      ['accentContainer', 'accent'],
    ],
    ['the partner of an opening bracket', typeKeys('( 1').row, ['faint text', 'text']],
    ['the partner of a closing bracket', [createDigit('1'), CLOSE_BRACKET], ['faint text', 'text']],
  ])('paints %s', (_title, row, expected) => {
    expect(listPaints(row)).toEqual(expected);
  });

  it.each([
    ['an empty slot', typeKeys('√').row],
    ['an empty subscript', typeKeys('R xₙ').row],
    ['a reopened subscript', typeKeys('V xₙ i xₙ').row],
    ['a power without a base', [SQUARE]],
    ['a power after a power', [createDigit('2'), SQUARE, SQUARE]],
  ])('shows a placeholder for %s', (_title, row) => {
    expect(listPaints(row)).toEqual(['accentContainer', 'faint text', 'text']);
  });

  it('uses the given colour', () => {
    expect(listPaints([createDigit('1')], { color: 'trace2' })).toEqual(['trace2']);
  });

  it.each([
    [{ type: 'symbol', name: '語', subscript: '😀' }],
    [{ type: 'symbol', name: 'constructor', subscript: '1' }],
    [{ type: 'constant', id: 'unknown' }],
  ])('draws the unknown token %j', (token) => {
    expect(drawExpression([token], { fontSize: 20 }).width).toBeGreaterThan(0);
  });

  it('gives letters with and without descenders the same height and baseline', () => {
    const { height, baseline } = drawKeys('s');
    expect(drawKeys('f')).toMatchObject({ height, baseline });
  });

  it.each([
    [{ maxWidth: 30 }, { width: 30 }],
    [{ maxHeight: 30 }, { height: 30 }],
  ])('shrinks to %j', (options, expected) => {
    expect(drawKeys('1 a/b s + 1', options)).toMatchObject({ ...expected, isCropped: false });
  });

  it('does not grow to fill the maximum size', () => {
    expect(drawKeys('1', { maxWidth: 300, maxHeight: 300 })).toEqual(drawKeys('1'));
  });

  it('crops an expression that would shrink past legibility', () => {
    expect(drawKeys('1 '.repeat(200), { maxWidth: 300 })).toMatchObject({
      width: 300,
      isCropped: true,
    });
  });

  it('sets a cropped expression at a readable size', () => {
    const { height } = drawKeys('1 '.repeat(200), { maxWidth: 300 });
    expect(height).toBe(drawKeys('1', { fontSize: 14 }).height);
  });

  it('leaves the cropped glyphs out of the path', () => {
    const options = { maxWidth: 300 };
    expect(drawKeys('1 '.repeat(900), options)).toEqual(drawKeys('1 '.repeat(200), options));
  });

  it('writes only commands with the right count of integers', () => {
    const pathPattern = /^(?:[Mml]-?\d+ -?\d+|q-?\d+(?: -?\d+){3}|c-?\d+(?: -?\d+){5})+$/;
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        const { shapes } = drawExpression(row, { fontSize: 20 });
        expect(shapes.filter(({ d }) => !pathPattern.test(d))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
