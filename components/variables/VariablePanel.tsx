import sortBy from 'lodash/sortBy';
import { memo, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SliderRow } from '@/components/sliders/SliderRow';
import { SliderTrack } from '@/components/sliders/SliderTrack';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenSliderPad, useSliderPadTarget } from '@/src/context/SliderPadContext';
import { useActiveSliders, useOpenFormulaId, useShownVariables } from '@/src/context/useWorkspace';
import { SPACING } from '@/src/services/theme/tokens';

import { ChipRow } from './ChipRow';
import { FormulaChip, SliderChip } from './VariableChip';

interface VariablePanelProps {
  /** Puts the chips and the track in one row. */
  readonly isCompact: boolean;
  readonly onOpenDrawer: () => void;
}

/** A chip for each variable on screen, formulas first, and the selected slider. */
export const VariablePanel = memo(function VariablePanel({
  isCompact,
  onOpenDrawer,
}: VariablePanelProps): ReactNode {
  const variables = sortBy(useShownVariables(), ({ kind }) => kind === 'number');
  const sliders = useActiveSliders();
  const openFormulaId = useOpenFormulaId();
  const openSliderPad = useOpenSliderPad();
  const editValue = useCallback(
    (symbolId: string) => openSliderPad({ symbolId, field: 'value' }),
    [openSliderPad],
  );
  const [selectedSymbolId, setSelectedSymbolId] = useState<string | null>(null);
  const padSymbolId = useSliderPadTarget()?.symbolId;
  if (padSymbolId && padSymbolId !== selectedSymbolId) setSelectedSymbolId(padSymbolId);
  if (variables.length === 0) return null;

  const hasOnlySliders = sliders.length === variables.length;
  const chosenSlider = sliders.find(({ symbolId }) => symbolId === selectedSymbolId);
  // Beside the chips of formulas, a compact track would push its own chip out of view.
  const hasTrack = hasOnlySliders || !isCompact;
  const selectedSlider = hasTrack ? (chosenSlider ?? sliders.at(0)) : undefined;
  const panelStyle = isCompact ? styles.compactPanel : styles.spacedPanel;
  const drawerButton = sliders.length > 0 && (
    <IconButton icon="tune-variant" label="All sliders" onPress={onOpenDrawer} />
  );
  const sliderRow = selectedSlider && (
    <SliderRow key={selectedSlider.symbolId} slider={selectedSlider} />
  );

  function renderChip(index: number): ReactElement {
    const variable = variables[index];
    const slider = sliders.find(({ symbolId }) => symbolId === variable.symbolId);
    if (!slider) {
      return <FormulaChip variable={variable} isOpen={variable.symbolId === openFormulaId} />;
    }
    const isSelected = slider === selectedSlider;
    const opensPad = isSelected || !hasTrack;
    return (
      <SliderChip
        slider={slider}
        isSelected={isSelected}
        opensPad={opensPad}
        onPress={opensPad ? editValue : setSelectedSymbolId}
      />
    );
  }

  const isSingleSlider = hasOnlySliders && sliders.length === 1;
  // The drawer would repeat a single row, and on a small phone its button would halve the track.
  if (isSingleSlider && isCompact) {
    return <View style={[panelStyle, styles.fullRow]}>{sliderRow}</View>;
  }
  if (isSingleSlider) {
    return (
      <View style={[panelStyle, styles.rowWithButton]}>
        <View style={styles.singleSlider}>{sliderRow}</View>
        {drawerButton}
      </View>
    );
  }
  return (
    <View style={panelStyle}>
      <View style={[styles.rowWithButton, !drawerButton && styles.chipsOnly]}>
        <ChipRow
          symbolIds={variables.map(({ symbolId }) => symbolId)}
          selectedSymbolId={chosenSlider?.symbolId ?? openFormulaId ?? variables[0].symbolId}
          renderChip={renderChip}
        />
        {isCompact && selectedSlider && (
          <SliderTrack key={selectedSlider.symbolId} slider={selectedSlider} />
        )}
        {drawerButton}
      </View>
      {!isCompact && sliderRow && (
        <View style={[styles.fullRow, styles.secondRow]}>{sliderRow}</View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  compactPanel: { marginTop: -SPACING.xs },
  spacedPanel: { paddingBottom: SPACING.xs },
  fullRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  rowWithButton: { flexDirection: 'row', paddingRight: SPACING.xs },
  chipsOnly: { paddingRight: SPACING.md },
  singleSlider: { flex: 1, paddingLeft: SPACING.lg },
  secondRow: { marginTop: -SPACING.xs },
});
