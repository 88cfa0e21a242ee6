import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCalculationActions } from '@/src/context/CalculationContext';
import { useServices } from '@/src/context/ServicesContext';
import { useStores } from '@/src/context/StoresContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import {
  createKeypadController,
  type KeypadController,
} from '@/src/services/keypad/keypadController';
import { CURSOR_KEYS, type InputKeyId } from '@/src/services/keypad/keypadLayout';
import { describeCursor } from '@/src/services/typesetting/describeCursor';

export function useKeypadController(): KeypadController {
  const { haptics } = useServices();
  const stores = useStores();
  const { pressKey } = useWorkspaceActions();
  const { submitExpression } = useCalculationActions();

  return useMemo(() => {
    function handleInput(keyId: InputKeyId): void {
      if (keyId === '=') submitExpression();
      else pressKey(keyId);

      if (CURSOR_KEYS.includes(keyId)) {
        const workspace = stores.workspaces[stores.activeWorkspaceId.getState()].getState();
        AccessibilityInfo.announceForAccessibility(describeCursor(workspace));
      }
    }

    return createKeypadController({
      onInput: handleInput,
      playTick: () => haptics.playTick(),
      isJoystickEnabled: () => stores.settings.getState().joystick,
    });
  }, [haptics, stores, pressKey, submitExpression]);
}
