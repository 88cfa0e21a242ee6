import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreBar } from '@/components/memory/StoreBar';
import { StoredValueList } from '@/components/memory/StoredValueList';
import { StoreSheet } from '@/components/memory/StoreSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ToastSlot } from '@/components/ui/ToastSlot';
import { UnderlyingContent } from '@/components/ui/UnderlyingContent';
import { useCalculation } from '@/src/context/CalculationContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useSetting } from '@/src/context/useSettings';
import { formatValue } from '@/src/services/formatting/formatValue';
import { getStorableResult } from '@/src/services/memory/storableResult';
import { SPACING } from '@/src/services/theme/tokens';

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
        <View style={styles.toast}>
          <ToastSlot />
        </View>
        {result.status === 'available' ? (
          <StoreBar
            resultText={formatValue(result.value, significantDigits)}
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

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: { paddingHorizontal: SPACING.xl },
});
