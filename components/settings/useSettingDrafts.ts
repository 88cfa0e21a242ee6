import isEmpty from 'lodash/isEmpty';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useShowToast } from '@/src/context/ToastContext';
import { useSettings, useUpdateSettings } from '@/src/context/useSettings';
import {
  parseSettingDrafts,
  type NumericSettingName,
  type SettingDrafts,
} from '@/src/services/settings/parseSettingDrafts';

interface SettingDraftsState {
  readonly drafts: SettingDrafts;
  readonly errorMessage: string | null;
  readonly setDraft: (name: NumericSettingName, text: string) => void;
  /** Saves the drafts if they are valid, and otherwise keeps them and sets `errorMessage`. */
  readonly submitDrafts: () => void;
}

/** Holds the unsaved text of the row titled `title`. */
export function useSettingDrafts(title: string): SettingDraftsState {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const [drafts, setDrafts] = useState<SettingDrafts>({});
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setDraft(name: NumericSettingName, text: string): void {
    setDrafts((previous) => ({ ...previous, [name]: text }));
    setErrorMessage(null);
  }

  function saveDrafts(onError: (message: string) => void): void {
    if (isEmpty(drafts)) return;
    const result = parseSettingDrafts(drafts, settings);
    if (result.status === 'error') {
      onError(result.message);
    } else {
      updateSettings(result.changes);
      setDrafts({});
    }
  }

  function showError(message: string): void {
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  // A field that is focused when the screen closes gets no blur event.
  const saveDraftsOnUnmount = useEffectEvent(() =>
    saveDrafts((message) => showToast(`${title} not changed. ${message}`)),
  );
  useEffect(() => () => saveDraftsOnUnmount(), []);

  return { drafts, errorMessage, setDraft, submitDrafts: () => saveDrafts(showError) };
}
