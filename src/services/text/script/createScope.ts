import type { Line } from './splitLines';
import type { Statement } from './splitStatements';
import { hasModelCall, isListText } from '../notation/rewriteLists';
import { listBoundNames } from '../notation/rewriteTemplates';
import type { Choose } from '../readings';
import type { Destination, TextScope } from '../textScope';

const DIALECT_PATTERNS = [
  ['spreadsheet', /^=/],
  ['python', /^(?:>>>|import |from )|\w\*\*\S|\b(?:np|numpy|c?math|Math|sp|sympy)\./m],
  ['matlab', /^>>|^octave|\.\^|(?<!\\);/m],
] as const;

/** Excludes the star of a conjugate, as in VI*. */
const MULTIPLICATION_STAR = /\*(?<!\^\*)\s*[^\s)}/+]/;

export function createScope(
  lines: readonly Line[],
  statements: readonly Statement[],
  destination: Destination,
  choose: Choose,
): TextScope {
  const source = lines.map(({ text }) => text).join('\n');
  const texts = statements.map(({ text }) => text);
  const isScript = statements.filter(({ kind, name }) => name || kind === 'declaration').length > 1;
  return {
    ...destination,
    choose,
    isCode: isScript || texts.some((text) => MULTIPLICATION_STAR.test(text)),
    hasLists: texts.some(
      (text) => hasModelCall(text) || (isScript && text.startsWith('[') && isListText(text)),
    ),
    dialect: DIALECT_PATTERNS.find(([, pattern]) => pattern.test(source))?.[0],
    declaredNames: new Set([
      ...statements.flatMap(({ name }) => name ?? []),
      ...texts.flatMap(listBoundNames),
    ]),
    parameterLists: new Map(statements.map(({ name, parameterList }) => [name, parameterList])),
  };
}
