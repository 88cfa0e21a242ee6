import type { ReactNode } from 'react';

import { NumberPad } from '@/components/keypad/numberPad/NumberPad';
import { useSetFraming } from '@/src/context/usePlot';
import {
  frameAxisRange,
  getAxis,
  getLabelledRange,
  parseAxisRange,
} from '@/src/services/plot/framing/typedValues';
import type { AxisId } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import type { Viewport } from '@/src/services/workspace/plotState';

export interface AxisRangeTarget {
  readonly axisId: AxisId;
  /** The ranges on screen. */
  readonly viewport: Viewport;
}

interface AxisRangePadProps {
  readonly plot: Plot;
  readonly target: AxisRangeTarget;
  readonly onClose: () => void;
}

export function AxisRangePad({
  plot,
  target: { axisId, viewport },
  onClose,
}: AxisRangePadProps): ReactNode {
  const setFraming = useSetFraming(plot.view.id);
  const axis = getAxis(plot.view, axisId);
  const shownRange = getLabelledRange(plot.view, viewport, axisId);

  function applyRange([min, max]: number[]): string | null {
    const result = parseAxisRange(axis, min, max);
    if ('error' in result) return result.error;
    setFraming(frameAxisRange(plot, viewport, axisId, result.range));
    return null;
  }

  return (
    <NumberPad
      title={`${axis.name} range`}
      unit={axis.unitSymbol}
      fields={[
        { label: 'Minimum', caption: 'min', value: shownRange.min },
        { label: 'Maximum', caption: 'max', value: shownRange.max },
      ]}
      onSubmit={applyRange}
      onClose={onClose}
    />
  );
}
