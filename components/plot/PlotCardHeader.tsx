import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useSetFraming } from '@/src/context/usePlot';
import { PANE_INSETS } from '@/src/services/plot/pane';
import { LABEL_FONT_SIZE } from '@/src/services/plot/paneShapes';
import type { PlotView } from '@/src/services/plot/plotView';
import { SPACING, TOUCH_BLOCKING_COLOR } from '@/src/services/theme/tokens';

interface FramingButtonProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

interface PlotCardHeaderProps {
  readonly view: PlotView;
  readonly isOnDefaultRange: boolean;
  readonly onOpenMenu: () => void;
}

function FramingButton({
  label,
  accessibilityLabel = label,
  isDisabled,
  onPress,
}: FramingButtonProps): ReactNode {
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles.framingButton]}
    >
      <AppText
        size="label"
        weight="medium"
        color={isDisabled ? 'secondaryText' : 'accent'}
        isControlLabel
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

/** The title's menu, Reset and Fit. They end at the top pane, and so take none of its taps. */
export function PlotCardHeader({
  view,
  isOnDefaultRange,
  onOpenMenu,
}: PlotCardHeaderProps): ReactNode {
  const setFraming = useSetFraming(view.id);
  const { title } = view.yAxes[0];
  return (
    <View style={styles.row}>
      {view.menuOptions && (
        <TouchTarget
          aria-label={title}
          accessibilityHint="Opens a menu"
          onPress={onOpenMenu}
          style={[styles.button, styles.titleButton]}
        >
          <AppText weight="semibold" color="secondaryText" isControlLabel style={styles.title}>
            {title}
          </AppText>
          <Icon name="menu-down" size={20} color="accent" />
        </TouchTarget>
      )}
      <FramingButton
        label="Reset"
        accessibilityLabel="Reset view"
        isDisabled={isOnDefaultRange}
        onPress={() => setFraming('default')}
      />
      <FramingButton label="Fit" onPress={() => setFraming('fit')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: PANE_INSETS.left,
    right: SPACING.xs,
    height: PANE_INSETS.top,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg,
    backgroundColor: TOUCH_BLOCKING_COLOR,
  },
  framingButton: { paddingHorizontal: SPACING.xs },
  titleButton: { flexShrink: 1, marginRight: 'auto' },
  title: { flexShrink: 1, fontSize: LABEL_FONT_SIZE },
});
