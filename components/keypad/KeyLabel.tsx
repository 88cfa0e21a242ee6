import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import type { ColorRole } from '@/src/services/theme/palettes';

import { getKeyLabel } from './keyLabels';

const MATH_FONT_SIZE = 20;

/** Points. Only a stacked label is taller, and it shrinks to fit the shortest key. */
const MAX_MATH_HEIGHT = 30;

interface KeyLabelProps {
  readonly keyId: KeypadKeyId;
  readonly color: ColorRole;
}

/** Like a system keyboard's, the label ignores the text size setting: a key has no room to grow. */
export function KeyLabel({ keyId, color }: KeyLabelProps): ReactNode {
  const label = getKeyLabel(keyId);
  switch (label.kind) {
    case 'icon':
      return <Icon name={label.name} color={color} />;
    case 'math':
      return (
        <MathView
          row={label.row}
          fontSize={MATH_FONT_SIZE}
          maxHeight={MAX_MATH_HEIGHT}
          color={color}
        />
      );
    case 'largeText':
      return (
        <AppText color={color} allowFontScaling={false} style={styles.largeText}>
          {label.text}
        </AppText>
      );
    case 'text':
      return (
        <View style={styles.textRow}>
          <AppText weight="medium" color={color} size="label" allowFontScaling={false}>
            {label.text}
          </AppText>
          {label.subscript !== undefined && (
            <AppText
              weight="medium"
              color={color}
              allowFontScaling={false}
              style={styles.subscript}
            >
              {label.subscript}
            </AppText>
          )}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  largeText: { fontSize: 24 },
  textRow: { flexDirection: 'row', alignItems: 'flex-end' },
  subscript: { fontSize: 11, top: 2 },
});
