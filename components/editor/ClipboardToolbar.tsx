import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useBackButton } from '@/components/ui/useBackButton';
import { useActiveWorkspace } from '@/src/context/workspaces';
import type { Row } from '@/src/services/editor/nodes';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface ToolbarButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

interface ClipboardToolbarProps {
  readonly onCopy: (row: Row) => void;
  readonly onPaste: () => void;
  /** Called by a touch beside the toolbar, Android's back button and any change of workspace state. */
  readonly onClose: () => void;
}

function ToolbarButton({ label, icon, isDisabled, onPress }: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="surface" />
      <AppText weight="medium" color="surface" isControlLabel>
        {label}
      </AppText>
    </TouchTarget>
  );
}

export function ClipboardToolbar({ onCopy, onPaste, onClose }: ClipboardToolbarProps): ReactNode {
  const styles = useStyles();
  const workspace = useActiveWorkspace((activeWorkspace) => activeWorkspace);
  const [initialWorkspace] = useState(workspace);
  useBackButton(onClose);
  useEffect(() => {
    if (workspace !== initialWorkspace) {
      onClose();
    }
  }, [workspace, initialWorkspace, onClose]);

  return (
    <View style={styles.overlay} onAccessibilityEscape={onClose}>
      {/* Closes on touch-down, so that lifting the finger of the long press cannot close it. */}
      <Pressable
        testID="clipboard-backdrop"
        accessible={false}
        importantForAccessibility="no"
        onPressIn={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.toolbar}>
        <ToolbarButton
          label="Copy"
          icon="content-copy"
          isDisabled={workspace.row.length === 0}
          onPress={() => onCopy(workspace.row)}
        />
        <View style={styles.divider} />
        <ToolbarButton label="Paste" icon="content-paste" onPress={onPaste} />
      </View>
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', paddingTop: SPACING.xs },
  toolbar: {
    flexDirection: 'row',
    borderRadius: RADII.key,
    backgroundColor: palette.text,
    // Separates the toolbar from the glyphs behind it, which have the same colour.
    outlineWidth: SPACING.xs,
    outlineStyle: 'solid',
    outlineColor: palette.surface,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  divider: { width: 1, marginVertical: SPACING.md, backgroundColor: palette.secondaryText },
}));
