import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from './createUseStyles';

/** The root of a route. The bottom inset is left to the content, which may scroll under it. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background, overflow: 'hidden' },
}));
