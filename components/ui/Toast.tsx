import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ToastContent } from '@/src/context/ToastContext';
import { useTouchLock } from '@/src/context/TouchLockContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { createUseStyles } from './createUseStyles';
import { TouchTarget } from './TouchTarget';

export function Toast({ message, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const { lockTouches } = useTouchLock();

  function runAction(): void {
    lockTouches();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <AppText role="alert" size="label" color="surface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TouchTarget onPress={runAction} style={styles.action}>
          <AppText size="label" weight="semibold" color="accentContainer">
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.key,
    backgroundColor: palette.text,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  action: { paddingHorizontal: SPACING.lg },
}));
