import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { NumberField } from '@/components/ui/NumberField';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { fitFontSize } from '@/src/services/formatting/fitText';
import { formatWithPrefix } from '@/src/services/formatting/siPrefix';
import { MAX_SIGNIFICANT_DIGITS } from '@/src/services/settings/settings';
import { FONT_SIZES, KEY_GAP, RADII, SPACING } from '@/src/services/theme/tokens';

import type { NumberPadState } from './useNumberPad';

/** A long number shrinks to this size in points, so that its prefix or exponent stays in view. */
const MIN_FONT_SIZE = 11;

interface PadFieldProps {
  readonly pad: NumberPadState;
  readonly fieldIndex: number;
}

/** The selected field is a text input, for a hardware keyboard and for Paste. */
function PadField({ pad, fieldIndex }: PadFieldProps): ReactNode {
  const styles = useStyles();
  const field = pad.fields[fieldIndex];
  const placeholder = field.placeholder ?? formatWithPrefix(field.value, MAX_SIGNIFICANT_DIGITS);
  const text = pad.texts[fieldIndex] ?? '';
  const { size, onLayout } = useLayoutSize();
  const textWidth = (size?.width ?? Infinity) - 2 * SPACING.md;
  const fontSize = Math.max(
    fitFontSize(text || placeholder, textWidth, FONT_SIZES.title),
    MIN_FONT_SIZE,
  );
  return (
    <View onLayout={onLayout} style={styles.field}>
      {fieldIndex === pad.fieldIndex ? (
        <NumberField
          label={field.label}
          placeholder={placeholder}
          value={text}
          isInvalid={pad.rejection !== null}
          allowFontScaling={false}
          caretHidden
          selectTextOnFocus={false}
          showSoftInputOnFocus={false}
          onChangeText={(nextText) => pad.editText(() => nextText)}
          onSubmitEditing={pad.submitAndClose}
          style={[pad.rejection === null && styles.selectedField, { fontSize }]}
        />
      ) : (
        <TouchTarget
          aria-label={field.label}
          aria-valuetext={text || placeholder}
          onPress={() => pad.selectField(fieldIndex)}
          style={styles.unselectedField}
        >
          <AppText
            weight="medium"
            color={text ? 'text' : 'secondaryText'}
            allowFontScaling={false}
            isControlLabel
            style={{ fontSize }}
          >
            {text || placeholder}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

function Caption({ text }: { readonly text?: string }): ReactNode {
  if (!text) return null;
  return (
    <AppText size="label" color="secondaryText" isControlLabel>
      {text}
    </AppText>
  );
}

interface PadFieldsProps {
  readonly pad: NumberPadState;
  readonly unit?: string;
}

/** Every field of `pad` in one row, which fills a parent row. */
export function PadFields({ pad, unit }: PadFieldsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {pad.fields.map(({ caption }, fieldIndex) => (
        <Fragment key={fieldIndex}>
          <Caption text={caption} />
          <PadField pad={pad} fieldIndex={fieldIndex} />
        </Fragment>
      ))}
      <Caption text={unit} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: KEY_GAP },
  field: { flex: 1, minWidth: 0 },
  selectedField: { borderColor: palette.accent },
  unselectedField: {
    paddingHorizontal: SPACING.md + 1,
    borderRadius: RADII.field,
    backgroundColor: palette.background,
  },
}));
