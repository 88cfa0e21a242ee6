import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyController } from '@/src/services/keypad/keypadController';
import type { KeypadKeyId, KeyRows } from '@/src/services/keypad/keypadLayout';
import type { ShiftMode } from '@/src/services/keypad/keypadState';
import { KEY_GAP } from '@/src/services/theme/tokens';

import { Key } from './Key';

interface KeyGridProps {
  readonly rows: KeyRows;
  readonly keyHeight: number;
  readonly controller: KeyController;
  readonly shiftMode?: ShiftMode;
  readonly disabledKeyId?: KeypadKeyId;
}

export function KeyGrid({
  rows,
  keyHeight,
  controller,
  shiftMode,
  disabledKeyId,
}: KeyGridProps): ReactNode {
  return rows.map((keyIds, rowIndex) => (
    <View key={rowIndex} style={[styles.row, { height: keyHeight + KEY_GAP }]}>
      {keyIds.map((keyId, columnIndex) => (
        <Key
          // A change of page reuses the native view and gesture handler in each position.
          key={columnIndex}
          keyId={keyId}
          height={keyHeight}
          controller={controller}
          shiftMode={shiftMode}
          isDisabled={keyId === disabledKeyId}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
