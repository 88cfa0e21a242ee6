import { createFrequencyQuantity, createQuantity } from './quantities';
import type { MagnitudePoint } from '../../../analysis/readouts/magnitudeProfile';
import type { ResponseMetrics } from '../../../analysis/readouts/responseMetrics';
import { convertFromDecibels } from '../../../analysis/responsePoint';
import { formatNumber, INFINITY_TEXT } from '../../../formatting/formatNumber';
import { formatWithPrefix } from '../../../formatting/siPrefix';
import {
  formatDecibels,
  formatFrequency,
  formatReadoutValue,
  READOUT_DIGITS,
} from '../../formatQuantities';
import type { FrequencyUnit } from '../../frequencyUnit';
import type { Readout } from '../../plotView';

interface TileFormat {
  readonly unit: FrequencyUnit;
  /** Whether a magnitude is shown as |H| and not in dB. */
  readonly isAbsolute: boolean;
}

/** Relative to its upper edge. Three digits of the edges say too little about a narrower band. */
const MIN_EDGE_SEPARATION = 0.02;

/** The ratios that need no prefix, and keep their trailing zeros as 1.40 does. */
const PLAIN_RATIOS = { min: 0.1, max: 999 };

export function formatMagnitude(
  magnitudeDb: number,
  isAbsolute: boolean,
  significantDigits = READOUT_DIGITS,
): string {
  if (magnitudeDb === Infinity) return INFINITY_TEXT;
  if (magnitudeDb === -Infinity) return isAbsolute ? '0' : `−${INFINITY_TEXT} dB`;
  if (!isAbsolute) return formatDecibels(magnitudeDb, significantDigits);
  const ratio = convertFromDecibels(magnitudeDb);
  const { min, max } = PLAIN_RATIOS;
  if (ratio >= min && ratio <= max) return ratio.toPrecision(significantDigits);
  const isInHundredths = ratio >= min / 10 && ratio < min;
  return isInHundredths
    ? `${formatNumber(1000 * ratio, significantDigits)}m`
    : formatWithPrefix(ratio, significantDigits);
}

function formatPosition(omega: number, unit: FrequencyUnit): string {
  if (omega === 0) return 'at DC';
  if (omega === Infinity) return `as ${unit.variable} → ${INFINITY_TEXT}`;
  return `at ${formatFrequency(omega, unit)}`;
}

/** Returns a tile with the magnitude of `point`, and its frequency below. */
export function createExtremumReadout(
  label: string,
  { omega, magnitudeDb }: MagnitudePoint,
  { unit, isAbsolute }: TileFormat,
): Readout {
  const magnitude = isAbsolute
    ? createQuantity(label, convertFromDecibels(magnitudeDb), '')
    : createQuantity(label, magnitudeDb, 'dB');
  return {
    label,
    value: formatMagnitude(magnitudeDb, isAbsolute),
    detail: formatPosition(omega, unit),
    quantities: [magnitude, createFrequencyQuantity(`${label} frequency`, omega, unit)],
  };
}

/** Returns a tile with the frequency of `point`, and its magnitude below. */
export function createFrequencyReadout(
  label: string,
  { omega, magnitudeDb }: MagnitudePoint,
  { unit, isAbsolute }: TileFormat,
): Readout {
  return {
    label,
    value: formatFrequency(omega, unit),
    detail: formatMagnitude(magnitudeDb, isAbsolute),
    quantities: [createFrequencyQuantity(label, omega, unit)],
  };
}

function createBandReadout(
  label: string,
  lowerOmega: number,
  upperOmega: number,
  unit: FrequencyUnit,
): Readout {
  const width = upperOmega - lowerOmega;
  const isNarrow = width < MIN_EDGE_SEPARATION * upperOmega;
  return {
    label,
    value: formatFrequency(isNarrow ? width : lowerOmega, unit),
    detail: isNarrow ? 'wide' : `to ${formatFrequency(upperOmega, unit)}`,
    quantities: [
      createFrequencyQuantity('Lower cutoff', lowerOmega, unit),
      createFrequencyQuantity('Upper cutoff', upperOmega, unit),
      createFrequencyQuantity('Bandwidth', width, unit),
    ],
  };
}

export function createCutoffReadout(
  { cutoffs, isStopBand }: ResponseMetrics,
  format: TileFormat,
): Readout | null {
  if (cutoffs.length === 0) return null;
  if (cutoffs.length === 1) return createFrequencyReadout('Cutoff', cutoffs[0], format);
  const label = isStopBand ? 'Stop band' : 'Band';
  return createBandReadout(label, cutoffs[0].omega, cutoffs[1].omega, format.unit);
}

export function createSlopeReadout(slopeDb: number): Readout {
  return {
    label: 'Slope',
    value: `${formatReadoutValue(slopeDb)} dB`,
    detail: 'per decade',
    quantities: [createQuantity('Slope', slopeDb, 'dB')],
  };
}
