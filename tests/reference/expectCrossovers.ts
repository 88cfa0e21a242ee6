import { expectCloseTo } from '../support/expectCloseTo';

export function expectCrossovers<Name extends 'phaseMarginDeg' | 'gainMarginDb'>(
  actual: readonly Record<Name | 'omega', number>[],
  expected: readonly Record<Name | 'omega', number>[],
  marginName: Name,
  tolerance: Record<Name | 'omegaRelative', number>,
): void {
  expect(actual).toHaveLength(expected.length);
  expected.forEach((crossover, index) => {
    expectCloseTo(actual[index].omega, crossover.omega, { relative: tolerance.omegaRelative });
    expectCloseTo(actual[index][marginName], crossover[marginName], {
      absolute: tolerance[marginName],
    });
  });
}
