import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/src/services/theme/palettes';
import {
  FONT_FAMILIES,
  FONT_SIZES,
  type FontSize,
  type FontWeight,
} from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';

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
  const colorStyles = useColorStyles();
  return (
    <Text
      {...(isControlLabel && { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE })}
      {...textProps}
      style={[
        styles.text,
        colorStyles[color],
        weightStyles[weight],
        sizeStyles[size],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

// Styles keep their identity, so that a text which changes on each frame has none to compare.
const useColorStyles = createUseStyles((palette) => mapValues(palette, (color) => ({ color })));
const weightStyles = StyleSheet.create(mapValues(FONT_FAMILIES, (fontFamily) => ({ fontFamily })));
const sizeStyles = StyleSheet.create(mapValues(FONT_SIZES, (fontSize) => ({ fontSize })));
const styles = StyleSheet.create({
  // Android's default font padding makes Inter 18% taller, which overflows controls of fixed size.
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
