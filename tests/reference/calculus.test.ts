import reference from './cases/calculus.json';
import { expectReferenceValue } from './expectReferenceValue';

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, referenceCase) => {
    expectReferenceValue(referenceCase);
  },
);
