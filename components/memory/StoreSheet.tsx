import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/src/context/StoresContext';
import { useMemory, useStoreValue } from '@/src/context/useMemory';
import { useSetting } from '@/src/context/useSettings';
import { formatValue } from '@/src/services/formatting/formatValue';
import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import {
  describeStoreEffects,
  findLetterUses,
  type LetterUses,
} from '@/src/services/memory/letterUses';
import { MEMORY_NAMES } from '@/src/services/memory/memory';
import { SPACING } from '@/src/services/theme/tokens';

import { LetterGrid } from './LetterGrid';

interface StoreSheetProps {
  readonly value: DecimalValue;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Stores `value` under the letter that the user picks. It asks first if the letter is taken. */
export function StoreSheet({ value, isOpen, onClose }: StoreSheetProps): ReactNode {
  const memory = useMemory();
  const { workspaces } = useStores();
  const storeValue = useStoreValue();
  const significantDigits = useSetting('sigDigits');
  const [takenLetter, setTakenLetter] = useState<LetterUses | null>(null);
  const letters = MEMORY_NAMES.map((name) =>
    findLetterUses(name, memory, (workspaceId) => workspaces[workspaceId].getState()),
  );

  function storeAndClose(name: string): void {
    storeValue(name, value);
    setTakenLetter(null);
    onClose();
  }

  function selectLetter(letter: LetterUses): void {
    if (letter.storedValue || letter.workspaceUses.length > 0) setTakenLetter(letter);
    else storeAndClose(letter.name);
  }

  return (
    <Sheet title="Store under a letter" isOpen={isOpen} onClose={onClose}>
      <AppText color="secondaryText" style={styles.value}>
        {preventBreakAfterSign(formatValue(value, significantDigits))}
      </AppText>
      <LetterGrid letters={letters} onSelect={selectLetter} />
      {letters.some(({ workspaceUses }) => workspaceUses.length > 0) && (
        <Footnote text="A dot marks a letter that a workspace has set." />
      )}
      {takenLetter && (
        <Dialog
          title={`${takenLetter.storedValue ? 'Replace' : 'Store as'} ${takenLetter.name}?`}
          message={preventBreakAfterSign(
            describeStoreEffects(takenLetter, value, significantDigits).join('\n\n'),
          )}
          actions={[
            {
              label: takenLetter.storedValue ? 'Replace' : `Store as ${takenLetter.name}`,
              variant: 'destructive',
              onPress: () => storeAndClose(takenLetter.name),
            },
          ]}
          onDismiss={() => setTakenLetter(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
