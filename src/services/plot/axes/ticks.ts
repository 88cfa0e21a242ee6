import { ticks as listTicks } from 'd3-array';
import range from 'lodash/range';

import { formatNumber } from '../../formatting/formatNumber';
import { formatWithPrefix } from '../../formatting/siPrefix';
import { getSpan, padInterval, type Interval } from '../../math/interval';

interface Tick {
  /** In plot coordinates. */
  readonly position: number;
  readonly label: string;
}

export interface Ticks {
  readonly major: readonly Tick[];
  readonly minorPositions: readonly number[];
  /** The value that was subtracted from every label to keep it short, or null. */
  readonly offsetLabel: string | null;
}

/** Hides the rounding error of a tick, and exceeds the digits of any label. */
const LABEL_DIGITS = 6;
const OFFSET_DIGITS = 14;

/** Past this ratio of value to step, labels need more than five digits and share an offset. */
const MAX_STEPS_FROM_ZERO = 2e4;

/** Outside these magnitudes an SI prefix is shorter than plain digits. */
const PLAIN_LABEL_MAGNITUDES: Interval = { min: 0.01, max: 9999 };

/** In decades per tick. Below the first there is room to label 2 and 5; below the second, to draw 2 to 9. */
const MAX_STEP_FOR_MANTISSA_LABELS = 0.35;
const MAX_STEP_FOR_MANTISSA_LINES = 1.4;

/** A logarithmic axis has no labels beyond this power of ten, near which doubles end. */
const MAX_EXPONENT = 300;

/** A fraction of the span. Keeps a tick that rounding error puts just beyond an end of the range. */
const RANGE_TOLERANCE = 1e-6;

function listRoundValues(interval: Interval, tickCount: number): number[] {
  const { min, max } = padInterval(interval, RANGE_TOLERANCE);
  return listTicks(min, max, tickCount);
}

/** Labels evenly spaced `values`. */
function labelValues(values: readonly number[], getPosition = (value: number) => value): Ticks {
  const step = values[1] - values[0];
  const hasOffset = Math.abs(values[0]) > MAX_STEPS_FROM_ZERO * step;
  const roundStep = Number(step.toPrecision(2));
  const labelledValues = hasOffset ? values.map((_, index) => index * roundStep) : values;
  const magnitude = Math.max(...labelledValues.map(Math.abs));
  const isPlain =
    magnitude >= PLAIN_LABEL_MAGNITUDES.min && magnitude <= PLAIN_LABEL_MAGNITUDES.max;
  const formatLabel = isPlain ? formatNumber : formatWithPrefix;
  return {
    major: values.map((value, index) => ({
      position: getPosition(value),
      label: formatLabel(labelledValues[index], LABEL_DIGITS),
    })),
    minorPositions: [],
    offsetLabel: hasOffset ? formatNumber(values[0], OFFSET_DIGITS) : null,
  };
}

/** Returns about `tickCount` ticks, 1, 2 or 5 times a power of ten apart. */
export function createLinearTicks(interval: Interval, tickCount: number): Ticks {
  return labelValues(listRoundValues(interval, tickCount));
}

/**
 * Returns ticks that are one of the ascending `steps` apart, or a round multiple of the last. An
 * interval too narrow for two ticks at the first step gets decimal ticks.
 */
export function createSteppedTicks(
  interval: Interval,
  tickCount: number,
  steps: readonly number[],
): Ticks {
  const span = getSpan(interval);
  if (span < 2 * steps[0]) return createLinearTicks(interval, tickCount);
  const usableSteps = steps.filter((step) => 2 * step <= span);
  const step =
    usableSteps.find((candidate) => candidate * tickCount >= span) ?? Math.max(...usableSteps);
  const multiples = listRoundValues(
    { min: interval.min / step, max: interval.max / step },
    Math.min(tickCount, span / step),
  );
  return labelValues(multiples.map((multiple) => multiple * step));
}

function listMantissaPositions(exponents: Interval, mantissas: readonly number[]): number[] {
  const { min, max } = padInterval(exponents, RANGE_TOLERANCE);
  return range(Math.floor(min), Math.ceil(max))
    .flatMap((exponent) => mantissas.map((mantissa) => exponent + Math.log10(mantissa)))
    .filter((position) => position >= min && position <= max);
}

function labelExponents(positions: readonly number[], minorPositions: readonly number[]): Ticks {
  return {
    major: positions
      .filter((position) => Math.abs(position) <= MAX_EXPONENT)
      .map((position) => ({
        position,
        label: formatWithPrefix(10 ** position, LABEL_DIGITS),
      })),
    minorPositions: minorPositions.filter((position) => !positions.includes(position)),
    offsetLabel: null,
  };
}

/** Returns the ticks of a logarithmic axis. `exponents` and the positions are base-10 logarithms. */
export function createLogTicks(exponents: Interval, tickCount: number): Ticks {
  if (exponents.min > MAX_EXPONENT || exponents.max < -MAX_EXPONENT) return labelExponents([], []);
  const decadeCount = getSpan(exponents);
  if (decadeCount < 1) {
    const values = listRoundValues(
      { min: 10 ** exponents.min, max: 10 ** exponents.max },
      tickCount,
    );
    return labelValues(values, Math.log10);
  }
  const step = decadeCount / tickCount;
  const majorPositions =
    decadeCount < 2 || step < MAX_STEP_FOR_MANTISSA_LABELS
      ? listMantissaPositions(exponents, [1, 2, 5])
      : listRoundValues(exponents, Math.min(tickCount, decadeCount));
  const minorMantissas = step < MAX_STEP_FOR_MANTISSA_LINES ? range(1, 10) : [1];
  return labelExponents(majorPositions, listMantissaPositions(exponents, minorMantissas));
}
