import { Fragment, useCallback, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTask } from '@/src/context/useTask';
import { listCrossoverSections } from '@/src/services/plot/analysisSheet/crossoverSections';
import type { FrequencyUnit } from '@/src/services/plot/frequencyUnit';
import { computeStoredResponse } from '@/src/services/plot/plotResponse';
import type { PlotSource } from '@/src/services/plot/plotSource';

interface CrossoverListProps {
  readonly source: PlotSource;
  readonly unit: FrequencyUnit;
}

export function CrossoverList({ source, unit }: CrossoverListProps): ReactNode {
  const createTask = useCallback(
    function* () {
      return yield* listCrossoverSections(yield* computeStoredResponse(source), unit);
    },
    [source, unit],
  );
  const { result: sections } = useTask(createTask);
  if (!sections) return <SectionHeader title="Finding the crossovers…" />;
  return sections.map(({ title, readouts, note }) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      {readouts.map(({ label, value, detail }, index) => (
        <ListRow
          key={index}
          accessible
          role="listitem"
          title={label}
          subtitle={detail}
          trailing={
            <AppText weight="semibold" isTabular>
              {value}
            </AppText>
          }
        />
      ))}
      {note !== undefined && <Footnote text={note} />}
    </Fragment>
  ));
}
