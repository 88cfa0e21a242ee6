import compact from 'lodash/compact';

import { useStores } from '@/src/context/StoresContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useUpdateSettings } from '@/src/context/useSettings';
import { findDifferentSettings } from '@/src/services/export/workspaceText';
import { ANGLE_UNIT_NAMES, FREQUENCY_UNIT_NAMES } from '@/src/services/settings/unitNames';
import type { ParsedText } from '@/src/services/text/parseExpressionText';

/**
 * Returns a function that offers the angle unit and the definition of s of a pasted text. They
 * apply to all workspaces, so a toast offers them instead of setting them.
 */
export function useOfferSettings(): (text: ParsedText) => void {
  const { settings } = useStores();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  return (text) => {
    const changes = findDifferentSettings(text, settings.getState());
    const unitNames = compact([
      changes.angleUnit && ANGLE_UNIT_NAMES[changes.angleUnit],
      changes.sDefinition && FREQUENCY_UNIT_NAMES[changes.sDefinition],
    ]);
    if (unitNames.length === 0) return;
    showToast(`This was calculated in ${unitNames.join(' and ')}`, {
      label: `Use ${unitNames.length === 1 ? unitNames[0] : 'both'}`,
      onPress: () => updateSettings(changes),
    });
  };
}
