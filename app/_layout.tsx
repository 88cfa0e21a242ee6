import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from '@/components/calculator/RecoveryScreen';
import { SliderPadHost } from '@/components/sliders/pad/SliderPad';
import { SystemBars } from '@/components/themes/SystemBars';
import { ToastHost } from '@/components/ui/ToastHost';
import { TouchRoot } from '@/components/ui/TouchRoot';
import { CalculationProvider } from '@/src/context/CalculationContext';
import { SliderDragProvider } from '@/src/context/SliderDragContext';
import { SliderPadProvider } from '@/src/context/SliderPadContext';
import { useTheme } from '@/src/context/ThemeContext';
import { useTouchLock } from '@/src/context/TouchLockContext';

/** Puts the calculator under a screen that a link opens directly. */
export const unstable_settings = { anchor: 'index' };

/** Replaces the whole layout below. The router hides the splash screen before it renders this. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <>
      <RecoveryScreen onRetry={retry} />
      <SystemBars />
    </>
  );
}

export default function RootLayout(): ReactNode {
  const { palette } = useTheme();
  const { lockTouches } = useTouchLock();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <TouchRoot>
      <SafeAreaProvider>
        <SliderDragProvider>
          <CalculationProvider>
            <SliderPadProvider>
              <Stack
                screenListeners={{ focus: lockTouches }}
                screenOptions={{
                  headerShown: false,
                  // On iOS 26 the back swipe would take the horizontal drags of the whole screen.
                  fullScreenGestureEnabled: false,
                  contentStyle: { backgroundColor: palette.background },
                }}
              />
              <SliderPadHost />
            </SliderPadProvider>
          </CalculationProvider>
        </SliderDragProvider>
        <ToastHost />
        <SystemBars />
      </SafeAreaProvider>
    </TouchRoot>
  );
}
