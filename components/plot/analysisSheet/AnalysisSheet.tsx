import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Sheet } from '@/components/ui/Sheet';
import { useSettings } from '@/src/context/useSettings';
import { selectFrequencyUnit } from '@/src/services/plot/frequencyUnit';
import type { Plot } from '@/src/services/plot/plot';
import { SPACING } from '@/src/services/theme/tokens';
import { isClosedLoopView } from '@/src/services/workspace/plotState';

import { CrossoverList } from './CrossoverList';
import { PoleZeroSection } from './PoleZeroSection';

export type AnalysisSection = 'crossovers' | 'polesAndZeros';

interface AnalysisSheetProps {
  readonly plot: Plot;
  /** The section that belongs to the readouts on screen. */
  readonly firstSection: AnalysisSection;
  readonly onClose: () => void;
}

export function AnalysisSheet({ plot, firstSection, onClose }: AnalysisSheetProps): ReactNode {
  const styles = useStyles();
  const { sDefinition } = useSettings();
  const source = plot.activeSource;
  const unit = selectFrequencyUnit(source.tree, sDefinition);
  const crossovers = (
    <>
      <AppText role="heading" weight="semibold" style={styles.heading}>
        Margins of H(s)
      </AppText>
      <CrossoverList source={source} unit={unit} />
    </>
  );
  const polesAndZeros = (
    <PoleZeroSection
      source={source}
      unit={unit}
      isInitiallyClosedLoop={isClosedLoopView(plot.view.id)}
    />
  );
  return (
    <Sheet isOpen title="Details" onClose={onClose}>
      {firstSection === 'crossovers' ? crossovers : polesAndZeros}
      <View style={styles.divider} />
      {firstSection === 'crossovers' ? polesAndZeros : crossovers}
    </Sheet>
  );
}

const useStyles = createUseStyles((palette) => ({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: palette.border },
}));
