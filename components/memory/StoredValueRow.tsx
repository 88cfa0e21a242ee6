import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { DeletableRow } from '@/components/lists/DeletableRow';
import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { RowBadge } from '@/components/lists/RowBadge';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useSetting } from '@/src/context/useSettings';
import type { Row } from '@/src/services/editor/nodes';
import { formatPolar, formatValue } from '@/src/services/formatting/formatValue';
import type { StoredValue } from '@/src/services/memory/memory';

interface StoredValueRowProps {
  readonly storedValue: StoredValue;
  readonly onInsert: (row: Row) => void;
  readonly onDelete: (storedValue: StoredValue) => void;
}

export function StoredValueRow({
  storedValue,
  onInsert,
  onDelete,
}: StoredValueRowProps): ReactNode {
  const significantDigits = useSetting('sigDigits');
  const { name, formerName, value } = storedValue;
  const valueText = formatValue(value, significantDigits);
  const details = compact([
    formatPolar(value, significantDigits),
    formerName && `Recovered from ${formerName}`,
  ]);

  return (
    <DeletableRow
      label={[`${name} = ${valueText}`, ...details].join(', ')}
      hint="Inserts the value"
      onPress={() => onInsert([{ type: 'recalled', label: name, value }])}
      onDelete={() => onDelete(storedValue)}
    >
      <ListRow
        title={preventBreakAfterSign(valueText)}
        subtitle={details.length > 0 ? details.join('\n') : undefined}
        leading={
          <RowBadge>
            <AppText size="title" weight="semibold" color="accent" isControlLabel>
              {name}
            </AppText>
          </RowBadge>
        }
      />
    </DeletableRow>
  );
}
