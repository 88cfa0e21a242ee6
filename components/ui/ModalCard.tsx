import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/src/services/theme/tokens';

import { Card } from './Card';
import { createUseStyles } from './createUseStyles';
import { TouchRoot } from './TouchRoot';
import { useScreenLayout } from './useScreenLayout';

export const SCRIM_OPACITY = 0.5;

/** Light enough to read the result or the plot that a docked card changes. */
const DOCKED_SCRIM_OPACITY = 0.25;

interface ModalCardProps {
  /** Called by a tap outside the card and by Android's back button. */
  readonly onDismiss: () => void;
  /** 'keypad' docks the card where it leaves the result in view. 'top' clears the system keyboard. */
  readonly position?: 'center' | 'keypad' | 'top';
  readonly children: ReactNode;
}

/** A card above the whole app, shown while it is mounted. */
export function ModalCard({ onDismiss, position = 'center', children }: ModalCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, bottomMargin } = useScreenLayout();
  useDoubleTapGuard();
  const isDocked = position === 'keypad';
  // In landscape a plot is on the right, and a result on the left.
  const sideStyle = usePathname() === '/plot' ? styles.left : styles.right;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <TouchRoot>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={[styles.scrim, { opacity: isDocked ? DOCKED_SCRIM_OPACITY : SCRIM_OPACITY }]}
        />
        <View
          style={[
            styles.frame,
            position === 'top' && styles.top,
            isDocked ? [styles.docked, isLandscape && sideStyle] : { paddingBottom: bottomMargin },
            { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
          ]}
        >
          <Card
            testID="modal-card"
            style={[styles.card, isDocked && [styles.dockedCard, isLandscape && styles.halfWidth]]}
            onAccessibilityEscape={onDismiss}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={[styles.content, isDocked && { paddingBottom: bottomMargin }]}
            >
              {children}
            </ScrollView>
          </Card>
        </View>
      </TouchRoot>
    </Modal>
  );
}

const useStyles = createUseStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  top: { justifyContent: 'flex-start' },
  docked: { justifyContent: 'flex-end', padding: 0 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: palette.border,
  },
  dockedCard: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  halfWidth: { width: '50%', minWidth: 360 },
  content: { gap: SPACING.sm, padding: SPACING.md },
}));
