import {
  formatDecibels,
  formatDegrees,
  formatExactQuantity,
  formatPercent,
  formatQuantity,
} from './formatQuantities';

it.each([
  [-12.98, '−13.0 dB'],
  [0.9996, '1.00 dB'],
  [0.05, '0.0500 dB'],
  [100, '100 dB'],
  [2e-6, '2e−6 dB'],
  [1e-14, '0 dB'],
  [-Infinity, '−∞ dB'],
])('formats the level %d as %s', (value, expected) => {
  expect(formatDecibels(value)).toBe(expected);
});

it('keeps every integer digit of a large phase', () => {
  expect(formatDegrees(-5729.4)).toBe('−5729°');
});

it('keeps the trailing zeros of a readout before its prefix', () => {
  expect(formatQuantity(48_000, 'Hz')).toBe('48.0 kHz');
});

it('shows a round number with no more digits than it has', () => {
  expect(formatExactQuantity(0.0025, 's')).toBe('2.5 ms');
});

it.each([
  [0, '0%'],
  [6.24e-5, '<0.01%'],
  [0.01, '0.0100%'],
  [21.66, '21.7%'],
])('formats the percentage %d as %s', (value, expected) => {
  expect(formatPercent(value)).toBe(expected);
});
