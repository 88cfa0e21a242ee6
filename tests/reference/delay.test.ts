import { assessClosedLoop } from '@/src/services/analysis/stability';
import { runToCompletion } from '@/src/services/scheduling/task';

import reference from './cases/delay.json';
import { createResponse } from '../support/createResponse';
import { expectStepReference } from '../support/expectStepReference';

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, referenceCase) => {
    const { expression, expected } = referenceCase;
    const { unstablePoleCount } = runToCompletion(assessClosedLoop(createResponse(expression)));

    expect(unstablePoleCount).toBe(expected.closedLoopUnstablePoleCount);
    expectStepReference(referenceCase, { isClosedLoop: true });
  },
);
