import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import { type ContinuousLogarithm, wrapGainPhase } from './continuousLogarithm';
import { type Factorization, hasClosedForm } from './factorization';
import { createRationalLogarithm } from './rationalLogarithm';
import type { Complex } from '../../math/complex';
import type { Task } from '../../scheduling/task';

/** Returns ln H as the sum of the logarithms of its factors. */
export function createProductLogarithm(factorization: Factorization): ContinuousLogarithm {
  const rationalLogarithm = createRationalLogarithm(factorization.rational, factorization.delay);
  if (hasClosedForm(factorization)) return rationalLogarithm;

  const factors = [...factorization.irrationalFactors, { logarithm: rationalLogarithm, order: 1 }];
  const evaluators = factors.map(({ logarithm }) => logarithm.evaluate);
  const orders = factors.map(({ order }) => order);
  const sumGainPhases = once(() =>
    sumBy(factors, ({ logarithm, order }) => order * (logarithm.getGainPhase?.() ?? 0)),
  );
  const getGainPhase = (): number => wrapGainPhase(sumGainPhases());
  let phaseOffset: number | undefined;

  function evaluateLogarithm(omega: number): Complex {
    phaseOffset ??= getGainPhase() - sumGainPhases();
    let re = 0;
    let im = phaseOffset;
    for (let index = 0; index < evaluators.length; index++) {
      const value = evaluators[index](omega);
      re += orders[index] * value.re;
      im += orders[index] * value.im;
    }
    return { re, im };
  }

  function* unwrapPhase(omegaMax: number): Task<void> {
    for (const { logarithm } of factors) {
      if (logarithm.unwrapPhase) yield* logarithm.unwrapPhase(omegaMax);
    }
  }

  return { evaluate: evaluateLogarithm, unwrapPhase, getGainPhase };
}
