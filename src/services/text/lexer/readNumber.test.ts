import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['5.+.5', '5.+.5'],
  ['1.23E+05', '1.23E5'],
  ['1.0000e-03', '1.0000E−3'],
  ['1e0', '1E0'],
  ['2e', '2e'],
  ['2.5 e-3', '2.5E−3'],
  ['1,5+0,125', '1.5+0.125'],
  ['1/(0,5s+1)', '[1/0.5s+1]'],
  ['1,234.5', '1234.5'],
  ['1.234,5', '1234.5'],
  ['299\u2009792\u202F458', '299792458'],
  ['1_000_000', '1000000'],
  ['1’000', '1000'],
  ['atan2(1,000)', 'atan2[1,000]'],
  ['10u+10µ+10μ', '10{µ}+10{µ}+10{µ}'],
  ['4k7||2M2', '4.7{k}∥2.2{M}'],
  ['R2/(2R1)', '[R_[2]/2R_[1]]'],
  ['2R', '2R'],
  ['2 R1', '2R_[1]'],
  ['2d+1', '2d+1'],
  ['2u(t)', '2u(t)'],
  ['4kT', '4kT'],
  ['2k_1', '2k_[1]'],
  ['2pi', '2π'],
  ['0.5000 - 0.8660i', '0.5000−0.8660j'],
  ['3 + 4im', '3+4j'],
  ['1e3j', '1E3j'],
  ['2*1j', '2j'],
  ['1i^2', 'j^[2]'],
  ['2½', '(2+[1/2])'],
  ['¾', '[3/4]'],
])('reads %s as %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['1.2.3', '“1.2.3” is not a number'],
  ['1,2,3', '“1,2,3” is not a number'],
  ['1,5 + 2.000', '“2.000” is unclear'],
  ['2 1/2', '“2 1” is not a number'],
  ['1   200', 'An operator is missing'],
  ['4.7k7', '“4.7k7” is not a number'],
  ['2e-0.5', 'An operator is missing'],
  ['s^2 100', '“^2 100” could be one exponent'],
  ['[1,2]', 'list'],
  ['[1 -2]', 'list'],
  ['[1 200]', 'list'],
  ['50%', '“%”'],
])('refuses %s', (text, expected) => {
  expect(getPasteError(text)).toContain(expected);
});
