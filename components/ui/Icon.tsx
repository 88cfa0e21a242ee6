import type { ReactNode } from 'react';

import { useTheme } from '@/src/context/ThemeContext';
import type { ColorRole } from '@/src/services/theme/palettes';

import { IconSet } from './iconSet';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorRole;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps): ReactNode {
  const { palette } = useTheme();
  return <IconSet name={name} size={size} color={palette[color]} aria-hidden />;
}
