import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  /** From 0 to 1. */
  readonly progress: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  track: { borderRadius: RADII.pill, backgroundColor: palette.accentContainer },
  fill: { height: 4, borderRadius: RADII.pill, backgroundColor: palette.accent },
}));
