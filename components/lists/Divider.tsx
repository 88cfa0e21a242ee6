import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { SPACING } from '@/src/services/theme/tokens';

/** Separates two rows of a card. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createUseStyles((palette) => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    backgroundColor: palette.border,
  },
}));
