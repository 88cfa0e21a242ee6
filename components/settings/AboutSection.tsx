import type { ReactNode } from 'react';

import { Divider } from '@/components/lists/Divider';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/src/context/ServicesContext';

import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactNode {
  const { appVersion } = useServices();
  return (
    <SettingsSection title="About">
      <ListRow
        accessible
        title="Version"
        trailing={<AppText color="secondaryText">{appVersion}</AppText>}
      />
      <Divider />
      <ListRow
        accessible
        title="Rolloff collects no data"
        subtitle="It works offline, with no account and no analytics."
      />
    </SettingsSection>
  );
}
