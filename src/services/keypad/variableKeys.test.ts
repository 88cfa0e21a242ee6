import { assignSlots, EMPTY_SLOTS } from './variableKeys';

function formatSlots(slots) {
  return slots.map((symbolId) => symbolId ?? '.').join('');
}

it.each([
  ['ab', 'X', 'abX.....'],
  ['abcdefghi', '', 'abcdefgh'],
  ['abcdefghi', 'XYZ', 'abcdefXY'],
])(
  'lays out the variables "%s" and the stored values "%s" as %s',
  (variableIds, storedIds, expected) => {
    expect(formatSlots(assignSlots(EMPTY_SLOTS, [...variableIds], [...storedIds]))).toBe(expected);
  },
);

it.each([
  ['abc', 'cab', 'abc.....'],
  ['abc', 'dabc', 'abcd....'],
  ['abc', 'ac', 'a.c.....'],
  ['abcdefgh', 'ihabcdefg', 'abcdefih'],
])('moves no key when the variables "%s" become "%s"', (firstIds, nextIds, expected) => {
  const slots = assignSlots(EMPTY_SLOTS, [...firstIds], []);
  expect(formatSlots(assignSlots(slots, [...nextIds], []))).toBe(expected);
});

it('orders the variables by letter and subscript, whichever is the most recent', () => {
  const slots = assignSlots(EMPTY_SLOTS, ['Z_10', 'Z_2', 'I', 'Z_1'], []);
  expect(slots.slice(0, 4)).toEqual(['I', 'Z_1', 'Z_2', 'Z_10']);
});
