import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useSetting, useUpdateSettings } from '@/src/context/useSettings';

export const AngleUnitChip = memo(function AngleUnitChip(): ReactNode {
  const isRadians = useSetting('angleUnit') === 'rad';
  const updateSettings = useUpdateSettings();
  return (
    <Chip
      label={isRadians ? 'RAD' : 'DEG'}
      accessibilityLabel={`Angle unit: ${isRadians ? 'radians' : 'degrees'}`}
      accessibilityHint="Switches between radians and degrees"
      onPress={() => updateSettings({ angleUnit: isRadians ? 'deg' : 'rad' })}
    />
  );
});

export const SDefinitionChip = memo(function SDefinitionChip(): ReactNode {
  const isAngular = useSetting('sDefinition') === 'jw';
  const updateSettings = useUpdateSettings();
  return (
    <Chip
      label={isAngular ? 's = jω' : 's = j2πf'}
      accessibilityHint="Switches the frequency axis between radians per second and hertz"
      onPress={() => updateSettings({ sDefinition: isAngular ? 'j2pif' : 'jw' })}
    />
  );
});
