import partition from 'lodash/partition';

import type { Mode } from './modes';
import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  getDistance,
  getMagnitude,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
  ZERO,
} from '../../math/complex';
import { scaleByPowerOfTwo } from '../../math/scaledComplex';
import {
  getRelativeDegree,
  type LinearFactor,
  type RationalFunction,
} from '../rational/rationalFunction';

/** Poles whose residues are summed as one mode. */
interface Cluster {
  readonly poles: readonly LinearFactor[];
  readonly center: Complex;
  readonly radius: number;
}

/** The radius of a cluster times its end time. Its series grows as e^that, which must not overflow. */
const MAX_SERIES_RADIUS = 600;

/** From a center at its left edge, the series of a cluster of real poles has terms of one sign. */
function createCluster(poles: readonly LinearFactor[]): Cluster {
  const omegas = poles.map(({ root }) => root.im);
  const center = createComplex(
    Math.min(...poles.map(({ root }) => root.re)),
    (Math.min(...omegas) + Math.max(...omegas)) / 2,
  );
  return { poles, center, radius: Math.max(...poles.map(({ root }) => getDistance(root, center))) };
}

/** Groups `poles` by single linkage: any two closer than `linkDistance` share a group. */
function groupPoles(poles: readonly LinearFactor[], linkDistance: number): LinearFactor[][] {
  return poles.reduce<LinearFactor[][]>((groups, pole) => {
    const [linked, others] = partition(groups, (group) =>
      group.some(({ root }) => getDistance(root, pole.root) < linkDistance),
    );
    return [...others, [...linked.flat(), pole]];
  }, []);
}

/**
 * Turns the divided differences f[z₀], f[z₀, z₁], … over `nodes`, in place, into those of
 * f(z)·(z − root)/scale, by the Leibniz rule.
 */
function multiplyDifferences(
  differences: Complex[],
  nodes: readonly Complex[],
  root: Complex,
  scale: number,
): void {
  for (let index = nodes.length - 1; index >= 0; index--) {
    const product = multiplyComplex(differences[index], subtractComplex(nodes[index], root));
    const sum = index === 0 ? product : addComplex(product, differences[index - 1]);
    differences[index] = scaleComplex(sum, 1 / scale);
  }
}

/** The inverse of `multiplyDifferences`. */
function divideDifferences(
  differences: Complex[],
  nodes: readonly Complex[],
  root: Complex,
  scale: number,
): void {
  for (let index = 0; index < nodes.length; index++) {
    const sum = scaleComplex(differences[index], scale);
    const product = index === 0 ? sum : subtractComplex(sum, differences[index - 1]);
    differences[index] = divideComplex(product, subtractComplex(nodes[index], root));
  }
}

/** Returns the degree at which the Taylor series of eˣ has converged for |x| ≤ `radius`. */
function getSeriesDegree(radius: number): number {
  let degree = 0;
  for (let logTerm = Math.log(radius); logTerm > Math.log(Number.EPSILON); degree++) {
    logTerm += Math.log(radius / (degree + 2));
  }
  return degree;
}

/**
 * With `transform` = G(s)/Π(s − pole), the residues of transform·e^(st) in `cluster` add up to the
 * divided difference of G(s)·e^(st) over its poles. Expanding e^(st) about the center gives that
 * without dividing by the distance between two of them. The variable is z = (s − center)·timeUnit,
 * and `timeUnit` is a power of two.
 */
function createMode(transform: RationalFunction, cluster: Cluster, timeUnit: number): Mode {
  const { poles, center, radius } = cluster;
  const convertPoint = (s: Complex): Complex => scaleComplex(subtractComplex(s, center), timeUnit);
  const nodes = poles.flatMap(({ root, order }) =>
    new Array<Complex>(-order).fill(convertPoint(root)),
  );
  const differences = nodes.map(() => ZERO);
  differences[0] = createComplex((center.im > 0 ? 2 : 1) * transform.gain.mantissa.re);

  // Each factor is scaled to about 1, since their product can overflow before the gain applies.
  let exponent =
    transform.gain.exponent + Math.round(Math.log2(timeUnit)) * (getRelativeDegree(transform) - 1);
  for (const factor of transform.factors) {
    if (poles.includes(factor)) continue;
    const root = convertPoint(factor.root);
    const shift = Math.round(Math.log2(Math.max(getMagnitude(root), radius * timeUnit)));
    const applyFactor = factor.order > 0 ? multiplyDifferences : divideDifferences;
    for (let count = 0; count < Math.abs(factor.order); count++) {
      applyFactor(differences, nodes, root, 2 ** shift);
    }
    exponent += shift * factor.order;
  }

  const coefficients: Complex[] = [];
  const coefficientCount = nodes.length + getSeriesDegree(radius * timeUnit);
  while (coefficients.length < coefficientCount) {
    coefficients.push(scaleByPowerOfTwo(differences[nodes.length - 1], exponent));
    multiplyDifferences(differences, nodes, ZERO, coefficients.length);
  }
  return { pole: center, coefficients, timeUnit };
}

/** Returns the smallest power of two that is at least `time`. */
export function ceilToPowerOfTwo(time: number): number {
  return 2 ** Math.ceil(Math.log2(time));
}

/** Inverts a strictly proper Laplace `transform` into one mode for each pole, valid for all t ≥ 0. */
export function expandPartialFractions(transform: RationalFunction): Mode[] {
  return transform.factors
    .filter(({ root, order }) => order < 0 && root.im >= 0)
    .map((pole) => {
      const timeUnit = ceilToPowerOfTwo(1 / (getMagnitude(pole.root) || 1));
      return createMode(transform, { poles: [pole], center: pole.root, radius: 0 }, timeUnit);
    });
}

/**
 * Inverts `transform` into one mode for each group of poles closer than `linkDistance`. The modes
 * are valid up to `endTime`, a power of two. Returns null if a group is too wide.
 */
export function expandClusters(
  transform: RationalFunction,
  linkDistance: number,
  endTime: number,
): Mode[] | null {
  const poles = transform.factors.filter(({ order }) => order < 0);
  const clusters = groupPoles(poles, linkDistance)
    .map(createCluster)
    .filter(({ center }) => center.im >= 0);
  if (clusters.some(({ radius }) => radius * endTime > MAX_SERIES_RADIUS)) return null;
  return clusters.map((cluster) => createMode(transform, cluster, endTime));
}
