/** Piecewise constant functions of the real part. Roundoff never moves a value across a step. */
import { type Complex, createComplex, ONE, UNDEFINED, ZERO } from './complex';
import { snapToInteger } from './roundoff';

export function computeFloor({ re }: Complex): Complex {
  return createComplex(Math.floor(snapToInteger(re)));
}

export function computeCeil({ re }: Complex): Complex {
  return createComplex(Math.ceil(snapToInteger(re)));
}

/** Rounds half away from zero. */
export function computeRound({ re }: Complex): Complex {
  if (Number.isInteger(re)) return createComplex(re);
  return createComplex(Math.sign(re) * Math.round(snapToInteger(2 * Math.abs(re)) / 2));
}

export function computeUnitStep({ re }: Complex): Complex {
  if (re >= 0) return ONE;
  return re < 0 ? ZERO : UNDEFINED;
}
