import { evaluateDecimalValue } from '@/tests/support/evaluateDecimalValue';
import { parseText } from '@/tests/support/parseText';

import { layoutResult } from './layoutResult';
import { AUTOMATIC_FORMAT, SCIENTIFIC_FORMAT } from '../formatting/numberFormat';

/** A compact result on a 360 pt screen. */
const OPTIONS = {
  format: AUTOMATIC_FORMAT,
  isPolar: false,
  significantDigits: 10,
  width: 304,
  isCompact: true,
};

const SMALL_COMPLEX_VALUE = '-(pi+e*j)*1e-12';

function listLines(text: string, options = {}) {
  const value = evaluateDecimalValue(text);
  const { main, second } = layoutResult(parseText(text), value, { ...OPTIONS, ...options });
  return [...main.lines, ...(second?.lines ?? [])];
}

it('gives a compact real result one line', () => {
  expect(listLines('1/3')).toEqual(['0.3333333333']);
});

it('gives a compact complex result six digits of its polar form', () => {
  expect(listLines('3+4j')).toEqual(['3 + 4j', '5 ∠ 53.1301°']);
});

it('drops digits to keep both forms readable', () => {
  expect(listLines(SMALL_COMPLEX_VALUE)).toEqual([
    '−3.141593e−12 − 2.718282e−12j',
    '4.15435e−12 ∠ −139.132°',
  ]);
});

it('gives both lines to a selected notation that needs them', () => {
  expect(listLines(SMALL_COMPLEX_VALUE, { format: SCIENTIFIC_FORMAT })).toEqual([
    '−3.141592654e−12',
    '− 2.718281828e−12j',
  ]);
});

it('swaps the lines for the polar form', () => {
  expect(listLines('3+4j', { isPolar: true })).toEqual(['5 ∠ 53.13010235°', '3 + 4j']);
});
