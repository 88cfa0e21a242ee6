import * as v from 'valibot';

import { FUNCTION_NAMES } from './functionNames';
import { findLimitError } from './limits';
import {
  DIGITS,
  type EditorNode,
  isStructure,
  OPERATORS,
  POSTFIX_OPERATORS,
  type Row,
  SI_PREFIXES,
  SLOT_NAMES,
  STRUCTURE_TYPES,
} from './nodes';
import { decimalValueSchema } from '../math/decimal/decimalValue';

const flagSchema = v.optional(v.literal(true));

const nodeSchema: v.GenericSchema<unknown, EditorNode> = v.pipe(
  v.variant('type', [
    v.object({ type: v.literal('digit'), value: v.picklist(DIGITS) }),
    v.object({
      type: v.literal('operator'),
      value: v.picklist(OPERATORS),
      suppliesDegreeSign: flagSchema,
    }),
    v.object({
      type: v.literal('symbol'),
      name: v.pipe(v.string(), v.nonEmpty()),
      subscript: v.optional(v.string()),
      isSubscriptOpen: flagSchema,
    }),
    v.object({ type: v.literal('openBracket'), hasProductDot: flagSchema }),
    v.object({ type: v.literal('closeBracket'), isSupplied: flagSchema }),
    v.object({ type: v.picklist(['exponentMarker', 'infinity']) }),
    v.object({
      type: v.picklist(STRUCTURE_TYPES),
      slots: v.array(v.array(v.lazy(() => nodeSchema))),
    }),
    v.object({ type: v.literal('function'), name: v.picklist(FUNCTION_NAMES) }),
    v.object({
      type: v.literal('postfix'),
      value: v.picklist(POSTFIX_OPERATORS),
      isSupplied: flagSchema,
    }),
    v.object({ type: v.literal('prefix'), value: v.picklist(SI_PREFIXES) }),
    v.object({ type: v.literal('constant'), id: v.string() }),
    v.object({ type: v.literal('recalled'), label: v.string(), value: decimalValueSchema }),
  ]),
  v.check(
    (node) => !isStructure(node) || node.slots.length === SLOT_NAMES[node.type].length,
    'slots must have one row for each name in SLOT_NAMES[type]',
  ),
);

export const rowSchema: v.GenericSchema<unknown, Row> = v.pipe(
  v.array(nodeSchema),
  v.check((row) => findLimitError(row) === null, 'row exceeds MAX_NODE_COUNT or MAX_DEPTH'),
);
