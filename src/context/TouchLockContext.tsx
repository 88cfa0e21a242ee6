import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';

import { createTouchLock, type TouchLock } from '@/src/services/scheduling/touchLock';

import { createRequiredContext } from './createRequiredContext';

const [TouchLockContext, useTouchLock] = createRequiredContext<TouchLock>('TouchLockContext');
export { useTouchLock };

export function TouchLockProvider({ children }: PropsWithChildren): ReactNode {
  const [touchLock] = useState(createTouchLock);
  return <TouchLockContext value={touchLock}>{children}</TouchLockContext>;
}

/** Ignores a second tap when the caller mounts or unmounts, and when `contentKey` changes. */
export function useDoubleTapGuard(contentKey?: unknown): void {
  const { lockTouches } = useTouchLock();
  useLayoutEffect(() => {
    lockTouches();
    return lockTouches;
  }, [lockTouches, contentKey]);
}
