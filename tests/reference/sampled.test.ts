import { computeMargins } from '@/src/services/analysis/margins';
import { assessClosedLoop } from '@/src/services/analysis/stability';
import { runToCompletion } from '@/src/services/scheduling/task';

import reference from './cases/sampled.json';
import { expectCrossovers } from './expectCrossovers';
import { createResponse } from '../support/createResponse';

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, expected, tolerance }) => {
    const response = createResponse(expression);
    const { gainCrossovers, phaseCrossovers } = runToCompletion(computeMargins(response));
    const { stability } = runToCompletion(assessClosedLoop(response));

    expectCrossovers(gainCrossovers, expected.gainCrossovers, 'phaseMarginDeg', tolerance);
    expectCrossovers(phaseCrossovers, expected.phaseCrossovers, 'gainMarginDb', tolerance);
    expect(stability).toMatch(expected.isClosedLoopStable ? /^stable$/ : /^(unstable|marginal)$/);
  },
);
