import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/src/services/theme/tokens';

interface SettingsSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
