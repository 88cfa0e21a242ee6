import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { RADII } from '@/src/services/theme/tokens';

/** The tinted square that holds a row's symbol. */
export function RowBadge({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().badge}>{children}</View>;
}

const useStyles = createUseStyles((palette) => ({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 2,
    borderRadius: RADII.key,
    backgroundColor: palette.accentContainer,
  },
}));
