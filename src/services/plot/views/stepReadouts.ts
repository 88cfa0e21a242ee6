import { drawStepMarkers, HIDDEN_POLE_TEXT } from './stepMarkers';
import { computeStepMetrics, type StepMetrics } from '../../analysis/step/stepMetrics';
import type { StepResponse } from '../../analysis/step/stepResponse';
import type { Task } from '../../scheduling/task';
import { formatPercent, formatPreciseValue, formatQuantity } from '../formatQuantities';
import type { PlotAnalysis, Readout, Verdict } from '../plotView';
import { getSystemName } from '../unavailableCauses';

const NO_METRICS_TEXT = 'so there is no overshoot, rise time or settling time.';

function createReadouts(metrics: StepMetrics): Readout[] {
  const { overshootPercent, peak, riseTime, settlingTime } = metrics;
  return [
    {
      label: 'Overshoot',
      value: formatPercent(overshootPercent),
      detail: peak ? `at ${formatQuantity(peak.time, 's')}` : 'no peak',
      quantities: [
        { id: 'overshoot', name: 'Overshoot', value: overshootPercent, unit: '%' },
        { id: 'peakTime', name: 'Peak time', value: peak?.time ?? NaN, unit: 's' },
      ],
    },
    {
      label: 'Rise time',
      value: formatQuantity(riseTime, 's'),
      detail: '10% to 90%',
      quantities: [{ id: 'riseTime', name: 'Rise time', value: riseTime, unit: 's' }],
    },
    {
      label: 'Settling time',
      value: formatQuantity(settlingTime, 's'),
      detail: 'within 2%',
      quantities: [{ id: 'settlingTime', name: 'Settling time', value: settlingTime, unit: 's' }],
    },
  ];
}

/** Gives the final value, or the reason that the response has no metrics. */
export function createStepVerdict(
  { behavior, finalValue, hasHiddenUnstablePole }: StepResponse,
  isClosedLoop: boolean,
): Verdict {
  const name = getSystemName(isClosedLoop);
  switch (behavior) {
    case 'unstable':
      return { severity: 'error', text: `${name} is unstable, ${NO_METRICS_TEXT}` };
    case 'hiddenUnstable':
      return { severity: 'error', text: `${HIDDEN_POLE_TEXT}, ${NO_METRICS_TEXT}` };
    case 'integrating':
      return { severity: 'info', text: `${name} has an integrator, ${NO_METRICS_TEXT}` };
    case 'undamped':
      return { severity: 'warning', text: `${name} is undamped, ${NO_METRICS_TEXT}` };
    case 'undecided':
      return { severity: 'warning', text: `${name} may be unstable, ${NO_METRICS_TEXT}` };
    case 'zeroFinalValue':
      return { severity: 'info', text: `${name} has a final value of 0, ${NO_METRICS_TEXT}` };
    case 'settling': {
      const text = `${name} has a final value of ${formatPreciseValue(finalValue ?? NaN)}.`;
      return hasHiddenUnstablePole
        ? { severity: 'error', text: `${text} ${HIDDEN_POLE_TEXT}.` }
        : { severity: 'success', text };
    }
  }
}

const UNSOLVED_VERDICT: Verdict = {
  severity: 'warning',
  text: 'The response rings for too long to find its overshoot and settling time.',
};

export function* analyzeStep(step: StepResponse, isClosedLoop: boolean): Task<PlotAnalysis> {
  const metrics = yield* computeStepMetrics(step);
  const isUnsolved = !metrics && step.behavior === 'settling';
  return {
    readouts: metrics ? createReadouts(metrics) : [],
    verdict: isUnsolved ? UNSOLVED_VERDICT : createStepVerdict(step, isClosedLoop),
    drawMarkers: (pane) => drawStepMarkers(pane, step, metrics),
  };
}
