import range from 'lodash/range';

import { classifyPoles, type Stability } from '../../../analysis/rational/poleStability';
import { formatWithPrefix } from '../../../formatting/siPrefix';
import type { Interval } from '../../../math/interval';
import type { Root } from '../../../math/polynomial/polynomial';
import { MAX_DIGITS, READOUT_DIGITS } from '../../formatQuantities';
import type { Verdict } from '../../plotView';

const VERDICTS: Record<Stability, Verdict> = {
  stable: { severity: 'success', text: 'is stable' },
  marginal: { severity: 'warning', text: 'is marginally stable' },
  unstable: { severity: 'error', text: 'is unstable' },
};

/** What precedes the stable intervals while the slider is outside them. */
const PREFIXES: Record<Stability, string> = {
  stable: '',
  marginal: 'Marginal now. ',
  unstable: 'Unstable now. ',
};

const NO_BREAK_SPACE = '\u00a0';

export function createPoleVerdict(systemName: string, poles: readonly Root[]): Verdict {
  const { severity, text } = VERDICTS[classifyPoles(poles)];
  return { severity, text: `${systemName} ${text}` };
}

function formatInterval({ min, max }: Interval, name: string): string {
  const digitCount = range(READOUT_DIGITS, MAX_DIGITS).find(
    (count) => formatWithPrefix(min, count) !== formatWithPrefix(max, count),
  );
  const [minText, maxText] = [min, max].map((end) =>
    formatWithPrefix(end, digitCount ?? MAX_DIGITS),
  );
  if (min === -Infinity) return max === Infinity ? `every ${name}` : `${name} < ${maxText}`;
  return max === Infinity ? `${name} > ${minText}` : `${minText} < ${name} < ${maxText}`;
}

/** States the `intervals` of the parameter `name`. `poles` are those of the closed loop at its value. */
export function createIntervalVerdict(
  intervals: readonly Interval[],
  name: string,
  poles: readonly Root[],
): Verdict {
  const stability = classifyPoles(poles);
  const { severity } = VERDICTS[stability];
  if (intervals.length === 0) return { severity, text: `No ${name} makes the closed loop stable` };
  const [first, ...others] = intervals.map((interval) => formatInterval(interval, name));
  // Further conditions take a second line, which must not start inside one of them.
  const conditions = [
    first,
    ...others.map((condition) => condition.replaceAll(' ', NO_BREAK_SPACE)),
  ];
  return { severity, text: `${PREFIXES[stability]}Stable for ${conditions.join(' or ')}` };
}
