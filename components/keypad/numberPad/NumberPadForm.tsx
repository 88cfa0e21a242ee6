import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

import { NumberPadKeys } from './NumberPadKeys';
import type { NumberPadState } from './useNumberPad';

interface NumberPadFormProps {
  readonly pad: NumberPadState;
  readonly header: ReactNode;
  /** A row of controls under the header. */
  readonly children?: ReactNode;
  readonly doneLabel?: string;
  /** The Next key of a single field. Among several fields, Next selects the following one. */
  readonly onNext?: (() => void) | null;
}

/** The content of a number pad. `header` or `children` holds its `PadFields`. */
export function NumberPadForm({
  pad,
  header,
  children,
  doneLabel,
  onNext,
}: NumberPadFormProps): ReactNode {
  useAnnouncement(pad.rejection);
  const selectNextField = (): void => pad.selectField((pad.fieldIndex + 1) % pad.fields.length);
  return (
    <View style={styles.form}>
      {header}
      {children && <View style={styles.row}>{children}</View>}
      {pad.rejection !== null && (
        <AppText role="alert" size="caption" color="error">
          {pad.rejection}
        </AppText>
      )}
      <View style={styles.keys}>
        <NumberPadKeys
          doneLabel={doneLabel}
          onEditText={pad.editText}
          onNext={pad.fields.length === 1 ? onNext : selectNextField}
          onDone={pad.submitAndClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: KEY_GAP },
  keys: { marginTop: SPACING.xs },
});
