import { createExactValue } from '../../math/decimal/decimalValue';
import { createDecimalNode, createNumberNode, type NumberNode } from '../syntaxTree';

export const IMAGINARY_UNIT_NODE = createNumberNode(0, 1);

export const EULER_NUMBER_NODE = createDecimalNode(
  createExactValue('2.718281828459045235360287471352662497757247093699959574966967627724077'),
);

const PI_NODE = createDecimalNode(
  createExactValue('3.141592653589793238462643383279502884197169399375105820974944592307816'),
);

/** π/180. */
export const DEGREE_NODE = createDecimalNode(
  createExactValue('0.01745329251994329576923690768488612713442871888541725456097191440171009'),
);

export const CONSTANT_NODES: ReadonlyMap<string, NumberNode> = new Map([
  ['j', IMAGINARY_UNIT_NODE],
  ['e', EULER_NUMBER_NODE],
  ['π', PI_NODE],
]);
