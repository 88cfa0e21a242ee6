import type { ReactNode } from 'react';

import { NumberPad } from '@/components/keypad/numberPad/NumberPad';
import { useCrosshair } from '@/src/context/CrosshairContext';
import { useSetFraming } from '@/src/context/usePlot';
import type { Axis } from '@/src/services/plot/axes/axes';
import type { Crosshair } from '@/src/services/plot/crosshair/crosshair';
import { roundInputValue } from '@/src/services/plot/formatQuantities';
import { findValueError, framePoint } from '@/src/services/plot/framing/typedValues';
import type { Plot } from '@/src/services/plot/plot';
import type { Trace } from '@/src/services/plot/plotView';
import type { Viewport } from '@/src/services/workspace/plotState';

export interface CrosshairTarget {
  /** The quantity that is typed. */
  readonly axis: Axis;
  readonly crosshair: Crosshair;
  readonly trace: Trace;
  /** The ranges on screen. */
  readonly viewport: Viewport;
}

interface CrosshairPadProps {
  readonly plot: Plot;
  readonly target: CrosshairTarget;
  readonly onClose: () => void;
}

/** Moves the crosshair to a typed frequency or time, and widens the view if that lies outside it. */
export function CrosshairPad({
  plot,
  target: { axis, crosshair, trace, viewport },
  onClose,
}: CrosshairPadProps): ReactNode {
  const { id, inputScale, isParametric } = plot.view;
  const setFraming = useSetFraming(id);
  const { setCrosshair } = useCrosshair();

  function applyValue([value]: number[]): string | null {
    // A Nyquist plot has negative frequencies too.
    const error = findValueError(axis, isParametric ? Math.abs(value) : value);
    if (error) return error;
    const input = value * inputScale;
    const [point] = trace.evaluateAt(input, crosshair.curveIndex).points;
    const framing = framePoint(plot, viewport, point);
    if (framing) setFraming(framing);
    setCrosshair({ ...crosshair, input });
    return null;
  }

  return (
    <NumberPad
      title={axis.name}
      unit={axis.unitSymbol}
      fields={[{ label: axis.name, value: roundInputValue(crosshair.input / inputScale) }]}
      onSubmit={applyValue}
      onClose={onClose}
    />
  );
}
