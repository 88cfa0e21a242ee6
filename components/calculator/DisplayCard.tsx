import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { ClipboardMenu } from '@/components/editor/ClipboardMenu';
import { SliderPanel } from '@/components/sliders/SliderPanel';
import { Card } from '@/components/ui/Card';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useActiveWorkspaceId } from '@/src/context/useWorkspace';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

import { CalculationEditor } from './CalculationEditor';
import { CalculationOutput } from './CalculationOutput';
import { EditorToolbar } from './EditorToolbar';

interface DisplayCardProps {
  readonly onOpenSliders: () => void;
  readonly onOpenExport: () => void;
}

export function DisplayCard({ onOpenSliders, onOpenExport }: DisplayCardProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  const workspaceId = useActiveWorkspaceId();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  const closeMenu = useCallback(() => setIsMenuOpen(false), []);

  return (
    <Card style={[styles.card, !isShort && styles.spacedCard]}>
      <View style={styles.editor}>
        <EditorToolbar onOpenExport={onOpenExport} />
        <CalculationEditor onLongPress={openMenu} />
        <ClipboardMenu isOpen={isMenuOpen} onClose={closeMenu} />
      </View>
      <View style={styles.output}>
        <CalculationOutput isCompact={isShort} />
      </View>
      <SliderPanel key={workspaceId} isCompact={isShort} onOpenDrawer={onOpenSliders} />
    </Card>
  );
}

const useStyles = createUseStyles((palette) => ({
  card: { flex: 1, marginBottom: KEY_GAP / 2 },
  spacedCard: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  editor: { flex: 1 },
  output: { marginHorizontal: SPACING.lg, borderTopWidth: 1, borderColor: palette.border },
}));
