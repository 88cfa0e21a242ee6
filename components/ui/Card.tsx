import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createUseStyles((palette) => ({
  card: { borderRadius: RADII.card, backgroundColor: palette.surface, overflow: 'hidden' },
}));
