import type { FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import type { Task } from '../../scheduling/task';
import type { FrequencyUnit } from '../frequencyUnit';
import type { Readout } from '../plotView';
import { createGainMarginReadout, createPhaseMarginReadout } from '../views/frequencyReadouts';

interface CrossoverSection {
  readonly title: string;
  readonly readouts: readonly Readout[];
  readonly note?: string;
}

export function* listCrossoverSections(
  response: FrequencyResponse,
  unit: FrequencyUnit,
): Task<CrossoverSection[]> {
  const { gainCrossovers, phaseCrossovers } = yield* computeMargins(response);
  const getNote = (count: number, emptyNote: string, delayNote: string): string | undefined => {
    if (count === 0) return emptyNote;
    return response.hasDelay ? delayNote : undefined;
  };
  return [
    {
      title: 'Gain crossovers (0 dB)',
      readouts: gainCrossovers.map((crossover) => createPhaseMarginReadout(crossover, unit)),
      note: getNote(
        gainCrossovers.length,
        'The magnitude never crosses 0 dB.',
        'Listed within ±180°. The tile also counts the whole turns that the delay adds.',
      ),
    },
    {
      title: 'Phase crossovers (−180°)',
      readouts: phaseCrossovers.map((crossover) => createGainMarginReadout(crossover, unit)),
      note: getNote(
        phaseCrossovers.length,
        'The phase never crosses −180°.',
        'A delay has endless phase crossovers. These are the first few and the worst.',
      ),
    },
  ];
}
