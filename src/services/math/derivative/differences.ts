/**
 * f(z) - f(c) for the functions that are nearly constant around a value other than 0. Subtracting their values
 * there would leave no digits, so these forms avoid it. They hold for z near c.
 */
import { rotateByQuarterTurns } from '../angles';
import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  getMagnitude,
  multiplyComplex,
  ONE,
  scaleComplex,
  subtractComplex,
} from '../complex';
import { computeAtan } from '../inverseTrigonometry';
import { computeCos, computeCosh, computeSin, computeSinh } from '../trigonometry';

export type Difference = (z: Complex, c: Complex) => Complex;

/** cos z - cos c = -2·sin((z + c)/2)·sin((z - c)/2). */
export function subtractCosines(z: Complex, c: Complex): Complex {
  const sumSine = computeSin(scaleComplex(addComplex(z, c), 1 / 2));
  const differenceSine = computeSin(scaleComplex(subtractComplex(z, c), 1 / 2));
  return scaleComplex(multiplyComplex(sumSine, differenceSine), -2);
}

/** sec z - sec c = (cos c - cos z)/(cos z·cos c). */
export function subtractSecants(z: Complex, c: Complex): Complex {
  const product = multiplyComplex(computeCos(z), computeCos(c));
  return divideComplex(subtractCosines(c, z), product);
}

/** cosh z = cos(jz). */
export function subtractHyperbolicCosines(z: Complex, c: Complex): Complex {
  return subtractCosines(rotateByQuarterTurns(z, 1), rotateByQuarterTurns(c, 1));
}

/** tanh z - tanh c = sinh(z - c)/(cosh z·cosh c). */
export function subtractHyperbolicTangents(z: Complex, c: Complex): Complex {
  const product = multiplyComplex(computeCosh(z), computeCosh(c));
  return divideComplex(computeSinh(subtractComplex(z, c)), product);
}

/** atan z - atan c = atan((z - c)/(1 + zc)). */
export function subtractArctangents(z: Complex, c: Complex): Complex {
  const tangent = divideComplex(subtractComplex(z, c), addComplex(ONE, multiplyComplex(z, c)));
  return computeAtan(tangent);
}

/** |z| - |c| = (|z|² - |c|²)/(|z| + |c|). */
export function subtractMagnitudes(z: Complex, c: Complex): Complex {
  const sum = getMagnitude(z) + getMagnitude(c);
  const getPartTerm = (part: keyof Complex): number =>
    (z[part] - c[part]) * ((z[part] + c[part]) / sum);
  return createComplex(sum === 0 ? 0 : getPartTerm('re') + getPartTerm('im'));
}
