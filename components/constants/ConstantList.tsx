import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { PHYSICAL_CONSTANTS } from '@/src/services/constants/catalogue';
import { searchConstants } from '@/src/services/constants/searchConstants';

import { ConstantRow } from './ConstantRow';

const CONSTANTS_BY_CATEGORY = groupBy(PHYSICAL_CONSTANTS, 'category');

/** Lists the matches of `query`, best first, or the whole catalogue by category when it is blank. */
export function ConstantList({ query }: { readonly query: string }): ReactNode {
  const matches = query.trim() === '' ? null : searchConstants(query);

  if (matches?.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching constants"
        message="Try a name such as Planck, a symbol such as kB, or a unit such as J/K."
      />
    );
  }
  return (
    <GroupedList
      // Remounting resets the scroll offset, so that the best match is in view.
      key={query}
      sections={matches ? { Results: matches } : CONSTANTS_BY_CATEGORY}
      getKey={(constant) => constant.id}
      renderRow={(constant) => <ConstantRow constant={constant} />}
    />
  );
}
