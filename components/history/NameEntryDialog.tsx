import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Button } from '@/components/ui/Button';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { ModalCard } from '@/components/ui/ModalCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useShowToast } from '@/src/context/ToastContext';
import { useHistoryActions } from '@/src/context/useHistory';
import {
  type HistoryEntry,
  isNamedEntry,
  MAX_ENTRY_NAME_LENGTH,
} from '@/src/services/history/history';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface NameEntryDialogProps {
  readonly entry: HistoryEntry;
  readonly onClose: () => void;
}

export function NameEntryDialog({ entry, onClose }: NameEntryDialogProps): ReactNode {
  const styles = useStyles();
  const { nameEntry } = useHistoryActions();
  const showToast = useShowToast();
  const [text, setText] = useState(entry.name ?? '');
  const [rejection, setRejection] = useState<string | null>(null);
  useAnnouncement(rejection);
  const isPinned = isNamedEntry(entry);
  const isBlank = text.trim() === '';

  function saveName(): void {
    if (isBlank) return;
    if (!nameEntry(entry, text)) {
      setRejection('There is no room for another named calculation. Unpin or delete one first.');
      return;
    }
    if (!isPinned) showToast('Pinned at the top');
    onClose();
  }

  function unpinEntry(): void {
    nameEntry(entry, '');
    onClose();
  }

  return (
    // As on the number pad, a tap outside keeps what was typed.
    <ModalCard position="top" onDismiss={isBlank || rejection !== null ? onClose : saveName}>
      <View style={styles.body}>
        <AppText role="heading" size="title" weight="semibold">
          {isPinned ? 'Rename calculation' : 'Name this calculation'}
        </AppText>
        <AppTextInput
          aria-label="Name"
          autoFocus
          autoCapitalize="sentences"
          maxLength={MAX_ENTRY_NAME_LENGTH}
          placeholder="Name"
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveName}
          style={styles.field}
        />
        {rejection === null ? (
          <AppText size="caption" color="secondaryText">
            A named calculation stays at the top, unchanged, until you unpin or delete it.
          </AppText>
        ) : (
          <AppText role="alert" size="caption" color="error">
            {rejection}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {isPinned && <Button label="Unpin" variant="destructive" onPress={unpinEntry} />}
        <Button label="Cancel" variant="plain" onPress={onClose} />
        <Button label="Save" isDisabled={isBlank} onPress={saveName} />
      </View>
    </ModalCard>
  );
}

const useStyles = createUseStyles((palette) => ({
  body: { gap: SPACING.sm, padding: SPACING.sm, paddingBottom: 0 },
  field: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: palette.background,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
}));
