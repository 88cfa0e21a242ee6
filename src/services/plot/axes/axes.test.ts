import {
  ABSOLUTE_MAGNITUDE_AXIS,
  createFrequencyAxis,
  createValueAxis,
  MAGNITUDE_AXIS,
  PHASE_AXIS,
} from './axes';

const OMEGA_AXIS = createFrequencyAxis({ variable: 'ω', symbol: 'rad/s', radiansPerSecond: 1 });

function createTicks(axis, min, max, tickCount) {
  return axis.createTicks({ min, max }, { tickCount, maxLabelLength: 6 });
}

function formatLabels(axis, min, max, tickCount) {
  return createTicks(axis, min, max, tickCount)
    .major.map(({ label }) => label)
    .join(' ');
}

describe('frequency ticks', () => {
  it.each([
    ['every decade of the default range', -2, 5, '0.01 0.1 1 10 100 1k 10k 100k'],
    ['some decades of a wide range', -6, 9, '1µ 100µ 0.01 1 100 10k 1M 100M'],
    ['1, 2 and 5 in two decades', 0, 2, '1 2 5 10 20 50 100'],
    ['even steps within a decade', 3, Math.log10(1600), '1000 1100 1200 1300 1400 1500 1600'],
  ])('label %s', (_title, min, max, expected) => {
    expect(formatLabels(OMEGA_AXIS, min, max, 7)).toBe(expected);
  });

  it('have eight minor lines in each decade', () => {
    expect(createTicks(OMEGA_AXIS, -2, 5, 7).minorPositions).toHaveLength(7 * 8);
  });

  it('put 1 Hz at 2π rad/s', () => {
    const axis = createFrequencyAxis({
      variable: 'f',
      symbol: 'Hz',
      radiansPerSecond: 2 * Math.PI,
    });

    expect(createTicks(axis, -2, 5, 7).major).toContainEqual({
      label: '1',
      position: Math.log10(2 * Math.PI),
    });
  });
});

describe('phase ticks', () => {
  it.each([
    [-65, 5, '−60 −45 −30 −15 0'],
    [-190, 10, '−180 −135 −90 −45 0'],
    [-380, 20, '−360 −270 −180 −90 0'],
    [-3700, 100, '−3600 −2880 −2160 −1440 −720 0'],
    [-47, -43, '−47 −46 −45 −44 −43'],
  ])('from %d° to %d° are %s', (min, max, expected) => {
    expect(formatLabels(PHASE_AXIS, min, max, 5)).toBe(expected);
  });
});

it('steps the magnitude by 20 dB', () => {
  expect(formatLabels(MAGNITUDE_AXIS, -65, 45, 6)).toBe('−60 −40 −20 0 20 40');
});

it('labels absolute magnitudes by decades', () => {
  expect(formatLabels(ABSOLUTE_MAGNITUDE_AXIS, -25, 65, 6)).toBe('0.1 1 10 100 1k');
});

it('has no absolute labels below the smallest double', () => {
  expect(formatLabels(ABSOLUTE_MAGNITUDE_AXIS, -6475, -6460, 6)).toBe('');
});

describe('value ticks', () => {
  const axis = createValueAxis('y');

  it('use SI prefixes for small values', () => {
    expect(formatLabels(axis, 0, 3e-6, 3)).toBe('0 1µ 2µ 3µ');
  });

  it.each([
    [1e6, 1e6 + 0.3, '0 0.1 0.2 0.3', 'relative to 1000000'],
    [-0.0124, -0.0121, '0 100µ 200µ 300µ', 'relative to −0.0124'],
    [-1.5e-18, 0, '−15 −10 −5 0', '× 1e−19'],
    [1.00001e-18, 1.000025e-18, '0 5 10 15', '× 1e−24, relative to 1.00001e−18'],
  ])('from %d to %d are shortened to %s, %s', (min, max, expectedLabels, expectedNote) => {
    expect(formatLabels(axis, min, max, 3)).toBe(expectedLabels);
    expect(createTicks(axis, min, max, 3).note).toBe(expectedNote);
  });
});
