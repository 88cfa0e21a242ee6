import { memo, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { ClipboardMenu } from '@/components/editor/ClipboardMenu';
import { Card } from '@/components/ui/Card';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { VariablePanel } from '@/components/variables/VariablePanel';
import { useActiveWorkspaceId, useEditorState, useOpenFormulaId } from '@/src/context/useWorkspace';
import type { Size } from '@/src/services/drawing/shapes';
import { KEY_GAP, MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';
import { layoutEditor } from '@/src/services/typesetting/editorLayout';

import { CalculationEditor } from './CalculationEditor';
import { CalculationOutput } from './CalculationOutput';
import { ExpressionToolbar, FormulaToolbar } from './EditorToolbar';

interface DisplayCardProps {
  readonly onOpenSliders: () => void;
  readonly onOpenExport: () => void;
}

/** The most points that each part around the editor takes. An output includes its top border. */
const HEIGHTS = {
  toolbar: MIN_TOUCH_SIZE,
  compactOutput: 49,
  output: 81,
  tabletOutput: 197,
  panel: 2 * MIN_TOUCH_SIZE,
};

/** Tells whether the editor would clip its row in `size`, beside other parts of `otherHeight`. */
function useWouldClip(size: Size | null, otherHeight: number): boolean {
  return useEditorState(({ row }) => {
    if (!size) return false;
    const editorSize = { width: size.width, height: size.height - HEIGHTS.toolbar - otherHeight };
    return layoutEditor(row, editorSize).maxScrollOffset.y > 0;
  });
}

/** The editor has first call on height: for a tall row the output shrinks, and then the panel. */
export const DisplayCard = memo(function DisplayCard({
  onOpenSliders,
  onOpenExport,
}: DisplayCardProps): ReactNode {
  const styles = useStyles();
  const { isShort, isTablet } = useScreenLayout();
  const workspaceId = useActiveWorkspaceId();
  const openFormulaId = useOpenFormulaId();
  const card = useLayoutSize();
  const abovePanel = useLayoutSize();
  const needsOutputHeight = useWouldClip(
    abovePanel.size,
    isTablet ? HEIGHTS.tabletOutput : HEIGHTS.output,
  );
  const needsPanelHeight = useWouldClip(card.size, HEIGHTS.compactOutput + HEIGHTS.panel);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  const closeMenu = useCallback(() => setIsMenuOpen(false), []);

  return (
    <Card onLayout={card.onLayout} style={[styles.card, !isShort && styles.spacedCard]}>
      <View onLayout={abovePanel.onLayout} style={styles.fill}>
        <View style={styles.fill}>
          {openFormulaId === null ? (
            <ExpressionToolbar onOpenExport={onOpenExport} />
          ) : (
            <FormulaToolbar symbolId={openFormulaId} />
          )}
          <CalculationEditor onLongPress={openMenu} />
          <ClipboardMenu isOpen={isMenuOpen} onClose={closeMenu} />
        </View>
        <View style={styles.output}>
          <CalculationOutput isCompact={isShort || needsOutputHeight} />
        </View>
      </View>
      <View style={styles.panel}>
        <VariablePanel
          key={workspaceId}
          isCompact={isShort || needsPanelHeight}
          onOpenDrawer={onOpenSliders}
        />
      </View>
    </Card>
  );
});

const useStyles = createUseStyles((palette) => ({
  card: { flex: 1, marginBottom: KEY_GAP / 2 },
  spacedCard: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  fill: { flex: 1 },
  // Without variables, this keeps a second result line off the card's edge.
  panel: { minHeight: SPACING.xs },
  output: { marginHorizontal: SPACING.lg, borderTopWidth: 1, borderColor: palette.border },
}));
