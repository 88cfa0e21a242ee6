import range from 'lodash/range';

import type { PolesAndZeros, RootDescription } from '../../analysis/polesAndZeros';
import { formatNumber } from '../../formatting/formatNumber';
import type { Complex } from '../../math/complex';
import { PRECISE_DIGITS, formatFrequency, MAX_DIGITS, READOUT_DIGITS } from '../formatQuantities';
import type { FrequencyUnit } from '../frequencyUnit';

/** A real root or a conjugate pair. */
export interface RootRow {
  readonly value: string;
  readonly multiplicity: number;
  readonly naturalFrequency: string;
  /** Null at the origin. */
  readonly dampingRatio: string | null;
  readonly isUnstable: boolean;
}

export interface RootTable {
  readonly title: string;
  readonly rows: readonly RootRow[];
}

/** From this magnitude on, zeros are hard to count, so a part has an exponent. */
const MIN_SCIENTIFIC_MAGNITUDE = 1e5;

function formatPart(value: number, significantDigits: number): string {
  return Math.abs(value) < MIN_SCIENTIFIC_MAGNITUDE
    ? formatNumber(value, significantDigits)
    : formatNumber(value, significantDigits, { notation: 'scientific', pointShift: 0 });
}

/** Formats a real root, or the conjugate pair of a root in the upper half-plane. */
export function formatRoot({ re, im }: Complex, significantDigits: number): string {
  const realText = formatPart(re, significantDigits);
  if (im === 0) return realText;
  const coefficient = formatPart(im, significantDigits);
  const imaginaryText = coefficient === '1' ? 'j' : `${coefficient}j`;
  return re === 0 ? `±${imaginaryText}` : `${realText} ± ${imaginaryText}`;
}

/** A root is a value of s, in rad/s. That needs saying beside a natural frequency in Hz. */
export function getRootSuffix({ symbol }: FrequencyUnit): string {
  return symbol === 'rad/s' ? '' : ' rad/s';
}

/** Returns the fewest significant digits that tell `root` from every other value in `roots`. */
function findDistinguishingDigits(root: Complex, roots: readonly Complex[]): number {
  const fullText = formatRoot(root, MAX_DIGITS);
  const otherRoots = roots.filter((other) => formatRoot(other, MAX_DIGITS) !== fullText);
  const isDistinct = (digits: number): boolean =>
    otherRoots.every((other) => formatRoot(other, digits) !== formatRoot(root, digits));
  return range(PRECISE_DIGITS, MAX_DIGITS).find(isDistinct) ?? MAX_DIGITS;
}

export function listRootTables(
  { poles, zeros, cancelledUnstablePoles }: PolesAndZeros,
  unit: FrequencyUnit,
): RootTable[] {
  const values = [...poles, ...zeros].map(({ value }) => value);

  function createRows(roots: readonly RootDescription[], kind: 'pole' | 'zero'): RootRow[] {
    return roots
      .filter(({ value }) => value.im >= 0)
      .map(({ value, multiplicity, naturalFrequency, dampingRatio }) => ({
        value: formatRoot(value, findDistinguishingDigits(value, values)) + getRootSuffix(unit),
        multiplicity,
        naturalFrequency: formatFrequency(naturalFrequency, unit),
        dampingRatio: dampingRatio === null ? null : formatNumber(dampingRatio, READOUT_DIGITS),
        isUnstable: kind === 'pole' && value.re > 0,
      }));
  }

  const hiddenRows = createRows(cancelledUnstablePoles, 'pole');
  return [
    { title: 'Poles', rows: createRows(poles, 'pole') },
    { title: 'Zeros', rows: createRows(zeros, 'zero') },
    ...(hiddenRows.length > 0 ? [{ title: 'Poles hidden by a zero', rows: hiddenRows }] : []),
  ];
}
