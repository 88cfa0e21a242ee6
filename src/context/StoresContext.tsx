import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createWriteQueue } from '@/src/services/storage/writeQueue';
import { type AppStores, loadAppStores, retryReads } from '@/src/services/stores/appStores';
import { reportLoadStatuses } from '@/src/services/stores/loadMessages';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';

const [StoresContext, useStores] = createRequiredContext<AppStores>('StoresContext');
export { useStores };

/** Renders `children` once all stored data has loaded. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const showToast = useShowToast();
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    const writeQueue = createWriteQueue(() =>
      showToast('Could not save your changes. Check the free space on this device.'),
    );
    const storesPromise = loadAppStores(storage, writeQueue);
    storesPromise.then((loadedStores) => {
      reportLoadStatuses(loadedStores, showToast);
      setStores(loadedStores);
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      writeQueue.setIsForeground(appState === 'active');
      if (appState === 'active') storesPromise.then(retryReads);
    });
    return () => subscription.remove();
  }, [storage, showToast]);

  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
