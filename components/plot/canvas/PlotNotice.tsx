import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface PlotNoticeProps {
  readonly text: string;
  readonly detail?: string;
}

/** A message in the middle of the plot's card. Touches pass through it. */
export function PlotNotice({ text, detail }: PlotNoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.notice}>
        <AppText size="label" weight="medium" style={styles.text}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText size="caption" color="secondaryText" style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'none',
  },
  notice: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
    backgroundColor: palette.background,
  },
  text: { textAlign: 'center' },
}));
