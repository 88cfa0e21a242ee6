import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import type { ColorRole } from '@/src/services/theme/palettes';

import { getKeyLabel } from './keyLabels';

/** Points on a phone. Only a stacked label exceeds `mathHeight`, and shrinks to fit it. */
const LABEL_SIZES = { icon: 24, math: 20, mathHeight: 30, largeText: 24, text: 14, subscript: 11 };
const TABLET_LABEL_SIZES = mapValues(LABEL_SIZES, (size) => Math.round(1.3 * size));

/** Points between a label and the top or bottom edge of its key. */
const MIN_LABEL_INSET = 2;

interface KeyLabelProps {
  readonly keyId: KeypadKeyId;
  readonly keyHeight: number;
  readonly color: ColorRole;
}

/** Like a system keyboard's, the label ignores the text size setting: a key has no room to grow. */
export function KeyLabel({ keyId, keyHeight, color }: KeyLabelProps): ReactNode {
  const label = getKeyLabel(keyId);
  const sizes = useScreenLayout().isTablet ? TABLET_LABEL_SIZES : LABEL_SIZES;
  switch (label.kind) {
    case 'icon':
      return <Icon name={label.name} size={sizes.icon} color={color} />;
    case 'math':
      return (
        <MathView
          row={label.row}
          fontSize={sizes.math}
          maxHeight={Math.min(sizes.mathHeight, keyHeight - 2 * MIN_LABEL_INSET)}
          color={color}
        />
      );
    case 'largeText':
      return (
        <AppText color={color} allowFontScaling={false} style={{ fontSize: sizes.largeText }}>
          {label.text}
        </AppText>
      );
    case 'text':
      return (
        <View style={styles.textRow}>
          <AppText
            weight="medium"
            color={color}
            allowFontScaling={false}
            style={{ fontSize: sizes.text }}
          >
            {label.text}
          </AppText>
          {label.subscript !== undefined && (
            <AppText
              weight="medium"
              color={color}
              allowFontScaling={false}
              style={[styles.subscript, { fontSize: sizes.subscript }]}
            >
              {label.subscript}
            </AppText>
          )}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  textRow: { flexDirection: 'row', alignItems: 'flex-end' },
  subscript: { top: 2 },
});
