import { memo, type ReactNode } from 'react';

import { MathView } from '@/components/editor/MathView';
import { RowBadge } from '@/components/lists/RowBadge';
import { ListRow } from '@/components/ui/ListRow';
import { returnToCalculator } from '@/components/ui/ScreenHeader';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { PhysicalConstant } from '@/src/services/constants/catalogue';
import { formatConstantValue } from '@/src/services/constants/formatConstantValue';
import type { Row } from '@/src/services/editor/nodes';

const SYMBOL_FONT_SIZE = 21;

interface ConstantRowProps {
  readonly constant: PhysicalConstant;
}

export const ConstantRow = memo(function ConstantRow({ constant }: ConstantRowProps): ReactNode {
  const { insertNodes } = useWorkspaceActions();
  const nodes: Row = [{ type: 'constant', id: constant.id }];
  const valueText = formatConstantValue(constant);

  function insertConstant(): void {
    if (insertNodes(nodes)) returnToCalculator();
  }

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
      onPress={insertConstant}
    />
  );
});
