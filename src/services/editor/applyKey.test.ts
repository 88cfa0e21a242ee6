import fc from 'fast-check';

import { editorStateArbitrary, keySequenceArbitrary } from '@/tests/support/arbitraries';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { applyKey } from './applyKey';
import { ARROW_KEYS } from './keys';
import { EMPTY_EDITOR_STATE } from './nodes';
import { isValidCursor, listCursorPaths } from './paths';
import { evaluateRow } from '../expression/evaluateRow';
import { drawExpression } from '../typesetting/drawExpression';

const OPTIONS = { angleUnit: 'rad', parameterValues: { x: 2 }, profile: 'live' };

function evaluateKeys(keys) {
  return evaluateRow(typeKeys(keys).row, OPTIONS);
}

function createPhasor(magnitude, angleDeg) {
  const angle = (angleDeg * Math.PI) / 180;
  return { re: magnitude * Math.cos(angle), im: magnitude * Math.sin(angle) };
}

describe('typed expressions, with x = 2', () => {
  it.each([
    ['6 ÷ 2 + 1', 4],
    ['1 0 0 ÷ 5 ÷ 4', 5],
    ['1 ÷ 2 π x', 1 / (4 * Math.PI)],
    ['1 + 2 x a/b 3 + 5', 1.5],
    ['a/b 1 → 4', 0.25],
    ['1 a/b 2 → a/b 4', 0.125],
    ['cos 0 ) a/b 4', 0.25],
    ['x xʸ 3 + 2 x', 12],
    ['e xʸ − x + 1', Math.exp(-2) + 1],
    ['2 xʸ 3 EXP − 2', 2 ** 0.03],
    ['2 xʸ 3 xʸ 2', 512],
    ['3 x² + 1', 10],
    ['3 x² x²', 81],
    ['2 x² xʸ 3', 64],
    ['4 x⁻¹ × 2', 0.5],
    ['− 2 x²', -4],
    ['3 EXP − 2', 0.03],
    ['EXP 3', 1000],
    ['π EXP 3', 1000 * Math.PI],
    ['2 10ˣ 3', 2000],
    ['2 eˣ 1', 2 * Math.E],
    ['2 ∠ 3 0 × 3', createPhasor(6, 30)],
    ['2 ∠ 3 0 °', createPhasor(2, 30)],
    ['2 ∠ − 3 0 a/b 4', createPhasor(0.5, -30)],
    ['( 2 ∠ 3 0 ) x²', createPhasor(4, 60)],
    ['2 ∠ 3 0 → x⁻¹', createPhasor(0.5, -30)],
    ['2 ∠ ( 3 0 + 1 5', createPhasor(2, 45)],
    ['Re 2 ∠ ( 3 0 + 3 0 ) )', 1],
    ['2 ( 3 + 4', 14],
    ['3 + 4 ) × 2', 14],
    ['sin 1 a/b 2 )', Math.sin(0.5)],
    ['sin 1 a/b 2 ) + 1', Math.sin(0.5) + 1],
    ['sin 3 0 °', 0.5],
    ['√ 9 ) + 7', 10],
    ['2 xʸ 3 ← ⌫', 8],
    ['√ 9 ← ⌫', 9],
    ['3 + j 4', { re: 3, im: 4 }],
    ['3 + 4 i', { re: 3, im: 4 }],
    ['4 . 7 prefix:k', 4700],
    ['6 ∥ 3 + 1', 3],
    ['5 n!', 120],
    ['ⁿ√ 3 → − 8', -2],
    ['log 1 0 0 0', 3],
    ['log_b 2 → 8 ) + 1', 4],
    ['atan2 1 → − 1', 0.75 * Math.PI],
    ['u(x) 0', 1],
    ['∫ 0 → 3 → x x²', 9],
    ['∫ 0 → π → sin t ) x² → t', Math.PI / 2],
    ['d/dx x xʸ 3 ) 4', 48],
  ])('%s gives %j', (keys, expected) => {
    expectCloseTo(evaluateKeys(keys).value, expected, { relative: 1e-9 });
  });

  it.each([
    ['1 +', 'incomplete'],
    ['1 a/b', 'incomplete'],
    ['2 ∠', 'incomplete'],
    ['2 EXP −', 'incomplete'],
    ['K xₙ', 'incomplete'],
    ['1 . 2 . 3', 'error'],
    ['s 2', 'error'],
    ['1 ÷ 2 π f', 'plot'],
    ['1 AC', 'empty'],
  ])('%s has the status %s', (keys, expected) => {
    expect(evaluateKeys(keys).status).toBe(expected);
  });
});

describe('any key sequence', () => {
  function listStates(keyIds, initialState = EMPTY_EDITOR_STATE) {
    const states = [initialState];
    keyIds.forEach((keyId) => states.push(applyKey(states.at(-1), keyId)));
    return states;
  }

  function assertForEachState(assertion) {
    fc.assert(
      fc.property(keySequenceArbitrary, (keyIds) => listStates(keyIds).forEach(assertion)),
      PROPERTY_OPTIONS,
    );
  }

  it('leaves a valid cursor after each key', () => {
    assertForEachState(({ row, cursor }) => expect(isValidCursor(row, cursor)).toBe(true));
  });

  it('can be laid out after each key', () => {
    assertForEachState(({ row }) => {
      const { width, height } = drawExpression(row, { fontSize: 20 });
      expect(Number.isFinite(width + height)).toBe(true);
    });
  });

  it('can be evaluated after each key', () => {
    assertForEachState(({ row }) => expect(() => evaluateRow(row, OPTIONS)).not.toThrow());
  });

  it.each(ARROW_KEYS)('keeps its row when %s follows', (keyId) => {
    assertForEachState((state) => expect(applyKey(state, keyId).row).toBe(state.row));
  });

  it.each([
    ['→', (paths) => paths],
    ['←', (paths) => paths.reverse()],
  ])('has every position visited by %s', (keyId, orderPaths) => {
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        const expected = orderPaths(listCursorPaths(row));
        const keyIds = Array(expected.length - 1).fill(keyId);
        const states = listStates(keyIds, { row, cursor: expected[0] });
        expect(states.map(({ cursor }) => cursor)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is erased by holding ⌫ at its end', () => {
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        expect(typeKeys('⌫ '.repeat(400), { row, cursor: [row.length] }).row).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
