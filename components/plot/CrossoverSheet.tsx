import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { usePlotModel } from '@/src/context/plotModel';
import { SPACING } from '@/src/services/theme/tokens';

interface CrossoverSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

function Sections(): ReactNode {
  const { analysis } = usePlotModel();
  return analysis?.listSections().map(({ title, readouts, note }) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      {readouts.map(({ label, value, detail }, index) => (
        <ListRow
          key={index}
          accessible
          role="listitem"
          title={label}
          subtitle={detail}
          trailing={
            <AppText weight="semibold" isTabular>
              {value}
            </AppText>
          }
        />
      ))}
      {note !== undefined && (
        <AppText size="label" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
    </Fragment>
  ));
}

export function CrossoverSheet({ isOpen, onClose }: CrossoverSheetProps): ReactNode {
  return (
    <Sheet title="Crossovers" isOpen={isOpen} onClose={onClose}>
      <Sections />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
