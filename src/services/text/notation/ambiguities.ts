import { quoteText } from '../../formatting/quoteText';
import { BRACKET_GROUP, OUTSIDE_SUBSCRIPT } from '../patterns';
import type { Choose } from '../readings';
import { TextError } from '../textError';

/**
 * `cause` completes "“match” could be …". Each reading is a replacement for the matches, in which
 * $& is the match itself. A match without readings is refused.
 */
type Ambiguity = readonly [pattern: RegExp, cause: string, ...readings: string[]];

/** Makes each pattern global, and excludes matches in a subscript such as that of t_{5ms}. */
function defineAmbiguities(ambiguities: readonly Ambiguity[]): Ambiguity[] {
  return ambiguities.map(([{ source, flags }, ...rest]) => [
    new RegExp(source + OUTSIDE_SUBSCRIPT, `g${flags}`),
    ...rest,
  ]);
}

/** The groups are a base and an exponent. */
const LOST_SUPERSCRIPTS = [
  /([×·⋅x]\s?10)([−–]\d+)/, // 2×10−3
  /\b(\d(?:\.[\d\s]{1,20}|\s)[×·⋅x]\s?10)(-\d+)/, // 1.6 × 10-19
  /\b(\d\.\d+\s?[×·⋅x]\s?10)([1-9]\d?)(?![\d.,])/, // 6.022 × 1023
  /\b(\d\s?×\s?10)([1-9])(?![\d.,])/, // 3 × 108
  /(e|𝑒)([−–][\d.]*[A-Za-zα-ω𝐴-𝑧𝛼-𝜔]{0,4}[st𝑠𝑡](?:\/[\dA-Zτ𝐴-𝑍𝜏]+)?)/u, // e−at
  /(?<![\w.])(e(?=-[\d.]+s)|(?!1e)[\d.]*e(?=-[\d.]+t))(-[\d.]+[st])\b/, // e-2s, but not 1e-3t
  /\b(e)([-−–]?j\d?[ωθφπw][\wα-ω]*)/, // ejωt
];

/** Visible only before normalization, which replaces typeset signs. */
export const TYPOGRAPHIC_AMBIGUITIES = defineAmbiguities([
  ...LOST_SUPERSCRIPTS.map(
    (pattern) => [pattern, 'missing a superscript', '$1^($2)', '$&'] as const,
  ),
  [/(?<![\w.^])(\d+) ?(\\[dt]?frac ?\{\d+\}\{\d+\})/, 'a mixed number', '($1+$2)', '$1×$2'],
]);

const NEGATED_BASE = new RegExp(`(?<=^|[(,*/+-] ?)-(?:\\w*${BRACKET_GROUP}|[\\w.]+)(?= ?\\^)`);

export const SPREADSHEET_AMBIGUITIES = defineAmbiguities([
  [NEGATED_BASE, 'the base, since a spreadsheet negates before the power', '($&)', '$&'],
]);

export const NOTATION_AMBIGUITIES = defineAmbiguities([
  [/\b0[xb][\dA-Fa-f]+/, 'hexadecimal or binary. Write it in decimal'],
  [/(?<![\w.^])[\d.]+ ?(?:cm|kg|[kMG]?eV|°[CF])\b/, 'a quantity. Remove its unit, or add *'],
  [/\[-?[\d.]+(?: +-?[\d.]+)+\]/, 'a list. Pass it to tf, or paste one value at a time'],
  [/\b[A-Za-z]\w?\[\d+\]/, 'an element of a list. Write a subscript as x_1'],
  [/\bd(?:\^\W?\d\W?)?[A-Za-z]?\}? ?\/ ?\{?d[tx]\b/, 'a derivative. Write derivative(x^2,x,1)'],
  [/\^-?\d+ \d+/, 'one exponent or two numbers. Put * between the numbers'],
  [/!!/, 'a double factorial. Write (n!)! to take the factorial twice'],

  [/([/÷√] ?)([\d.,]+ ?[×·xX] ?10\^(?:-?\d+|[({]-?\d+[)}]))/, 'one number', '$1($2)', '$&'],
  [/(\d) x (\d)(?=.{0,80}[\d ]x(?![a-z]| ?\d))/, 'a product or a power', '$1×$2', '$1x^$2'],
  [/\b(\d+)x(?!10\^)(\d+)/, 'a product, a power or a subscript', '$1×$2', '$1x^$2', '$1x_$2'],
  [/(?<![\w.^])([\d.]+ ?[-+] ?)i(\d+)/, 'complex or have a subscript', '$1j$2', '$&'],
  [/\b(\d+(?:[eE]\d+)?)J\b/, 'imaginary or a multiple of J', '$1j', '$&'],
  [/(?<![\w.])(?!1[ij])[\d.]+(?:e-?\d+)?[ij](?= ?\^)/, 'the base of the power', '($&)', '$&'],
  [/([A-Za-z]\d*|[)}])\*(?= [-+]|(?<=°\)\*)[-+])/, 'a conjugate or a product', '$1^*', '$&'],
  [/\b(\d+\.\d*|1|\d+(?=.[-+]?0))[dD]([-+]?\d+)\b(?!\.)/, 'a Fortran number', '$1e$2', '$&'],
  [/\b(\d+\.0*)f\b/, 'a C float or a multiple of f', '$1', '$&'],
  [/(?<![\w.])([\d.]+) ?([pnuμm])s\b(?!\^)/, 'a time or a multiple of s', '$1$2 ', '($1*$2*s)'],
  [
    /(?<![\w.^])([\d.]+) ?(?:([nuμmk])m|([mkMG])(?:Pa|J))\b/,
    'a value with a unit',
    '$1$2$3 ',
    '$&',
  ],
  [/(?<![\w.^])([\d.]+°?)(V| [VAWFH])(?= ?(?:[-+*×·/÷)]|$))/, 'a value with a unit', '$1', '$1×$2'],
  [/ (?<=[\w)] )\(\d+(?:\.\d+)?\)$/, 'an equation number or a factor', '', '$&'],
]);

/** Replaces the matches of `ambiguities` as `choose` selects, unless they hold `declaredNames`. */
export function resolveAmbiguities(
  source: string,
  ambiguities: readonly Ambiguity[],
  choose: Choose,
  declaredNames?: ReadonlySet<string>,
): string {
  const isUndeclared = (match: string): boolean =>
    !match.match(/[A-Za-z]\w+/g)?.some((word) => declaredNames?.has(word));
  return ambiguities.reduce((text, ambiguity) => {
    const match = text.match(ambiguity[0])?.find(isUndeclared);
    if (!match) return text;
    const [pattern, cause, ...readings] = ambiguity;
    const message = `${quoteText(match.replace(/^[/÷ ]+|[{}]/g, ''))} could be ${cause}.`;
    if (readings.length === 0) throw new TextError(message);
    return text.replace(pattern, choose(cause, message, readings));
  }, source);
}
