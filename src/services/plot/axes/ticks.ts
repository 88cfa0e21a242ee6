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
  /** What all labels share to stay short, such as "relative to 1000" or "× 1e−18", or null. */
  readonly note: string | null;
}

export interface TickRequest {
  /** The approximate number of labelled ticks. */
  readonly tickCount: number;
  /** In characters. */
  readonly maxLabelLength: number;
}

/** Hides the rounding error of a tick, and exceeds the digits of any label. */
const LABEL_DIGITS = 14;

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

function formatLabels(values: readonly number[]): string[] {
  const magnitude = Math.max(...values.map(Math.abs));
  const isPlain =
    magnitude >= PLAIN_LABEL_MAGNITUDES.min && magnitude <= PLAIN_LABEL_MAGNITUDES.max;
  return values.map((value) => (isPlain ? formatNumber : formatWithPrefix)(value, LABEL_DIGITS));
}

/** Labels evenly spaced `values`. Long labels share an offset, a power of ten or both. */
function labelValues(
  values: readonly number[],
  maxLabelLength: number,
  getPosition = (value: number) => value,
): Ticks {
  const createTicks = (labelledValues: readonly number[], note: string | null): Ticks => ({
    major: formatLabels(labelledValues).map((label, index) => ({
      position: getPosition(values[index]),
      label,
    })),
    minorPositions: [],
    note,
  });
  const hasShortLabels = ({ major }: Ticks): boolean =>
    major.every(({ label }) => label.length <= maxLabelLength);
  const directTicks = createTicks(values, null);
  if (values.length < 2 || hasShortLabels(directTicks)) return directTicks;

  const step = Number((values[1] - values[0]).toPrecision(2));
  const differences = values.map((_, index) => index * step);
  const offsetTicks = createTicks(
    differences,
    `relative to ${formatNumber(values[0], LABEL_DIGITS)}`,
  );
  if (!values.includes(0) && hasShortLabels(offsetTicks)) return offsetTicks;

  const scale = Number(`1e${Math.floor(Math.log10(step))}`);
  const divideByScale = (value: number): number => Number((value / scale).toFixed(1));
  const scaledTicks = createTicks(values.map(divideByScale), `× ${formatNumber(scale, 1)}`);
  if (hasShortLabels(scaledTicks)) return scaledTicks;
  return createTicks(differences.map(divideByScale), `${scaledTicks.note}, ${offsetTicks.note}`);
}

/** Returns about `tickCount` ticks, 1, 2 or 5 times a power of ten apart. */
export function createLinearTicks(
  interval: Interval,
  { tickCount, maxLabelLength }: TickRequest,
): Ticks {
  return labelValues(listRoundValues(interval, tickCount), maxLabelLength);
}

/**
 * Returns ticks that are one of the ascending `steps` apart, or a round multiple of the last. An
 * interval too narrow for two ticks at the first step gets decimal ticks.
 */
export function createSteppedTicks(
  interval: Interval,
  request: TickRequest,
  steps: readonly number[],
): Ticks {
  const { tickCount, maxLabelLength } = request;
  const span = getSpan(interval);
  if (span < 2 * steps[0]) return createLinearTicks(interval, request);
  const usableSteps = steps.filter((step) => 2 * step <= span);
  const step =
    usableSteps.find((candidate) => candidate * tickCount >= span) ?? Math.max(...usableSteps);
  const multiples = listRoundValues(
    { min: interval.min / step, max: interval.max / step },
    Math.min(tickCount, span / step),
  );
  return labelValues(
    multiples.map((multiple) => multiple * step),
    maxLabelLength,
  );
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
        label: formatWithPrefix(10 ** position, 1),
      })),
    minorPositions: minorPositions.filter((position) => !positions.includes(position)),
    note: null,
  };
}

/** Returns the ticks of a logarithmic axis. `exponents` and the positions are base-10 logarithms. */
export function createLogTicks(
  exponents: Interval,
  { tickCount, maxLabelLength }: TickRequest,
): Ticks {
  if (exponents.min > MAX_EXPONENT || exponents.max < -MAX_EXPONENT) return labelExponents([], []);
  const decadeCount = getSpan(exponents);
  if (decadeCount < 1) {
    const values = listRoundValues(
      { min: 10 ** exponents.min, max: 10 ** exponents.max },
      tickCount,
    );
    return labelValues(values, maxLabelLength, Math.log10);
  }
  const step = decadeCount / tickCount;
  const majorPositions =
    decadeCount < 2 || step < MAX_STEP_FOR_MANTISSA_LABELS
      ? listMantissaPositions(exponents, [1, 2, 5])
      : listRoundValues(exponents, Math.min(tickCount, decadeCount));
  const minorMantissas = step < MAX_STEP_FOR_MANTISSA_LINES ? range(1, 10) : [1];
  return labelExponents(majorPositions, listMantissaPositions(exponents, minorMantissas));
}
