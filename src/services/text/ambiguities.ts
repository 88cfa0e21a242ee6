import { TextError } from './textError';
import { quoteText } from '../formatting/quoteText';

interface Ambiguity {
  readonly pattern: RegExp;
  /** Completes a sentence that starts with the quoted match. */
  readonly explanation: string;
}

/** Visible only before normalization: typeset signs, and the = of an equation or a spreadsheet. */
export const SOURCE_AMBIGUITIES: readonly Ambiguity[] = [
  {
    pattern: /[×·⋅]\s?10[−–]\d+|\b\d\.\d+\s?×\s?10[1-9]\d?(?![\d.,])/,
    explanation: 'may have lost a superscript. Write a power of ten as 10^-3.',
  },
  {
    pattern: /(?:e|𝑒)[−–][\d.]*[A-Za-zα-ω𝐴-𝑧𝛼-𝜔]{0,4}[st𝑠𝑡]/u,
    explanation: 'may have lost a superscript. Write a power of e as e^(-2t).',
  },
  {
    pattern: /^[^=]+=[^=]*[\w)] \(\d+(?:\.\d+)?\)\s*$/,
    explanation: 'may end in an equation number. Leave it out, or put * before it.',
  },
  {
    pattern: /^\s*=.*ATAN2/,
    explanation: 'takes x first in a spreadsheet. Write atan2(y,x).',
  },
  {
    pattern: /^\s*=(?:.*[(,*/+-])?-(?:[\w.]+|\w*\([^^]{0,80}\))\^/,
    explanation: 'negates before the power in a spreadsheet. Write (-2)^2 or -(2^2).',
  },
];

export const NOTATION_AMBIGUITIES: readonly Ambiguity[] = [
  {
    pattern: /\bA(?:sin|cos)(?= ?\([^)]{0,40}t\b)/,
    explanation: 'could be an amplitude or an inverse. Write A*sin or asin, A*cos or acos.',
  },
  {
    pattern: /\b(?:[A-Za-df-ik-rv-z]\d?)\((?:[fstxzω]|j[wω])\)/,
    explanation: 'is a function that the text doesn’t define. Paste its formula instead.',
  },
  {
    pattern: /\b\d+ ?[pnuμm]s\b(?![^{]*\})/,
    explanation: 'could be a time or a multiple of s. Write 5m for 5 ms, or 5*m*s.',
  },
  {
    pattern: /\[-?[\d.]+(?: +-[\d.]+)+\]/,
    explanation: 'looks like a list. Paste one value at a time.',
  },
  {
    pattern: /[A-Za-z]\[\d+\]/,
    explanation: 'looks like an element of a list. Write a subscript as x_1.',
  },
  {
    pattern: /(?<![\w.{])0[xb][\dA-Fa-f]+/,
    explanation: 'looks like a hexadecimal or binary number. Write it in decimal.',
  },
  {
    pattern: /!!/,
    explanation: 'could be a double factorial. Write (n!)! to take the factorial twice.',
  },
];

/** Refuses text that has two plausible readings with different values. */
export function checkAmbiguities(text: string, ambiguities: readonly Ambiguity[]): void {
  for (const { pattern, explanation } of ambiguities) {
    const match = pattern.exec(text);
    if (match) {
      throw new TextError(`${quoteText(match[0].trim())} ${explanation}`);
    }
  }
}
