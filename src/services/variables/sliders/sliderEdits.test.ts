import { createSlider, type Slider } from './slider';
import {
  editSliderLimits,
  editSliderScale,
  editSliderValue,
  type SliderEdit,
  stepSliderValue,
} from './sliderEdits';
import { createSliderVariable } from '../variable';

const TYPED_RANGE = { min: 100, max: 1e6, value: 100, isRangeTyped: true };
const RESISTOR = { min: 47, max: 470e3, value: 4700, scale: 'logarithmic' } as const;
const MANY_DIGITS = '1.23456789012345678901234567891';

function buildVariable(overrides: Partial<Slider> = {}) {
  return createSliderVariable({ ...createSlider('R'), ...overrides });
}

function getVariable(edit: SliderEdit) {
  if (edit.status === 'error') throw new Error(`The edit was rejected: ${edit.message}`);
  return edit.variable;
}

function getSlider(edit: SliderEdit) {
  const variable = getVariable(edit);
  return { ...variable, value: Number(variable.value.re) };
}

describe('a typed value', () => {
  it.each([
    ['0,5', 0.5],
    ['1.23456789', 1.23456789],
    ['0', 0],
  ])('%s keeps the default range, and is not rounded to a step', (text, value) => {
    expect(getSlider(editSliderValue(buildVariable(), text))).toMatchObject({
      value,
      min: 0,
      max: 10,
    });
  });

  it.each([
    ['4.7k', 47, 470e3],
    ['1e-7', 1e-9, 1e-5],
    ['20m', 2e-4, 2],
  ])('%s makes the slider logarithmic from %d to %d', (text, min, max) => {
    const expected = { min, max, scale: 'logarithmic' };
    expect(getSlider(editSliderValue(buildVariable(), text))).toMatchObject(expected);
  });

  it.each([
    ['470', 0, 4700],
    ['0.001', 0, 0.01],
    ['−3', -30, 0],
    ['−4.7k', -47e3, 0],
  ])('%s refits a linear range to %d…%d', (text, min, max) => {
    const expected = { min, max, scale: 'linear' };
    expect(getSlider(editSliderValue(buildVariable(), text))).toMatchObject(expected);
  });

  it.each([
    ['470', { min: 47, max: 470e3, scale: 'logarithmic' }],
    ['10', { min: 0.1, max: 1000, scale: 'logarithmic' }],
    ['0', { min: 0, max: 470e3, scale: 'linear' }],
    ['−3', { min: -30, max: 0, scale: 'linear' }],
  ])('%s on a logarithmic slider gives %j', (text, expected) => {
    expect(getSlider(editSliderValue(buildVariable(RESISTOR), text))).toMatchObject(expected);
  });

  it.each(['470', '4.7k', '100', '1M'])('%s keeps a typed range of 100 to 1M', (text) => {
    const expected = { min: 100, max: 1e6, scale: 'linear', isRangeTyped: true };
    expect(getSlider(editSliderValue(buildVariable(TYPED_RANGE), text))).toMatchObject(expected);
  });

  it('replaces a typed range that it lies outside', () => {
    const expected = { min: 0, max: 470, isRangeTyped: false };
    expect(getSlider(editSliderValue(buildVariable(TYPED_RANGE), '47'))).toMatchObject(expected);
  });

  it('keeps more digits than a double holds', () => {
    expect(getVariable(editSliderValue(buildVariable(), MANY_DIGITS)).value.re).toBe(MANY_DIGITS);
  });

  it.each(['abc', '1.2.3', '1e400'])('%s is rejected', (text) => {
    expect(editSliderValue(buildVariable(), text).status).toBe('error');
  });
});

describe('typed limits', () => {
  it('may both lie above the old maximum', () => {
    const edit = editSliderLimits(buildVariable(), { min: 100, max: 1e6 }, []);
    expect(getSlider(edit)).toMatchObject(TYPED_RANGE);
  });

  it('say so when they move the value', () => {
    expect(editSliderLimits(buildVariable(RESISTOR), { min: 47, max: 1000 }, [])).toMatchObject({
      variable: { value: { re: '1000' } },
      notice: 'R is now 1k, to stay in its new range',
    });
  });

  it('keep every digit of a value between them', () => {
    const variable = getVariable(editSliderValue(buildVariable(), MANY_DIGITS));
    const edit = editSliderLimits(variable, { min: 1, max: 2 }, []);
    expect(getVariable(edit).value.re).toBe(MANY_DIGITS);
  });

  it('make a logarithmic slider linear if they include 0', () => {
    const edit = editSliderLimits(buildVariable(RESISTOR), { min: 0, max: 1e4 }, []);
    expect(getSlider(edit).scale).toBe('linear');
  });

  it.each([
    [10, 10, 'The minimum must be less than the maximum'],
    [11, 10, 'The minimum must be less than the maximum'],
    [-1e305, 0, 'That number is too large for a slider'],
  ])('%d and %d are rejected', (min, max, message) => {
    expect(editSliderLimits(buildVariable(), { min, max }, [])).toEqual({
      status: 'error',
      message,
    });
  });
});

describe('a change of scale', () => {
  it.each([
    ['a fitted range', {}, { min: 0.01, max: 100 }],
    ['a typed range', TYPED_RANGE, { min: 100, max: 1e6 }],
    ['a typed range from 0', { max: 50, isRangeTyped: true }, { min: 0.01, max: 50 }],
  ])('makes %s logarithmic', (_description, overrides, expected) => {
    const edit = editSliderScale(buildVariable(overrides), 'logarithmic');
    expect(getSlider(edit)).toMatchObject({ ...expected, scale: 'logarithmic' });
  });

  it('makes a fitted range linear from 0', () => {
    const edit = editSliderScale(buildVariable(RESISTOR), 'linear');
    expect(getSlider(edit)).toMatchObject({ value: 4700, min: 0, max: 47e3, scale: 'linear' });
  });

  it('to linear holds for a later value with a prefix', () => {
    const variable = getVariable(editSliderScale(buildVariable(RESISTOR), 'linear'));
    expect(getSlider(editSliderValue(variable, '10k')).scale).toBe('linear');
  });

  it.each([0, -1])('to logarithmic is rejected for the value %d', (value) => {
    expect(editSliderScale(buildVariable({ value, min: -5 }), 'logarithmic').status).toBe('error');
  });
});

describe('a step', () => {
  it.each([
    [4700, 1, 5100],
    [4700, -1, 4300],
    [9100, 1, 10_000],
    [10_000, -1, 9100],
    [5000, 1, 5100],
    [5000, -1, 4700],
    [1e-7, 1, 1.1e-7],
    [1e-7, -1, 9.1e-8],
  ])('of a logarithmic slider from %d in direction %d gives %d', (value, direction, expected) => {
    const edit = stepSliderValue(buildVariable({ ...RESISTOR, value }), direction, false);
    expect(getSlider(edit).value).toBe(expected);
  });

  it.each([
    [{ value: 0.2 }, 1, 0.3],
    [{ value: 0.3 }, -1, 0.2],
    [{ value: 4.17 }, 1, 4.2],
    [{ value: 4.17 }, -1, 4.1],
    [{ value: 0.1 }, -1, 0],
    [{ value: 4700, max: 47e3 }, 1, 5000],
  ])('of the linear slider %j in direction %d gives %d', (overrides, direction, expected) => {
    expect(getSlider(stepSliderValue(buildVariable(overrides), direction, false)).value).toBe(
      expected,
    );
  });

  it.each([
    [{ value: 3 }, 4],
    [{ value: 3.7 }, 4],
    [RESISTOR, 4701],
  ])('of the integer slider %j gives %d', (overrides, expected) => {
    expect(getSlider(stepSliderValue(buildVariable(overrides), 1, true)).value).toBe(expected);
  });

  it('extends a range that was not typed', () => {
    const edit = stepSliderValue(buildVariable({ value: 10 }), 1, false);
    expect(getSlider(edit)).toMatchObject({ value: 10.1, min: 0, max: 10.1 });
  });

  it('stops at a typed limit', () => {
    const variable = buildVariable(TYPED_RANGE);
    expect(getVariable(stepSliderValue(variable, -1, false))).toBe(variable);
  });
});
