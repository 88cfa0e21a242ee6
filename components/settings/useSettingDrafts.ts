import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useShowToast } from '@/src/context/ToastContext';
import { useSettings, useUpdateSettings } from '@/src/context/useSettings';
import {
  parseSettingDrafts,
  type NumericSettingName,
  type SettingDrafts,
} from '@/src/services/settings/parseSettingDrafts';

interface SettingDraftsState {
  readonly drafts: SettingDrafts;
  /** Null while a field of the row is being edited, so that a range is judged by both its ends. */
  readonly errorMessage: string | null;
  readonly setDraft: (name: NumericSettingName, text: string) => void;
  readonly setIsEditing: (isEditing: boolean) => void;
}

/** Holds the unsaved text of the row titled `title`, and saves it once it is valid and left. */
export function useSettingDrafts(title: string): SettingDraftsState {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const [drafts, setDrafts] = useState<SettingDrafts>({});
  const [isEditing, setIsEditing] = useState(false);

  const result = isEmpty(drafts) ? null : parseSettingDrafts(drafts, settings);
  const errorMessage = !isEditing && result?.status === 'error' ? result.message : null;
  const isReadyToSave = !isEditing && result?.status === 'parsed';
  if (isReadyToSave && isMatch(settings, result.changes)) setDrafts({});
  useAnnouncement(errorMessage);

  const saveDrafts = useEffectEvent(() => {
    if (result?.status === 'parsed') updateSettings(result.changes);
  });
  const reportError = useEffectEvent(() => {
    if (result?.status === 'error') showToast(`${title} not changed. ${result.message}`);
  });

  useEffect(() => {
    if (isReadyToSave) saveDrafts();
  }, [isReadyToSave]);

  // A field that is focused when the app or the screen closes gets no blur event.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveDrafts());
    return () => {
      subscription.remove();
      saveDrafts();
      reportError();
    };
  }, []);

  function setDraft(name: NumericSettingName, text: string): void {
    setDrafts((previous) => ({ ...previous, [name]: text }));
    setIsEditing(true);
  }

  return { drafts, errorMessage, setDraft, setIsEditing };
}
