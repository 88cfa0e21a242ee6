import compact from 'lodash/compact';

import type { Statement, ValueStatement } from './splitStatements';
import { quoteText } from '../../formatting/quoteText';
import type { Choose } from '../readings';
import type { TextScope } from '../textScope';

/** A number and one letter that may be its unit. Attached, m is milli and s is the variable. */
const QUANTITY = /^(-?[\d.,]+(?:[eE][-+]?\d+)?)(\s+|(?![ms]))([VAHFWSJNCTKms])$/;
const EQUATION_NUMBER = /(?<=[\w)]) \(\d+(?:\.\d+)?\)$/;

/** Reads the unit of "I = 2 A" and the equation number of "G = 1/s (3.12)". */
export function resolveRightHandSide({ name, text }: ValueStatement, scope: TextScope): string {
  if (!name) return text;
  if (EQUATION_NUMBER.test(text)) {
    const message = `${quoteText(text)} may end in an equation number.`;
    return scope.choose('equation number', message, [text.replace(EQUATION_NUMBER, ''), text]);
  }
  const [, number, space, letter] = QUANTITY.exec(text) ?? [];
  if (!letter || (!space && !scope.isCode)) return text;
  const mayBeFactor = letter === 's' || (letter !== name && scope.declaredNames.has(letter));
  const readings = compact([
    (space || letter !== 'K') && number,
    'Km'.includes(letter) && number + letter.toLowerCase(),
    mayBeFactor && `${number}*${letter}`,
  ]);
  return scope.choose(text, `The ${letter} in ${quoteText(text)} could be a unit.`, readings);
}

/** A PDF copies a fraction as two lines without its bar, which is also the form of a script. */
export function resolveLostFractionBar(
  statements: readonly Statement[],
  choose: Choose,
): readonly Statement[] {
  const [first, second] = statements;
  if (statements.length !== 2 || first.kind !== 'value' || second.kind !== 'value') {
    return statements;
  }
  const isScript = !first.name || second.name || second.text.includes(first.name);
  if (isScript || first.lineNumber === second.lineNumber || /[*/]/.test(second.text)) {
    return statements;
  }
  const fraction = { ...first, text: `(${first.text})/(${second.text})` };
  const message = 'The text has several lines, which may be a fraction that lost its bar.';
  return choose('fraction bar', message, [[fraction], statements]);
}
