import { getMagnitude } from './complex';
import { type Decimal, PI } from './decimal';
import { parseEstimate } from './decimalEstimate';
import { convertToDoubles, type DecimalValue } from './decimalValue';
import { getArgument } from './primitives';
import { DEGREES_PER_RADIAN } from '../angles';
import * as double from '../complex';

/** Relative. Bounds the error of a magnitude or an angle that is computed in doubles. */
const APPROXIMATION_ERROR_RATIO = 8 * Number.EPSILON;

/** Ziv's strategy: calls the slow `computeDecimal` only if `approximation` might round differently. */
function refineIfAmbiguous(
  approximation: number,
  digitCount: number,
  computeDecimal: () => Decimal,
): string {
  const lower = (approximation * (1 - APPROXIMATION_ERROR_RATIO)).toPrecision(digitCount);
  const upper = (approximation * (1 + APPROXIMATION_ERROR_RATIO)).toPrecision(digitCount);
  const isCertain = lower === upper && Number.isFinite(approximation);
  return (isCertain ? approximation : computeDecimal()).toString();
}

/** Returns decimal texts that round correctly to `digitCount` significant digits. */
export function convertToPolar(
  value: DecimalValue,
  digitCount: number,
): { magnitude: string; degrees: string } {
  const rounded = convertToDoubles(value);
  const z = double.isInNormalRange(double.multiplyComplex(rounded, rounded))
    ? rounded
    : double.UNDEFINED;
  const computeMagnitude = (): Decimal => getMagnitude(parseEstimate(value).value);
  const computeDegrees = (): Decimal => getArgument(parseEstimate(value).value).times(180).div(PI);
  return {
    magnitude: refineIfAmbiguous(double.getMagnitude(z), digitCount, computeMagnitude),
    degrees: refineIfAmbiguous(
      double.getArgument(z) * DEGREES_PER_RADIAN,
      digitCount,
      computeDegrees,
    ),
  };
}
