import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useServices } from '@/src/context/ServicesContext';
import { useTheme } from '@/src/context/ThemeContext';
import { SI_PREFIX_EXPONENTS } from '@/src/services/editor/nodes';
import type { ColorRole } from '@/src/services/theme/palettes';
import { KEY_GAP, RADII } from '@/src/services/theme/tokens';

interface NumberPadProps {
  readonly onEditText: (editText: (text: string) => string) => void;
  /** Absent when there is no further field. */
  readonly onNext?: () => void;
  readonly onDone: () => void;
}

export function NumberPad({ onEditText, onNext, onDone }: NumberPadProps): ReactNode {
  const { palette } = useTheme();
  const { haptics } = useServices();
  const key = (label: string, onPress: () => void, fill: ColorRole = 'background'): ReactNode => (
    <TouchTarget
      key={label}
      aria-label={label}
      onPress={() => {
        haptics.playTick();
        onPress();
      }}
      style={[styles.key, { backgroundColor: palette[fill] }]}
    >
      {label === 'Backspace' ? (
        <Icon name="backspace-outline" />
      ) : (
        <AppText color={fill === 'accent' ? 'onAccent' : 'text'}>{label}</AppText>
      )}
    </TouchTarget>
  );
  const keys = (characters: string[]): ReactNode =>
    characters.map((c) => key(c, () => onEditText((text) => text + c)));
  return (
    <View style={styles.pad}>
      <View style={styles.row}>{keys(Object.keys(SI_PREFIX_EXPONENTS))}</View>
      <View style={styles.row}>
        {keys([...'789'])}
        {key('Backspace', () => onEditText((text) => text.slice(0, -1)))}
      </View>
      <View style={styles.row}>{keys([...'456e'])}</View>
      <View style={styles.row}>{keys([...'123−'])}</View>
      <View style={styles.row}>
        {keys([...'0.'])}
        {onNext && key('Next', onNext)}
        {key('Done', onDone, 'accent')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: { flex: 1, minWidth: 0, alignItems: 'center', borderRadius: RADII.key },
});
