import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useBackButton } from '@/components/ui/useBackButton';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { useActiveWorkspace } from '@/src/context/useWorkspace';
import { SPACING, TOUCH_BLOCKING_COLOR } from '@/src/services/theme/tokens';
import { getEditorState, type Workspace } from '@/src/services/workspace/workspace';

interface ToolbarButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

interface ClipboardToolbarProps {
  readonly onCopy: (workspace: Workspace) => void;
  readonly onPaste: () => void;
  /** Also called by a touch under the toolbar, Android's back button and any change of workspace state. */
  readonly onClose: () => void;
}

function ToolbarButton({ label, icon, isDisabled, onPress }: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color="accent" />
      <AppText weight="medium" color="accent" isControlLabel>
        {label}
      </AppText>
    </TouchTarget>
  );
}

/** Covers the first row of its parent, the editor's toolbar, and leaves the expression in view. */
export function ClipboardToolbar({ onCopy, onPaste, onClose }: ClipboardToolbarProps): ReactNode {
  const styles = useStyles();
  const workspace = useActiveWorkspace((activeWorkspace) => activeWorkspace);
  const [initialWorkspace] = useState(workspace);
  useBackButton(onClose);
  useDoubleTapGuard();
  useEffect(() => {
    if (workspace !== initialWorkspace) {
      onClose();
    }
  }, [workspace, initialWorkspace, onClose]);

  return (
    <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {/* Closes on touch-down, so that lifting the finger of the long press cannot close it. */}
      <Pressable
        testID="clipboard-backdrop"
        accessible={false}
        importantForAccessibility="no"
        onPressIn={onClose}
        style={styles.backdrop}
      />
      <View style={styles.toolbar}>
        <ToolbarButton
          label="Copy"
          icon="content-copy"
          isDisabled={getEditorState(workspace).row.length === 0}
          onPress={() => onCopy(workspace)}
        />
        <ToolbarButton label="Paste" icon="content-paste" onPress={onPaste} />
        <View style={styles.spacer} />
        <IconButton icon="close" label="Close" color="accent" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: TOUCH_BLOCKING_COLOR },
  toolbar: {
    flexDirection: 'row',
    paddingRight: SPACING.xs,
    backgroundColor: palette.accentContainer,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  spacer: { flex: 1 },
}));
