import { typeKeys } from '@/tests/support/typeKeys';

import { findLimitError, MAX_DEPTH, MAX_NODE_COUNT } from './limits';

function findErrorAfterKeys(keys) {
  return findLimitError(typeKeys(keys).row);
}

it('accepts MAX_NODE_COUNT nodes', () => {
  expect(findErrorAfterKeys('1 '.repeat(MAX_NODE_COUNT))).toBeNull();
});

it.each(['1', '√', 'R'])('rejects %s followed by MAX_NODE_COUNT digits', (keyId) => {
  expect(findErrorAfterKeys(`${keyId} ${'1 '.repeat(MAX_NODE_COUNT)}`)).toContain('too long');
});

describe.each(['√', '(', 'sin', ')'])('levels of %s', (keyId) => {
  it('accepts MAX_DEPTH', () => {
    expect(findErrorAfterKeys(`${keyId} `.repeat(MAX_DEPTH))).toBeNull();
  });

  it('rejects one more', () => {
    expect(findErrorAfterKeys(`${keyId} `.repeat(MAX_DEPTH + 1))).toContain('nested too deeply');
  });
});

it('adds bracket levels to structure levels', () => {
  expect(findErrorAfterKeys('( √ '.repeat(MAX_DEPTH / 2 + 1))).toContain('nested too deeply');
});

it('does not add up the levels of sibling groups', () => {
  expect(findErrorAfterKeys('( 1 ) '.repeat(2 * MAX_DEPTH))).toBeNull();
});

it('rejects 100,000 levels without overflowing the stack', () => {
  let row = [];
  for (let depth = 0; depth < 100_000; depth += 1) {
    row = [{ type: 'sqrt', slots: [row] }];
  }
  expect(findLimitError(row)).toContain('nested too deeply');
});
