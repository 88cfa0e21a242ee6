import { computeStepMetrics } from '@/src/services/analysis/step/stepMetrics';
import { runToCompletion } from '@/src/services/scheduling/task';

import reference from './cases/step.json';
import { createStep } from '../support/createStep';
import { expectCloseTo } from '../support/expectCloseTo';

function expectMetric(actual = null, expected, tolerance) {
  if (expected === null || actual === null) expect(actual).toBe(expected);
  else expectCloseTo(actual, expected, tolerance);
}

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, expected, tolerance }) => {
    const step = createStep(expression);
    const metrics = runToCompletion(computeStepMetrics(step));
    const valueTolerance = { absolute: tolerance.yAbsolute, relative: tolerance.yRelative };
    const timeTolerance = { relative: tolerance.timeRelative };
    const { overshootPercent } = expected;

    for (const { t, y } of expected.samples) expectCloseTo(step.evaluate(t), y, valueTolerance);
    expectMetric(step.finalValue, expected.finalValue, valueTolerance);
    expectMetric(metrics?.overshootPercent, overshootPercent, {
      absolute: tolerance.overshootPercent,
    });
    expectMetric(metrics?.riseTime, expected.riseTime, timeTolerance);
    expectMetric(metrics?.settlingTime, expected.settlingTime, timeTolerance);
    if (!(overshootPercent > 0 && overshootPercent < tolerance.overshootPercent)) {
      expectMetric(metrics?.peak?.time, expected.peakTime, timeTolerance);
    }
  },
);
