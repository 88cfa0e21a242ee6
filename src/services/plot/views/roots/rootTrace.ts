import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import { frameRoots, type RootScale } from './rootScale';
import { drawRoots, type RootKind } from './rootShapes';
import type { FrequencyResponse } from '../../../analysis/frequencyResponse';
import { describeRoots, type RootDescription } from '../../../analysis/polesAndZeros';
import { listHiddenPoles, listPoles, listZeros } from '../../../analysis/rational/rationalFunction';
import { getTransferFunction } from '../../../analysis/transferFunction';
import { formatComplex } from '../../../formatting/formatComplex';
import type { Root } from '../../../math/polynomial/polynomial';
import type { ColorRole } from '../../../theme/palettes';
import { formatRoot, getRootSuffix } from '../../analysisSheet/rootTables';
import {
  formatFrequency,
  formatReadoutValue,
  PRECISE_DIGITS,
  READOUT_DIGITS,
} from '../../formatQuantities';
import type { FrequencyUnit } from '../../frequencyUnit';
import type { Curve, Trace } from '../../plotView';
import { describeCause } from '../../unavailableCauses';

/** Roots that are drawn with one kind of symbol. */
export interface RootSet {
  readonly kind: RootKind;
  readonly roots: readonly Root[];
  /** The colour of the workspace when absent. */
  readonly color?: ColorRole;
}

/** Of each kind. The details sheet lists all roots. */
const MAX_SPOKEN_ROOT_COUNT = 8;

const NOUNS: Record<RootKind, string> = {
  pole: 'pole',
  zero: 'zero',
  'closed-loop-pole': 'closed-loop pole',
};

/** Lists the zeros and then the poles of a rational H, which it keeps while its gain is 0. */
export function listOpenLoopRoots(response: FrequencyResponse): [RootSet, RootSet] {
  const { rational } = response.factorization;
  const hiddenPoles = listHiddenPoles(rational);
  return [
    { kind: 'zero', roots: [...listZeros(rational), ...hiddenPoles] },
    { kind: 'pole', roots: [...listPoles(rational), ...hiddenPoles] },
  ];
}

/** Returns the sentence that says why H has no roots to draw, or null if it has some. */
export function describeMissingRoots(response: FrequencyResponse): string | null {
  const system = getTransferFunction(response);
  if (system.status === 'unavailable') {
    return `${describeCause(system.reason, false)}, so its roots can’t be drawn.`;
  }
  const hasRoots = listOpenLoopRoots(response).some(({ roots }) => roots.length > 0);
  return hasRoots ? null : 'H is a constant, so it has no poles or zeros.';
}

/** Returns s, ζ and ωₙ for the crosshair. */
export function formatRootLines(root: RootDescription, unit: FrequencyUnit): string[] {
  const { value, dampingRatio, naturalFrequency } = root;
  return compact([
    `s = ${formatComplex(value, PRECISE_DIGITS)}${getRootSuffix(unit)}`,
    dampingRatio !== null && `ζ = ${formatReadoutValue(dampingRatio)}`,
    `${unit.variable}ₙ = ${formatFrequency(naturalFrequency, unit)}`,
  ]);
}

function summarizeRoots(kind: RootKind, roots: readonly RootDescription[]): string {
  const noun = NOUNS[kind];
  if (roots.length === 0) return `No ${noun}s.`;
  const texts = roots
    .filter(({ value }) => value.im >= 0)
    .map(
      ({ value, multiplicity }) =>
        formatRoot(value, READOUT_DIGITS) + (multiplicity > 1 ? ` (${multiplicity} times)` : ''),
    );
  const list = texts.slice(0, MAX_SPOKEN_ROOT_COUNT).join(', ');
  const ending = texts.length > MAX_SPOKEN_ROOT_COUNT ? ' and further out.' : '.';
  return `${upperFirst(noun)}${roots.length > 1 ? 's' : ''} at ${list}${ending}`;
}

/** Returns one curve of separate points for each set. Its inputs are the indices of the roots. */
export function createRootTrace(
  rootSets: readonly RootSet[],
  { getPosition }: RootScale,
  unit: FrequencyUnit,
): Trace {
  const sets = rootSets.map((set) => ({ ...set, roots: describeRoots(set.roots) }));
  const curves = sets.map(({ kind, roots, color }): Curve => {
    const xs = roots.map(({ value }) => getPosition(value.re));
    const ys = roots.map(({ value }) => getPosition(value.im));
    const points = roots.map(({ multiplicity }, index) => ({
      x: xs[index],
      y: ys[index],
      count: multiplicity,
    }));
    return {
      name: kind,
      paneIndex: 0,
      inputs: roots.map((_, index) => index),
      xs,
      ys,
      drawPoints: (pane, workspaceColor) => drawRoots(kind, points, pane, color ?? workspaceColor),
    };
  });
  return {
    curves,
    findBounds: () =>
      frameRoots(curves.flatMap(({ xs, ys }) => xs.map((re, index) => ({ re, im: ys[index] })))),
    evaluateAt(index, curveIndex) {
      const { kind, roots } = sets[curveIndex];
      if (!(index in roots)) return { points: [], lines: [] };
      const { xs, ys } = curves[curveIndex];
      const { multiplicity } = roots[index];
      return {
        points: [{ paneIndex: 0, x: xs[index], y: ys[index] }],
        lines: [
          multiplicity > 1 ? `${multiplicity} ${NOUNS[kind]}s` : upperFirst(NOUNS[kind]),
          ...formatRootLines(roots[index], unit),
        ],
      };
    },
    getSummary: () =>
      sets
        .map(({ kind, roots }) => summarizeRoots(kind, roots))
        .reverse()
        .join(' '),
  };
}
