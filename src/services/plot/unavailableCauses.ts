import type { Bounds, PlotModel } from './plotView';
import type { NoStepReason } from '../analysis/step/stepResponse';
import type { Task } from '../scheduling/task';

export function getSystemName(isClosedLoop: boolean): string {
  return isClosedLoop ? 'The closed loop' : 'H';
}

const PREDICATES: Record<NoStepReason, string> = {
  deadTime: 'has dead time',
  extremeDelay: 'has too long or too short a dead time',
  sampled: 'is a sampled system',
  delayedSum: 'is not a ratio of polynomials times one dead time',
  advance: 'has a negative dead time',
  irrational: 'is not a ratio of polynomials in s',
  complexCoefficients: 'has complex coefficients',
  improper: 'has more zeros than poles',
  orderTooHigh: 'has too high an order or too extreme values',
  undefined: 'is undefined',
};

/** Returns the clause that starts a sentence on why a result is missing: "H has dead time". */
export function describeCause(reason: NoStepReason, isClosedLoop: boolean): string {
  return `${getSystemName(isClosedLoop)} ${PREDICATES[reason]}`;
}

const EMPTY_BOUNDS: Bounds = { xExtent: null, yExtents: [null] };

/** Returns a model that draws nothing and gives `unavailableText` as the reason. */
export function createUnavailableModel(unavailableText: string): PlotModel {
  return {
    *isAvailable() {
      return false;
    },
    *sampleTrace() {
      return {
        curves: [],
        findBounds: () => EMPTY_BOUNDS,
        evaluateAt: () => ({ points: [], lines: [] }),
        getSummary: () => unavailableText,
      };
    },
    *findFitBounds() {
      return EMPTY_BOUNDS;
    },
    *computeAnalysis() {
      const verdict = { severity: 'info', text: unavailableText } as const;
      return { unavailableText, readouts: [], verdict, drawMarkers: () => [] };
    },
  };
}

export function* isModelAvailable({ isAvailable }: PlotModel): Task<boolean> {
  return !isAvailable || (yield* isAvailable());
}
