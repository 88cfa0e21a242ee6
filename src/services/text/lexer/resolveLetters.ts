import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import { isSymbol, joinLexemes, type Lexeme } from './lexeme';
import { quoteText } from '../../formatting/quoteText';
import { LETTERS, WORD_END } from '../patterns';
import type { TextScope } from '../textScope';

const STATEMENT_END: Lexeme = { kind: 'punctuation', text: ';' };

/** The frequencies, angles and imaginary parts that an imaginary unit usually multiplies. */
const IMAGINARY_PART_LETTERS = 'wωfπθφbyX';

/** Mathematica's E^(-2 t) and E^(I Pi). In E^2, E^(1/2) and E^n the letter is a variable. */
const CAPITAL_EULER_NUMBER = new RegExp(
  `\\bE\\^(?:-?|\\([^)]{0,40})(?<![${LETTERS}_])[Ijstx]${WORD_END}`,
);

/** An exponent in which I multiplies π. */
const CAPITAL_IMAGINARY_UNIT = /\b(?:[Ee]xp|E\^)\(-?[\d* ]*(?:I[* ][Pp]i|[Pp]i[* ]I)\b/;

/** The forms in which SymPy prints complex values, where I may also be a current. */
const SYMPY_COMPLEX_FORMS = [
  /\bI\*(?:\w+\*){0,4}(?:omega|w)\b(?!\^)/, // I*C*R*omega
  /\bexp\(-?(?:\d+\*)?I\*[a-z]/, // exp(I*x)
  /\bcos\(\w+\) [-+] I\*sin\b/, // cos(x) + I*sin(x)
  /[\d)] [-+] (?:(?:[\d.]+(?:e[-+]\d+)?|sqrt\(\d+\))[* ]){0,2}I(?:\/\d+)?(?=[);])/, // 3 + 4*I
];

function isInsideTerm({ text }: Lexeme): boolean {
  return !/^[-+(),;]$/.test(text);
}

/** Tells whether the i at `index` ends a name such as vi, unlike that of a+bi. */
function endsName(lexemes: readonly Lexeme[], index: number): boolean {
  return (
    /^(?![by])[A-Za-z]$/.test(lexemes[index - 1]?.text ?? '') && !lexemes[index].hasSpaceBefore
  );
}

/** Tells 3+4*i, i*w*L and exp(i*x) from the current in i*R and the rate in P*(1+i)^n. */
function resolveSmallI(lexemes: readonly Lexeme[], scope: TextScope): string {
  const isName = ({ text }: Lexeme, index: number): boolean =>
    /^1?j$/.test(text) || (text === 'i' && endsName(lexemes, index));
  if (lexemes.some(isName)) return 'i';

  const index = lexemes.findIndex(({ text }) => text === 'i');
  const before = lexemes.slice(0, index);
  const term = [
    ...takeRightWhile(before, isInsideTerm),
    ...takeWhile(lexemes.slice(index), isInsideTerm),
  ];
  const isUnknown = (lexeme: Lexeme): boolean =>
    lexeme.kind === 'symbol' &&
    !isSymbol(lexeme, 'ijeπstfω') &&
    !scope.declaredNames.has(lexeme.text);
  const isTransferFunction = lexemes.some((lexeme) => isSymbol(lexeme, 's'));
  const isImaginary =
    lexemes.some((lexeme) => isSymbol(lexeme, 'j')) ||
    !(isTransferFunction ? term : lexemes).some(isUnknown) ||
    before.some(({ text }) => /^(?:e|[Ee]xp)$/.test(text)) ||
    term.some((lexeme) => lexeme.text === 'sin' || isSymbol(lexeme, IMAGINARY_PART_LETTERS));
  return isImaginary ? 'j' : 'i';
}

function resolveCapitalI(lexemes: readonly Lexeme[], scope: TextScope): string {
  const text = joinLexemes(lexemes);
  if (CAPITAL_IMAGINARY_UNIT.test(text)) return 'j';
  const match = SYMPY_COMPLEX_FORMS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return 'I';
  const message = `${quoteText(match[0])} could be imaginary or have a variable I.`;
  return scope.choose('letter I', message, ['j', 'I']);
}

/** An S in a denominator may be s, unless the text has a plot variable or S ends a name, as in RS. */
function resolveCapitalS(lexemes: readonly Lexeme[], scope: TextScope): string {
  const isDivisor = /^[^/]*\/.*(?<![EIRVXZ])S/.test(joinLexemes(lexemes));
  if (!isDivisor || lexemes.some((lexeme) => isSymbol(lexeme, 'stfω'))) return 'S';
  return scope.choose('letter S', '“S” could be the Laplace variable or another one.', ['s', 'S']);
}

/** Every w is ω in a text that has jw, or that has j*w and is not a function of time. */
function isOmega(lexemes: readonly Lexeme[], letters: ReadonlyMap<string, string>): boolean {
  const texts = lexemes.map((lexeme) =>
    isSymbol(lexeme, 'j') ? 'j' : (letters.get(lexeme.text) ?? lexeme.text),
  );
  const outline = texts.filter((text) => /^[-+();jw]$/.test(text)).join('');
  const hasJw = texts.some((text, index) => text === 'w' && texts[index - 1] === 'j');
  return hasJw || (!texts.includes('t') && /jw|wj/.test(outline));
}

/**
 * Returns the letter that each of i, I, E, S and w stands for, which depends on the whole text.
 * A letter that the text assigns, or writes with a trailing underscore, is a variable.
 */
export function resolveLetters(
  lexemeLists: readonly (readonly Lexeme[])[],
  scope: TextScope,
): Map<string, string> {
  const lexemes = lexemeLists.flatMap((statement) => [...statement, STATEMENT_END]);
  const names = new Set(lexemes.map(({ name }) => name));
  const isFree = (name: string): boolean => names.has(name) && !scope.declaredNames.has(name);
  const letters = new Map<string, string>();
  if (isFree('i')) letters.set('i', resolveSmallI(lexemes, scope));
  if (isFree('I')) letters.set('I', resolveCapitalI(lexemes, scope));
  if (isFree('E') && CAPITAL_EULER_NUMBER.test(joinLexemes(lexemes))) letters.set('E', 'e');
  if (isFree('S')) letters.set('S', resolveCapitalS(lexemes, scope));
  if (isFree('w') && isOmega(lexemes, letters)) letters.set('w', 'ω');
  return letters;
}
