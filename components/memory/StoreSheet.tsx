import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { useMemory, useMemoryActions } from '@/src/context/useMemory';
import { useSetting } from '@/src/context/useSettings';
import { formatComplex } from '@/src/services/formatting/formatComplex';
import { convertToDoubles, type DecimalValue } from '@/src/services/math/decimal/decimalValue';
import type { StoredValue } from '@/src/services/memory/memory';
import { SPACING } from '@/src/services/theme/tokens';

import { LetterGrid } from './LetterGrid';

interface StoreSheetProps {
  readonly value: DecimalValue;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Stores `value` under the letter that the user picks, after confirming a replacement. */
export function StoreSheet({ value, isOpen, onClose }: StoreSheetProps): ReactNode {
  const memory = useMemory();
  const { storeValue } = useMemoryActions();
  const significantDigits = useSetting('sigDigits');
  const [valueToReplace, setValueToReplace] = useState<StoredValue | null>(null);

  function formatValue(number: DecimalValue): string {
    return preventBreakAfterSign(formatComplex(convertToDoubles(number), significantDigits));
  }

  function storeAndClose(name: string): void {
    storeValue(name, value);
    setValueToReplace(null);
    onClose();
  }

  function selectName(name: string): void {
    const existingValue = memory.find((storedValue) => storedValue.name === name);
    if (existingValue) {
      setValueToReplace(existingValue);
    } else {
      storeAndClose(name);
    }
  }

  return (
    <Sheet title="Store under a letter" isOpen={isOpen} onClose={onClose}>
      <AppText color="secondaryText" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <LetterGrid usedNames={memory.map(({ name }) => name)} onSelect={selectName} />
      {valueToReplace && (
        <Dialog
          title={`Replace ${valueToReplace.name}?`}
          message={`Its value ${formatValue(valueToReplace.value)} will be replaced with ${formatValue(value)}.`}
          actions={[
            {
              label: 'Replace',
              variant: 'destructive',
              onPress: () => storeAndClose(valueToReplace.name),
            },
          ]}
          onDismiss={() => setValueToReplace(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
