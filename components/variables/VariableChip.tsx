import { memo, type ReactNode } from 'react';

import { ParameterName } from '@/components/sliders/ParameterName';
import { Chip } from '@/components/ui/Chip';
import { useLiveSliderText } from '@/src/context/SliderDragContext';
import { useVariableText } from '@/src/context/useVariables';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import type { Slider } from '@/src/services/variables/sliders/slider';
import type { Variable } from '@/src/services/variables/variable';

interface VariableChipProps {
  readonly symbolId: string;
  /** Null for a formula without a single value. */
  readonly valueText: string | null;
  readonly hint: string;
  readonly isSelected: boolean;
  readonly onPress: (symbolId: string) => void;
}

function VariableChip({
  symbolId,
  valueText,
  hint,
  isSelected,
  onPress,
}: VariableChipProps): ReactNode {
  return (
    <Chip
      label={valueText ?? '= …'}
      accessibilityLabel={`${formatSymbolId(symbolId)} = ${valueText ?? 'formula'}`}
      accessibilityHint={hint}
      leading={
        <ParameterName symbolId={symbolId} fontSize={17} color={isSelected ? 'accent' : 'text'} />
      }
      isSelected={isSelected}
      onPress={() => onPress(symbolId)}
    />
  );
}

interface SliderChipProps extends Pick<VariableChipProps, 'isSelected' | 'onPress'> {
  readonly slider: Slider;
}

export const SliderChip = memo(function SliderChip({
  slider,
  ...props
}: SliderChipProps): ReactNode {
  return (
    <VariableChip
      {...props}
      symbolId={slider.symbolId}
      valueText={useLiveSliderText(slider)}
      hint={props.isSelected ? 'Edits the value' : 'Shows the slider'}
    />
  );
});

interface FormulaChipProps {
  /** A formula, or a number without a slider. Both are edited in the main editor. */
  readonly variable: Variable;
  readonly isOpen: boolean;
}

export const FormulaChip = memo(function FormulaChip({
  variable,
  isOpen,
}: FormulaChipProps): ReactNode {
  const { editFormula } = useWorkspaceActions();
  return (
    <VariableChip
      symbolId={variable.symbolId}
      valueText={useVariableText(variable)}
      hint="Edits the formula"
      isSelected={isOpen}
      onPress={editFormula}
    />
  );
});
