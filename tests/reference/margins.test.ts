import { computeMargins } from '@/src/services/analysis/margins';
import { assessClosedLoop } from '@/src/services/analysis/stability';
import { runToCompletion } from '@/src/services/scheduling/task';

import reference from './cases/margins.json';
import { createResponse } from '../support/createResponse';
import { expectCloseTo } from '../support/expectCloseTo';

/** With dead time, a case lists this many phase crossovers. */
const DELAY_CROSSOVER_COUNT = 3;

function expectCrossovers(actual, expected, marginName, tolerance) {
  expect(actual).toHaveLength(expected.length);
  expected.forEach((crossover, index) => {
    expectCloseTo(actual[index].omega, crossover.omega, { relative: tolerance.omegaRelative });
    expectCloseTo(actual[index][marginName], crossover[marginName], {
      absolute: tolerance[marginName],
    });
  });
}

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, expected, tolerance }) => {
    const response = createResponse(expression);
    const margins = runToCompletion(computeMargins(response));
    const { gainCrossovers, phaseCrossovers } = margins;
    const hasDelay = expected.closedLoopUnstablePoleCount === null;
    const listedCrossovers = phaseCrossovers.slice(0, hasDelay ? DELAY_CROSSOVER_COUNT : undefined);

    expectCrossovers(gainCrossovers, expected.gainCrossovers, 'phaseMarginDeg', tolerance);
    expectCrossovers(listedCrossovers, expected.phaseCrossovers, 'gainMarginDb', tolerance);
    expect(assessClosedLoop(response, margins)?.unstablePoleCount ?? null).toBe(
      expected.closedLoopUnstablePoleCount,
    );
  },
);
