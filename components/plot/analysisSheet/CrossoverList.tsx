import { Fragment, useCallback, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTask } from '@/src/context/useTask';
import type { FrequencyResponse } from '@/src/services/analysis/frequencyResponse';
import { listCrossoverSections } from '@/src/services/plot/analysisSheet/crossoverSections';
import type { FrequencyUnit } from '@/src/services/plot/frequencyUnit';

interface CrossoverListProps {
  readonly response: FrequencyResponse;
  readonly unit: FrequencyUnit;
}

export function CrossoverList({ response, unit }: CrossoverListProps): ReactNode {
  const createTask = useCallback(() => listCrossoverSections(response, unit), [response, unit]);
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
