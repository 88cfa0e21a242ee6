import * as v from 'valibot';

import { mapItems, recoverItems } from './recovery';
import { decodeValue, encodeValue, takeWithinBytes } from './storageDefinition';

const DEFINITION = {
  key: 'numbers',
  schema: v.array(v.number()),
  defaultValue: [0],
  migrateVersion1: (data: unknown) => mapItems(data, Number),
  recoverValue: (data: unknown) => recoverItems(v.number(), data),
};

describe('encodeValue', () => {
  it('puts the value in a versioned envelope', () => {
    expect(encodeValue(DEFINITION, [7])).toBe('{"version":2,"data":[7]}');
  });

  it('writes what encodeData returns', () => {
    const encodeData = (numbers: number[]) => numbers.slice(0, 1);
    expect(encodeValue({ ...DEFINITION, encodeData }, [7, 8])).toBe('{"version":2,"data":[7]}');
  });
});

describe('decodeValue', () => {
  it.each([
    ['valid data', '{"version":2,"data":[1,2]}', 'loaded', [1, 2]],
    ['version 1 data', '{"version":1,"data":["1","2"]}', 'loaded', [1, 2]],
    ['an invalid item', '{"version":2,"data":[1,"2",3]}', 'damaged', [1, 3]],
    ['an invalid version 1 item', '{"version":1,"data":["1","x"]}', 'damaged', [1]],
    ['truncated JSON', '{"version":2,"da', 'damaged', [0]],
    ['empty text', '', 'damaged', [0]],
    ['a value without an envelope', '[1,2]', 'damaged', [0]],
    ['a newer version', '{"version":3,"data":[1]}', 'unreadable', [0]],
  ])('reads %s', (_description, text, status, value) => {
    expect(decodeValue(DEFINITION, text)).toEqual({ status, value });
  });
});

it('counts UTF-8 bytes', () => {
  expect(Buffer.byteLength('aω−')).toBe(6);
});

it.each([
  [10, [11, 22, 33]],
  [9, [11, 22]],
  [3, []],
])('takes the items whose JSON array fits %i bytes', (maxBytes, expected) => {
  expect(takeWithinBytes([11, 22, 33], maxBytes)).toEqual(expected);
});
