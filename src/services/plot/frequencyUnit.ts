import type { SyntaxNode } from '../expression/syntaxTree';
import { listVariables } from '../expression/treeQueries';
import { RADIANS_PER_TURN } from '../math/angles';
import type { SDefinition } from '../settings/settings';

export interface FrequencyUnit {
  readonly variable: 'f' | 'ω';
  readonly symbol: 'Hz' | 'rad/s';
  readonly radiansPerSecond: number;
}

const HERTZ: FrequencyUnit = { variable: 'f', symbol: 'Hz', radiansPerSecond: RADIANS_PER_TURN };
const RADIANS_PER_SECOND: FrequencyUnit = { variable: 'ω', symbol: 'rad/s', radiansPerSecond: 1 };

export function selectFrequencyUnit(tree: SyntaxNode, sDefinition: SDefinition): FrequencyUnit {
  const variables = listVariables(tree);
  const isInHertz = variables.has('f') || (variables.has('s') && sDefinition === 'j2pif');
  return isInHertz ? HERTZ : RADIANS_PER_SECOND;
}
