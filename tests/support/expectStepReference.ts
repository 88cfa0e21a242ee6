import { computeStepMetrics } from '@/src/services/analysis/step/stepMetrics';
import { evaluateStep } from '@/src/services/analysis/step/stepResponse';
import { runToCompletion } from '@/src/services/scheduling/task';

import { createStep } from './createStep';
import { expectCloseTo } from './expectCloseTo';

function expectMetric(actual = null, expected, tolerance) {
  if (expected === null || actual === null) expect(actual).toBe(expected);
  else expectCloseTo(actual, expected, tolerance);
}

/** Checks the samples, the final value and the metrics of a reference case. */
export function expectStepReference({ expression, expected, tolerance }, options = {}) {
  const step = createStep(expression, options);
  const metrics = runToCompletion(computeStepMetrics(step));
  const valueTolerance = { absolute: tolerance.yAbsolute, relative: tolerance.yRelative };
  const timeTolerance = { relative: tolerance.timeRelative };
  const { overshootPercent } = expected;

  for (const { t, y } of expected.samples) expectCloseTo(evaluateStep(step, t), y, valueTolerance);
  expectMetric(step.finalValue, expected.finalValue, valueTolerance);
  expectMetric(metrics?.overshootPercent, overshootPercent, {
    absolute: tolerance.overshootPercent,
  });
  expectMetric(metrics?.riseTime, expected.riseTime, timeTolerance);
  expectMetric(metrics?.settlingTime, expected.settlingTime, timeTolerance);
  const isPeakNegligible = overshootPercent > 0 && overshootPercent < tolerance.overshootPercent;
  if ('peakTime' in expected && !isPeakNegligible) {
    expectMetric(metrics?.peak?.time, expected.peakTime, timeTolerance);
  }
}
