import { parseDigits, replaceMinusSigns } from '../formatting/decimalDigits';
import { formatPolar } from '../formatting/formatValue';
import { MIN_SIGNIFICANT_DIGITS } from '../settings/settings';
import { migrateExpression } from '../variables/migrateVersion1';

const NUMBER = '\\d+(?:\\.\\d+)?(?:e-?\\d+)?';

/** Captures the real part, and the sign and the magnitude of the imaginary one. Each is optional. */
const COMPLEX_RESULT = new RegExp(`^(?:(-?${NUMBER}) )?([+-])? ?(${NUMBER})?j$`);

/** Version 1 kept only the rounded text of a result, so its rounding limits the polar digits. */
function findPolarText(resultText: string): string | null {
  const match = COMPLEX_RESULT.exec(replaceMinusSigns(resultText));
  if (!match) return null;
  const [, re = '0', sign, magnitude = '1'] = match;
  const im = sign === '-' ? `-${magnitude}` : magnitude;
  const partDigitCounts = [re, im].map((part) => parseDigits(part).digits.length);
  const digitCount = Math.max(MIN_SIGNIFICANT_DIGITS, ...partDigitCounts);
  const error = 5 * 10 ** -digitCount * Math.hypot(Number(re), Number(im));
  return formatPolar({ re, im, error: String(error) }, digitCount);
}

/** Converts a version 1 entry. A damaged part stays damaged, for its schema to reject. */
export function migrateEntry(data: unknown): unknown {
  const entry = migrateExpression(data);
  return { ...entry, polarText: findPolarText(String(entry.resultText)) ?? undefined };
}
