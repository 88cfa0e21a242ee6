import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SI_PREFIX_EXPONENTS } from '@/src/services/formatting/siPrefix';
import { KEY_GAP } from '@/src/services/theme/tokens';

import { NumberPadKey } from './NumberPadKey';

interface NumberPadProps {
  readonly hasNext: boolean;
  readonly onEditText: (editText: (text: string) => string) => void;
  readonly onNext: () => void;
  readonly onDone: () => void;
}

export function NumberPad({ hasNext, onEditText, onNext, onDone }: NumberPadProps): ReactNode {
  function appendText(suffix: string): void {
    onEditText((text) => text + suffix);
  }

  function renderDigitKeys(digits: string): ReactNode {
    return [...digits].map((digit) => (
      <NumberPadKey key={digit} label={digit} variant="digit" onPress={() => appendText(digit)} />
    ));
  }

  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        {Object.keys(SI_PREFIX_EXPONENTS).map((prefix) => (
          <NumberPadKey
            key={prefix}
            label={prefix}
            variant="secondary"
            onPress={() => appendText(prefix)}
          />
        ))}
      </View>
      <View style={styles.row}>
        {renderDigitKeys('789')}
        <NumberPadKey
          label="Backspace"
          icon="backspace-outline"
          variant="function"
          onPress={() => onEditText((text) => text.slice(0, -1))}
        />
      </View>
      <View style={styles.row}>
        {renderDigitKeys('456')}
        <NumberPadKey
          label="EXP"
          variant="function"
          onPress={() => onEditText((text) => `${text || '1'}e`)}
        />
      </View>
      <View style={styles.row}>{renderDigitKeys('123−')}</View>
      <View style={styles.row}>
        {renderDigitKeys('0.')}
        <NumberPadKey label="Next" variant="secondary" isDisabled={!hasNext} onPress={onNext} />
        <NumberPadKey label="Done" variant="primary" onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
});
