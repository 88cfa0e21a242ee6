import type { ReactNode } from 'react';

import type { Services } from '@/src/services/services';

import { PlotOwnerProvider } from './PlotOwnerContext';
import { PurchaseProvider } from './PurchaseContext';
import { ServicesContext } from './ServicesContext';
import { StoresProvider } from './StoresContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';
import { TouchLockProvider } from './TouchLockContext';

interface AppProvidersProps {
  readonly services: Services;
  readonly children: ReactNode;
}

/** The state that outlives a render error. The recovery screen is drawn inside it. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ToastProvider>
        <StoresProvider>
          <ThemeProvider>
            <PlotOwnerProvider>
              <TouchLockProvider>
                <PurchaseProvider>{children}</PurchaseProvider>
              </TouchLockProvider>
            </PlotOwnerProvider>
          </ThemeProvider>
        </StoresProvider>
      </ToastProvider>
    </ServicesContext>
  );
}
