import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Sheet } from '@/components/ui/Sheet';
import { useSettings } from '@/src/context/useSettings';
import { selectFrequencyUnit } from '@/src/services/plot/frequencyUnit';
import type { Plot } from '@/src/services/plot/plot';
import { createPlotResponse } from '@/src/services/plot/plotResponse';
import { SPACING } from '@/src/services/theme/tokens';
import { getParameterValues } from '@/src/services/variables/sliders/slider';

import { CrossoverList } from './CrossoverList';
import { PoleZeroSection } from './PoleZeroSection';

export type AnalysisSection = 'crossovers' | 'polesAndZeros';

interface AnalysisSheetProps {
  readonly plot: Plot;
  /** The section that the user asked for, which comes first. Null while the sheet is closed. */
  readonly firstSection: AnalysisSection | null;
  readonly onClose: () => void;
}

/** Mounted only while the sheet is open, so that a slider drag lists nothing. */
function Sections({ plot, firstSection }: Omit<AnalysisSheetProps, 'onClose'>): ReactNode {
  const styles = useStyles();
  const { sDefinition } = useSettings();
  const { tree, sliders } = plot.activeSource;
  const unit = selectFrequencyUnit(tree, sDefinition);
  const response = useMemo(
    () => createPlotResponse(tree, getParameterValues(sliders)),
    [tree, sliders],
  );
  const crossovers = (
    <>
      <AppText role="heading" weight="semibold" style={styles.heading}>
        Crossovers of H(s)
      </AppText>
      <CrossoverList response={response} unit={unit} />
    </>
  );
  const polesAndZeros = (
    <PoleZeroSection
      response={response}
      unit={unit}
      isInitiallyClosedLoop={plot.view.id === 'closedLoopStep'}
    />
  );
  return (
    <>
      {firstSection === 'crossovers' ? crossovers : polesAndZeros}
      <View style={styles.divider} />
      {firstSection === 'crossovers' ? polesAndZeros : crossovers}
    </>
  );
}

export function AnalysisSheet({ plot, firstSection, onClose }: AnalysisSheetProps): ReactNode {
  return (
    <Sheet title="Analysis" isOpen={firstSection !== null} onClose={onClose}>
      <Sections plot={plot} firstSection={firstSection} />
    </Sheet>
  );
}

const useStyles = createUseStyles((palette) => ({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: palette.border },
}));
