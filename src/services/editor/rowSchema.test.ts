import fc from 'fast-check';
import * as v from 'valibot';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { MAX_DEPTH } from './limits';
import { rowSchema } from './rowSchema';

it('accepts any typed row unchanged', () => {
  fc.assert(
    fc.property(editorStateArbitrary, ({ row }) => {
      expect(v.parse(rowSchema, row)).toStrictEqual(row);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['an unknown node type', [{ type: 'matrix' }]],
  ['an unknown function', [{ type: 'function', name: 'gamma' }]],
  ['a fraction with one slot', [{ type: 'fraction', slots: [[]] }]],
  ['an invalid node in a slot', [{ type: 'sqrt', slots: [[{ type: 'digit', value: '12' }]] }]],
  ['a recalled value without a number', [{ type: 'recalled', label: 'A', value: { re: null } }]],
  ['a row past the limits', typeKeys('√ '.repeat(MAX_DEPTH + 1)).row],
])('rejects %s', (_title, row) => {
  expect(v.safeParse(rowSchema, row).success).toBe(false);
});
