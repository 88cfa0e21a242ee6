import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useActiveWorkspace } from '@/src/context/workspaces';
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
  const sliders = useActiveWorkspace((workspace) => workspace.sliders);
  const [selectedSymbolId, setSelectedSymbolId] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  if (sliders.length === 0) return null;

  const slider = sliders.find(({ symbolId }) => symbolId === selectedSymbolId) ?? sliders[0];
  const hasChips = sliders.length > 1;

  function selectOrEdit(symbolId: string): void {
    setSelectedSymbolId(symbolId);
    setIsEditing(symbolId === slider.symbolId);
  }

  const chips = (
    <ParameterChips sliders={sliders} selectedSymbolId={slider.symbolId} onPress={selectOrEdit} />
  );
  const sliderRow = <SliderRow key={slider.symbolId} slider={slider} />;

  return (
    <View style={[styles.panel, isCompact ? styles.compactPanel : styles.spacedPanel]}>
      <View style={styles.firstRow}>
        <View style={styles.firstColumn}>{hasChips ? chips : sliderRow}</View>
        {hasChips && isCompact && <SliderTrack key={slider.symbolId} slider={slider} />}
        <IconButton icon="tune-variant" label="All sliders" onPress={onOpenDrawer} />
      </View>
      {hasChips && !isCompact && <View style={styles.secondRow}>{sliderRow}</View>}
      {isEditing && (
        <SliderEditor
          symbolId={slider.symbolId}
          field="value"
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { paddingLeft: SPACING.lg },
  compactPanel: { marginTop: -SPACING.xs },
  spacedPanel: { paddingBottom: SPACING.xs },
  firstRow: { flexDirection: 'row', gap: SPACING.xs, paddingRight: SPACING.xs },
  firstColumn: { flex: 1.3 },
  secondRow: { marginTop: -SPACING.xs, paddingRight: SPACING.md },
});
