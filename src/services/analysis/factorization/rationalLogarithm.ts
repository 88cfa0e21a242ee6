import sumBy from 'lodash/sumBy';

import { type ContinuousLogarithm, wrapGainPhase } from './continuousLogarithm';
import { type Complex, getArgument, getLargestPart, negateComplex } from '../../math/complex';
import { getLog2Magnitude } from '../../math/scaledComplex';
import type { LinearFactor, RationalFunction } from '../rational/rationalFunction';

/** (width + j·(ω − center))^order for one root, with the phase reversed in the right half-plane. */
interface FirstOrderSection {
  readonly center: number;
  readonly width: number;
  readonly magnitudeWeight: number;
  readonly phaseWeight: number;
}

/** ((center − ω)·(center + ω) + constant + j·slope·ω)^order for two real or conjugate roots. */
interface SecondOrderSection {
  readonly center: number;
  readonly constant: number;
  readonly slope: number;
  readonly magnitudeWeight: number;
  readonly phaseWeight: number;
}

/** The fourth power of a root between this and its reciprocal is in the range of doubles. */
const MAX_PAIRED_ROOT = 1e60;

function isInPairingRange(root: Complex): boolean {
  const size = getLargestPart(root);
  return size < MAX_PAIRED_ROOT && size > 1 / MAX_PAIRED_ROOT;
}

function canPair({ root: first, order }: LinearFactor, second: LinearFactor): boolean {
  const { root } = second;
  if (order !== second.order || first.im !== -root.im) return false;
  if (root.im !== 0) return first.re === root.re && isInPairingRange(root);
  if (first.re !== 0 && root.re !== 0) return isInPairingRange(first) && isInPairingRange(root);
  // With a root in the right half-plane, the pair would not start at the +90° of the origin.
  const other = root.re === 0 ? first : root;
  return other.re < 0 && isInPairingRange(other);
}

/** Pairs roots where possible, which halves the logarithms and arctangents of an evaluation. */
function createSections(factors: readonly LinearFactor[]): {
  singles: FirstOrderSection[];
  pairs: SecondOrderSection[];
} {
  const singles: FirstOrderSection[] = [];
  const pairs: SecondOrderSection[] = [];
  const remaining = [...factors];
  for (let factor = remaining.pop(); factor; factor = remaining.pop()) {
    const { root, order } = factor;
    const magnitudeWeight = order / 2;
    const partnerIndex = remaining.findIndex((other) => canPair(other, factor));
    if (partnerIndex < 0) {
      const phaseWeight = root.re > 0 ? -order : order;
      singles.push({ center: root.im, width: Math.abs(root.re), magnitudeWeight, phaseWeight });
    } else {
      const [{ root: partner }] = remaining.splice(partnerIndex, 1);
      const constant = root.re * partner.re;
      // Subtracting from 0 gives an undamped pair the slope +0, and so the phase +π past it.
      const slope = 0 - root.re - partner.re;
      pairs.push({ center: root.im, constant, slope, magnitudeWeight, phaseWeight: order });
    }
  }
  return { singles, pairs };
}

/** Returns arg K, in [−π, π), of the asymptote K·sⁿ at ω → 0. */
export function getRationalGainPhase({ gain, factors }: RationalFunction): number {
  const rootPhase = sumBy(factors, ({ root, order }) => order * getArgument(negateComplex(root)));
  return wrapGainPhase(getArgument(gain.mantissa) + rootPhase);
}

/**
 * Returns the logarithm of rational(s)·e^(−delay·s) as a sum over the roots, free of overflow. A root
 * on the imaginary axis changes the phase as the limit from the left half-plane does.
 */
export function createRationalLogarithm(
  rational: RationalFunction,
  delay: number,
): ContinuousLogarithm {
  const { atan2, log } = Math;
  const { singles, pairs } = createSections(rational.factors);
  const gainPhase = getRationalGainPhase(rational);
  const logGain = getLog2Magnitude(rational.gain) * Math.LN2;
  const phaseOffset =
    gainPhase +
    sumBy(singles, ({ phaseWeight, center, width }) => phaseWeight * atan2(center, width)) -
    sumBy(
      pairs,
      ({ phaseWeight, slope, constant }) => phaseWeight * atan2(slope * 0, constant + 0),
    );

  function evaluateLogarithm(omega: number): Complex {
    let re = logGain;
    let im = phaseOffset;
    for (let index = 0; index < singles.length; index++) {
      const { center, width, magnitudeWeight, phaseWeight } = singles[index];
      const offset = omega - center;
      re += magnitudeWeight * log(offset * offset + width * width);
      im += phaseWeight * atan2(offset, width);
    }
    for (let index = 0; index < pairs.length; index++) {
      const { center, constant, slope, magnitudeWeight, phaseWeight } = pairs[index];
      const x = (center - omega) * (center + omega) + constant;
      const y = slope * omega;
      re += magnitudeWeight * log(x * x + y * y);
      im += phaseWeight * atan2(y, x);
    }
    return { re, im: im - delay * omega };
  }

  return { evaluate: evaluateLogarithm, getGainPhase: () => gainPhase };
}
