import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { Divider } from './Divider';
import { useListLayout } from './useListLayout';

interface GroupedListProps<Item> {
  /** The items of each section by its key, in display order. No section is empty. */
  readonly sections: Readonly<Record<string, readonly Item[]>>;
  /** Called only for mounted sections. When absent, a section's key is its title. */
  readonly formatTitle?: (firstItem: Item) => string;
  readonly getKey: (item: Item) => string;
  readonly renderRow: (item: Item) => ReactNode;
  /** A caption after the last section. */
  readonly footnote?: string;
}

/** Rows and section boundaries in the first render: enough to fill a phone's screen. */
const INITIAL_CELL_COUNT = 14;

/** In viewport heights. The default of 21 would keep over 150 typeset expressions mounted. */
const RENDER_WINDOW_SIZE = 7;

/** A virtualized list that draws each section as a card under a heading. */
export function GroupedList<Item>({
  sections,
  formatTitle,
  getKey,
  renderRow,
  footnote,
}: GroupedListProps<Item>): ReactNode {
  const { contentStyle } = useListLayout();
  return (
    <SectionList
      sections={Object.entries(sections).map(([key, data]) => ({ key, data }))}
      keyExtractor={getKey}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={formatTitle?.(section.data[0]) ?? section.key} />
      )}
      renderItem={({ item, index, section }) => (
        <Card
          style={[
            index > 0 && styles.squareTop,
            index < section.data.length - 1 && styles.squareBottom,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </Card>
      )}
      ListFooterComponent={footnote ? <Footnote text={footnote} /> : undefined}
      contentContainerStyle={contentStyle}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
