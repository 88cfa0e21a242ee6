import type { ReactNode } from 'react';

import { ModalCard } from '@/components/ui/ModalCard';

import { NumberPadForm } from './NumberPadForm';
import { PadFields } from './PadFields';
import { PadHeader } from './PadHeader';
import { type NumberPadOptions, useNumberPad } from './useNumberPad';

interface NumberPadProps extends NumberPadOptions {
  readonly title: string;
  readonly unit?: string;
}

/**
 * A modal that takes one number or the ends of a range, shown while it is mounted. It holds the
 * typed text, so mount it above any layout that a rotation replaces.
 */
export function NumberPad({ title, unit, ...options }: NumberPadProps): ReactNode {
  const pad = useNumberPad(options);
  const hasSingleField = pad.fields.length === 1;
  const fields = <PadFields pad={pad} unit={unit} />;
  const header = (
    <PadHeader title={title} onClose={pad.closePad}>
      {hasSingleField && fields}
    </PadHeader>
  );
  return (
    <ModalCard position="keypad" onDismiss={pad.dismissPad}>
      <NumberPadForm pad={pad} header={header}>
        {!hasSingleField && fields}
      </NumberPadForm>
    </ModalCard>
  );
}
