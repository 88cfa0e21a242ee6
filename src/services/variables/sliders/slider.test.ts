import { createSlider, getThumbFraction, getValueAtFraction, syncSliders } from './slider';

const RESISTOR = { symbolId: 'R', value: 4700, min: 0, max: 47000 };

describe('syncSliders', () => {
  it('gives a new symbol the value 1 and the range 0 to 10', () => {
    expect(syncSliders(['a'], [])).toEqual([{ symbolId: 'a', value: 1, min: 0, max: 10 }]);
  });

  it('keeps the slider of a remaining symbol and drops the others', () => {
    expect(syncSliders(['R'], [createSlider('a'), RESISTOR])).toEqual([RESISTOR]);
  });

  it.each([
    ['R_2 C_1 R_10 R_1', 'R_1 R_2 R_10 C_1'],
    ['K_p K_i K_d', 'K_p K_i K_d'],
  ])('orders %s as %s', (symbolIds, expected) => {
    const sliders = syncSliders(symbolIds.split(' '), []);
    expect(sliders.map(({ symbolId }) => symbolId).join(' ')).toBe(expected);
  });

  it('returns the same array when the symbols are unchanged', () => {
    const sliders = [RESISTOR];
    expect(syncSliders(['R'], sliders)).toBe(sliders);
  });
});

it('positions the thumb linearly between min and max', () => {
  expect(getThumbFraction({ symbolId: 'a', value: 0, min: -1, max: 3 })).toBe(0.25);
});

it.each([
  [0, 10, 0.5, 5],
  [0, 10, 0.12345, 1.23],
  [0, 1e-6, 0.3, 3e-7],
  [-0.1, 0.3, 0.25, 0],
  [0.1, 0.7, 1.2, 0.7],
  [0.1, 0.7, -1, 0.1],
])('snaps a slider from %d to %d at the fraction %d to %d', (min, max, fraction, expected) => {
  expect(getValueAtFraction({ symbolId: 'a', value: min, min, max }, fraction)).toBe(expected);
});
