import { memo, type ReactNode } from 'react';

import { MathView } from '@/components/editor/MathView';
import { parseSymbolId } from '@/src/services/editor/symbols';
import type { ColorRole } from '@/src/services/theme/palettes';

interface ParameterNameProps {
  readonly symbolId: string;
  readonly fontSize: number;
  readonly color?: ColorRole;
}

export const ParameterName = memo(function ParameterName({
  symbolId,
  fontSize,
  color,
}: ParameterNameProps): ReactNode {
  return <MathView row={[parseSymbolId(symbolId)]} fontSize={fontSize} color={color} />;
});
