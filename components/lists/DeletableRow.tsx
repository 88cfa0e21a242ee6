import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { SPACING } from '@/src/services/theme/tokens';

import { useSwipeToDelete } from './useSwipeToDelete';

interface DeletableRowProps {
  /** The accessibility label. */
  readonly label: string;
  /** The accessibility hint, which says what `onPress` does. */
  readonly hint: string;
  /** A button at the top right. It lies outside the row's own, which would hide it from VoiceOver. */
  readonly cornerButton?: ComponentProps<typeof IconButton>;
  readonly onPress: () => void;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A pressable row that a swipe to the left, or a screen reader's Delete action, deletes. */
export function DeletableRow({
  label,
  hint,
  cornerButton,
  onPress,
  onDelete,
  children,
}: DeletableRowProps): ReactNode {
  const styles = useStyles();
  const { gesture, offset } = useSwipeToDelete(onDelete);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // An opaque background would tint the anti-aliased edges of the row at rest.
  const opacityStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  function pressUnlessSwiped(handlePress: () => void): void {
    if (offset.get() === 0) handlePress();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Animated.View style={[styles.background, opacityStyle]}>
          <Icon name="trash-can-outline" color="surface" />
        </Animated.View>
        <Animated.View style={[styles.row, offsetStyle]}>
          <TouchTarget
            aria-label={label}
            accessibilityHint={hint}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete();
            }}
            onPress={() => pressUnlessSwiped(onPress)}
          >
            {children}
          </TouchTarget>
          {cornerButton && (
            <View style={styles.corner}>
              <IconButton
                {...cornerButton}
                onPress={() => pressUnlessSwiped(cornerButton.onPress)}
              />
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles((palette) => ({
  row: { backgroundColor: palette.surface },
  corner: { position: 'absolute', top: 0, right: SPACING.xs },
  background: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: palette.error,
  },
}));
