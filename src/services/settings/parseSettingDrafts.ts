import { findSettingsError, type Settings } from './settings';
import { parseNumberInput } from '../formatting/parseNumberInput';

export type NumericSettingName = 'freqMin' | 'freqMax' | 'tMin' | 'tMax' | 'samples';

/** The text of the fields that were edited and are not yet saved. */
export type SettingDrafts = Readonly<Partial<Record<NumericSettingName, string>>>;

type DraftsResult =
  | { readonly status: 'parsed'; readonly changes: Partial<Settings> }
  | { readonly status: 'error'; readonly message: string };

/** Validates `drafts` together, so that both limits of a range can move past its saved limits. */
export function parseSettingDrafts(drafts: SettingDrafts, settings: Settings): DraftsResult {
  const changes: Record<string, number> = {};
  for (const [name, text] of Object.entries(drafts)) {
    const input = parseNumberInput(text);
    if (input.status === 'error') return input;
    changes[name] = input.value;
  }
  const message = findSettingsError({ ...settings, ...changes });
  return message === null ? { status: 'parsed', changes } : { status: 'error', message };
}
