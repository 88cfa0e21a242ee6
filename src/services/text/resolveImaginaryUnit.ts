import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import { isSymbol, type Lexeme, replaceSymbol } from './lexeme';
import { isParameterSymbol } from '../editor/symbols';

/** The frequencies, angles and imaginary parts that an imaginary unit usually multiplies. */
const IMAGINARY_PART_LETTERS = 'wωfπθφbyX';

/** Tells whether the i at `index` is a bound variable, or ends a name such as vi but not a+bi. */
function isPartOfName(lexemes: readonly Lexeme[], index: number): boolean {
  const previousText = lexemes[index - 1]?.text ?? '';
  const endsName = /^(?![by])[A-Za-z]$/.test(previousText) && !lexemes[index].hasSpaceBefore;
  return endsName || (previousText === ',' && lexemes[index + 1]?.text === ',');
}

function isOtherParameter(lexeme: Lexeme): boolean {
  const node = lexeme.kind === 'symbol' ? lexeme.nodes[0] : undefined;
  return node?.type === 'symbol' && isParameterSymbol(node) && lexeme.text !== 'i';
}

function isInsideTerm({ text }: Lexeme): boolean {
  return !/^[-+(),]$/.test(text);
}

/** Tells 3+4*i, i*w*L and exp(i*x) from the current in i*R and the rate in P*(1+i)^n. */
function isUsedAsImaginaryUnit(lexemes: readonly Lexeme[], index: number): boolean {
  const before = lexemes.slice(0, index);
  const term = [
    ...takeRightWhile(before, isInsideTerm),
    ...takeWhile(lexemes.slice(index), isInsideTerm),
  ];
  const isTransferFunction = lexemes.some((lexeme) => isSymbol(lexeme, 's'));
  const isNumeric = !(isTransferFunction ? term : lexemes).some(isOtherParameter);
  return (
    isNumeric ||
    before.some(({ text }) => /^(?:e|[Ee]xp)$/.test(text)) ||
    term.some((lexeme) => lexeme.text === 'sin' || isSymbol(lexeme, IMAGINARY_PART_LETTERS))
  );
}

/** Replaces every i with j if the text uses it as the imaginary unit and has no j of its own. */
export function resolveImaginaryUnit(lexemes: readonly Lexeme[]): readonly Lexeme[] {
  const firstIndex = lexemes.findIndex(({ text }) => text === 'i');
  const isParameter = lexemes.some(
    ({ text }, index) => /^1?j$/.test(text) || (text === 'i' && isPartOfName(lexemes, index)),
  );
  if (firstIndex < 0 || isParameter) {
    return lexemes;
  }
  // The suffix of a literal such as 4i has already become j.
  const hasImaginaryLiteral = lexemes.some((lexeme) => isSymbol(lexeme, 'j'));
  return hasImaginaryLiteral || isUsedAsImaginaryUnit(lexemes, firstIndex)
    ? lexemes.map((lexeme) => (lexeme.text === 'i' ? replaceSymbol(lexeme, 'j') : lexeme))
    : lexemes;
}
