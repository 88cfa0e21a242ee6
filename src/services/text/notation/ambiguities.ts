import { quoteText } from '../../formatting/quoteText';
import { BRACKET_GROUP, LETTERS, matchAt, OUTSIDE_SUBSCRIPT } from '../patterns';
import type { Choose } from '../readings';
import { TextError } from '../textError';

interface Ambiguity {
  /** Global patterns. */
  readonly patterns: readonly RegExp[];
  /** Completes a sentence that starts with the quoted match. */
  readonly cause: string;
  /** Returns the plain text of each reading of a match. Without any, the text is refused. */
  readonly listReadings?: (match: RegExpMatchArray) => string[];
}

/** Visible only before normalization, which replaces typeset signs. */
export const TYPOGRAPHIC_AMBIGUITIES: readonly Ambiguity[] = [
  {
    patterns: [
      /([×·⋅x]\s?10)([−–]\d+)/g, // 2×10−3
      /\b(\d(?:\.[\d\s]{1,20}|\s)[×·⋅x]\s?10)(-\d+)/g, // 1.6 × 10-19
      /\b(\d\.\d+\s?[×·⋅x]\s?10)([1-9]\d?)(?![\d.,])/g, // 6.022 × 1023
      /\b(\d\s?×\s?10)([1-9])(?![\d.,])/g, // 3 × 108
      /(e|𝑒)([−–][\d.]*[A-Za-zα-ω𝐴-𝑧𝛼-𝜔]{0,4}[st𝑠𝑡](?:\/[\dA-Zτ𝐴-𝑍𝜏]+)?)/gu, // e−at
      /(?<![\w.])(e(?=-[\d.]+s)|(?!1e)[\d.]*e(?=-[\d.]+t))(-[\d.]+[st])\b/g, // e-2s, but not 1e-3t
      /\b(e)([-−–]?j\d?[ωθφπw][\wα-ω]*)/g, // ejωt
    ],
    cause: 'may have lost a superscript.',
    listReadings: ([text, base, exponent]) => [`${base}^(${exponent})`, text],
  },
  {
    patterns: [/(?<![\w.^])(\d+) ?(\\[dt]?frac ?\{\d+\}\{\d+\})/g],
    cause: 'could be a mixed number or a product.',
    listReadings: ([, whole, fraction]) => [`(${whole}+${fraction})`, `${whole}×${fraction}`],
  },
];

export const SPREADSHEET_AMBIGUITIES: readonly Ambiguity[] = [
  {
    patterns: [new RegExp(`(?<=^|[(,*/+-] ?)-(?:\\w*${BRACKET_GROUP}|[\\w.]+)(?= ?\\^)`, 'g')],
    cause: 'negates before the power in a spreadsheet.',
    listReadings: ([base]) => [`(${base})`, base],
  },
];

const UNIT_PREFIXES: Readonly<Partial<Record<string, string>>> = { cm: 'e-2', kg: '' };

export const NOTATION_AMBIGUITIES: readonly Ambiguity[] = [
  {
    patterns: [/(?<=[/÷√] ?)[\d.,]+ ?[×·xX] ?10\^(?:-?\d+|[({]-?\d+[)}])/g],
    cause: 'could be one number or a product.',
    listReadings: ([text]) => [`(${text})`, text],
  },
  {
    patterns: [/(\d) x (\d)(?=.{0,80}[\d ]x(?![a-z]| ?\d))/g], // 3 x 2 + 2 x + 1
    cause: 'could be a product or a power.',
    listReadings: ([, left, right]) => [`${left}×${right}`, `${left}x^${right}`],
  },
  {
    patterns: [/(?<![\w.])0[xb][\dA-Fa-f]+/g],
    cause: 'looks like a hexadecimal or binary number. Write it in decimal.',
  },
  {
    patterns: [/(?<![\w.])([\d.]+)x(?!10\^)(\d+)/g],
    cause: 'could be a product, a power or a subscript.',
    listReadings: ([, left, right]) => ['×', 'x^', 'x_'].map((infix) => left + infix + right),
  },
  {
    patterns: [/(?<![\w.^])([\d.]+ ?[-+] ?)i(\d+)/g],
    cause: 'could be complex or have a subscript.',
    listReadings: ([text, realPart, digits]) => [`${realPart}j${digits}`, text],
  },
  {
    patterns: [/(?<![\w.])([\d.]+(?:[eE]\d+)?)J\b/g],
    cause: 'could be imaginary or a multiple of J.',
    listReadings: ([text, number]) => [`${number}j`, text],
  },
  {
    patterns: [new RegExp(`([${LETTERS}]\\d*|[)}])\\*(?= [-+]|(?<=°\\)\\*)[-+])`, 'g')],
    cause: 'could be a conjugate or a product.',
    listReadings: ([text, operandEnd]) => [`${operandEnd}^*`, text],
  },
  {
    patterns: [/(?<![\w.])(\d+\.\d*|1|\d+(?=.[-+]?0))[dD]([-+]?\d+)\b(?!\.)/g],
    cause: 'could have a Fortran exponent or a parameter.',
    listReadings: ([text, mantissa, exponent]) => [`${mantissa}e${exponent}`, text],
  },
  {
    patterns: [/\b(\d+\.0*)f\b/g],
    cause: 'could be a C float or a multiple of f.',
    listReadings: ([text, number]) => [number, text],
  },
  {
    patterns: [/(?<![\w.])([\d.]+) ?([pnuμm])s\b(?!\^)/g],
    cause: 'could be a time or a multiple of s.',
    listReadings: ([, number, letter]) => [`${number}${letter} `, `(${number}*${letter}*s)`],
  },
  {
    patterns: [/(?<![\w.^])([\d.]+) ?([nuμmck]m|kg|[kMG]Pa|[mkM]J|[kMG]?eV|°[CF])\b/g],
    cause: 'could have a unit or factors.',
    listReadings: ([text, number, unit]) => [
      `${number}${UNIT_PREFIXES[unit] ?? unit.replace(/(?:m|Pa|J|eV|°.)$/, '')} `,
      text,
    ],
  },
  {
    patterns: [/\[-?[\d.]+(?: +-?[\d.]+)+\]/g],
    cause: 'looks like a list. Pass it to tf, or paste one value at a time.',
  },
  {
    patterns: [/\b[A-Za-z]\w?\[\d+\]/g],
    cause: 'looks like an element of a list. Write a subscript as x_1.',
  },
  {
    patterns: [/\bd(?:\^[({]?\d[)}]?)?[A-Za-z]?\}? ?\/ ?\{?d[tx]\b/g],
    cause: 'looks like a derivative. Write it as in derivative(x^2,x,1).',
  },
  {
    patterns: [/\^-?\d+ \d+/g],
    cause: 'lacks an operator after the exponent. Put * between the numbers.',
  },
  {
    patterns: [/!!/g],
    cause: 'could be a double factorial. Write (n!)! to take the factorial twice.',
  },
];

const SUBSCRIPT_FREE_POSITION = new RegExp(OUTSIDE_SUBSCRIPT, 'y');

/** No ambiguity applies inside a subscript, as in t_{5ms}, or to a word that the text assigns. */
function isPartOfName(match: RegExpExecArray, declaredNames?: ReadonlySet<string>): boolean {
  const words = match[0].match(/[A-Za-z]\w+/g) ?? [];
  return (
    !matchAt(SUBSCRIPT_FREE_POSITION, match.input, match.index) ||
    words.some((word) => declaredNames?.has(word))
  );
}

/** Replaces each match of `ambiguities` with the reading that `choose` selects. */
export function resolveAmbiguities(
  text: string,
  ambiguities: readonly Ambiguity[],
  choose: Choose,
  declaredNames?: ReadonlySet<string>,
): string {
  let result = text;
  for (const { patterns, cause, listReadings } of ambiguities) {
    for (const pattern of patterns) {
      const readings = Array.from(result.matchAll(pattern), (match) => {
        if (isPartOfName(match, declaredNames)) return match[0];
        const message = `${quoteText(match[0])} ${cause}`;
        if (!listReadings) throw new TextError(message);
        return choose(cause, message, listReadings(match));
      });
      let matchIndex = 0;
      result = result.replace(pattern, () => readings[matchIndex++]);
    }
  }
  return result;
}
