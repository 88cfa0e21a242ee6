/** The ° that ∠ supplies is derived from the finished angle, so the order of keys cannot matter. */
import range from 'lodash/range';

import { hasUnclosedBracket, isOpeningBracket, matchBrackets } from './brackets';
import { ANGLE_FUNCTIONS } from './functionNames';
import {
  type EditorNode,
  type EditorState,
  type Formulas,
  isStructure,
  type Row,
  SLOT_NAMES,
} from './nodes';
import { findProductEnd } from './operands';
import { applySplice, type Splice } from './paths';
import { getSymbolId } from './symbols';
import { isDegreeSign, isOperator, isSuppliedDegreeSign, SUPPLIED_DEGREE_SIGN } from './tokens';

/** Closes a bracket that is left open in an angle. Its implied partner would enclose the °. */
const SUPPLIED_BRACKET: EditorNode = { type: 'closeBracket', isSupplied: true };

function isTypedDegreeSign(node: EditorNode | undefined): boolean {
  return isDegreeSign(node) && !isSuppliedDegreeSign(node);
}

function returnsAngle(node: EditorNode): boolean {
  return node.type === 'atan2' || (node.type === 'function' && ANGLE_FUNCTIONS.includes(node.name));
}

/**
 * Tells whether `angle`, with its formulas written out, holds π outside a denominator, a function
 * that returns an angle, or a ° that the user typed.
 */
function hasOwnUnit(angle: Row, formulas: Formulas): boolean {
  const numeratorRows = new Set([angle]);
  const denominatorRows = new Set<Row>();
  // A set's iterator also visits the rows added meanwhile, each once, so a cycle of formulas ends.
  for (const rows of [numeratorRows, denominatorRows]) {
    for (const row of rows) {
      let divisorEnd = 0;
      for (const [index, node] of row.entries()) {
        const nodeRows = index < divisorEnd ? denominatorRows : rows;
        if (isTypedDegreeSign(node) || returnsAngle(node)) return true;
        if (isOperator(node, '÷')) {
          divisorEnd = Math.max(divisorEnd, findProductEnd(row, index + 1));
        } else if (node.type === 'symbol') {
          const symbolId = getSymbolId(node);
          if (symbolId === 'π' && nodeRows === numeratorRows) return true;
          nodeRows.add(formulas.get(symbolId) ?? []);
        } else if (isStructure(node)) {
          node.slots.forEach((slot, slotIndex) =>
            (SLOT_NAMES[node.type][slotIndex] === 'denominator' ? denominatorRows : nodeRows).add(
              slot,
            ),
          );
        }
      }
    }
  }
  return false;
}

/**
 * Returns the index at which the ° of the angle that starts at `startIndex` belongs.
 * `claimedIndices` are the nodes that belong to later angles.
 */
function findAngleEnd(row: Row, startIndex: number, claimedIndices: readonly number[]): number {
  const productEnd = findProductEnd(row, startIndex);
  const pairs = matchBrackets(row);
  for (let index = startIndex; index < productEnd; index++) {
    const node = row[index];
    // A supplied ° never splits a number, as it would once the + of 10∠3°+0 is deleted.
    const isFreeSign =
      isSuppliedDegreeSign(node) &&
      !claimedIndices.includes(index) &&
      row[index + 1]?.type !== 'digit';
    if (isFreeSign || isTypedDegreeSign(node)) return index;
    if (isOpeningBracket(node)) {
      index = pairs.find(({ openIndex }) => openIndex === index)?.closeIndex ?? index;
    }
  }
  return productEnd;
}

/** Returns one change that brings the supplied signs of `row` itself closer to the rule. */
function findRowCorrection(row: Row, formulas: Formulas): Splice | null {
  const claimedIndices: number[] = [];
  for (let index = row.length - 1; index >= 0; index--) {
    const node = row[index];
    if (node.type !== 'operator' || !node.suppliesDegreeSign) continue;
    const endIndex = findAngleEnd(row, index + 1, claimedIndices);
    const angle = row.slice(index + 1, endIndex);
    claimedIndices.push(
      ...range(index, endIndex).filter((nodeIndex) => !isDegreeSign(row[nodeIndex])),
    );
    if (isTypedDegreeSign(row[endIndex]) || hasOwnUnit(angle, formulas)) continue;
    if (hasUnclosedBracket(angle))
      return { path: [endIndex], removeCount: 0, nodes: [SUPPLIED_BRACKET] };
    if (!isSuppliedDegreeSign(row[endIndex]))
      return { path: [endIndex], removeCount: 0, nodes: [SUPPLIED_DEGREE_SIGN] };
    claimedIndices.push(endIndex);
  }
  const strayIndex = row.findIndex(
    (node, index) => 'isSupplied' in node && !claimedIndices.includes(index),
  );
  return strayIndex < 0 ? null : { path: [strayIndex], removeCount: 1, nodes: [] };
}

function findCorrection(row: Row, formulas: Formulas): Splice | null {
  let hasAngle = false;
  for (let index = 0; index < row.length; index++) {
    const node = row[index];
    hasAngle ||= 'suppliesDegreeSign' in node || 'isSupplied' in node;
    if (!isStructure(node)) continue;
    for (let slotIndex = 0; slotIndex < node.slots.length; slotIndex++) {
      const splice = findCorrection(node.slots[slotIndex], formulas);
      if (splice) return { ...splice, path: [index, slotIndex, ...splice.path] };
    }
  }
  return hasAngle ? findRowCorrection(row, formulas) : null;
}

/** Puts a ° after the whole angle of each ∠ that supplies one, unless the angle has its own unit. */
export function deriveDegreeSigns(state: EditorState, formulas: Formulas): EditorState {
  const splice = findCorrection(state.row, formulas);
  return splice ? deriveDegreeSigns(applySplice(state, splice), formulas) : state;
}
