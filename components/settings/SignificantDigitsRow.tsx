import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useSetting, useUpdateSettings } from '@/src/context/useSettings';
import { formatNumber } from '@/src/services/formatting/formatNumber';
import { MAX_SIGNIFICANT_DIGITS, MIN_SIGNIFICANT_DIGITS } from '@/src/services/settings/settings';
import { RADII } from '@/src/services/theme/tokens';

function describeDigitCount(digitCount: number): string {
  return `${digitCount} significant digits`;
}

export function SignificantDigitsRow(): ReactNode {
  const styles = useStyles();
  const sigDigits = useSetting('sigDigits');
  const updateSettings = useUpdateSettings();

  function setDigitCount(digitCount: number): void {
    updateSettings({ sigDigits: digitCount });
    AccessibilityInfo.announceForAccessibility(describeDigitCount(digitCount));
  }

  return (
    <ListRow
      title="Significant digits"
      subtitle={`π = ${formatNumber(Math.PI, sigDigits)}`}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label="Fewer significant digits"
            color="accent"
            isDisabled={sigDigits <= MIN_SIGNIFICANT_DIGITS}
            onPress={() => setDigitCount(sigDigits - 1)}
          />
          <AppText
            aria-label={describeDigitCount(sigDigits)}
            weight="semibold"
            isTabular
            isControlLabel
            style={styles.value}
          >
            {sigDigits}
          </AppText>
          <IconButton
            icon="plus"
            label="More significant digits"
            color="accent"
            isDisabled={sigDigits >= MAX_SIGNIFICANT_DIGITS}
            onPress={() => setDigitCount(sigDigits + 1)}
          />
        </View>
      }
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.key,
    backgroundColor: palette.background,
  },
  value: { minWidth: 26, textAlign: 'center' },
}));
