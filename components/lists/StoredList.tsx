import compact from 'lodash/compact';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { PersistentStore } from '@/src/services/storage/persistentStore';
import { describeLoadStatus } from '@/src/services/stores/loadMessages';
import { SPACING } from '@/src/services/theme/tokens';

import { useListLayout } from './useListLayout';

interface StoredListProps<Item> {
  readonly store: PersistentStore<readonly Item[]>;
  /** What the user calls the store's content, such as "your history". */
  readonly name: string;
  /** Not shown while the stored items are unreadable, since there may be some. */
  readonly emptyState: ReactNode;
  /** The list of the store's items. */
  readonly children: ReactNode;
}

/** Shows a store's list, under a notice if it is incomplete or unsaved. It retries a failed read. */
export function StoredList<Item>({
  store,
  name,
  emptyState,
  children,
}: StoredListProps<Item>): ReactNode {
  const { loadStatus, isUnsaved } = useStore(store.statusStore);
  const hasItems = useStore(store, (items) => items.length > 0);
  const { columnStyle } = useListLayout();
  const isUnreadable = loadStatus === 'unreadable';
  const messages = compact([
    loadStatus !== 'loaded' && describeLoadStatus(loadStatus, name),
    isUnsaved && 'Recent changes are not saved, and will be lost when Rolloff closes.',
  ]);

  useEffect(() => {
    store.retryRead();
  }, [store]);

  async function retryStorage(): Promise<void> {
    await store.retryRead();
    await store.saveValue();
  }

  return (
    <View style={styles.list}>
      {messages.length > 0 && (
        <Card style={[styles.notice, columnStyle]}>
          <Icon name="alert-circle-outline" size={20} color="error" />
          <AppText
            size="label"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.message}
          >
            {messages.join(' ')}
          </AppText>
          {(isUnreadable || isUnsaved) && (
            <Button label="Retry" variant="plain" onPress={retryStorage} />
          )}
        </Card>
      )}
      {hasItems ? children : !isUnreadable && emptyState}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  message: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs },
});
