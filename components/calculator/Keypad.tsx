import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { KeyGrid } from '@/components/keypad/KeyGrid';
import { PageTab } from '@/components/keypad/PageTab';
import { SegmentTrack } from '@/components/ui/SegmentTrack';
import { VariableKeys } from '@/components/variables/VariableKeys';
import { useActiveWorkspace, useActiveWorkspaceId } from '@/src/context/useWorkspace';
import {
  ARROW_ROWS,
  KEYPAD_TABS,
  NUMERIC_ROWS,
  PAGE_ROWS,
  type SheetKeyId,
} from '@/src/services/keypad/keypadLayout';
import { getActiveShiftMode, getPageTab } from '@/src/services/keypad/keypadState';
import { KEY_GAP, MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

import { useKeypadController } from './useKeypadController';

/** Points. Keeps both arrows under one thumb on a wide screen. */
const MAX_ARROWS_WIDTH = 160;
const MAX_TABS_WIDTH = 320;

interface KeypadProps {
  readonly functionKeyHeight: number;
  readonly digitKeyHeight: number;
  /** Must keep its identity, or the keypad returns to its first page. */
  readonly onOpenSheet: (keyId: SheetKeyId) => void;
}

export const Keypad = memo(function Keypad({
  functionKeyHeight,
  digitKeyHeight,
  onOpenSheet,
}: KeypadProps): ReactNode {
  const controller = useKeypadController(onOpenSheet);
  const page = useStore(controller.store, (state) => state.page);
  const shiftMode = useStore(controller.store, getActiveShiftMode);
  const workspaceId = useActiveWorkspaceId();
  const hasAns = useActiveWorkspace((workspace) => workspace.ans !== null);

  return (
    <View style={styles.keypad}>
      <View style={styles.tabRow}>
        <View style={styles.tabs}>
          <SegmentTrack isDense label="Keypad page">
            {KEYPAD_TABS.map((tab) => (
              <PageTab
                key={tab}
                tab={tab}
                isSelected={tab === getPageTab(page)}
                controller={controller}
              />
            ))}
          </SegmentTrack>
        </View>
        <View style={styles.arrows}>
          <KeyGrid rows={ARROW_ROWS} keyHeight={MIN_TOUCH_SIZE - KEY_GAP} controller={controller} />
        </View>
      </View>
      {page === 'Var' && (
        <VariableKeys key={workspaceId} keyHeight={functionKeyHeight} controller={controller} />
      )}
      <KeyGrid
        rows={PAGE_ROWS[page]}
        keyHeight={functionKeyHeight}
        controller={controller}
        shiftMode={shiftMode}
      />
      <KeyGrid
        rows={NUMERIC_ROWS}
        keyHeight={digitKeyHeight}
        controller={controller}
        disabledKeyId={hasAns ? undefined : 'Ans'}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Each key pads itself by half a gap, which the outer keys take from the screen margin.
  keypad: { margin: -KEY_GAP / 2 },
  tabRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: KEY_GAP / 2,
    paddingLeft: KEY_GAP / 2,
  },
  // On a 360 pt screen this ratio leaves each arrow 44 pt.
  tabs: { flex: 2.8, maxWidth: MAX_TABS_WIDTH },
  arrows: { flex: 1, maxWidth: MAX_ARROWS_WIDTH },
});
