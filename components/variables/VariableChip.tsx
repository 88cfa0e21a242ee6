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

const VariableChip = memo(function VariableChip({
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
});

interface SliderChipProps extends Pick<VariableChipProps, 'isSelected' | 'onPress'> {
  readonly slider: Slider;
  /** Whether `onPress` opens the slider's pad. By default only a selected chip's does. */
  readonly opensPad?: boolean;
}

export const SliderChip = memo(function SliderChip({
  slider,
  isSelected,
  opensPad = isSelected,
  onPress,
}: SliderChipProps): ReactNode {
  return (
    <VariableChip
      symbolId={slider.symbolId}
      valueText={useLiveSliderText(slider)}
      hint={opensPad ? 'Edits the value' : 'Shows the slider'}
      isSelected={isSelected}
      onPress={onPress}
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
