import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useActiveSliders } from '@/src/context/useWorkspace';
import { SPACING } from '@/src/services/theme/tokens';

import { ParameterChips } from './ParameterChips';
import { SliderEditor } from './SliderEditor';
import { SliderRow } from './SliderRow';
import { SliderTrack } from './SliderTrack';

interface SliderPanelProps {
  /** Puts the chips and the track in one row. */
  readonly isCompact: boolean;
  readonly onOpenDrawer: () => void;
}

/** The slider under the result, with a chip for each parameter when there are several. */
export const SliderPanel = memo(function SliderPanel({
  isCompact,
  onOpenDrawer,
}: SliderPanelProps): ReactNode {
  const sliders = useActiveSliders();
  const [selectedSymbolId, setSelectedSymbolId] = useState<string | null>(null);
  const [editedSymbolId, setEditedSymbolId] = useState<string | null>(null);
  if (sliders.length === 0) return null;

  const slider = sliders.find(({ symbolId }) => symbolId === selectedSymbolId) ?? sliders[0];
  const panelStyle = isCompact ? styles.compactPanel : styles.spacedPanel;
  const drawerButton = (
    <IconButton icon="tune-variant" label="All sliders" onPress={onOpenDrawer} />
  );
  const sliderRow = <SliderRow key={slider.symbolId} slider={slider} />;

  // The drawer would repeat a single row, and on a small phone its button would halve the track.
  if (sliders.length === 1 && isCompact) {
    return <View style={[panelStyle, styles.fullRow]}>{sliderRow}</View>;
  }
  if (sliders.length === 1) {
    return (
      <View style={[panelStyle, styles.rowWithButton]}>
        <View style={styles.singleSlider}>{sliderRow}</View>
        {drawerButton}
      </View>
    );
  }
  return (
    <View style={panelStyle}>
      <View style={styles.rowWithButton}>
        <ParameterChips
          sliders={sliders}
          selectedSymbolId={slider.symbolId}
          onSelect={setSelectedSymbolId}
          onEdit={setEditedSymbolId}
        />
        {isCompact && <SliderTrack key={slider.symbolId} slider={slider} />}
        {drawerButton}
      </View>
      {!isCompact && <View style={[styles.fullRow, styles.secondRow]}>{sliderRow}</View>}
      {editedSymbolId !== null && (
        <SliderEditor
          symbolId={editedSymbolId}
          field="value"
          onClose={() => setEditedSymbolId(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  compactPanel: { marginTop: -SPACING.xs },
  spacedPanel: { paddingBottom: SPACING.xs },
  fullRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  rowWithButton: { flexDirection: 'row', paddingRight: SPACING.xs },
  singleSlider: { flex: 1, paddingLeft: SPACING.lg },
  secondRow: { marginTop: -SPACING.xs },
});
