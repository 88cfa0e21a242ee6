import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { ClipboardMenu } from '@/components/editor/ClipboardMenu';
import { ExpressionEditor } from '@/components/editor/ExpressionEditor';
import { ResultView } from '@/components/result/ResultView';
import { SliderPanel } from '@/components/sliders/SliderPanel';
import { Card } from '@/components/ui/Card';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { type Calculation, useCalculation } from '@/src/context/CalculationContext';
import type { NodePath } from '@/src/services/editor/nodes';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

import { EditorToolbar } from './EditorToolbar';
import { Examples } from './Examples';
import { PlotPreview } from './PlotPreview';

interface DisplayCardProps {
  readonly onOpenSliders: () => void;
  readonly onOpenExport: () => void;
}

function getErrorPath({ evaluation, isSubmitted }: Calculation): NodePath | null {
  const isErrorShown =
    evaluation.status === 'error' || (evaluation.status === 'incomplete' && isSubmitted);
  return isErrorShown ? evaluation.error.path : null;
}

export function DisplayCard({ onOpenSliders, onOpenExport }: DisplayCardProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  const calculation = useCalculation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  const closeMenu = useCallback(() => setIsMenuOpen(false), []);
  const { evaluation } = calculation;
  const { status } = evaluation;

  return (
    <Card style={[styles.card, !isShort && styles.spacedCard]}>
      <EditorToolbar onOpenExport={onOpenExport} />
      <View style={styles.editor}>
        <ExpressionEditor errorPath={getErrorPath(calculation)} onLongPress={openMenu} />
        <ClipboardMenu isOpen={isMenuOpen} onClose={closeMenu} />
      </View>
      <View style={styles.output}>
        {status === 'empty' && <Examples isCompact={isShort} />}
        {status === 'plot' && <PlotPreview mode={evaluation.mode} />}
        {status !== 'empty' && status !== 'plot' && <ResultView isCompact={isShort} />}
      </View>
      <SliderPanel isCompact={isShort} onOpenDrawer={onOpenSliders} />
    </Card>
  );
}

const useStyles = createUseStyles((palette) => ({
  card: { flex: 1, marginBottom: KEY_GAP / 2 },
  spacedCard: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  editor: { flex: 1 },
  output: { marginHorizontal: SPACING.lg, borderTopWidth: 1, borderColor: palette.border },
}));
