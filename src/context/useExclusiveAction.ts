import { useCallback, useRef, useState } from 'react';

interface ExclusiveAction<Name> {
  /** The name of the running action, or null. */
  readonly pendingAction: Name | null;
  /** Does nothing while another action is running. */
  readonly runAction: (name: Name, action: () => Promise<void>) => Promise<void>;
}

export function useExclusiveAction<Name extends string>(): ExclusiveAction<Name> {
  const [pendingAction, setPendingAction] = useState<Name | null>(null);
  // The second tap of a double tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  const runAction = useCallback(async (name: Name, action: () => Promise<void>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingAction(name);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setPendingAction(null);
    }
  }, []);

  return { pendingAction, runAction };
}
