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

  return (
    <View style={[styles.panel, !isCompact && styles.spacedPanel]}>
      {hasChips && !isCompact && <View style={styles.chipRow}>{chips}</View>}
      <View style={styles.row}>
        {hasChips && isCompact ? (
          <>
            <View style={styles.inlineChips}>{chips}</View>
            <SliderTrack key={slider.symbolId} slider={slider} />
          </>
        ) : (
          <View style={styles.slider}>
            <SliderRow key={slider.symbolId} slider={slider} />
          </View>
        )}
        <IconButton icon="tune-variant" label="All sliders" onPress={onOpenDrawer} />
      </View>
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
  spacedPanel: { paddingBottom: SPACING.xs },
  chipRow: { marginVertical: -SPACING.xs },
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  inlineChips: { flex: 1.4 },
  slider: { flex: 1 },
});
