import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from './createRequiredContext';

interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface ToastContent {
  readonly message: string;
  readonly action?: ToastAction;
}

type ShowToast = (message: string, action?: ToastAction) => void;

/** The ids of the positions that can show the toast. The last one does. */
type ToastSlots = StoreApi<readonly string[]>;

/** A toast stays for the time to notice it, to read it and to reach its action. */
const MIN_DURATION_MS = 2000;
const READING_DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 3000;

const [ToastContext, useToast] = createRequiredContext<ToastContent | null>('ToastContext');
const [ShowToastContext, useShowToast] = createRequiredContext<ShowToast>('ShowToastContext');
const [ToastSlotsContext, useToastSlots] = createRequiredContext<ToastSlots>('ToastSlotsContext');
export { useShowToast, useToast, useToastSlots };

function getDurationMs({ message, action }: ToastContent): number {
  const readingDurationMs = message.length * READING_DURATION_PER_CHARACTER_MS;
  return MIN_DURATION_MS + readingDurationMs + (action ? ACTION_DURATION_MS : 0);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [slots] = useState<ToastSlots>(() => createStore<readonly string[]>(() => []));

  const showToast = useCallback<ShowToast>((message, action) => {
    const dismissAndRunAction = (): void => {
      setToast(null);
      action?.onPress();
    };
    setToast({ message, action: action && { ...action, onPress: dismissAndRunAction } });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastSlotsContext value={slots}>
        <ToastContext value={toast}>{children}</ToastContext>
      </ToastSlotsContext>
    </ShowToastContext>
  );
}
