import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { SCREEN_MARGIN, SPACING } from '@/src/services/theme/tokens';

import { Card } from './Card';
import { createUseStyles } from './createUseStyles';
import { TouchRoot } from './TouchRoot';
import { useScreenLayout } from './useScreenLayout';

export const SCRIM_OPACITY = 0.5;

interface ModalCardProps {
  /** Called by a tap outside the card and by Android's back button. */
  readonly onDismiss: () => void;
  /** 'keypad' leaves the result in view. 'top' stays clear of the system keyboard. */
  readonly position?: 'center' | 'keypad' | 'top';
  readonly children: ReactNode;
}

/** A card above the whole app, shown while it is mounted. */
export function ModalCard({ onDismiss, position = 'center', children }: ModalCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, bottomMargin } = useScreenLayout();
  useDoubleTapGuard();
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
        <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.scrim} />
        <View
          style={[
            styles.frame,
            position === 'top' && styles.top,
            position === 'keypad' && styles.bottom,
            position === 'keypad' && isLandscape && styles.right,
            {
              marginTop: insets.top,
              paddingBottom: bottomMargin,
              marginLeft: insets.left,
              marginRight: insets.right,
            },
          ]}
        >
          <Card testID="modal-card" style={styles.card} onAccessibilityEscape={onDismiss}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.content}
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
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim, opacity: SCRIM_OPACITY },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  right: { alignItems: 'flex-end' },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: palette.border,
  },
  content: { gap: SPACING.sm, padding: SPACING.md },
}));
