import { useEffect } from 'react';

import { type SliderPadTarget, useOpenSliderPad } from '@/src/context/SliderPadContext';

export function SliderEditor({
  symbolId,
  field,
  onClose,
}: SliderPadTarget & { readonly onClose: () => void }): null {
  const openSliderPad = useOpenSliderPad();
  useEffect(() => {
    openSliderPad({ symbolId, field });
    onClose();
  }, [openSliderPad, symbolId, field, onClose]);
  return null;
}
