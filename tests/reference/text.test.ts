import difference from 'lodash/difference';
import partition from 'lodash/partition';

import { listFreeSymbols } from '@/src/services/editor/freeSymbols';
import { NO_FORMULAS, type Row } from '@/src/services/editor/nodes';
import { CONSTANT_LETTERS } from '@/src/services/editor/symbols';
import { parseExpressionText } from '@/src/services/text/parseExpressionText';
import { evaluateAtSample } from '@/tests/support/evaluateAtSample';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parseText } from '@/tests/support/parseText';
import { pasteWorkspace } from '@/tests/support/pasteWorkspace';

import { cases } from './cases/text.json';

const [refusedCases, acceptedCases] = partition(
  cases,
  ({ expected }) => 'errorIncludes' in expected,
);

function listSymbolIds(row: Row) {
  return difference(listFreeSymbols(row, NO_FORMULAS), CONSTANT_LETTERS).sort();
}

describe('text reference cases', () => {
  it.each(acceptedCases.map((referenceCase) => [referenceCase.id, referenceCase]))(
    '%s',
    (_id, { text, expected }) => {
      const actualRow = pasteWorkspace(text).row;
      const expectedRow = parseText(expected.equivalentExpression);

      expect(listSymbolIds(actualRow)).toEqual(listSymbolIds(expectedRow));
      expectCloseTo(evaluateAtSample(actualRow), evaluateAtSample(expectedRow), {
        relative: 1e-12,
      });
    },
  );

  it.each(refusedCases.map((referenceCase) => [referenceCase.id, referenceCase]))(
    '%s',
    (_id, { text, expected }) => {
      // A refusal and a question both have a message, and neither pastes anything.
      expect(parseExpressionText(text).message).toContain(expected.errorIncludes);
    },
  );
});
