import { getUnitPhasor, rotateByQuarterTurns } from './angles';
import { type Complex, divideComplex, INFINITY, ONE } from './complex';

/** Returns sin(x + jy) = sin x·cosh y + j·cos x·sinh y. A zero factor cancels an overflow. */
function combineSine(sinX: number, cosX: number, y: number): Complex {
  if (y === 0) return { re: sinX, im: 0 };
  return { re: sinX === 0 ? 0 : sinX * Math.cosh(y), im: cosX === 0 ? 0 : cosX * Math.sinh(y) };
}

/**
 * Returns tan(x + jy) = (sin x·cos x·sech²y + j·tanh y) / (cos²x + sin²x·tanh²y), a form with no
 * cancellation and no overflow.
 */
function combineTangent(sinX: number, cosX: number, y: number): Complex {
  if (y === 0) return cosX === 0 ? INFINITY : { re: sinX / cosX, im: 0 };
  const tanhY = Math.tanh(y);
  const norm = Math.hypot(cosX, sinX * tanhY);
  return { re: (sinX * cosX) / Math.cosh(y) ** 2 / norm / norm, im: tanhY / norm / norm };
}

export function computeSin(z: Complex): Complex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineSine(sinX, cosX, z.im);
}

/** cos z = sin(π/2 - z). */
export function computeCos(z: Complex): Complex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineSine(cosX, sinX, -z.im);
}

export function computeTan(z: Complex): Complex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineTangent(sinX, cosX, z.im);
}

/** cot z = tan(π/2 - z). */
export function computeCot(z: Complex): Complex {
  const { re: cosX, im: sinX } = getUnitPhasor(z.re);
  return combineTangent(cosX, sinX, -z.im);
}

export function computeSec(z: Complex): Complex {
  return divideComplex(ONE, computeCos(z));
}

export function computeCsc(z: Complex): Complex {
  return divideComplex(ONE, computeSin(z));
}

/** sinh z = -j·sin(jz). */
export function computeSinh(z: Complex): Complex {
  return rotateByQuarterTurns(computeSin(rotateByQuarterTurns(z, 1)), -1);
}

/** cosh z = cos(jz). */
export function computeCosh(z: Complex): Complex {
  return computeCos(rotateByQuarterTurns(z, 1));
}

/** tanh z = -j·tan(jz). */
export function computeTanh(z: Complex): Complex {
  return rotateByQuarterTurns(computeTan(rotateByQuarterTurns(z, 1)), -1);
}
