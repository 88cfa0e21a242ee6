import partition from 'lodash/partition';

import type { Row } from '@/src/services/editor/nodes';
import { listParameters } from '@/src/services/expression/listParameters';
import { parseRow } from '@/src/services/expression/parser/parseRow';
import { listVariables } from '@/src/services/expression/treeQueries';
import { evaluateAtSample } from '@/tests/support/evaluateAtSample';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parseText } from '@/tests/support/parseText';
import { getPasteError } from '@/tests/support/pasteText';

import { cases } from './cases/text.json';

const [refusedCases, acceptedCases] = partition(
  cases,
  ({ expected }) => 'errorIncludes' in expected,
);

function listSymbolIds(row: Row) {
  return [...listParameters(row), ...listVariables(parseRow(row).tree)].sort();
}

describe('text reference cases', () => {
  it.each(acceptedCases.map((referenceCase) => [referenceCase.id, referenceCase]))(
    '%s',
    (_id, { text, expected }) => {
      const actualRow = parseText(text);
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
      expect(getPasteError(text)).toContain(expected.errorIncludes);
    },
  );
});
