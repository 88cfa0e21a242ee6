import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import { RADII } from '@/src/services/theme/tokens';
import { getWorkspaceColorRole, type WorkspaceId } from '@/src/services/workspace/workspaceId';

export function WorkspaceDot({ workspaceId }: { readonly workspaceId: WorkspaceId }): ReactNode {
  const backgroundColor = useTheme().palette[getWorkspaceColorRole(workspaceId)];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: RADII.pill } });
