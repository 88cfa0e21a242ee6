import { tickStep } from 'd3-array';
import clamp from 'lodash/clamp';

import { getValueAtFraction, MAX_SLIDER_PRECISION, type Slider } from './slider';
import type { SliderRange } from './sliderRange';
import { listFreeSymbols } from '../../editor/freeSymbols';
import { type Formulas, getSlot, isStructure, type Row } from '../../editor/nodes';

export type StepDirection = 1 | -1;

/** What − and + move through: the multiples of a number, or the E24 series. */
type SliderStep = number | 'E24';

/** The preferred values of IEC 60063 in the decade from 10. */
// prettier-ignore
const E24_VALUES = [
  10, 11, 12, 13, 15, 16, 18, 20, 22, 24, 27, 30,
  33, 36, 39, 43, 47, 51, 56, 62, 68, 75, 82, 91,
];

/** A round step divides a linear range into about this many parts. */
const ROUND_STEP_COUNT = 100;

/** A limit that holds one of these is an integer whatever its letters are. */
const ROUNDING_FUNCTION_NAMES = ['floor', 'ceil', 'round'];

function listSumLimits(row: Row): Row[] {
  return row.filter(isStructure).flatMap((structure) => {
    const innerLimits = structure.slots.flatMap(listSumLimits);
    if (structure.type !== 'sum') return innerLimits;
    return [getSlot(structure, 'lower'), getSlot(structure, 'upper'), ...innerLimits];
  });
}

function hasRoundingFunction(row: Row): boolean {
  return row.some(
    (node) => node.type === 'function' && ROUNDING_FUNCTION_NAMES.includes(node.name),
  );
}

/** Tells whether a limit of a Σ, in `row` or in a formula that it uses, needs `symbolId` to be whole. */
export function isSumLimit(symbolId: string, row: Row, formulas: Formulas): boolean {
  const formulaRows = listFreeSymbols(row, formulas).map((id) => formulas.get(id) ?? []);
  return [row, ...formulaRows]
    .flatMap(listSumLimits)
    .filter((limit) => !hasRoundingFunction(limit))
    .some((limit) => listFreeSymbols(limit, formulas).includes(symbolId));
}

/** Returns the integer of `range` nearest to the track position `fraction`, if it holds any. */
export function getIntegerAtFraction(range: SliderRange, fraction: number): number {
  const integer = Math.round(getValueAtFraction(range, fraction));
  return clamp(clamp(integer, Math.ceil(range.min), Math.floor(range.max)), range.min, range.max);
}

export function getSliderStep({ min, max, scale }: SliderRange, isInteger: boolean): SliderStep {
  if (isInteger) return 1;
  return scale === 'logarithmic' ? 'E24' : tickStep(min, max, ROUND_STEP_COUNT);
}

/** Lists in ascending order some values of `step`, among them the neighbours of `value`. */
function listNearbyValues(value: number, step: SliderStep): number[] {
  if (step === 'E24') {
    const exponent = Math.floor(Math.log10(value)) - 1;
    return [-1, 0, 1].flatMap((offset) =>
      E24_VALUES.map((digits) => Number(`${digits}e${exponent + offset}`)),
    );
  }
  const stepIndex = Math.round(value / step);
  return [-1, 0, 1].map((offset) =>
    Number(((stepIndex + offset) * step).toPrecision(MAX_SLIDER_PRECISION)),
  );
}

/** Returns the next value in `direction`, which stops at a typed limit, or null if there is none. */
export function findNextValue(
  slider: Slider,
  step: SliderStep,
  direction: StepDirection,
): number | null {
  const { value, min, max } = slider;
  const candidates = listNearbyValues(value, step).filter(
    (candidate) => Number.isFinite(candidate) && Math.sign(candidate - value) === direction,
  );
  const neighbor = candidates.at(direction > 0 ? 0 : -1) ?? value;
  const nextValue = slider.isRangeTyped ? clamp(neighbor, min, max) : neighbor;
  const isOnScale = slider.scale === 'linear' || nextValue > 0;
  return isOnScale && nextValue !== value ? nextValue : null;
}
