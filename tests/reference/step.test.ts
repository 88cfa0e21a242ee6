import reference from './cases/step.json';
import { expectStepReference } from '../support/expectStepReference';

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, referenceCase) => expectStepReference(referenceCase),
);
