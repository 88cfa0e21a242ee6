import type { ReactNode } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { CalculationSection } from '@/components/settings/CalculationSection';
import { FormScrollView } from '@/components/settings/FormScrollView';
import { KeypadSection } from '@/components/settings/KeypadSection';
import { PlotSection } from '@/components/settings/PlotSection';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { ThemePicker } from '@/components/themes/ThemePicker';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <FormScrollView>
        <CalculationSection />
        <KeypadSection />
        <PlotSection />
        <SettingsSection title="Theme">
          <ThemePicker />
        </SettingsSection>
        <AboutSection />
      </FormScrollView>
    </Screen>
  );
}
