import type { ReactNode } from 'react';

import type { Services } from '@/src/services/services';

import { PlotOwnerProvider } from './PlotOwnerContext';
import { ServicesContext } from './ServicesContext';
import { StoresProvider } from './StoresContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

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
            <PlotOwnerProvider>{children}</PlotOwnerProvider>
          </ThemeProvider>
        </StoresProvider>
      </ToastProvider>
    </ServicesContext>
  );
}
