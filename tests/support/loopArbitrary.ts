import fc from 'fast-check';

const corner = fc.integer({ min: -20, max: 20 }).map((step) => +(10 ** (step / 10)).toPrecision(3));
const sign = fc.constantFrom(1, 1, 1, 1, -1);
const dampingRatio = fc.constantFrom(1e-4, 0.01, 0.2, 0.7, -0.3);

const factor = fc.oneof(
  fc.tuple(sign, corner).map(([rootSign, omega]) => `(s/(${rootSign * omega})+1)`),
  fc
    .tuple(dampingRatio, corner)
    .map(([zeta, omega]) => `((s/${omega})^2+(${2 * zeta})*s/${omega}+1)`),
);

/** The text of a strictly proper rational loop with real coefficients and no cancellation. */
export const loopArbitrary = fc
  .record({
    gainSign: sign,
    gain: corner.map((value) => 1.07 * value),
    integratorCount: fc.integer({ min: 0, max: 2 }),
    factors: fc.uniqueArray(factor, { minLength: 1, maxLength: 6 }),
  })
  .map(({ gainSign, gain, integratorCount, factors }) => {
    const [numerator, ...denominators] = factors.length > 3 ? factors : ['1', ...factors];
    return `(${gainSign * gain})*${numerator}/(s^${integratorCount}*${denominators.join('*')})`;
  });
