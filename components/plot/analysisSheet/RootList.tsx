import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RootRow, RootTable } from '@/src/services/plot/analysisSheet/rootTables';
import { SPACING } from '@/src/services/theme/tokens';

function describeRoot(row: RootRow): string {
  return compact([
    row.value,
    row.isUnstable && 'unstable',
    row.multiplicity > 1 && `multiplicity ${row.multiplicity}`,
    `natural frequency ${row.naturalFrequency}`,
    row.dampingRatio && `damping ratio ${row.dampingRatio}`,
  ]).join(', ');
}

function RootListRow({ row }: { readonly row: RootRow }): ReactNode {
  return (
    <View accessible role="listitem" aria-label={describeRoot(row)} style={styles.row}>
      <View style={styles.valueColumn}>
        <AppText weight="medium" color={row.isUnstable ? 'error' : 'text'} size="label">
          {row.value}
        </AppText>
        {row.multiplicity > 1 && (
          <AppText size="caption" color="secondaryText">
            multiplicity {row.multiplicity}
          </AppText>
        )}
      </View>
      <AppText size="label" isTabular style={styles.frequencyColumn}>
        {row.naturalFrequency}
      </AppText>
      <AppText size="label" isTabular style={styles.dampingColumn}>
        {row.dampingRatio ?? '–'}
      </AppText>
    </View>
  );
}

export function RootList({ table: { title, rows } }: { readonly table: RootTable }): ReactNode {
  if (rows.length === 0) {
    return (
      <>
        <SectionHeader title={title} />
        <Footnote text={`There are no ${title.toLowerCase()}.`} />
      </>
    );
  }
  const captionProps = { size: 'caption', color: 'secondaryText' } as const;
  return (
    <>
      <View style={[styles.row, styles.header]}>
        <AppText {...captionProps} role="heading" weight="semibold" style={styles.valueColumn}>
          {title}
        </AppText>
        <AppText {...captionProps} aria-hidden isControlLabel style={styles.frequencyColumn}>
          Natural freq.
        </AppText>
        <AppText {...captionProps} aria-hidden isControlLabel style={styles.dampingColumn}>
          Damping
        </AppText>
      </View>
      {rows.map((row, index) => (
        <RootListRow key={index} row={row} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  valueColumn: { flex: 2 },
  frequencyColumn: { flex: 1.4, textAlign: 'right' },
  dampingColumn: { flex: 1.1, textAlign: 'right' },
});
