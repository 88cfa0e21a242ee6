import type { AngleUnit } from '../expression/evaluation';

export const ANGLE_UNIT_NAMES: Readonly<Record<AngleUnit, string>> = {
  rad: 'radians',
  deg: 'degrees',
};
