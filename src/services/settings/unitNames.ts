import type { SDefinition } from './settings';
import type { AngleUnit } from '../expression/evaluation';

export const ANGLE_UNIT_NAMES: Readonly<Record<AngleUnit, string>> = {
  rad: 'radians',
  deg: 'degrees',
};

/** The unit of the frequency axis for an expression in s. */
export const FREQUENCY_UNIT_NAMES: Readonly<Record<SDefinition, string>> = {
  jw: 'rad/s',
  j2pif: 'Hz',
};
