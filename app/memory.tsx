import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoreBar } from '@/components/memory/StoreBar';
import { StoredValueList } from '@/components/memory/StoredValueList';
import { StoreSheet } from '@/components/memory/StoreSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnderlyingContent } from '@/components/ui/UnderlyingContent';
import { useCalculation } from '@/src/context/CalculationContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useSetting } from '@/src/context/useSettings';
import { formatComplex } from '@/src/services/formatting/formatComplex';
import { convertToDoubles } from '@/src/services/math/decimal/decimalValue';
import { getStorableResult } from '@/src/services/memory/storableResult';

export default function MemoryScreen(): ReactNode {
  const result = getStorableResult(useCalculation().evaluation);
  const significantDigits = useSetting('sigDigits');
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <UnderlyingContent isCovered={isSheetOpen} style={styles.content}>
        <ScreenHeader title="Memory" />
        <StoredValueList />
        {result.status === 'available' ? (
          <StoreBar
            resultText={formatComplex(convertToDoubles(result.value), significantDigits)}
            onStore={() => setIsSheetOpen(true)}
          />
        ) : (
          <StoreBar resultText={null} onStore={() => showToast(result.reason)} />
        )}
      </UnderlyingContent>
      {result.status === 'available' && (
        <StoreSheet
          value={result.value}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
