import { type ComponentRef, type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { NumberField } from '@/components/ui/NumberField';
import { useSettings } from '@/src/context/useSettings';
import type { NumericSettingName } from '@/src/services/settings/parseSettingDrafts';
import { SPACING } from '@/src/services/theme/tokens';

import { useSettingDrafts } from './useSettingDrafts';

interface FieldDefinition {
  readonly name: NumericSettingName;
  /** The accessibility label. */
  readonly label: string;
  /** Drawn before the field. */
  readonly caption?: string;
}

interface NumericSettingRowProps {
  readonly title: string;
  readonly subtitle: string;
  /** One field, or the two limits of a range. */
  readonly fields: readonly FieldDefinition[];
  readonly formatValue: (value: number) => string;
}

export function NumericSettingRow({
  title,
  subtitle,
  fields,
  formatValue,
}: NumericSettingRowProps): ReactNode {
  const settings = useSettings();
  const { drafts, errorMessage, setDraft, setIsEditing } = useSettingDrafts(title);
  const lastFieldRef = useRef<ComponentRef<typeof TextInput>>(null);
  const nextFieldProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => lastFieldRef.current?.focus(),
  };

  function renderField({ name, label, caption }: FieldDefinition, index: number): ReactNode {
    return (
      <View key={name} style={styles.field}>
        {caption && (
          <AppText size="label" color="secondaryText" isControlLabel aria-hidden>
            {caption}
          </AppText>
        )}
        <NumberField
          label={label}
          value={drafts[name] ?? formatValue(settings[name])}
          isInvalid={errorMessage !== null && name in drafts}
          onChangeText={(text) => setDraft(name, text)}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          {...(index < fields.length - 1 ? nextFieldProps : { ref: lastFieldRef })}
          style={styles.input}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={fields.length > 1 ? styles.rangeFields : styles.singleField}>
            {fields.map(renderField)}
          </View>
        }
      />
      {errorMessage !== null && (
        <AppText role="alert" size="caption" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  // On a phone in portrait, this basis wraps the two fields onto a line of their own.
  rangeFields: { flexGrow: 1, flexBasis: 260, flexDirection: 'row', gap: SPACING.lg },
  singleField: { width: 114, flexDirection: 'row' },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0 },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
