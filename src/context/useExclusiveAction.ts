import { useCallback, useRef, useState } from 'react';

export interface ExclusiveAction<Request> {
  /** The request of the running action, or null. */
  readonly pendingRequest: Request | null;
  /** Does nothing while another action is running. `action` handles its own failures. */
  readonly runAction: (request: Request, action: () => Promise<void>) => void;
}

export function useExclusiveAction<Request>(): ExclusiveAction<Request> {
  const [pendingRequest, setPendingRequest] = useState<Request | null>(null);
  // The second tap of a double tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  const runAction = useCallback((request: Request, action: () => Promise<void>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingRequest(request);
    void action().finally(() => {
      isRunningRef.current = false;
      setPendingRequest(null);
    });
  }, []);

  return { pendingRequest, runAction };
}
