import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface LoopSwitchProps {
  readonly isClosedLoop: boolean;
  readonly onChange: (isClosedLoop: boolean) => void;
}

const OPTIONS = [
  { value: 'expression', label: 'H(s)' },
  { value: 'closedLoop', label: 'Closed loop' },
] as const;

/** Selects the expression H itself or its unity-feedback closed loop, H/(1 + H). */
export function LoopSwitch({ isClosedLoop, onChange }: LoopSwitchProps): ReactNode {
  return (
    <SegmentedControl
      label="System"
      options={OPTIONS}
      value={isClosedLoop ? 'closedLoop' : 'expression'}
      onChange={(value) => onChange(value === 'closedLoop')}
    />
  );
}
