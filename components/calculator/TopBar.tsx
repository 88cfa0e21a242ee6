import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/src/services/theme/tokens';

import { WorkspaceTabs } from './WorkspaceTabs';

const DESTINATIONS = [
  { route: '/constants', label: 'Constants', icon: 'atom' },
  { route: '/memory', label: 'Memory', icon: 'bookmark-outline' },
  { route: '/history', label: 'History', icon: 'history' },
  { route: '/settings', label: 'Settings', icon: 'cog-outline' },
] as const;

export const TopBar = memo(function TopBar(): ReactNode {
  return (
    <View style={styles.bar}>
      <WorkspaceTabs />
      <View style={styles.destinations}>
        {DESTINATIONS.map(({ route, label, icon }) => (
          <IconButton
            key={route}
            icon={icon}
            label={label}
            onPress={() => router.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Eight touch targets need 352 pt, so on a 360 pt screen the bar also uses both screen margins.
  bar: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -SPACING.sm },
  destinations: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
