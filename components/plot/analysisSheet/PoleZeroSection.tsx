import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { useTask } from '@/src/context/useTask';
import { listPolesAndZeros, type PolesAndZeros } from '@/src/services/analysis/polesAndZeros';
import { getTransferFunction, solveClosedLoop } from '@/src/services/analysis/transferFunction';
import { listRootTables } from '@/src/services/plot/analysisSheet/rootTables';
import { formatGain } from '@/src/services/plot/formatQuantities';
import type { FrequencyUnit } from '@/src/services/plot/frequencyUnit';
import { computeStoredResponse } from '@/src/services/plot/plotResponse';
import type { PlotSource } from '@/src/services/plot/plotSource';
import { describeCause } from '@/src/services/plot/unavailableCauses';
import { SPACING } from '@/src/services/theme/tokens';

import { LoopSwitch } from '../LoopSwitch';
import { RootList } from './RootList';

interface RootDetailsProps {
  readonly roots: PolesAndZeros;
  readonly unit: FrequencyUnit;
}

interface PoleZeroSectionProps {
  readonly source: PlotSource;
  readonly unit: FrequencyUnit;
  readonly isInitiallyClosedLoop: boolean;
}

function RootDetails({ roots, unit }: RootDetailsProps): ReactNode {
  return (
    <>
      {listRootTables(roots, unit).map((table) => (
        <RootList key={table.title} table={table} />
      ))}
      <ListRow
        accessible
        role="listitem"
        title="DC gain"
        trailing={
          <AppText weight="semibold" isTabular>
            {formatGain(roots.dcGain)}
          </AppText>
        }
      />
    </>
  );
}

export function PoleZeroSection({
  source,
  unit,
  isInitiallyClosedLoop,
}: PoleZeroSectionProps): ReactNode {
  const [isClosedLoop, setIsClosedLoop] = useState(isInitiallyClosedLoop);
  const solveSystem = useCallback(
    function* () {
      const openLoop = getTransferFunction(yield* computeStoredResponse(source));
      return isClosedLoop ? yield* solveClosedLoop(openLoop) : openLoop;
    },
    [source, isClosedLoop],
  );
  const { result, progress } = useTask(solveSystem);
  const system = progress === null ? result : undefined;
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" weight="semibold">
          Poles and zeros
        </AppText>
        <LoopSwitch isClosedLoop={isClosedLoop} onChange={setIsClosedLoop} />
      </View>
      {system?.status === 'rational' && (
        <RootDetails roots={listPolesAndZeros(system)} unit={unit} />
      )}
      {system?.status === 'unavailable' && (
        <Footnote
          text={`${describeCause(system.reason, isClosedLoop)}, so its poles and zeros can’t be listed.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
