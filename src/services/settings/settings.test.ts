import { DEFAULT_SETTINGS, findSettingsError, SETTINGS_STORAGE } from './settings';

const SAMPLE_COUNT_MESSAGE = 'Samples must be a whole number from 100 to 10000.';

describe('findSettingsError', () => {
  it.each([{}, { samples: 100 }, { samples: 10_000 }, { tMin: -5, tMax: -1 }, { freqMax: 1e15 }])(
    'accepts %j',
    (changes) => {
      expect(findSettingsError({ ...DEFAULT_SETTINGS, ...changes })).toBeNull();
    },
  );

  it.each([
    [{ freqMin: 0 }, 'A frequency must be greater than 0.'],
    [{ freqMax: -1 }, 'A frequency must be greater than 0.'],
    [{ freqMin: 1e-13 }, 'A frequency must be at least 1e−12.'],
    [{ freqMax: 1e16 }, 'A frequency must be at most 1e15.'],
    [{ freqMin: 1e5 }, 'Min must be less than max.'],
    [{ tMax: -1 }, 'Min must be less than max.'],
    [{ tMin: -1e16 }, 'A time must be between −1e15 and 1e15.'],
    [{ samples: 99 }, SAMPLE_COUNT_MESSAGE],
    [{ samples: 10_001 }, SAMPLE_COUNT_MESSAGE],
    [{ samples: 100.5 }, SAMPLE_COUNT_MESSAGE],
  ])('rejects %j with its reason', (changes, expectedMessage) => {
    expect(findSettingsError({ ...DEFAULT_SETTINGS, ...changes })).toBe(expectedMessage);
  });
});

describe('SETTINGS_STORAGE.recoverValue', () => {
  const settings = { ...DEFAULT_SETTINGS, angleUnit: 'deg', joystick: true, tMin: 20, tMax: 30 };

  it.each([
    { theme: 'unknown' },
    { sigDigits: 16 },
    { samples: '500' },
    { sDefinition: undefined },
    { freqMin: -1 },
    { freqMin: 100, freqMax: 10 },
  ])('resets only the invalid part %j', (invalidFields) => {
    expect(SETTINGS_STORAGE.recoverValue({ ...settings, ...invalidFields })).toEqual(settings);
  });

  it('resets a whole range when the default of one limit conflicts with the other', () => {
    expect(SETTINGS_STORAGE.recoverValue({ ...settings, tMax: null })).toEqual({
      ...settings,
      tMin: 0,
      tMax: 10,
    });
  });

  it('returns the defaults for data that is not an object', () => {
    expect(SETTINGS_STORAGE.recoverValue(null)).toEqual(DEFAULT_SETTINGS);
  });
});
