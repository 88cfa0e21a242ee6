import clamp from 'lodash/clamp';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { IconButton } from '@/components/ui/IconButton';
import { NumberField } from '@/components/ui/NumberField';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { formatWithPrefix } from '@/src/services/formatting/siPrefix';
import { MAX_SIGNIFICANT_DIGITS } from '@/src/services/settings/settings';
import { FONT_SIZES, KEY_GAP, RADII, SPACING } from '@/src/services/theme/tokens';

import { NumberPadKeys } from './NumberPadKeys';
import type { NumberPadState } from './useNumberPad';

/** A long number shrinks to this size in points, so that its prefix or exponent stays in view. */
const MIN_FONT_SIZE = 11;

/** A digit's width as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.66;

interface PadFieldProps {
  readonly pad: NumberPadState;
  readonly fieldIndex: number;
}

/** The selected field is a text input, for a hardware keyboard and for Paste. */
export function PadField({ pad, fieldIndex }: PadFieldProps): ReactNode {
  const styles = useStyles();
  const field = pad.fields[fieldIndex];
  const placeholder = field.placeholder ?? formatWithPrefix(field.value, MAX_SIGNIFICANT_DIGITS);
  const text = pad.texts[fieldIndex] ?? '';
  const { size, onLayout } = useLayoutSize();
  const textWidth = (size?.width ?? Infinity) - 2 * SPACING.md;
  const fittingFontSize = textWidth / (DIGIT_WIDTH_RATIO * (text || placeholder).length);
  const fontSize = clamp(fittingFontSize, MIN_FONT_SIZE, FONT_SIZES.title);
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
  if (text === undefined) return null;
  return (
    <AppText size="label" color="secondaryText" isControlLabel>
      {text}
    </AppText>
  );
}

export interface NumberPadHeading {
  /** Text, or a node such as a typeset letter. */
  readonly title: ReactNode;
  readonly unit?: string;
}

interface NumberPadFormProps extends NumberPadHeading {
  readonly pad: NumberPadState;
  /** Controls at the end of the title's row. */
  readonly trailing?: ReactNode;
  /** A row of controls above the keys. */
  readonly children?: ReactNode;
  /** The Next key of a single field. Among several fields, Next selects the following one. */
  readonly onNext?: (() => void) | null;
}

/** The content of a number pad. A single field shares the title's row, and several have their own. */
export function NumberPadForm({
  pad,
  title,
  unit,
  trailing,
  children,
  onNext,
}: NumberPadFormProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(pad.rejection);
  const hasSingleField = pad.fields.length === 1;
  const selectNextField = (): void => pad.selectField((pad.fieldIndex + 1) % pad.fields.length);
  const fields = pad.fields.map(({ caption }, fieldIndex) => (
    <Fragment key={fieldIndex}>
      <Caption text={caption} />
      <PadField pad={pad} fieldIndex={fieldIndex} />
    </Fragment>
  ));

  return (
    <View style={styles.form}>
      <View style={[styles.row, styles.header]}>
        {typeof title === 'string' ? (
          <AppText role="heading" weight="semibold" isControlLabel style={styles.title}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {hasSingleField && fields}
        <Caption text={unit} />
        {!hasSingleField && <View style={styles.field} />}
        {trailing}
        <IconButton icon="close" label="Cancel" onPress={pad.closePad} />
      </View>
      {!hasSingleField && <View style={styles.row}>{fields}</View>}
      {pad.rejection !== null && (
        <AppText role="alert" size="caption" color="error" style={styles.rejection}>
          {pad.rejection}
        </AppText>
      )}
      {children}
      <View style={styles.keys}>
        <NumberPadKeys
          onEditText={pad.editText}
          onNext={hasSingleField ? onNext : selectNextField}
          onDone={pad.submitAndClose}
        />
      </View>
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  form: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP, paddingLeft: SPACING.xs },
  header: { marginRight: -KEY_GAP },
  title: { flexShrink: 1 },
  field: { flex: 1, minWidth: 0 },
  selectedField: { borderColor: palette.accent },
  unselectedField: {
    paddingHorizontal: SPACING.md + 1,
    borderRadius: RADII.field,
    backgroundColor: palette.background,
  },
  rejection: { paddingHorizontal: SPACING.xs },
  keys: { marginTop: SPACING.xs },
}));
