import { TextError } from './textError';
import { quoteText } from '../formatting/quoteText';

interface Ambiguity {
  readonly patterns: readonly RegExp[];
  /** Completes a sentence that starts with the quoted match. */
  readonly explanation: string;
}

/** Visible only before normalization: typeset signs, and the = of an equation or a spreadsheet. */
export const SOURCE_AMBIGUITIES: readonly Ambiguity[] = [
  {
    patterns: [
      /[×·⋅x]\s?10[−–]\d+/, // 2×10−3
      /\b\d(?:\.[\d\s]{1,20}|\s)[×·⋅x]\s?10-\d+/, // 1.6 × 10-19
      /\b\d\.\d+\s?[×·⋅x]\s?10[1-9]\d?(?![\d.,])/, // 6.022 × 1023
      /\b\d\s?×\s?10[1-9](?![\d.,])/, // 3 × 108
    ],
    explanation: 'may have lost a superscript. Write a power of ten as 10^-3.',
  },
  {
    patterns: [
      /(?:e|𝑒)[−–][\d.]*[A-Za-zα-ω𝐴-𝑧𝛼-𝜔]{0,4}[st𝑠𝑡]/u, // e−at
      /(?<![\w.])(?:e-[\d.]+s|(?!1e)[\d.]*e-[\d.]+t)\b/, // e-2s and 5e-2t, but not 1e-3t
      /\be[-−–]?j\d?[ωθφπw]/, // ejωt
    ],
    explanation: 'may have lost a superscript. Write a power of e as e^(-2t).',
  },
  {
    patterns: [/^[^=]+=[^=]*[\w)] \(\d+(?:\.\d+)?\)\s*$/],
    explanation: 'may end in an equation number. Leave it out, or put * before it.',
  },
  {
    patterns: [/(?<![\w.^])\d+ ?\\[dt]?frac ?\{\d+\}\{\d+\}/],
    explanation: 'could be a mixed number or a product. Put + or * before the fraction.',
  },
  {
    patterns: [/\d x \d(?=.{0,80}[\d ]x(?![a-z]| ?\d))/], // 3 x 2 + 2 x + 1
    explanation: 'could be a product or a power. Write 3*2 or 3x^2.',
  },
  {
    patterns: [/^\s*=.*ATAN2/],
    explanation: 'takes x first in a spreadsheet. Write atan2(y,x).',
  },
  {
    patterns: [/^\s*=(?:.*[(,*/+-])?-(?:[\w.]+|\w*\([^^]{0,80}\))\^/],
    explanation: 'negates before the power in a spreadsheet. Write (-2)^2 or -(2^2).',
  },
  {
    patterns: [/^\s*=.*\^-?[\w.]+\^/, /\.\^-?[\w.]+\^/],
    explanation: 'takes the left power first in MATLAB and spreadsheets. Add brackets.',
  },
];

export const NOTATION_AMBIGUITIES: readonly Ambiguity[] = [
  {
    patterns: [/(?:\bH|θ)\(t(?: ?[-+] ?[\w.]+)?\)/],
    explanation: 'could be the unit step or a product. Write u(t), or put * before the bracket.',
  },
  {
    patterns: [
      /\b(?:[A-Za-df-ik-rv-z](?:\d|_\w{1,4}|_\{.\})?|[GHVZ][a-z]{1,3})\((?:[fstxzω0]|j ?[wω])\)/,
      /\bf\([\d.]+\)/,
    ],
    explanation: 'is a function that the text doesn’t define. Paste its formula instead.',
  },
  {
    patterns: [/\bd(?:\^[({]?\d[)}]?)?[A-Za-z]?\}? ?\/ ?\{?d[tx]\b/],
    explanation: 'looks like a derivative. Write it as in derivative(x^2,x,1).',
  },
  {
    patterns: [/\b\d+ ?[pnuμm]s\b(?!\^)/],
    explanation: 'could be a time or a multiple of s. Write 5m for 5 ms, or 5*m*s.',
  },
  {
    patterns: [/(?<![\w.])[\d.]+ ?(?:[nuμmck]m|kg|[kMG]Pa|[mkM]J|[kMG]?eV|°[CF])\b/],
    explanation: 'could have a unit or factors. Leave out a unit, or put * between factors.',
  },
  {
    patterns: [/\b\d+\.0*f\b/],
    explanation: 'could be a C float or a multiple of f. Leave out the f, or put * before it.',
  },
  {
    patterns: [/\[-?[\d.]+(?: +-[\d.]+)+\]/],
    explanation: 'looks like a list. Paste one value at a time.',
  },
  {
    patterns: [/\b[A-Za-z]\w?\[\d+\]/],
    explanation: 'looks like an element of a list. Write a subscript as x_1.',
  },
  {
    patterns: [/(?<![\w.])0[xb][\dA-Fa-f]+/],
    explanation: 'looks like a hexadecimal or binary number. Write it in decimal.',
  },
  {
    patterns: [/(?<![\w.])[\d.]+x\d+/],
    explanation: 'could be a product, a power or a subscript. Write 3*2, 3x^2 or 3x_2.',
  },
  {
    patterns: [/(?<![\w.^])[\d.]+ ?[-+] ?i\d+/],
    explanation: 'could be complex or have a subscript. Write 3+4j or 3+i_4.',
  },
  {
    // The forms in which SymPy prints complex values.
    patterns: [
      /\bI\*(?:\w+\*){0,4}(?:omega|w)\b(?!\^)/, // I*C*R*omega
      /\bexp\(-?(?:\d+\*)?I\*[a-z]/, // exp(I*x)
      /\bcos\(\w+\) [-+] I\*sin\b/, // cos(x) + I*sin(x)
      /[\d)] [-+] (?:(?:[\d.]+(?:e[-+]\d+)?|sqrt\(\d+\))[* ]){0,2}I(?:\/\d+)?(?=\)|$)/, // 3 + 4*I
    ],
    explanation: 'could be imaginary or have a parameter I. Write j or I_.',
  },
  {
    patterns: [/\^-?\d+ \d+/],
    explanation: 'lacks an operator after the exponent. Put * between the numbers.',
  },
  {
    patterns: [/!!/],
    explanation: 'could be a double factorial. Write (n!)! to take the factorial twice.',
  },
];

/** No ambiguity applies inside a subscript: t_{5ms} has no unit. */
const LONG_SUBSCRIPT = /_\{[^{}]{2,}\}/g;

/** Refuses text that has two plausible readings with different values. */
export function checkAmbiguities(text: string, ambiguities: readonly Ambiguity[]): void {
  const elidedText = text.replace(LONG_SUBSCRIPT, '_{…}');
  for (const { patterns, explanation } of ambiguities) {
    for (const pattern of patterns) {
      const match = pattern.exec(elidedText);
      if (match) {
        throw new TextError(`${quoteText(match[0].trim())} ${explanation}`);
      }
    }
  }
}
