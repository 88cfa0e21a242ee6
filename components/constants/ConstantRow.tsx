import { memo, type ReactNode } from 'react';

import { MathView } from '@/components/editor/MathView';
import { RowBadge } from '@/components/lists/RowBadge';
import { useInsertAndReturn } from '@/components/lists/useInsertAndReturn';
import { ListRow } from '@/components/ui/ListRow';
import type { PhysicalConstant } from '@/src/services/constants/catalogue';
import { formatConstantValue } from '@/src/services/constants/formatConstantValue';
import type { Row } from '@/src/services/editor/nodes';

const SYMBOL_FONT_SIZE = 21;

interface ConstantRowProps {
  readonly constant: PhysicalConstant;
}

export const ConstantRow = memo(function ConstantRow({ constant }: ConstantRowProps): ReactNode {
  const insertAndReturn = useInsertAndReturn();
  const nodes: Row = [{ type: 'constant', id: constant.id }];
  const valueText = formatConstantValue(constant);

  return (
    <ListRow
      title={constant.name}
      subtitle={valueText}
      aria-label={`${constant.name}, ${valueText}`}
      accessibilityHint="Inserts the constant"
      leading={
        <RowBadge>
          <MathView row={nodes} fontSize={SYMBOL_FONT_SIZE} />
        </RowBadge>
      }
      onPress={() => insertAndReturn(nodes)}
    />
  );
});
