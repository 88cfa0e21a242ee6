import {
  MEMORY_NAMES,
  MEMORY_STORAGE,
  mergeMemory,
  removeStoredValue,
  setStoredValue,
} from './memory';
import { createExactValue } from '../math/decimal/decimalValue';
import { decodeValue } from '../storage/storageDefinition';

const CREATED_AT = '2027-03-10T09:00:00.000Z';
const VALUE_A = { name: 'A', value: createExactValue(1), createdAt: CREATED_AT };
const VALUE_B = { name: 'B', value: createExactValue(3, -4), createdAt: CREATED_AT };

describe('setStoredValue', () => {
  it('keeps the values in alphabetical order', () => {
    expect(setStoredValue([VALUE_B], VALUE_A)).toEqual([VALUE_A, VALUE_B]);
  });

  it('replaces the value of the same name', () => {
    const replacement = { ...VALUE_A, value: createExactValue(2) };

    expect(setStoredValue([VALUE_A, VALUE_B], replacement)).toEqual([replacement, VALUE_B]);
  });
});

describe('removeStoredValue', () => {
  it('removes only the named value', () => {
    expect(removeStoredValue([VALUE_A, VALUE_B], 'A')).toEqual([VALUE_B]);
  });
});

describe('mergeMemory', () => {
  const newerA = { ...VALUE_A, value: createExactValue(2) };

  it('adds the older values of other letters', () => {
    expect(mergeMemory([VALUE_B], [VALUE_A])).toEqual([VALUE_A, VALUE_B]);
  });

  it('keeps one of two equal values of a letter', () => {
    expect(mergeMemory([VALUE_A], [{ ...VALUE_A }])).toEqual([VALUE_A]);
  });

  it('moves an older value whose letter is taken to the first free letter', () => {
    expect(mergeMemory([VALUE_A, VALUE_B], [newerA])).toEqual([
      newerA,
      VALUE_B,
      { ...VALUE_A, name: 'C', formerName: 'A' },
    ]);
  });

  it('replaces the older value when no letter is free', () => {
    const fullMemory = MEMORY_NAMES.map((name) => ({ ...VALUE_A, name }));

    expect(mergeMemory(fullMemory, [newerA])).toEqual(fullMemory.with(0, newerA));
  });
});

it.each([
  ['a null part', { ...VALUE_A, name: 'C', value: { ...VALUE_A.value, re: null } }],
  ['a name outside A to Z', { ...VALUE_A, name: 'AB' }],
  ['a duplicate name', { ...VALUE_A, value: createExactValue(2) }],
  ['no fields', 7],
])('recovers the other values beside one with %s', (_description, invalidValue) => {
  const text = JSON.stringify({ version: 2, data: [VALUE_A, invalidValue, VALUE_B] });

  expect(decodeValue(MEMORY_STORAGE, text)).toEqual({
    status: 'damaged',
    value: [VALUE_A, VALUE_B],
  });
});
