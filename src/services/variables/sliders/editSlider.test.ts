import { editSlider } from './editSlider';
import { createSlider } from './slider';

const SLIDER = createSlider('a');

it.each([
  ['0,5', 0.5],
  ['1.23456789', 1.23456789],
  ['0', 0],
])('keeps the range for the value %s, and does not round it to the step', (text, value) => {
  expect(editSlider(SLIDER, 'value', text)).toMatchObject({ slider: { value, min: 0, max: 10 } });
});

it.each([
  ['4.7k', { value: 4700, min: 0, max: 47000 }],
  ['1e-7', { value: 1e-7, min: 0, max: 1e-6 }],
  ['3.3n', { value: 3.3e-9, min: 0, max: 3.3e-8 }],
  ['−3', { value: -3, min: -30, max: 0 }],
])('refits the range for the value %s', (text, expected) => {
  expect(editSlider(SLIDER, 'value', text)).toMatchObject({ slider: expected });
});

it('extends a range to include the value 0', () => {
  expect(editSlider({ ...SLIDER, min: 1 }, 'value', '0')).toMatchObject({
    slider: { value: 0, min: 0, max: 10 },
  });
});

it('moves the value into a narrowed range', () => {
  expect(editSlider(SLIDER, 'min', '2')).toMatchObject({ slider: { value: 2, min: 2, max: 10 } });
});

it.each([
  ['min', '10'],
  ['min', '11'],
  ['max', '0'],
] as const)('rejects %s = %s, which violates min < max', (field, text) => {
  expect(editSlider(SLIDER, field, text)).toEqual({
    status: 'error',
    message: 'The minimum must be less than the maximum',
  });
});

it.each(['abc', '1.2.3', '1e305'])('rejects the value %s', (text) => {
  expect(editSlider(SLIDER, 'value', text).status).toBe('error');
});
