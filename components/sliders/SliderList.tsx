import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveSliders, useActiveWorkspaceId } from '@/src/context/useWorkspace';
import { SPACING } from '@/src/services/theme/tokens';

import { SliderRow } from './SliderRow';

/** A row for each slider of the active workspace, for use on a `surface` background. */
export function SliderList(): ReactNode {
  const workspaceId = useActiveWorkspaceId();
  const sliders = useActiveSliders();
  return (
    // The key keeps a drag from continuing on another workspace's slider of the same name.
    <View key={workspaceId} style={styles.list}>
      {sliders.map((slider) => (
        <SliderRow key={slider.symbolId} slider={slider} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingLeft: SPACING.lg, paddingRight: SPACING.md } });
