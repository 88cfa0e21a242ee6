import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import type { ColorRole } from '@/src/services/theme/palettes';
import {
  FONT_FAMILIES,
  FONT_SIZES,
  type FontSize,
  type FontWeight,
} from '@/src/services/theme/tokens';

/** The largest system text scale that a control of fixed size has room for. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

interface AppTextProps extends TextProps {
  readonly size?: FontSize;
  readonly weight?: FontWeight;
  readonly color?: ColorRole;
  /** Gives every digit the same width, so that a changing number does not jitter. */
  readonly isTabular?: boolean;
  /** For text in a control of fixed size: one line, with a limit on the system text size. */
  readonly isControlLabel?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isTabular = false,
  isControlLabel = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useTheme();
  return (
    <Text
      {...(isControlLabel && { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE })}
      {...textProps}
      style={[
        styles.text,
        { color: palette[color], fontFamily: FONT_FAMILIES[weight], fontSize: FONT_SIZES[size] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

// Android's default font padding makes Inter 18% taller, which overflows controls of fixed size.
const styles = StyleSheet.create({ text: { includeFontPadding: false } });
