import { z } from 'zod';

import { FUNCTION_NAMES } from './functionNames';
import { findLimitError } from './limits';
import {
  DIGITS,
  type EditorNode,
  OPERATORS,
  POSTFIX_OPERATORS,
  type Row,
  SI_PREFIXES,
  SLOT_NAMES,
  STRUCTURE_TYPES,
} from './nodes';

/** A finite value: `z.number()` rejects NaN and the infinities. */
export const complexSchema = z.object({ re: z.number(), im: z.number() });

const structureSchema = z
  .object({
    type: z.literal(STRUCTURE_TYPES),
    slots: z.array(z.array(z.lazy(() => nodeSchema))),
  })
  .refine(({ type, slots }) => slots.length === SLOT_NAMES[type].length, {
    error: 'slots must have one row for each name in SLOT_NAMES[type]',
  });

const nodeSchema: z.ZodType<EditorNode> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('digit'), value: z.literal(DIGITS) }),
  z.object({ type: z.literal('operator'), value: z.literal(OPERATORS) }),
  z.object({ type: z.literal('postfix'), value: z.literal(POSTFIX_OPERATORS) }),
  z.object({ type: z.literal('prefix'), value: z.literal(SI_PREFIXES) }),
  z.object({
    type: z.literal('symbol'),
    name: z.string().min(1),
    subscript: z.string().optional(),
    isSubscriptOpen: z.literal(true).optional(),
  }),
  z.object({ type: z.literal('constant'), id: z.string() }),
  z.object({ type: z.literal('recalled'), label: z.string(), value: complexSchema }),
  z.object({ type: z.literal('function'), name: z.literal(FUNCTION_NAMES) }),
  z.object({ type: z.literal(['exponentMarker', 'openBracket', 'closeBracket']) }),
  structureSchema,
]);

export const rowSchema: z.ZodType<Row> = z
  .array(nodeSchema)
  .refine((row) => findLimitError(row) === null, {
    error: 'row exceeds MAX_NODE_COUNT or MAX_DEPTH',
  });
