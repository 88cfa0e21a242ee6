import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { IconSet } from '@/components/ui/iconSet';

import { AppProviders } from './context/AppProviders';
import type { Services } from './services/services';
import { FONT_FAMILIES } from './services/theme/tokens';

const ROUTES = require.context('../app', true, /\.tsx$/);

const FONTS = {
  [FONT_FAMILIES.regular]: require('../assets/fonts/Inter_400Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../assets/fonts/Inter_500Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Inter_600SemiBold.ttf'),
  ...IconSet.font,
};

// The root layout hides the splash screen, once the fonts and the stored data have loaded.
preventAutoHideAsync();

export function App({ services }: { readonly services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError !== null) && <ExpoRoot context={ROUTES} />}
    </AppProviders>
  );
}
