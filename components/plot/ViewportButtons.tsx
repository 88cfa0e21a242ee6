import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useSetViewport } from '@/src/context/usePlot';
import { PANE_INSETS } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface ViewportButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

interface ViewportButtonsProps {
  readonly plot: Plot;
  readonly onFit: () => void;
}

function ViewportButton({
  icon,
  label,
  accessibilityLabel = label,
  isDisabled,
  onPress,
}: ViewportButtonProps): ReactNode {
  const color = isDisabled ? 'secondaryText' : 'accent';
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.content}>
        <Icon name={icon} size={16} color={color} />
        <AppText size="caption" weight="medium" color={color} isControlLabel>
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}

/** Reset and Fit, in the top right corner of the plot's card. */
export const ViewportButtons = memo(function ViewportButtons({
  plot,
  onFit,
}: ViewportButtonsProps): ReactNode {
  const storeViewport = useSetViewport(plot.view.id);
  return (
    <View style={styles.row}>
      <ViewportButton
        icon="restore"
        label="Reset"
        accessibilityLabel="Reset view"
        isDisabled={!plot.viewport}
        onPress={() => storeViewport(null)}
      />
      <ViewportButton icon="fit-to-screen-outline" label="Fit" onPress={onFit} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    right: PANE_INSETS.right - SPACING.sm,
    flexDirection: 'row',
  },
  // On Android the radius gives the view a background, without which a tap reaches the plot too.
  button: { justifyContent: 'flex-start', paddingHorizontal: SPACING.sm, borderRadius: RADII.key },
  content: {
    height: PANE_INSETS.top + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
