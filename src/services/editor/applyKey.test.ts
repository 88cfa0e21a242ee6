import fc from 'fast-check';

import { editorStateArbitrary, keySequenceArbitrary } from '@/tests/support/arbitraries';
import { listCursorPaths } from '@/tests/support/listCursorPaths';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createInput } from '@/tests/support/resolveText';
import { typeKey, typeKeys } from '@/tests/support/typeKeys';

import { ARROW_KEYS } from './keys';
import { EMPTY_EDITOR_STATE } from './nodes';
import { isValidCursor } from './paths';
import { evaluateRow } from '../expression/evaluateRow';
import { drawExpression } from '../typesetting/drawExpression';

describe('any key sequence', () => {
  function listStates(keyIds, initialState = EMPTY_EDITOR_STATE) {
    const states = [initialState];
    keyIds.forEach((keyId) => states.push(typeKey(states.at(-1), keyId)));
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
    assertForEachState(({ row }) =>
      expect(() => evaluateRow(createInput(row), 'live')).not.toThrow(),
    );
  });

  it.each(ARROW_KEYS)('keeps its row when %s follows', (keyId) => {
    assertForEachState((state) => expect(typeKey(state, keyId).row).toBe(state.row));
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
