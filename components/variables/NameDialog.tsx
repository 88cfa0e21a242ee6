import { type ReactNode, useMemo, useReducer, useState } from 'react';
import { View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { KeyGrid } from '@/components/keypad/KeyGrid';
import { PadHeader } from '@/components/keypad/numberPad/PadHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { DialogContent } from '@/components/ui/Dialog';
import { ModalCard } from '@/components/ui/ModalCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useServices } from '@/src/context/ServicesContext';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { useMemory } from '@/src/context/useMemory';
import { useSetting } from '@/src/context/useSettings';
import { useActiveWorkspace, useWorkspaceActions } from '@/src/context/useWorkspace';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { getSymbolId } from '@/src/services/editor/symbols';
import type { KeyController } from '@/src/services/keypad/keypadController';
import {
  applyNameKey,
  createNameEntry,
  listNameKeyRows,
  type NameEntry,
} from '@/src/services/keypad/nameEntry';
import { createTouchTracker } from '@/src/services/keypad/touchTracker';
import { KEY_GAP, MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/services/theme/tokens';
import { formatVariableNumber } from '@/src/services/variables/sliders/slider';
import { findVariable, type Variable } from '@/src/services/variables/variable';
import { findNameError, suggestName } from '@/src/services/workspace/naming';

const KEY_HEIGHTS = { portrait: 42, landscape: 36 };

/** Points, in the field that shows the name. */
const MAX_NAME_SIZE = { maxWidth: 90, maxHeight: 38 };

function useNameEntry(suggestedId: string): [NameEntry, KeyController] {
  const { haptics } = useServices();
  const [entry, pressKey] = useReducer(applyNameKey, suggestedId, createNameEntry);
  const controller = useMemo(() => {
    const touchTracker = createTouchTracker({
      pressKey,
      playTick: () => haptics.playTick(),
      isJoystickEnabled: () => false,
    });
    return { pressKey, touchTracker };
  }, [haptics]);
  return [entry, controller];
}

function describeEffect(name: string, replacedVariable: Variable | undefined): string {
  if (!replacedVariable) return 'Tap a letter, then any digits.';
  return replacedVariable.kind === 'formula'
    ? `Replaces the formula of ${name}.`
    : `Replaces ${name} = ${formatVariableNumber(replacedVariable)}.`;
}

/** Takes the letter that the expression is given to. It is shown while it is mounted. */
export function NameDialog({ onClose }: { readonly onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useScreenLayout();
  const workspace = useActiveWorkspace((activeWorkspace) => activeWorkspace);
  const { nameExpression } = useWorkspaceActions();
  const [entry, controller] = useNameEntry(suggestName(workspace, useMemory()));
  const [isConfirming, setIsConfirming] = useState(false);

  const { symbol, isSubscriptOpen, shiftMode } = entry;
  const symbolId = getSymbolId(symbol);
  const name = formatSymbolId(symbolId);
  const replacedVariable = findVariable(workspace.variables, symbolId);
  const error = findNameError(workspace, symbolId, useSetting('angleUnit'));
  useAnnouncement(error ?? name);
  useDoubleTapGuard(isConfirming);

  function nameAndClose(): void {
    nameExpression(symbolId);
    onClose();
  }

  if (isConfirming) {
    const showKeys = (): void => setIsConfirming(false);
    return (
      <ModalCard position="keypad" onDismiss={showKeys}>
        <DialogContent
          title={`Replace ${name}?`}
          message={`Its formula will be replaced, and everything that uses ${name} will follow.`}
          actions={[{ label: 'Replace', variant: 'destructive', onPress: nameAndClose }]}
          onDismiss={showKeys}
        />
      </ModalCard>
    );
  }

  return (
    <ModalCard position="keypad" onDismiss={onClose}>
      <PadHeader title="Name the expression" onClose={onClose}>
        <View
          accessible
          accessibilityRole="text"
          aria-label="New name"
          aria-valuetext={name}
          style={styles.field}
        >
          <MathView
            row={[isSubscriptOpen ? { subscript: '', ...symbol } : symbol]}
            fontSize={26}
            {...MAX_NAME_SIZE}
          />
        </View>
      </PadHeader>
      <View style={styles.keys}>
        <KeyGrid
          rows={listNameKeyRows(entry)}
          keyHeight={KEY_HEIGHTS[isLandscape ? 'landscape' : 'portrait']}
          controller={controller}
          shiftMode={shiftMode}
        />
      </View>
      <View style={styles.actions}>
        <AppText size="caption" color={error ? 'error' : 'secondaryText'} style={styles.hint}>
          {error ?? describeEffect(name, replacedVariable)}
        </AppText>
        <Button
          label="Done"
          isDisabled={error !== null}
          onPress={
            replacedVariable?.kind === 'formula' ? () => setIsConfirming(true) : nameAndClose
          }
        />
      </View>
    </ModalCard>
  );
}

const useStyles = createUseStyles((palette) => ({
  field: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.background,
  },
  // The keys take the card's whole width, on the background that the keypad has.
  keys: {
    marginHorizontal: -SPACING.md,
    padding: KEY_GAP / 2,
    backgroundColor: palette.background,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hint: { flex: 1 },
}));
