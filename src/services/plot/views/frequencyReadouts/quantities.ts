import camelCase from 'lodash/camelCase';
import memoize from 'lodash/memoize';

import type { FrequencyUnit } from '../../frequencyUnit';
import type { Quantity } from '../../plotView';

const getQuantityId = memoize(camelCase);

export function createQuantity(name: string, value: number, unit: string): Quantity {
  return { id: getQuantityId(name), name, value, unit };
}

export function createFrequencyQuantity(
  name: string,
  omega: number,
  unit: FrequencyUnit,
): Quantity {
  return createQuantity(name, omega / unit.radiansPerSecond, unit.symbol);
}
