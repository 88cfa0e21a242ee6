import type { ReactNode } from 'react';

import { DeletableRow } from '@/components/lists/DeletableRow';
import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { RowBadge } from '@/components/lists/RowBadge';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { returnToCalculator } from '@/components/ui/ScreenHeader';
import { useMemoryActions } from '@/src/context/useMemory';
import { useSetting } from '@/src/context/useSettings';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { formatComplex } from '@/src/services/formatting/formatComplex';
import { convertToDoubles } from '@/src/services/math/decimal/decimalValue';
import type { StoredValue } from '@/src/services/memory/memory';

export function StoredValueRow({ storedValue }: { readonly storedValue: StoredValue }): ReactNode {
  const { insertNodes } = useWorkspaceActions();
  const { deleteValue } = useMemoryActions();
  const { name, value } = storedValue;
  const valueText = formatComplex(convertToDoubles(value), useSetting('sigDigits'));

  function insertValue(): void {
    if (insertNodes([{ type: 'recalled', label: name, value }])) returnToCalculator();
  }

  return (
    <DeletableRow
      label={`${name} = ${valueText}`}
      hint="Inserts the value"
      onPress={insertValue}
      onDelete={() => deleteValue(storedValue)}
    >
      <ListRow
        title={preventBreakAfterSign(valueText)}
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
