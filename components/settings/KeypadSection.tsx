import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/src/context/ThemeContext';
import { useSetting, useUpdateSettings } from '@/src/context/useSettings';

import { SettingsSection } from './SettingsSection';

export function KeypadSection(): ReactNode {
  const { palette, isDark } = useTheme();
  const joystick = useSetting('joystick');
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection title="Keypad">
      <ListRow
        role="switch"
        aria-label="Joystick mode (beta)"
        aria-checked={joystick}
        title="Joystick mode (beta)"
        subtitle="Swipe the keypad to move the cursor"
        onPress={() => updateSettings({ joystick: !joystick })}
        trailing={
          // The whole row is the control, because the switch alone is under 44 pt tall.
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={joystick}
              trackColor={{ true: palette.accent, false: palette.border }}
              ios_backgroundColor={palette.border}
              thumbColor={isDark ? palette.text : palette.surface}
            />
          </View>
        }
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
