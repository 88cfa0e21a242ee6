import { useCallback } from 'react';

import { returnToCalculator } from '@/components/ui/ScreenHeader';
import { useShowToast } from '@/src/context/ToastContext';
import { useSetting, useUpdateSettings } from '@/src/context/useSettings';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { HistoryEntry } from '@/src/services/history/history';
import { ANGLE_UNIT_NAMES } from '@/src/services/settings/unitNames';

/**
 * Returns a function that loads an entry into the active workspace and shows the calculator.
 * The angle unit applies to all workspaces, so a toast offers the entry's unit instead of setting it.
 */
export function useLoadEntry(): (entry: HistoryEntry) => void {
  const { loadExpression } = useWorkspaceActions();
  const currentAngleUnit = useSetting('angleUnit');
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  return useCallback(
    ({ row, variables, angleUnit }) => {
      if (!loadExpression(row, variables)) return;
      returnToCalculator();
      if (angleUnit !== null && angleUnit !== currentAngleUnit) {
        showToast(`This was calculated in ${ANGLE_UNIT_NAMES[angleUnit]}`, {
          label: `Use ${ANGLE_UNIT_NAMES[angleUnit]}`,
          onPress: () => updateSettings({ angleUnit }),
        });
      }
    },
    [loadExpression, currentAngleUnit, updateSettings, showToast],
  );
}
