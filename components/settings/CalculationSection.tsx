import type { ReactNode } from 'react';

import { Divider } from '@/components/lists/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { useSettings, useUpdateSettings } from '@/src/context/useSettings';
import type { AngleUnit } from '@/src/services/expression/evaluation';
import type { SDefinition } from '@/src/services/settings/settings';
import { FREQUENCY_UNIT_NAMES } from '@/src/services/settings/unitNames';

import { SettingsSection } from './SettingsSection';
import { SignificantDigitsRow } from './SignificantDigitsRow';

const S_DEFINITION_OPTIONS: readonly SegmentOption<SDefinition>[] = [
  { value: 'jw', label: 'jω' },
  { value: 'j2pif', label: 'j2πf' },
];

const ANGLE_UNIT_OPTIONS: readonly SegmentOption<AngleUnit>[] = [
  { value: 'rad', label: 'rad', accessibilityLabel: 'Radians' },
  { value: 'deg', label: 'deg', accessibilityLabel: 'Degrees' },
];

export function CalculationSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection title="Calculation">
      <ListRow
        title="Definition of s"
        subtitle={`Plots of s are in ${FREQUENCY_UNIT_NAMES[settings.sDefinition]}`}
        trailing={
          <SegmentedControl
            label="Definition of s"
            options={S_DEFINITION_OPTIONS}
            value={settings.sDefinition}
            onChange={(sDefinition) => updateSettings({ sDefinition })}
          />
        }
      />
      <Divider />
      <ListRow
        title="Angle unit"
        trailing={
          <SegmentedControl
            label="Angle unit"
            options={ANGLE_UNIT_OPTIONS}
            value={settings.angleUnit}
            onChange={(angleUnit) => updateSettings({ angleUnit })}
          />
        }
      />
      <Divider />
      <SignificantDigitsRow />
    </SettingsSection>
  );
}
