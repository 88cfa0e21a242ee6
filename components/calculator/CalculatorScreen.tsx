import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportSheet } from '@/components/export/ExportSheet';
import { KeypadSliderDrawer } from '@/components/sliders/KeypadSliderDrawer';
import { SolveSheet } from '@/components/solve/SolveSheet';
import { Screen } from '@/components/ui/Screen';
import { UnderlyingContent } from '@/components/ui/UnderlyingContent';
import { type ScreenLayout, useScreenLayout } from '@/components/ui/useScreenLayout';
import { NameDialog } from '@/components/variables/NameDialog';
import { VariableList } from '@/components/variables/VariableList';
import { useActiveWorkspace, useOpenFormulaId } from '@/src/context/useWorkspace';
import type { SheetKeyId } from '@/src/services/keypad/keypadLayout';
import { SCREEN_MARGIN } from '@/src/services/theme/tokens';
import { listSliders } from '@/src/services/variables/variable';
import { listShownVariables } from '@/src/services/workspace/shownVariables';

import { DisplayCard } from './DisplayCard';
import { Keypad } from './Keypad';
import { TopBar } from './TopBar';

interface KeyHeights {
  readonly functionKeyHeight: number;
  readonly digitKeyHeight: number;
}

/** The safe height in points that a short screen's keys need. Android's button bar leaves less. */
const MIN_SHORT_HEIGHT = { portrait: 610, landscape: 360 };

function getKeyHeights({ isTablet, isShort, isLandscape, safeHeight }: ScreenLayout): KeyHeights {
  const isVeryShort = safeHeight < MIN_SHORT_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
  if (isVeryShort) return { functionKeyHeight: 29, digitKeyHeight: 35 };
  if (isTablet) return { functionKeyHeight: 54, digitKeyHeight: 68 };
  if (isShort) return { functionKeyHeight: 34, digitKeyHeight: 42 };
  return { functionKeyHeight: 42, digitKeyHeight: 50 };
}

export function CalculatorScreen(): ReactNode {
  const layout = useScreenLayout();
  const hasSliders = useActiveWorkspace(
    (workspace) => listSliders(listShownVariables(workspace)).length > 0,
  );
  const [openSheet, setOpenSheet] = useState<SheetKeyId | 'sliders' | 'export' | null>(null);
  const openSliders = useCallback(() => setOpenSheet('sliders'), []);
  const openExport = useCallback(() => setOpenSheet('export'), []);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  if (openSheet === 'sliders' && !hasSliders) setOpenSheet(null);

  // A formula that is opened from a sheet needs the keypad under it.
  const openFormulaId = useOpenFormulaId();
  const [previousFormulaId, setPreviousFormulaId] = useState(openFormulaId);
  if (openFormulaId !== previousFormulaId) {
    setPreviousFormulaId(openFormulaId);
    setOpenSheet(null);
  }

  const { isLandscape, bottomMargin } = layout;
  return (
    <Screen>
      <UnderlyingContent
        isCovered={openSheet === 'export' || openSheet === 'All'}
        style={[styles.panes, isLandscape && styles.landscapePanes]}
      >
        <View
          style={[
            styles.displayPane,
            isLandscape && { paddingBottom: bottomMargin, paddingRight: 0 },
          ]}
        >
          <TopBar />
          <DisplayCard onOpenSliders={openSliders} onOpenExport={openExport} />
        </View>
        <View
          style={[
            styles.keypadPane,
            isLandscape && styles.landscapeKeypadPane,
            { paddingBottom: bottomMargin },
          ]}
        >
          <UnderlyingContent isCovered={openSheet === 'sliders'}>
            <Keypad {...getKeyHeights(layout)} onOpenSheet={setOpenSheet} />
          </UnderlyingContent>
          {openSheet === 'sliders' && <KeypadSliderDrawer onClose={closeSheet} />}
        </View>
      </UnderlyingContent>
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
      {openSheet === 'All' && <VariableList onClose={closeSheet} />}
      {openSheet === 'Name' && <NameDialog onClose={closeSheet} />}
      {openSheet === 'Solve' && <SolveSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  landscapePanes: { flexDirection: 'row' },
  displayPane: { flex: 1, paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN },
  keypadPane: { justifyContent: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
  landscapeKeypadPane: { flex: 1 },
});
