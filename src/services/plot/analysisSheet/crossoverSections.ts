import compact from 'lodash/compact';

import { hasEndlessCrossovers } from '../../analysis/crossovers';
import { type FrequencyResponse, isSampledSystem } from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import {
  computeDelayMargin,
  type DelayMargin,
  findSystemType,
  type SystemType,
} from '../../analysis/readouts/loopMetrics';
import type { Task } from '../../scheduling/task';
import { formatFrequency, formatPreciseValue, formatQuantity } from '../formatQuantities';
import type { FrequencyUnit } from '../frequencyUnit';
import type { Readout } from '../plotView';
import {
  createGainMarginReadout,
  createPhaseMarginReadout,
  NO_CROSSOVER,
} from '../views/frequencyReadouts/marginTiles';

interface CrossoverSection {
  readonly title: string;
  readonly readouts: readonly Readout[];
  readonly note?: string;
}

/** By the number of integrators. */
const ERROR_CONSTANTS: readonly (Pick<Readout, 'label' | 'detail'> | undefined)[] = [
  { label: 'Position constant', detail: 'H as s → 0' },
  { label: 'Velocity constant', detail: 's·H as s → 0' },
  { label: 'Acceleration constant', detail: 's²·H as s → 0' },
];

function createDelayMarginReadout({ delay, omega }: DelayMargin, unit: FrequencyUnit): Readout {
  const label = 'Delay margin';
  if (delay === Infinity) return { label, ...NO_CROSSOVER };
  const detail =
    omega === null ? 'the gain does not stay below 0 dB' : `at ${formatFrequency(omega, unit)}`;
  const isInMilliseconds = delay >= 1e-3 && delay < 0.999;
  const value = isInMilliseconds ? formatQuantity(1000 * delay, 'ms') : formatQuantity(delay, 's');
  return { label, value, detail };
}

function listSystemTypeReadouts({ integratorCount, errorConstant }: SystemType): Readout[] {
  const names = ERROR_CONSTANTS[integratorCount] ?? { label: 'Error constant' };
  return compact([
    {
      label: 'System type',
      value: formatPreciseValue(integratorCount),
      detail: 'integrators in H',
    },
    errorConstant !== null && { ...names, value: formatPreciseValue(errorConstant) },
  ]);
}

function joinNotes(notes: readonly (string | false)[]): string | undefined {
  return compact(notes).join(' ') || undefined;
}

export function* listCrossoverSections(
  response: FrequencyResponse,
  unit: FrequencyUnit,
): Task<CrossoverSection[]> {
  if (response.hasExtremeDelay) return [];
  const margins = yield* computeMargins(response);
  const { gainCrossovers, phaseCrossovers } = margins;
  const delayMargin = yield* computeDelayMargin(response);
  const systemType = yield* findSystemType(response);
  const loopReadouts = [
    ...(delayMargin ? [createDelayMarginReadout(delayMargin, unit)] : []),
    ...(systemType ? listSystemTypeReadouts(systemType) : []),
  ];
  return compact([
    {
      title: 'Gain crossovers (0 dB)',
      readouts: gainCrossovers.map((crossover) => createPhaseMarginReadout(crossover, unit)),
      note: joinNotes([
        gainCrossovers.length === 0 && 'The magnitude never crosses 0 dB.',
        gainCrossovers.length > 0 &&
          margins.hasUnwrappedMargin &&
          'Listed within ±180°. The tile also counts the whole turns that the delay adds.',
        !margins.hasAllGainCrossovers && 'These are the first few of many.',
      ]),
    },
    {
      title: 'Phase crossovers (−180°)',
      readouts: phaseCrossovers.map((crossover) => createGainMarginReadout(crossover, unit)),
      note: joinNotes([
        phaseCrossovers.length === 0 && 'The phase never crosses −180°.',
        phaseCrossovers.length > 0 &&
          hasEndlessCrossovers(response) &&
          `A delay has endless phase crossovers. These are the first few${margins.gainMargin ? ' and the worst' : ''}.`,
        isSampledSystem(response) &&
          `A sampled loop’s crossovers end at its Nyquist frequency, ${formatFrequency(response.nyquistFrequency, unit)}.`,
      ]),
    },
    loopReadouts.length > 0 && { title: 'Delay and steady state', readouts: loopReadouts },
  ]);
}
