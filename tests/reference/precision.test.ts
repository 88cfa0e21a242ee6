import reference from './cases/precision.json';
import { expectReferenceValue } from './expectReferenceValue';

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, referenceCase) => {
    expectReferenceValue(referenceCase);
  },
);
