import type { ReactNode } from 'react';

import { PlotNotice } from '@/components/plot/canvas/PlotNotice';
import { PlotContent } from '@/components/plot/PlotContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { returnToCalculator, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUpdateHistoryOnLeave } from '@/src/context/useHistory';
import { usePlot, useReleasePlotOwnerOnLeave } from '@/src/context/usePlot';

export default function PlotScreen(): ReactNode {
  const { result: plot } = usePlot();
  useUpdateHistoryOnLeave();
  useReleasePlotOwnerOnLeave();
  if (plot) {
    return (
      <Screen>
        <PlotContent plot={plot} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Plot" />
      {plot === undefined ? (
        <PlotNotice text="Plotting…" />
      ) : (
        <EmptyState
          icon="chart-bell-curve-cumulative"
          title="Nothing to plot yet"
          message="Enter an expression in s, ω or f for a Bode plot, or in t for a time plot."
        >
          <Button label="Back to the calculator" onPress={returnToCalculator} />
        </EmptyState>
      )}
    </Screen>
  );
}
