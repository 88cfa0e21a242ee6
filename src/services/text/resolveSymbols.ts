import { isSymbol, type Lexeme, replaceSymbol } from './lexeme';
import { resolveImaginaryUnit } from './resolveImaginaryUnit';

/** Tells whether j and w are factors of one term, as in j*w or w*2j. */
function hasImaginaryW(lexemes: readonly Lexeme[]): boolean {
  const outline = lexemes
    .map((lexeme) => (isSymbol(lexeme, 'j') ? 'j' : lexeme.text))
    .filter((text) => /^[-+()jw]$/.test(text));
  return /jw|wj/.test(outline.join(''));
}

/** Every w is ω in a text that has jw, or that has j*w and is not a function of time. */
function resolveOmega(lexemes: readonly Lexeme[]): readonly Lexeme[] {
  const hasTime = lexemes.some((lexeme) => isSymbol(lexeme, 't'));
  const isOmega =
    lexemes.some(({ text }, index) => text === 'w' && isSymbol(lexemes[index - 1], 'j')) ||
    (!hasTime && hasImaginaryW(lexemes));
  return lexemes.map((lexeme) => {
    if (lexeme.text === 'w_n') {
      return replaceSymbol(lexeme, 'ω', 'n');
    }
    return isOmega && lexeme.text === 'w' ? replaceSymbol(lexeme, 'ω') : lexeme;
  });
}

/**
 * Settles the letters whose meaning depends on the rest of the text. A trailing underscore, as in
 * i_, keeps a letter the parameter that it is on the keypad.
 */
export function resolveSymbols(lexemes: readonly Lexeme[]): readonly Lexeme[] {
  return resolveOmega(resolveImaginaryUnit(lexemes));
}
