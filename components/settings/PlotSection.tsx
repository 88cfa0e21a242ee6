import type { ReactNode } from 'react';

import { Divider } from '@/components/lists/Divider';
import { useSetting } from '@/src/context/useSettings';
import { formatWithPrefix } from '@/src/services/formatting/siPrefix';
import { MAX_SIGNIFICANT_DIGITS, type SDefinition } from '@/src/services/settings/settings';

import { NumericSettingRow } from './NumericSettingRow';
import { SettingsSection } from './SettingsSection';

const FREQUENCY_UNIT_CAPTIONS: Readonly<Record<SDefinition, string>> = {
  jw: 'In rad/s, or Hz for a function of f',
  j2pif: 'In Hz, or rad/s for a function of ω',
};

function formatLimit(value: number): string {
  return formatWithPrefix(value, MAX_SIGNIFICANT_DIGITS);
}

export function PlotSection(): ReactNode {
  const sDefinition = useSetting('sDefinition');
  return (
    <SettingsSection title="Plot defaults">
      <NumericSettingRow
        title="Frequency range"
        subtitle={FREQUENCY_UNIT_CAPTIONS[sDefinition]}
        fields={[
          { name: 'freqMin', label: 'Minimum frequency', caption: 'Min' },
          { name: 'freqMax', label: 'Maximum frequency', caption: 'Max' },
        ]}
        formatValue={formatLimit}
      />
      <Divider />
      <NumericSettingRow
        title="Time range"
        subtitle="In seconds"
        fields={[
          { name: 'tMin', label: 'Minimum time', caption: 'Min' },
          { name: 'tMax', label: 'Maximum time', caption: 'Max' },
        ]}
        formatValue={formatLimit}
      />
      <Divider />
      <NumericSettingRow
        title="Samples"
        subtitle="Points per curve"
        fields={[{ name: 'samples', label: 'Samples' }]}
        formatValue={String}
      />
    </SettingsSection>
  );
}
