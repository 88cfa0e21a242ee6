import { findSettingsError, type SDefinition, type Settings } from './settings';
import { FREQUENCY_UNIT_NAMES } from './unitNames';
import { parseNumberInput, type NumberInputResult } from '../formatting/parseNumberInput';

const NUMERIC_SETTING_NAMES = ['freqMin', 'freqMax', 'tMin', 'tMax', 'samples'] as const;

export type NumericSettingName = (typeof NUMERIC_SETTING_NAMES)[number];

/** The text of the fields that were edited and are not yet saved. */
export type SettingDrafts = Readonly<Partial<Record<NumericSettingName, string>>>;

type DraftsResult =
  | { readonly status: 'parsed'; readonly changes: Partial<Settings> }
  | { readonly status: 'error'; readonly message: string };

const FREQUENCY_UNIT_PATTERNS: Readonly<Record<SDefinition, RegExp>> = {
  jw: /rad\/s(ec)?$/i,
  j2pif: /hz$/i,
};
const SECONDS_PATTERN = /s(ec(ond)?s?)?$/i;
const GROUPED_INTEGER_PATTERN = /^(\d{1,2})[.,](\d{3})$/;

function parseFrequency(text: string, sDefinition: SDefinition): NumberInputResult {
  const otherDefinition = sDefinition === 'jw' ? 'j2pif' : 'jw';
  if (FREQUENCY_UNIT_PATTERNS[otherDefinition].test(text)) {
    const unit = FREQUENCY_UNIT_NAMES[sDefinition];
    const otherUnit = FREQUENCY_UNIT_NAMES[otherDefinition];
    return {
      status: 'error',
      message: `This range is in ${unit}. For ${otherUnit}, change the definition of s.`,
    };
  }
  return parseNumberInput(text.replace(FREQUENCY_UNIT_PATTERNS[sDefinition], ''));
}

function parseDraft(
  name: NumericSettingName,
  text: string,
  sDefinition: SDefinition,
): NumberInputResult {
  switch (name) {
    case 'freqMin':
    case 'freqMax':
      return parseFrequency(text, sDefinition);
    case 'tMin':
    case 'tMax':
      return parseNumberInput(text.replace(SECONDS_PATTERN, ''));
    case 'samples':
      // A count is an integer, so the separator of 10,000 or 10.000 is no decimal separator.
      return parseNumberInput(text.replace(GROUPED_INTEGER_PATTERN, '$1$2'));
  }
}

/** Validates `drafts` together, so that both limits of a range can move past its saved limits. */
export function parseSettingDrafts(drafts: SettingDrafts, settings: Settings): DraftsResult {
  const changes: Partial<Record<NumericSettingName, number>> = {};
  for (const name of NUMERIC_SETTING_NAMES) {
    const text = drafts[name];
    if (text === undefined) continue;
    const input = parseDraft(name, text.trim(), settings.sDefinition);
    if (input.status === 'error') return input;
    changes[name] = input.value;
  }
  const message = findSettingsError({ ...settings, ...changes });
  return message === null ? { status: 'parsed', changes } : { status: 'error', message };
}
