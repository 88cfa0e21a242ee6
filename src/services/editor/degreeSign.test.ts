import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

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
  ['2 ∠ − cos⁻¹ . 8', '2∠−acos(.8|'],
  ['2 ∠ ( 2 × π ÷ 3 )', '2∠(2×π÷3)|'],
  ['2 ∠ a/b π → 6', '2∠[π/6|]'],
  ['2 ∠ ( a/b − 2 π → 3 )', '2∠([−2π/3])|'],
  ['a/b 2 ∠ π', '[2∠π|/]'],
  ['2 ∠ arg j', '2∠arg(j|'],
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
