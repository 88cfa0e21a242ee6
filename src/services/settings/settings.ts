import * as v from 'valibot';

import { recoverFields } from '../storage/recovery';
import type { StorageDefinition } from '../storage/storageDefinition';
import { THEME_IDS } from '../theme/themes';

export const MIN_SIGNIFICANT_DIGITS = 4;
export const MAX_SIGNIFICANT_DIGITS = 15;

const MIN_SAMPLE_COUNT = 100;
const MAX_SAMPLE_COUNT = 10_000;

/** In Hz or rad/s. Wider than any physical system needs, and far from overflow in powers of s. */
const MIN_FREQUENCY = 1e-12;
const MAX_FREQUENCY = 1e15;

/** In seconds, on either side of zero. Keeps the span of the time axis finite. */
const MAX_TIME = 1e15;

// The Settings screen shows the messages of these schemas beside the rejected field.
const frequencySchema = v.pipe(
  v.number(),
  v.gtValue(0, 'A frequency must be greater than 0.'),
  v.minValue(MIN_FREQUENCY, 'A frequency must be at least 1e−12.'),
  v.maxValue(MAX_FREQUENCY, 'A frequency must be at most 1e15.'),
);

const timeSchema = v.message(
  v.pipe(v.number(), v.minValue(-MAX_TIME), v.maxValue(MAX_TIME)),
  'A time must be between −1e15 and 1e15.',
);

const sampleCountSchema = v.message(
  v.pipe(v.number(), v.integer(), v.minValue(MIN_SAMPLE_COUNT), v.maxValue(MAX_SAMPLE_COUNT)),
  'Samples must be a whole number from 100 to 10000.',
);

const fieldsSchema = v.object({
  theme: v.picklist(THEME_IDS),
  sDefinition: v.picklist(['jw', 'j2pif']),
  angleUnit: v.picklist(['rad', 'deg']),
  sigDigits: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_SIGNIFICANT_DIGITS),
    v.maxValue(MAX_SIGNIFICANT_DIGITS),
  ),
  joystick: v.boolean(),
  /** `freqMin` and `freqMax` are in the unit of the plot's axis: Hz or rad/s. */
  freqMin: frequencySchema,
  freqMax: frequencySchema,
  tMin: timeSchema,
  tMax: timeSchema,
  samples: sampleCountSchema,
});

export type Settings = Readonly<v.InferOutput<typeof fieldsSchema>>;
export type SDefinition = Settings['sDefinition'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'graphite',
  sDefinition: 'jw',
  angleUnit: 'rad',
  sigDigits: 10,
  joystick: false,
  freqMin: 0.01,
  freqMax: 1e5,
  tMin: 0,
  tMax: 10,
  samples: 1000,
};

const RANGE_ORDER_MESSAGE = 'Min must be less than max.';

const settingsSchema = v.pipe(
  fieldsSchema,
  v.check(
    ({ freqMin, freqMax, tMin, tMax }) => freqMin < freqMax && tMin < tMax,
    RANGE_ORDER_MESSAGE,
  ),
);

/** Returns the user's message for the first rule that `settings` violates, or null. */
export function findSettingsError(settings: Settings): string | null {
  return v.safeParse(settingsSchema, settings).issues?.[0].message ?? null;
}

/** Resets each invalid field, and both limits of a range whose min is not below its max. */
function recoverSettings(data: unknown): Settings {
  const settings = recoverFields(fieldsSchema.entries, data, DEFAULT_SETTINGS);
  const { freqMin, freqMax } = settings.freqMin < settings.freqMax ? settings : DEFAULT_SETTINGS;
  const { tMin, tMax } = settings.tMin < settings.tMax ? settings : DEFAULT_SETTINGS;
  return { ...settings, freqMin, freqMax, tMin, tMax };
}

export const SETTINGS_STORAGE: StorageDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
  recoverValue: recoverSettings,
};
