import partition from 'lodash/partition';

import type { Row } from '@/src/services/editor/nodes';
import { compileExpression } from '@/src/services/expression/compileExpression';
import { resolveExpression } from '@/src/services/expression/resolve/resolveExpression';
import { listVariables } from '@/src/services/expression/treeQueries';
import { getMagnitude, subtractComplex } from '@/src/services/math/complex';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import { findVariable, type Variable } from '@/src/services/variables/variable';
import { parseText } from '@/tests/support/parseText';
import { getPasteError } from '@/tests/support/pasteText';
import { insertParsedText, listAllReadings, pasteWorkspace } from '@/tests/support/pasteWorkspace';

import { cases } from './cases/scripts.json';

const RELATIVE_TOLERANCE = 1e-12;

const [refusedCases, acceptedCases] = partition(cases, ({ expected }) => 'isRefused' in expected);

/** Evaluates `row` with a different value for each unassigned letter and for the plot variable. */
function evaluateWithVariables(row: Row, variables: readonly Variable[]) {
  const { tree, parameters } = resolveExpression(row, listUsedVariables(row, variables), 'rad');
  const symbolIds = Object.keys(parameters);
  const unassignedIds = symbolIds.filter((symbolId) => !findVariable(variables, symbolId)).sort();
  const parameterValues = Object.fromEntries([
    ...symbolIds.map((symbolId) => [symbolId, Number(parameters[symbolId].re)]),
    ...unassignedIds.map((symbolId, index) => [symbolId, Math.sqrt(index + 2.5)]),
  ]);
  return {
    letters: [...unassignedIds, ...listVariables(tree)],
    value: compileExpression(tree, { profile: 'final', parameterValues }).evaluate(0.37),
  };
}

describe('script reference cases', () => {
  it.each(acceptedCases.map((referenceCase) => [referenceCase.id, referenceCase]))(
    '%s',
    (_id, { text, expected: { equivalentExpression, mayAsk } }) => {
      const expected = evaluateWithVariables(parseText(equivalentExpression), []);

      const workspaces = mayAsk
        ? listAllReadings(text).map((reading) => insertParsedText(reading))
        : [pasteWorkspace(text)];

      const outcomes = workspaces.map(({ row, variables }) => {
        const { letters, value } = evaluateWithVariables(row, variables);
        const error = getMagnitude(subtractComplex(value, expected.value));
        return {
          letters,
          value,
          isClose: error <= RELATIVE_TOLERANCE * getMagnitude(expected.value),
        };
      });
      expect(outcomes).toContainEqual(
        expect.objectContaining({ letters: expected.letters, isClose: true }),
      );
    },
  );

  it.each(refusedCases.map((referenceCase) => [referenceCase.id, referenceCase]))(
    '%s',
    (_id, { text }) => {
      expect(getPasteError(text)).toEqual(expect.any(String));
    },
  );
});
