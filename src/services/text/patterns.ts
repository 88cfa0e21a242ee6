import times from 'lodash/times';

/** A character class body: the Latin and Greek letters that can name a symbol. */
export const LETTERS = 'A-Za-zΑ-ΡΣ-Ωα-ρσ-ω';

/** A lookahead for the end of a name, since \b takes a Greek letter for a boundary. */
export const WORD_END = `(?![${LETTERS}\\d_])`;

/** A lookbehind that fails inside a braced subscript, so that C_{1nF} keeps its name. */
export const OUTSIDE_SUBSCRIPT = `(?<!_\\{[${LETTERS}\\d]{0,99})`;

/** R1, loop_gain or V_{in}. The bound on its length keeps repeated matching linear. */
export const IDENTIFIER = `[${LETTERS}][${LETTERS}\\d_]{0,99}(?:(?<=_)\\{[${LETTERS}\\d]+\\})?`;

const MAX_GROUP_DEPTH = 8;

/** A pair of brackets of any shape with its content, nested up to `MAX_GROUP_DEPTH` levels. */
export const BRACKET_GROUP = times(MAX_GROUP_DEPTH).reduce(
  (innerGroup) => `[([{](?:[^()[\\]{}]|${innerGroup})*[)\\]}]`,
  '(?!)',
);

/** Returns a function that applies each pair of a pattern and its replacement in turn. */
export function createRewriter(rules: readonly [RegExp, string][]): (text: string) => string {
  return (source) => rules.reduce((text, rule) => text.replace(rule[0], rule[1]), source);
}

/** Matches the sticky `pattern` at `index` of `text`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Returns a function that splits one line at each match of `separator` outside brackets. */
export function createSplitter(separator: string): (text: string) => string[] {
  const pattern = new RegExp(`(${BRACKET_GROUP})|${separator}`, 'g');
  return (text) =>
    text
      .replace(pattern, (_match, group: string | undefined) => group ?? '\n')
      .split('\n')
      .map((part) => part.trim());
}

export const splitAtCommas = createSplitter(',');
