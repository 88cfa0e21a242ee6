import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveWorkspace, useWorkspaceActions } from '@/src/context/useWorkspace';
import { SPACING } from '@/src/services/theme/tokens';

import { LoopSwitch } from './LoopSwitch';
import { PolesAndZerosLink } from './PolesAndZerosLink';
import { ReadoutTiles } from './ReadoutTiles';

interface StepReadoutsProps {
  readonly isCompact: boolean;
  readonly onShowPolesAndZeros: () => void;
}

/** What the Step view shows beside the plot. */
export function StepReadouts({ isCompact, onShowPolesAndZeros }: StepReadoutsProps): ReactNode {
  const isClosedLoop = useActiveWorkspace((workspace) => workspace.plot.isClosedLoop);
  const { updatePlotState } = useWorkspaceActions();
  return (
    <View style={styles.readouts}>
      <ReadoutTiles isCompact={isCompact} onPress={onShowPolesAndZeros} />
      <View style={styles.footer}>
        <LoopSwitch
          isClosedLoop={isClosedLoop}
          onChange={(value) => updatePlotState((state) => ({ ...state, isClosedLoop: value }))}
        />
        <PolesAndZerosLink onPress={onShowPolesAndZeros} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The switch's touch target already leaves space around its track.
  readouts: { gap: SPACING.xs, marginBottom: -SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
