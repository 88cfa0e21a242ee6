import fc from 'fast-check';

/** Few distinct values, so that repeated and nearly repeated poles are common. */
const corner = fc.constantFrom(1e-3, 0.1, 1, 1.000001, 1.02, 3, 40, 1e4);
const dampingRatio = fc.constantFrom(0.02, 0.3, 0.7, 1, 4);
const sign = fc.constantFrom(1, 1, -1);

const poleFactor = fc.oneof(
  corner.map((omega) => `(s/${omega}+1)`),
  fc
    .tuple(dampingRatio, corner)
    .map(([zeta, omega]) => `((s/${omega})^2+${2 * zeta}*s/${omega}+1)`),
);
const zeroFactor = fc.tuple(sign, corner).map(([rootSign, omega]) => `(s/(${rootSign * omega})+1)`);

const term = fc
  .record({
    gain: fc.constantFrom(-7, 0.03, 1, 250),
    zeroFactors: fc.array(zeroFactor, { maxLength: 2 }),
    poleFactors: fc.array(poleFactor, { minLength: 1, maxLength: 3 }),
  })
  .map(({ gain, zeroFactors, poleFactors }) => {
    const numerator = [`(${gain})`, ...zeroFactors.slice(0, poleFactors.length)].join('*');
    return `${numerator}/(${poleFactors.join('*')})`;
  });

/** The text of a stable, proper H(s) with a non-zero DC gain: one fraction, or a sum of two. */
export const stableSystemArbitrary = fc
  .array(term, { minLength: 1, maxLength: 2 })
  .map((terms) => terms.join('+'));
