import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPadForm } from '@/components/keypad/numberPad/NumberPadForm';
import { PadFields } from '@/components/keypad/numberPad/PadFields';
import { PadHeader } from '@/components/keypad/numberPad/PadHeader';
import { type NumberPadField, useNumberPad } from '@/components/keypad/numberPad/useNumberPad';
import { SolveContent } from '@/components/solve/SolveSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ModalCard } from '@/components/ui/ModalCard';
import { returnToCalculator } from '@/components/ui/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { useOpenSliderPad, useSliderPadTarget } from '@/src/context/SliderPadContext';
import {
  useActiveSliders,
  useActiveWorkspace,
  useWorkspaceActions,
} from '@/src/context/useWorkspace';
import {
  formatInRange,
  formatVariableNumber,
  type SliderField,
} from '@/src/services/variables/sliders/slider';
import {
  describeSliderField,
  editSliderLimits,
  editSliderScale,
  editSliderValue,
} from '@/src/services/variables/sliders/sliderEdits';
import type { SliderScale } from '@/src/services/variables/sliders/sliderRange';
import { getVariable, type NumberVariable } from '@/src/services/variables/variable';

import { ParameterName } from '../ParameterName';
import { SliderStepper } from './SliderStepper';
import { type CreateSliderEdit, useEditSlider } from './useEditSlider';

const SCALE_OPTIONS: readonly SegmentOption<SliderScale>[] = [
  { value: 'linear', label: 'Linear' },
  { value: 'logarithmic', label: 'Log' },
];

/** The significant digits that the field has room for on a 360 pt screen. */
const PLACEHOLDER_PRECISION = 12;

function createPadField(variable: NumberVariable, field: SliderField): NumberPadField {
  const label = describeSliderField(variable.symbolId, field);
  if (field === 'value') {
    const placeholder = formatVariableNumber(variable, PLACEHOLDER_PRECISION);
    return { label, value: Number(variable.value.re), placeholder };
  }
  const placeholder = formatInRange(variable[field], variable, PLACEHOLDER_PRECISION);
  return { label, caption: field, value: variable[field], placeholder };
}

interface SliderPadProps {
  readonly variable: NumberVariable;
  /** For 'min' and 'max' the pad has a field for each, and starts in this one. */
  readonly field: SliderField;
}

function SliderPad({ variable, field }: SliderPadProps): ReactNode {
  const { symbolId } = variable;
  const openSliderPad = useOpenSliderPad();
  const editSlider = useEditSlider(symbolId);
  const { editFormula } = useWorkspaceActions();
  const [isSolving, setIsSolving] = useState(false);
  const symbolIds = useActiveSliders().map((slider) => slider.symbolId);
  const nextSymbolId = symbolIds.find((_, index) => symbolIds[index - 1] === symbolId);

  const fieldNames: SliderField[] = field === 'value' ? ['value'] : ['min', 'max'];
  const pad = useNumberPad({
    fields: fieldNames.map((name) => createPadField(variable, name)),
    initialFieldIndex: fieldNames.indexOf(field),
    onSubmit: ([min, max], texts) =>
      editSlider((current) =>
        field === 'value'
          ? editSliderValue(current, texts[0])
          : editSliderLimits(current, { min, max }, texts),
      ),
    onClose: () => openSliderPad(null),
  });

  function submitAndEdit(createEdit: CreateSliderEdit): void {
    if (pad.submitTexts()) pad.setRejection(editSlider(createEdit));
  }

  function showNextSlider(): void {
    if (nextSymbolId && pad.submitTexts()) openSliderPad({ symbolId: nextSymbolId, field });
  }

  function openFormula(): void {
    if (!pad.submitTexts()) return;
    pad.closePad();
    editFormula(symbolId);
    returnToCalculator();
  }

  // Solve takes over the same modal, because iOS presents none while another is fading out.
  if (isSolving) {
    return (
      <ModalCard position="keypad" onDismiss={pad.closePad}>
        <SolveContent symbolId={symbolId} onClose={pad.closePad} />
      </ModalCard>
    );
  }

  const name = <ParameterName symbolId={symbolId} fontSize={26} />;
  const scaleControl = (
    <SegmentedControl
      label="Scale"
      options={SCALE_OPTIONS}
      value={variable.scale}
      onChange={(scale) => submitAndEdit((current) => editSliderScale(current, scale))}
    />
  );
  const valueForm = (
    <NumberPadForm
      pad={pad}
      header={
        <PadHeader title={name} onClose={pad.closePad}>
          <PadFields pad={pad} />
          <SliderStepper variable={variable} onEdit={submitAndEdit} />
        </PadHeader>
      }
      onNext={nextSymbolId ? showNextSlider : null}
    >
      <View style={styles.leading}>{scaleControl}</View>
      <Button
        label="Solve…"
        variant="secondary"
        isCompact
        onPress={() => setIsSolving(pad.submitTexts())}
      />
      <Button label="Formula…" variant="secondary" isCompact onPress={openFormula} />
    </NumberPadForm>
  );
  const rangeForm = (
    <NumberPadForm
      pad={pad}
      header={
        <PadHeader title={name} onClose={pad.closePad}>
          <AppText weight="semibold" isControlLabel style={styles.leading}>
            range
          </AppText>
          {scaleControl}
        </PadHeader>
      }
    >
      <PadFields pad={pad} />
    </NumberPadForm>
  );

  return (
    <ModalCard position="keypad" onDismiss={pad.dismissPad}>
      {field === 'value' ? valueForm : rangeForm}
    </ModalCard>
  );
}

/** Shows the pad that `useOpenSliderPad` opens, above whichever screen is in front. */
export function SliderPadHost(): ReactNode {
  const target = useSliderPadTarget();
  const variable = useActiveWorkspace(
    ({ variables }) => target && getVariable(variables, target.symbolId),
  );
  if (!target || variable?.kind !== 'number') return null;
  return <SliderPad variable={variable} field={target.field} />;
}

const styles = StyleSheet.create({ leading: { marginRight: 'auto' } });
