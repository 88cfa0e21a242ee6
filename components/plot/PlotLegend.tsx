import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { WorkspaceDot } from '@/components/ui/WorkspaceDot';
import { useSelectTrace } from '@/src/context/usePlot';
import type { Plot } from '@/src/services/plot/plot';
import { describeRow } from '@/src/services/typesetting/describeRow';

/** A chip for each workspace in the overlay. A tap brings up its expression, readouts and sliders. */
export function PlotLegend({ plot }: { readonly plot: Plot }): ReactNode {
  const { sources, activeSource, overlaySources } = plot;
  const selectTrace = useSelectTrace();
  if (overlaySources.length === 0) return <Chip label="Nothing to overlay" />;
  return (
    <View style={styles.legend}>
      {sortBy(sources, 'workspaceId').map(({ workspaceId, row }) => (
        <Chip
          key={workspaceId}
          label={String(workspaceId)}
          accessibilityLabel={`Trace ${workspaceId}: ${describeRow(row)}`}
          accessibilityHint="Switches to this workspace"
          leading={<WorkspaceDot workspaceId={workspaceId} />}
          isSelected={workspaceId === activeSource.workspaceId}
          onPress={() => selectTrace(workspaceId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ legend: { flexDirection: 'row', gap: 2 } });
