import { memo, type ReactNode } from 'react';

import { MathView } from '@/components/editor/MathView';
import { RowBadge } from '@/components/lists/RowBadge';
import { ListRow } from '@/components/ui/ListRow';
import { returnToCalculator } from '@/components/ui/ScreenHeader';
import { useWorkspaceActions } from '@/src/context/workspaces';
import type { PhysicalConstant } from '@/src/services/constants/catalogue';
import type { Row } from '@/src/services/editor/nodes';
import { formatNumber } from '@/src/services/formatting/formatNumber';

/** Shows every digit of the most precisely measured constant, the Rydberg constant. */
const SIGNIFICANT_DIGITS = 14;

const SYMBOL_FONT_SIZE = 21;

interface ConstantRowProps {
  readonly constant: PhysicalConstant;
}

export const ConstantRow = memo(function ConstantRow({ constant }: ConstantRowProps): ReactNode {
  const { insertNodes } = useWorkspaceActions();
  const nodes: Row = [{ type: 'constant', id: constant.id }];
  const quantityText =
    `${formatNumber(constant.value, SIGNIFICANT_DIGITS)} ${constant.unit}`.trim();

  function insertConstant(): void {
    if (insertNodes(nodes)) returnToCalculator();
  }

  return (
    <ListRow
      title={constant.name}
      subtitle={quantityText}
      aria-label={`${constant.name}, ${quantityText}`}
      accessibilityHint="Inserts the constant"
      leading={
        <RowBadge>
          <MathView row={nodes} fontSize={SYMBOL_FONT_SIZE} />
        </RowBadge>
      }
      onPress={insertConstant}
    />
  );
});
