import { hasEndlessCrossovers } from '@/src/services/analysis/crossovers';
import { computeMargins } from '@/src/services/analysis/margins';
import { assessClosedLoop } from '@/src/services/analysis/stability';
import { runToCompletion } from '@/src/services/scheduling/task';

import reference from './cases/margins.json';
import { expectCrossovers } from './expectCrossovers';
import { createResponse } from '../support/createResponse';

/** With dead time, a case lists this many phase crossovers. */
const DELAY_CROSSOVER_COUNT = 3;

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, expected, tolerance }) => {
    const response = createResponse(expression);
    const margins = runToCompletion(computeMargins(response));
    const { gainCrossovers, phaseCrossovers } = margins;
    const listedCount = hasEndlessCrossovers(response) ? DELAY_CROSSOVER_COUNT : Infinity;
    const listedCrossovers = phaseCrossovers.slice(0, listedCount);

    expectCrossovers(gainCrossovers, expected.gainCrossovers, 'phaseMarginDeg', tolerance);
    expectCrossovers(listedCrossovers, expected.phaseCrossovers, 'gainMarginDb', tolerance);
    expect(runToCompletion(assessClosedLoop(response)).unstablePoleCount).toEqual(
      expected.closedLoopUnstablePoleCount ?? expect.any(Number),
    );
  },
);
