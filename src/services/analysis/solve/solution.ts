import type { DecimalValue } from '../../math/decimal/decimalValue';
import type { Interval } from '../../math/interval';

/** The letter to solve for. The interval is the range of its slider. */
export interface Unknown extends Interval {
  readonly symbolId: string;
  /** Its current value, at which the search starts. */
  readonly start: number;
  /** True for a limit of a sum. */
  readonly isInteger: boolean;
}

export interface Solution {
  readonly value: DecimalValue;
  /** Above 1 only for a repeated root of a polynomial. */
  readonly multiplicity: number;
}

export interface SolveOutcome {
  /** Nearest to the start first. */
  readonly solutions: readonly Solution[];
  /** 'all': no other solution exists. 'identity': every value is one, and none is listed. */
  readonly coverage: 'found' | 'all' | 'identity';
}
