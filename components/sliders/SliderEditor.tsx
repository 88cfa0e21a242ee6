import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ModalCard } from '@/components/ui/ModalCard';
import { NumberField } from '@/components/ui/NumberField';
import { Toast } from '@/components/ui/Toast';
import { useActiveSliders, useWorkspaceActions } from '@/src/context/useWorkspace';
import { formatWithPrefix } from '@/src/services/formatting/siPrefix';
import { MAX_SIGNIFICANT_DIGITS } from '@/src/services/settings/settings';
import { FONT_SIZES, SPACING } from '@/src/services/theme/tokens';
import {
  describeSliderField,
  editSlider,
  type SliderField,
} from '@/src/services/variables/sliders/editSlider';

import { NumberPad } from './NumberPad';
import { ParameterName } from './ParameterName';

interface SliderEditorProps {
  /** The first slider to edit. Next goes on to the same field of the following slider. */
  readonly symbolId: string;
  readonly field: SliderField;
  readonly onClose: () => void;
}

/** Edits a slider's field on a pad of its own, since no system keyboard has 4.7k on one page. */
export function SliderEditor({ symbolId, field, onClose }: SliderEditorProps): ReactNode {
  const sliders = useActiveSliders();
  const { setSlider } = useWorkspaceActions();
  const [sliderIndex, setSliderIndex] = useState(
    sliders.findIndex((slider) => slider.symbolId === symbolId),
  );
  const [text, setText] = useState('');
  const [rejection, setRejection] = useState<{ text: string; message: string } | null>(null);
  const slider = sliders[sliderIndex];
  const isRejected = rejection?.text === text;

  /** Empty text keeps the field's current number. */
  function commitText(onCommitted: () => void): void {
    if (text.trim() !== '') {
      const edit = editSlider(slider, field, text);
      if (edit.status === 'error') return setRejection({ text, message: edit.message });
      setSlider(edit.slider);
    }
    return onCommitted();
  }

  function commitAndClose(): void {
    commitText(onClose);
  }

  function showNextSlider(): void {
    setSliderIndex(sliderIndex + 1);
    setText('');
    setRejection(null);
  }

  return (
    <ModalCard position="keypad" onDismiss={isRejected ? onClose : commitAndClose}>
      {isRejected && <Toast message={rejection.message} />}
      <View style={styles.header}>
        <ParameterName symbolId={slider.symbolId} fontSize={26} />
        <AppText color="secondaryText" isControlLabel>
          {field === 'value' ? '=' : field}
        </AppText>
        <NumberField
          label={describeSliderField(slider, field)}
          placeholder={formatWithPrefix(slider[field], MAX_SIGNIFICANT_DIGITS)}
          value={text}
          isInvalid={isRejected}
          caretHidden
          selectTextOnFocus={false}
          showSoftInputOnFocus={false}
          onChangeText={setText}
          onSubmitEditing={commitAndClose}
          style={styles.field}
        />
        <IconButton icon="close" label="Cancel" onPress={onClose} />
      </View>
      <NumberPad
        onEditText={setText}
        hasNext={sliderIndex < sliders.length - 1}
        onNext={() => commitText(showNextSlider)}
        onDone={commitAndClose}
      />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm },
  field: { flex: 1, minWidth: 0, fontSize: FONT_SIZES.title },
});
