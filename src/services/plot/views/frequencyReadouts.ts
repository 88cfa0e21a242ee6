import type { evaluateResponse, FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins, type Margins } from '../../analysis/margins';
import { assessClosedLoop } from '../../analysis/stability';
import type { Shape } from '../../drawing/shapes';
import { formatComplex } from '../../formatting/formatComplex';
import { INFINITY_TEXT } from '../../formatting/formatNumber';
import type { Task } from '../../scheduling/task';
import {
  CROSSHAIR_DIGITS,
  formatDecibels,
  formatDegrees,
  formatExactQuantity,
  formatFrequency,
} from '../formatQuantities';
import type { FrequencyUnit } from '../frequencyUnit';
import type { Pane } from '../pane';
import type { PlotAnalysis, Readout, ReadoutSection, StabilityVerdict } from '../plotView';

export const MARGIN_NOTE = 'Margins assume unity negative feedback.';

const NO_CROSSOVER = { value: INFINITY_TEXT, detail: 'no crossover' };

const VERDICT_TEXTS = {
  stable: 'Closed loop is stable',
  marginal: 'Closed loop is marginally stable',
  unstable: 'Closed loop is unstable',
} as const;

/** Returns the crosshair's lines: the frequency, H, and its magnitude and phase where they exist. */
export function formatResponseLines(
  omega: number,
  { value, magnitudeDb, phaseDeg }: ReturnType<typeof evaluateResponse>,
  unit: FrequencyUnit,
): string[] {
  const frequencyLine = `${unit.variable} = ${formatExactQuantity(omega / unit.radiansPerSecond, unit.symbol)}`;
  const valueLine = formatComplex(value, CROSSHAIR_DIGITS);
  if (!Number.isFinite(magnitudeDb)) return [frequencyLine, valueLine];
  const magnitude = formatDecibels(magnitudeDb, CROSSHAIR_DIGITS);
  const phase = formatDegrees(phaseDeg, CROSSHAIR_DIGITS);
  return [frequencyLine, `${magnitude}, ${phase}`, valueLine];
}

function createPhaseMarginReadout(crossover: Margins['phaseMargin'], unit: FrequencyUnit): Readout {
  const label = 'Phase margin';
  if (!crossover) return { label, ...NO_CROSSOVER };
  return {
    label,
    value: formatDegrees(crossover.phaseMarginDeg),
    detail: `at ${formatFrequency(crossover.omega, unit)}`,
  };
}

function createGainMarginReadout(crossover: Margins['gainMargin'], unit: FrequencyUnit): Readout {
  const label = 'Gain margin';
  if (!crossover) return { label, ...NO_CROSSOVER };
  return {
    label,
    value: formatDecibels(crossover.gainMarginDb),
    detail: `at ${formatFrequency(crossover.omega, unit)}`,
  };
}

function listCrossoverSections(
  margins: Margins,
  unit: FrequencyUnit,
  hasDelay: boolean,
): ReadoutSection[] {
  const { gainCrossovers, phaseCrossovers } = margins;
  const getNote = (count: number, emptyNote: string, delayNote: string): string | undefined => {
    if (count === 0) return emptyNote;
    return hasDelay ? delayNote : undefined;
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

function createVerdict(response: FrequencyResponse, margins: Margins): StabilityVerdict | null {
  const closedLoop = assessClosedLoop(response, margins);
  return (
    closedLoop && { stability: closedLoop.stability, text: VERDICT_TEXTS[closedLoop.stability] }
  );
}

/** Computes the margins and the stability of the loop; `drawMarkers` marks them in one view. */
export function* analyzeLoop(
  response: FrequencyResponse,
  unit: FrequencyUnit,
  drawMarkers: (pane: Pane, margins: Margins, response: FrequencyResponse) => Shape[],
): Task<PlotAnalysis> {
  const margins = yield* computeMargins(response);
  return {
    readouts: [
      createPhaseMarginReadout(margins.phaseMargin, unit),
      createGainMarginReadout(margins.gainMargin, unit),
    ],
    verdict: createVerdict(response, margins),
    drawMarkers: (pane) => drawMarkers(pane, margins, response),
    listSections: () => listCrossoverSections(margins, unit, response.hasDelay),
  };
}
