import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/src/context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/src/services/theme/tokens';

interface ExportOptionRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly isEnabled: boolean;
  /** Shows a spinner. A busy row is never dimmed. */
  readonly isBusy?: boolean;
  readonly onPress: () => void;
}

export function ExportOptionRow({
  icon,
  title,
  subtitle,
  isEnabled,
  isBusy = false,
  onPress,
}: ExportOptionRowProps): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <ListRow
      aria-label={title}
      aria-busy={isBusy}
      accessibilityHint={subtitle}
      title={title}
      subtitle={isBusy ? 'Preparing…' : subtitle}
      leading={
        <View style={styles.badge}>
          {isBusy ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <Icon name={icon} size={22} color="accent" />
          )}
        </View>
      }
      isDisabled={!isEnabled && !isBusy}
      onPress={onPress}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  badge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.key,
    backgroundColor: palette.accentContainer,
  },
}));
