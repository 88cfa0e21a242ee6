import { createFrequencyQuantity, createQuantity } from './quantities';
import type { Margins } from '../../../analysis/margins';
import { INFINITY_TEXT } from '../../../formatting/formatNumber';
import { formatDecibels, formatDegrees, formatFrequency } from '../../formatQuantities';
import type { FrequencyUnit } from '../../frequencyUnit';
import type { Quantity, Readout } from '../../plotView';

export const NO_CROSSOVER = { value: INFINITY_TEXT, detail: 'no crossover' };

/** `omega` and the value of `margin` are NaN without a crossover. */
function createMarginReadout(
  margin: Quantity,
  formatMargin: (value: number) => string,
  omega: number,
  unit: FrequencyUnit,
): Readout {
  const label = margin.name;
  const quantities = [margin, createFrequencyQuantity(`${label} frequency`, omega, unit)];
  if (Number.isNaN(omega)) return { label, ...NO_CROSSOVER, quantities };
  const detail = `at ${formatFrequency(omega, unit)}`;
  return { label, value: formatMargin(margin.value), detail, quantities };
}

function formatLead(phaseMarginDeg: number): string {
  return `${formatDegrees(-phaseMarginDeg)} of lead`;
}

export function createPhaseMarginReadout(
  crossover: Margins['phaseMargin'],
  unit: FrequencyUnit,
): Readout {
  const margin = createQuantity('Phase margin', crossover?.phaseMarginDeg ?? NaN, '°');
  const formatMargin = crossover?.isLead ? formatLead : formatDegrees;
  return createMarginReadout(margin, formatMargin, crossover?.omega ?? NaN, unit);
}

export function createGainMarginReadout(
  crossover: Margins['gainMargin'],
  unit: FrequencyUnit,
): Readout {
  const margin = createQuantity('Gain margin', crossover?.gainMarginDb ?? NaN, 'dB');
  return createMarginReadout(margin, formatDecibels, crossover?.omega ?? NaN, unit);
}
