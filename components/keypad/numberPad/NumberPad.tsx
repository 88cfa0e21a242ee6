import type { ReactNode } from 'react';

import { ModalCard } from '@/components/ui/ModalCard';

import { NumberPadForm, type NumberPadHeading } from './NumberPadForm';
import { type NumberPadOptions, useNumberPad } from './useNumberPad';

/**
 * A modal that takes one number or the ends of a range, shown while it is mounted. It holds the
 * typed text, so mount it above any layout that a rotation replaces.
 */
export function NumberPad({
  title,
  unit,
  ...options
}: NumberPadHeading & NumberPadOptions): ReactNode {
  const pad = useNumberPad(options);
  return (
    <ModalCard position="keypad" onDismiss={pad.dismissPad}>
      <NumberPadForm pad={pad} title={title} unit={unit} />
    </ModalCard>
  );
}
