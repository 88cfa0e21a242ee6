import { createRecord } from '@/src/services/editor/createRecord';
import { DIGITS } from '@/src/services/editor/nodes';
import { PLOT_VARIABLES } from '@/src/services/editor/symbols';
import { type KeypadKeyId, SHEET_KEY_IDS } from '@/src/services/keypad/keypadLayout';
import type { ColorRole } from '@/src/services/theme/palettes';

interface KeyColors {
  readonly fill: ColorRole;
  readonly label: ColorRole;
}

const FUNCTION_COLORS: KeyColors = { fill: 'functionKey', label: 'text' };
const DIGIT_COLORS: KeyColors = { fill: 'digitKey', label: 'text' };
const TINTED_COLORS: KeyColors = { fill: 'accentContainer', label: 'accent' };
const ACCENT_COLORS: KeyColors = { fill: 'accent', label: 'onAccent' };
const ARROW_COLORS: KeyColors = { fill: 'background', label: 'secondaryText' };

const KEY_COLORS: Partial<Record<KeypadKeyId, KeyColors>> = {
  ...createRecord(DIGITS, () => DIGIT_COLORS),
  ...createRecord(
    [
      ...PLOT_VARIABLES,
      ...SHEET_KEY_IDS,
      '+',
      '−',
      '×',
      '÷',
      'a/b',
      'xₙ',
      'shift',
      'greek',
      'latin',
    ],
    () => TINTED_COLORS,
  ),
  ...createRecord(['←', '→'], () => ARROW_COLORS),
  AC: { fill: 'functionKey', label: 'error' },
  '=': ACCENT_COLORS,
};

export function getKeyColors(keyId: KeypadKeyId, isSelected: boolean): KeyColors {
  return isSelected ? ACCENT_COLORS : (KEY_COLORS[keyId] ?? FUNCTION_COLORS);
}
