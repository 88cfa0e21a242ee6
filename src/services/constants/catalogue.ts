import constants from '../../../assets/constants.json';

export interface PhysicalConstant {
  /** The argument of `const(…)` in text. Stored expressions refer to it, so it never changes. */
  readonly id: string;
  readonly symbol: string;
  readonly subscript?: string;
  readonly name: string;
  /** The CODATA 2022 value in SI units. */
  readonly value: number;
  /** As displayed, such as "m/s²". Empty for a dimensionless constant. */
  readonly unit: string;
  readonly category: string;
  /** Alternative names and symbols, used only for search. */
  readonly aliases: readonly string[];
  /** Another common form of `unit`, used only for search. */
  readonly equivalentUnit?: string;
}

/** In display order, with the constants of one category adjacent. */
export const PHYSICAL_CONSTANTS: readonly PhysicalConstant[] = constants;

const CONSTANTS_BY_ID = new Map(PHYSICAL_CONSTANTS.map((constant) => [constant.id, constant]));

export function findConstant(id: string): PhysicalConstant | undefined {
  return CONSTANTS_BY_ID.get(id);
}

/** Returns the symbol and its subscript as plain text, such as "kB". */
export function formatConstantSymbol({ symbol, subscript = '' }: PhysicalConstant): string {
  return symbol + subscript;
}
