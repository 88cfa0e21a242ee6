import { createComplex } from './complex';
import { computeSum } from './summation';
import { runToCompletion } from '../scheduling/task';

function createSum(terms, error = 0) {
  return computeSum(
    (index) => ({ value: createComplex(terms[index]), error }),
    0,
    terms.length - 1,
  );
}

it('keeps the small terms between two large ones that cancel', () => {
  expect(runToCompletion(createSum([1, 1e100, 1, -1e100])).value.re).toBe(2);
});

it('does not accumulate roundoff', () => {
  expect(runToCompletion(createSum(Array(100_000).fill(0.1))).value.re).toBe(10_000);
});

it('adds the errors of its terms', () => {
  expect(runToCompletion(createSum([1, -1, 1, -1], 0.25)).error).toBe(1);
});

it('yields the fraction of the terms that it has added', () => {
  expect([...createSum([1, 2, 3, 4])]).toEqual([0.25, 0.5, 0.75, 1]);
});
