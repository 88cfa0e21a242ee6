import fc from 'fast-check';

import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createFormulas } from '@/tests/support/resolveText';
import { serializeEditorState, serializeTypedKeys } from '@/tests/support/serializeEditorState';
import { typeKeys } from '@/tests/support/typeKeys';

import { deriveMarks } from './deriveMarks';
import { NO_FORMULAS } from './nodes';
import { insertRow } from './rowInsertion';

it.each([
  ['2 ∠ 3 0 °', '2∠30°|'],
  ['2 ∠ 3 0 → °', '2∠30°|'],
  ['3 0 ° °', '30°|'],
])('the degree sign is never doubled: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ π', '2∠π|'],
  ['2 ∠ − 2 π a/b 3', '2∠−[2π/3|]'],
  ['2 ∠ ( π a/b 6 )', '2∠([π/6])|'],
  ['2 ∠ − cos⁻¹ . 8', '2∠−acos(.8|)'],
  ['2 ∠ ( 2 × π ÷ 3 )', '2∠(2×π÷3)|'],
  ['2 ∠ a/b π → 6', '2∠[π/6|]'],
  ['2 ∠ ( a/b − 2 π → 3 )', '2∠([−2π/3])|'],
  ['a/b 2 ∠ π', '[2∠π|/]'],
  ['2 ∠ arg j', '2∠arg(j|)'],
  ['2 ∠ atan2', '2∠atan2[|,]'],
  ['2 ∠ ( 3 0 ° + 5 ° )', '2∠(30°+5°)|'],
])(
  'an angle with a unit of its own loses the supplied degree sign: %s gives %s',
  (keys, expected) => {
    expect(serializeTypedKeys(keys)).toBe(expected);
  },
);

it.each([
  ['2 ∠ ( 1 8 0 ÷ π', '2∠(180÷π|)°'],
  ['2 ∠ 9 0 sin t', '2∠90sin(t|)°'],
  ['2 ∠ a/b 9 0 → π', '2∠[90/π|]°'],
  ['3 0 ° ← π', '30π|°'],
])('any other angle keeps its degree sign: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ π ⌫ 3 0', '2∠30|°'],
  ['2 ∠ − tan⁻¹ ⌫', '2∠−|°'],
  ['2 ∠ a/b π ⌫ 9 0', '2∠[90|/]°'],
  ['2 ∠ ( 2 × π ⌫', '2∠(2×|)°'],
  ['2 ∠ atan2 ⌫', '2∠|°'],
  ['2 ∠ ( 2 π ⌫', '2∠(2|)°'],
  ['( 2 ) ← ∠ π ⌫', '(2∠|°)'],
])('deleting the unit of an angle restores its degree sign: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it('adds no degree sign when a factor after a phasor is deleted', () => {
  expect(serializeTypedKeys('2 ∠ → ⌫ 1 × π ⌫')).toBe('2∠1×|');
});

it.each([
  ['2 ∠ ( 9 0 − ( 1 0 + 5', '2∠(90−(10+5|))°'],
  ['Re 2 ∠ ( ( 1 ) + 2 ) )', 're(2∠((1)+2)°)|'],
  ['2 ∠ 3 0 ← ← (', '2∠(|30)°'],
  ['2 ∠ ( 3 + 5 ← ← ← ⌫ (', '2∠(|3+5)°'],
  ['2 ∠ 3 0 ← + ⌫', '2∠3|0°'],
  ['2 ∠ π ( 1 ← ← ⌫', '2∠|(1)°'],
])('the degree sign covers the whole angle: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it('removes the supplied degree sign with its ∠', () => {
  expect(serializeTypedKeys('2 ∠ 3 ← ⌫')).toBe('2|3');
});

it.each(['2 ∠ π ° ←', '2 ∠ ° ← π'])('keeps a degree sign that was typed: %s', (keys) => {
  expect(serializeTypedKeys(keys)).toBe('2∠π|°');
});

it.each([
  ['30°', '2∠30°|'],
  ['30', '2∠30|°'],
  ['pi/6', '2∠[π/6]|'],
])('gives the pasted angle %s one unit', (text, expected) => {
  const state = insertRow(typeKeys('2 ∠'), parseText(text));
  expect(serializeEditorState(deriveMarks(state, NO_FORMULAS))).toBe(expected);
});

it.each([
  ['2 ∠ a', { a: 'b+1', b: 'arg(j)' }, '2∠a|'],
  ['2 ∠ a', { a: '30+15' }, '2∠a|°'],
  ['2 ∠ ( 1 ÷ a', { a: 'pi' }, '2∠(1÷a|)°'],
  ['2 ∠ a', { a: 'b', b: 'a' }, '2∠a|°'],
])('reads the formulas of the angle in %s with %j', (keys, texts, expected) => {
  const formulas = createFormulas(texts);
  expect(serializeEditorState(deriveMarks(typeKeys(keys), formulas))).toBe(expected);
});

it('gives the same row in whatever order the terms of an angle are typed', () => {
  const terms = [
    '3 0',
    'π',
    '2 π',
    'a/b 1 → π →',
    'a/b π → 4 →',
    '5 °',
    '( 1 − 2 )',
    'tan⁻¹ 1 )',
    'sin 1 )',
    '√ 2 →',
  ];

  /** Types `2∠(0+…+0)`, then fills the gap after each + in the order of `termIndices`. */
  function typeAngle(termKeys, termIndices) {
    let { row } = typeKeys(`2 ∠ ( 0 ${'+ '.repeat(termKeys.length + 1)} 0`);
    for (const termIndex of termIndices) {
      const plusIndices = row.flatMap((node, index) => (node.value === '+' ? [index] : []));
      ({ row } = typeKeys(termKeys[termIndex], { row, cursor: [plusIndices[termIndex] + 1] }));
    }
    return row;
  }

  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...terms), { minLength: 4, maxLength: 4 }),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      (termKeys, termIndices) => {
        const expected = typeKeys(`2 ∠ ( 0 + ${termKeys.join(' + ')} + 0 )`).row;
        expect(typeAngle(termKeys, termIndices)).toEqual(expected);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
