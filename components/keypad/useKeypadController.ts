import { useMemo } from 'react';

import { useCalculationActions } from '@/src/context/CalculationContext';
import { useServices } from '@/src/context/ServicesContext';
import { useStores } from '@/src/context/StoresContext';
import { useWorkspaceActions } from '@/src/context/workspaces';
import {
  createKeypadController,
  type KeypadController,
} from '@/src/services/keypad/keypadController';

export function useKeypadController(): KeypadController {
  const { haptics } = useServices();
  const { settings } = useStores();
  const { pressKey } = useWorkspaceActions();
  const { submitExpression } = useCalculationActions();
  return useMemo(
    () =>
      createKeypadController({
        onInput: (keyId) => (keyId === '=' ? submitExpression() : pressKey(keyId)),
        playTick: () => haptics.playTick(),
        isJoystickEnabled: () => settings.getState().joystick,
      }),
    [haptics, settings, pressKey, submitExpression],
  );
}
