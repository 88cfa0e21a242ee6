import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { preventBreakAfterSign } from '@/components/lists/preventBreakAfterSign';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { useSetting } from '@/src/context/useSettings';
import { useSolve } from '@/src/context/useSolve';
import { formatSolution } from '@/src/services/analysis/solve/formatSolution';
import type { Goal } from '@/src/services/analysis/solve/listGoals';
import type { Solution, SolveOutcome } from '@/src/services/analysis/solve/solution';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { parseSymbolId } from '@/src/services/editor/symbols';
import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import { KEY_GAP, RADII, SPACING } from '@/src/services/theme/tokens';

interface SolutionRowProps {
  readonly symbolId: string;
  readonly solution: Solution;
  readonly onApply: (value: DecimalValue) => void;
}

function SolutionRow({ symbolId, solution, onApply }: SolutionRowProps): ReactNode {
  const styles = useStyles();
  const text = formatSolution(solution.value, useSetting('sigDigits'));
  const repetition = solution.multiplicity > 1 ? `multiplicity ${solution.multiplicity}` : null;
  return (
    <TouchTarget
      aria-label={`Use ${formatSymbolId(symbolId)} = ${text}${repetition ? `, ${repetition}` : ''}`}
      onPress={() => onApply(solution.value)}
      style={styles.row}
    >
      <MathView row={[parseSymbolId(symbolId)]} fontSize={20} />
      <AppText color="secondaryText">=</AppText>
      <AppText weight="semibold" color="accent" style={styles.value}>
        {preventBreakAfterSign(text)}
      </AppText>
      {repetition && (
        <AppText size="caption" color="secondaryText">
          {repetition}
        </AppText>
      )}
    </TouchTarget>
  );
}

function describeOutcome({ solutions, coverage }: SolveOutcome, name: string): string {
  if (coverage === 'identity') return `Every value of ${name} is a solution.`;
  if (solutions.length === 0) return `No solution found. ${name} keeps its value.`;
  if (solutions.length === 1) return 'Tap the solution to use it.';
  return `${coverage === 'all' ? 'All roots' : 'Solutions'}, nearest first. Tap one to use it.`;
}

interface SolutionListProps extends Omit<SolutionRowProps, 'solution'> {
  readonly goal: Goal;
  readonly target: number;
  /** Returns to the target, which cancels a search in progress. */
  readonly onBack: () => void;
}

/** Searches while it is mounted, then lists the solutions. */
export function SolutionList({ goal, target, onBack, ...rowProps }: SolutionListProps): ReactNode {
  const styles = useStyles();
  const { outcome, progress } = useSolve(goal, target);
  const summary = outcome && describeOutcome(outcome, formatSymbolId(rowProps.symbolId));
  useAnnouncement(summary);
  // A tap that is meant for Cancel must not land on the solution that replaces it.
  useDoubleTapGuard(summary);

  return (
    <View style={styles.list}>
      <AppText size="label" color="secondaryText" style={styles.summary}>
        {summary ?? 'Searching…'}
      </AppText>
      {!outcome && <ProgressBar label="Searching" progress={progress} style={styles.progressBar} />}
      {outcome?.solutions.map((solution, index) => (
        <SolutionRow key={index} solution={solution} {...rowProps} />
      ))}
      {!outcome?.solutions.length && (
        <Button
          label={outcome ? 'Change the target' : 'Cancel'}
          variant="secondary"
          onPress={onBack}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  list: { gap: KEY_GAP, paddingBottom: KEY_GAP },
  summary: { paddingBottom: SPACING.xs },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: KEY_GAP,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.key,
    backgroundColor: palette.accentContainer,
  },
  value: { flex: 1 },
  progressBar: { marginBottom: SPACING.md },
}));
