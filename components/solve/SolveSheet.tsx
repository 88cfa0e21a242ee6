import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPadForm } from '@/components/keypad/numberPad/NumberPadForm';
import { PadHeader } from '@/components/keypad/numberPad/PadHeader';
import { useNumberPad } from '@/components/keypad/numberPad/useNumberPad';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ModalCard } from '@/components/ui/ModalCard';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { useGoals, useUnknowns } from '@/src/context/useSolve';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { Unknown } from '@/src/services/analysis/solve/solution';
import { formatWithPrefix } from '@/src/services/formatting/siPrefix';
import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import { formatExactQuantity } from '@/src/services/plot/formatQuantities';
import { MAX_SIGNIFICANT_DIGITS } from '@/src/services/settings/settings';
import { SPACING } from '@/src/services/theme/tokens';

import { SolutionList } from './SolutionList';
import { TargetRow } from './TargetRow';
import { UnknownPicker } from './UnknownPicker';

interface SolveProps {
  /** The letter that is selected at first. Absent: the first one in the expression. */
  readonly symbolId?: string;
  readonly onClose: () => void;
}

const NO_UNKNOWN_TEXT =
  'Type an expression with a letter, such as x²\u00a0−\u00a02. Solve then finds the value of the letter that gives the result you want. The letters s, t, f and ω draw plots, so use another.';

function formatTarget(target: number, unit: string): string {
  const isWord = /[a-z]/i.test(unit);
  return isWord
    ? formatExactQuantity(target, unit).replace(' ', '\u00a0')
    : formatWithPrefix(target, MAX_SIGNIFICANT_DIGITS) + unit;
}

function Notice({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText size="label" color="secondaryText" style={styles.notice}>
      {text}
    </AppText>
  );
}

interface SolvePagesProps {
  readonly unknown: Unknown;
  readonly unknownPicker: ReactNode;
  readonly onClose: () => void;
}

function SolvePages({ unknown, unknownPicker, onClose }: SolvePagesProps): ReactNode {
  const { setNumber } = useWorkspaceActions();
  const [page, setPage] = useState<'target' | 'goals' | 'solutions'>('target');
  const [goalId, setGoalId] = useState<string | null>(null);
  const [target, setTarget] = useState(0);
  useDoubleTapGuard(page);
  const goalList = useGoals(unknown);
  const pad = useNumberPad({
    fields: [
      { label: 'Target', caption: '=', value: target, placeholder: formatTarget(target, '') },
    ],
    onSubmit: ([value]) => {
      setTarget(value);
      return null;
    },
    onClose: () => setPage('solutions'),
  });

  const header = (
    <PadHeader closeLabel="Close" title="Solve for" onClose={onClose}>
      {unknownPicker}
    </PadHeader>
  );
  if (goalList?.status !== 'available') {
    return (
      <>
        {header}
        <Notice text={goalList?.message ?? 'Analysing the plot…'} />
      </>
    );
  }

  const { goals } = goalList;
  const goal = goals.find(({ id }) => id === goalId) ?? goals[0];
  const showTarget = (): void => setPage('target');
  function selectGoal(id: string): void {
    setGoalId(id);
    showTarget();
  }
  function applySolution(value: DecimalValue): void {
    setNumber(unknown.symbolId, value);
    onClose();
  }

  switch (page) {
    case 'target':
      return (
        <NumberPadForm pad={pad} header={header} doneLabel="Solve">
          <TargetRow
            goal={goal}
            pad={pad}
            onChooseGoal={goals.length > 1 ? () => setPage('goals') : undefined}
          />
        </NumberPadForm>
      );
    case 'goals':
      return (
        <>
          <PadHeader closeLabel="Close" title="Quantity" onBack={showTarget} onClose={onClose} />
          <View role="radiogroup" style={styles.goals}>
            {goals.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                role="radio"
                label={name}
                isChecked={id === goal.id}
                onPress={() => selectGoal(id)}
              />
            ))}
          </View>
        </>
      );
    case 'solutions':
      return (
        <>
          <PadHeader
            closeLabel="Close"
            title={`${goal.name} =\u00a0${formatTarget(target, goal.unit)}`}
            onBack={showTarget}
            onClose={onClose}
          />
          <SolutionList
            symbolId={unknown.symbolId}
            goal={goal}
            target={target}
            onApply={applySolution}
            onBack={showTarget}
          />
        </>
      );
  }
}

/** Solve without its card, for a modal that is already open. */
export function SolveContent({ symbolId, onClose }: SolveProps): ReactNode {
  const unknowns = useUnknowns();
  const [selectedId, setSelectedId] = useState(symbolId);
  const unknown = unknowns.find((candidate) => candidate.symbolId === selectedId) ?? unknowns.at(0);
  if (!unknown) {
    return (
      <View style={styles.content}>
        <PadHeader closeLabel="Close" title="Solve" onClose={onClose} />
        <Notice text={NO_UNKNOWN_TEXT} />
      </View>
    );
  }
  const unknownPicker = (
    <UnknownPicker
      symbolIds={unknowns.map((candidate) => candidate.symbolId)}
      selectedId={unknown.symbolId}
      onSelect={setSelectedId}
    />
  );
  return (
    <View style={styles.content}>
      <SolvePages unknown={unknown} unknownPicker={unknownPicker} onClose={onClose} />
    </View>
  );
}

/** Finds the value of a letter in the active workspace. It is shown while it is mounted. */
export function SolveSheet(props: SolveProps): ReactNode {
  return (
    <ModalCard position="keypad" onDismiss={props.onClose}>
      <SolveContent {...props} />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  // Cancels the padding of a list row, since the card has its own.
  goals: { marginHorizontal: -SPACING.lg },
  notice: { paddingBottom: SPACING.sm },
});
