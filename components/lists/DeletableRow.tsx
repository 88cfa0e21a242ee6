import type { ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { SPACING } from '@/src/services/theme/tokens';

interface DeletableRowProps {
  /** The accessibility label. */
  readonly label: string;
  /** The accessibility hint, which says what `onPress` does. */
  readonly hint: string;
  readonly onPress: () => void;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

/** In points. Longer than the sideways drift of a scroll, and within one stroke of a thumb. */
const DELETE_DISTANCE = 80;

/** Settles in about 0.25 s. The default spring delays the deletion by more than twice that. */
const SPRING_OPTIONS = { mass: 1, stiffness: 2500 };

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Transparent at rest, or its colour would fringe the anti-aliased edges of the row above it. */
function DeleteBackground({ progress }: { readonly progress: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View style={[styles.deleteBackground, opacityStyle]}>
      <Icon name="trash-can-outline" color="surface" />
    </Animated.View>
  );
}

/** A pressable row that a swipe to the left, or a screen reader's Delete action, deletes. */
export function DeletableRow({
  label,
  hint,
  onPress,
  onDelete,
  children,
}: DeletableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={styles.row}
      renderRightActions={(progress) => <DeleteBackground progress={progress} />}
    >
      <TouchTarget
        aria-label={label}
        accessibilityHint={hint}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        onPress={onPress}
      >
        {children}
      </TouchTarget>
    </Swipeable>
  );
}

const useStyles = createUseStyles((palette) => ({
  row: { backgroundColor: palette.surface },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: palette.error,
  },
}));
