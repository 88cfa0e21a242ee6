import compact from 'lodash/compact';

import type { Line } from './splitLines';
import type { Statement } from './splitStatements';
import { hasModelCall, isListText } from '../notation/rewriteLists';
import { listBoundNames } from '../notation/rewriteTemplates';
import type { Choose } from '../readings';
import type { TextScope } from '../textScope';

function findDialect(lines: readonly Line[], isScript: boolean): TextScope['dialect'] {
  const text = lines.map((line) => line.text).join('\n');
  if (text.startsWith('=')) return 'spreadsheet';
  const hasMatlabSign = isScript || /^>>|^octave|\.\^|;$/m.test(text);
  return hasMatlabSign && text.includes('^') ? 'matlab' : null;
}

export function createScope(
  lines: readonly Line[],
  statements: readonly Statement[],
  formulaIds: readonly string[],
  choose: Choose,
): TextScope {
  const values = statements.filter((statement) => statement.kind === 'value');
  const texts = values.map(({ text }) => text);
  const isScript = statements.filter(({ kind, name }) => name || kind === 'declaration').length > 1;
  return {
    choose,
    isCode: isScript || texts.some((text) => text.includes('*')),
    hasLists:
      texts.some(hasModelCall) ||
      (isScript && texts.some((text) => text.startsWith('[') && isListText(text))),
    dialect: findDialect(lines, isScript),
    declaredNames: new Set([
      ...compact(statements.map(({ name }) => name)),
      ...texts.flatMap(listBoundNames),
    ]),
    parameterLists: new Map(
      values.flatMap(({ name, parameterList }) =>
        name && parameterList ? [[name, parameterList]] : [],
      ),
    ),
    formulaIds,
  };
}
