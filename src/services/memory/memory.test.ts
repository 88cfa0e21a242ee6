import { MEMORY_STORAGE, removeStoredValue, setStoredValue } from './memory';

const CREATED_AT = '2027-03-10T09:00:00.000Z';
const VALUE_A = { name: 'A', re: 1, im: 0, createdAt: CREATED_AT };
const VALUE_B = { name: 'B', re: 3, im: -4, createdAt: CREATED_AT };

describe('setStoredValue', () => {
  it('keeps the values in alphabetical order', () => {
    expect(setStoredValue([VALUE_B], VALUE_A)).toEqual([VALUE_A, VALUE_B]);
  });

  it('replaces the value of the same name', () => {
    const replacement = { ...VALUE_A, re: 2 };

    expect(setStoredValue([VALUE_A, VALUE_B], replacement)).toEqual([replacement, VALUE_B]);
  });
});

describe('removeStoredValue', () => {
  it('removes only the named value', () => {
    expect(removeStoredValue([VALUE_A, VALUE_B], 'A')).toEqual([VALUE_B]);
  });
});

describe.each([
  ['a null part', { ...VALUE_A, name: 'C', re: null }],
  ['a name outside A to Z', { ...VALUE_A, name: 'AB' }],
  ['a duplicate name', { ...VALUE_A, re: 2 }],
  ['no fields', 7],
])('MEMORY_STORAGE, given a value with %s', (_description, invalidValue) => {
  const data = [VALUE_A, invalidValue, VALUE_B];

  it('rejects the data', () => {
    expect(MEMORY_STORAGE.schema.safeParse(data).success).toBe(false);
  });

  it('recovers the other values', () => {
    expect(MEMORY_STORAGE.recoverValue(data)).toEqual([VALUE_A, VALUE_B]);
  });
});
