import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCalculationActions } from '@/src/context/CalculationContext';
import { useServices } from '@/src/context/ServicesContext';
import { useStores } from '@/src/context/StoresContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { parseSymbolId } from '@/src/services/editor/symbols';
import {
  createKeypadController,
  type KeypadController,
} from '@/src/services/keypad/keypadController';
import {
  CURSOR_KEYS,
  getKeySymbolId,
  type InputKeyId,
  isSheetKey,
  isVariableKey,
  type SheetKeyId,
} from '@/src/services/keypad/keypadLayout';
import { describeCursor } from '@/src/services/typesetting/describeCursor';
import { findExpressionError } from '@/src/services/workspace/naming';
import { getEditorState, type Workspace } from '@/src/services/workspace/workspace';

export function useKeypadController(onOpenSheet: (keyId: SheetKeyId) => void): KeypadController {
  const { haptics } = useServices();
  const stores = useStores();
  const showToast = useShowToast();
  const actions = useWorkspaceActions();
  const { submitExpression, cancelSubmission } = useCalculationActions();

  return useMemo(() => {
    function getWorkspace(): Workspace {
      return stores.workspaces[stores.activeWorkspaceId.getState()].getState();
    }

    function pressEquals(): void {
      if (getWorkspace().openFormula) actions.closeFormula();
      else submitExpression();
    }

    function openSheet(keyId: SheetKeyId): void {
      const message = keyId === 'Name' && findExpressionError(getWorkspace());
      if (message) showToast(message);
      else onOpenSheet(keyId);
    }

    function handleInput(keyId: InputKeyId): void {
      // A double tap on "=" must not cancel the calculation that it started.
      if (keyId !== '=') cancelSubmission();

      if (keyId === '=') pressEquals();
      else if (isSheetKey(keyId)) openSheet(keyId);
      else if (isVariableKey(keyId)) actions.insertNodes([parseSymbolId(getKeySymbolId(keyId))]);
      else actions.pressKey(keyId);

      if (CURSOR_KEYS.includes(keyId)) {
        AccessibilityInfo.announceForAccessibility(describeCursor(getEditorState(getWorkspace())));
      }
    }

    return createKeypadController({
      onInput: handleInput,
      playTick: () => haptics.playTick(),
      isJoystickEnabled: () => stores.settings.getState().joystick,
    });
  }, [haptics, stores, showToast, actions, submitExpression, cancelSubmission, onOpenSheet]);
}
