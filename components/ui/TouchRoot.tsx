import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useTouchLock } from '@/src/context/TouchLockContext';
import { TOUCH_BLOCKING_COLOR } from '@/src/services/theme/tokens';

/** The root of a native window: the app's or a modal's. It takes every touch during a lock. */
export function TouchRoot({ children }: PropsWithChildren): ReactNode {
  const { isLockedStore, recordTouch } = useTouchLock();
  const isLocked = useStore(isLockedStore);
  return (
    <GestureHandlerRootView>
      <View
        testID="touch-root"
        onTouchStart={recordTouch}
        onTouchEnd={recordTouch}
        style={styles.root}
      >
        {children}
      </View>
      {isLocked && <View testID="touch-lock" style={styles.lock} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Mathematics, the keypad and the sliders read left to right in every system language.
  root: { flex: 1, direction: 'ltr' },
  lock: { ...StyleSheet.absoluteFill, backgroundColor: TOUCH_BLOCKING_COLOR },
});
