import type { FunctionName } from './functionNames';
import { DIGITS, OPERATORS, type SiPrefix } from './nodes';

// prettier-ignore
const LOWERCASE_LETTERS = [
  'a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j', 'k', 'l', 'm',
  'n', 'o', 'p', 'q', 'r', 's', 't', 'u', 'v', 'w', 'x', 'y', 'z',
] as const;
const GREEK_LETTERS = ['α', 'β', 'γ', 'δ', 'ζ', 'θ', 'λ', 'μ', 'π', 'σ', 'τ', 'φ', 'ω'] as const;

type LowercaseLetter = (typeof LOWERCASE_LETTERS)[number];
export type Letter = LowercaseLetter | Uppercase<LowercaseLetter> | (typeof GREEK_LETTERS)[number];

export function isLowercaseLetter(text: string): text is LowercaseLetter {
  return /^[a-z]$/.test(text);
}

export function capitalizeLetter(letter: LowercaseLetter): Letter {
  return letter.toUpperCase() as Letter;
}

export const LETTERS: readonly Letter[] = [
  ...LOWERCASE_LETTERS,
  ...LOWERCASE_LETTERS.map(capitalizeLetter),
  ...GREEK_LETTERS,
];

/** The one-argument function that each key inserts. */
export const FUNCTION_KEYS = {
  sin: 'sin',
  cos: 'cos',
  tan: 'tan',
  sec: 'sec',
  csc: 'csc',
  cot: 'cot',
  'sin⁻¹': 'asin',
  'cos⁻¹': 'acos',
  'tan⁻¹': 'atan',
  sinh: 'sinh',
  cosh: 'cosh',
  tanh: 'tanh',
  'sinh⁻¹': 'asinh',
  'cosh⁻¹': 'acosh',
  'tanh⁻¹': 'atanh',
  ln: 'ln',
  log: 'log10',
  abs: 'abs',
  arg: 'arg',
  Re: 're',
  Im: 'im',
  conj: 'conj',
  floor: 'floor',
  ceil: 'ceil',
  round: 'round',
  'u(x)': 'u',
} as const satisfies Record<string, FunctionName>;

/** The SI prefix that each key inserts. A bare letter is the id of a letter key. */
export const PREFIX_KEYS = {
  'prefix:p': 'p',
  'prefix:n': 'n',
  'prefix:µ': 'µ',
  'prefix:m': 'm',
  'prefix:k': 'k',
  'prefix:M': 'M',
  'prefix:G': 'G',
} as const satisfies Record<`prefix:${SiPrefix}`, SiPrefix>;

export const ARROW_KEYS = ['←', '→', '↑', '↓'] as const;
export type ArrowKeyId = (typeof ARROW_KEYS)[number];

export const KEY_IDS = [
  ...DIGITS,
  ...OPERATORS,
  ...LETTERS,
  ...(Object.keys(FUNCTION_KEYS) as (keyof typeof FUNCTION_KEYS)[]),
  ...(Object.keys(PREFIX_KEYS) as (keyof typeof PREFIX_KEYS)[]),
  ...(['(', ')', '°', 'n!', 'EXP', 'xₙ', '∞'] as const),
  ...(['x²', 'x⁻¹', 'xʸ', 'eˣ', '10ˣ'] as const),
  ...(['a/b', '√', 'ⁿ√', 'atan2', 'log_b', '∫', 'd/dx', 'Σ'] as const),
  ...(['⌫', 'AC'] as const),
  ...ARROW_KEYS,
] as const;

/** A key whose effect depends on the editor state alone. */
export type KeyId = (typeof KEY_IDS)[number];
