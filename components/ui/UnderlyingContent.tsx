import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface UnderlyingContentProps extends PropsWithChildren {
  readonly isCovered: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The content under a sheet. Screen readers skip it while `isCovered` is true. */
export function UnderlyingContent({
  isCovered,
  style,
  children,
}: UnderlyingContentProps): ReactNode {
  return (
    // Without `collapsable`, a change of `aria-hidden` would reparent every native child.
    <View collapsable={false} aria-hidden={isCovered} style={style}>
      {children}
    </View>
  );
}
