import { createRewriter } from '../patterns';

/** "Laplace=" or "LAPLACE {V(in)} =", with the element and its nodes before it. */
const LAPLACE_PREFIX = /^(?:[BEG]\S* .*)?\bLaplace\s*(?:\{[^{}]*\}\s*=?|=)/i;
const PARAMETER_PREFIX = /^\.params?\s/i;

/** SPICE ignores case, so M is milli, and ignores a unit after the suffix. */
const SUFFIXED_NUMBER = /(?<![\w.])([\d.]+)(meg|[tgkmuμnpf])(\d*)[a-z]*/gi;
const SUFFIXES = new Map(Object.entries({ t: 'e12', g: 'G', meg: 'M', f: 'e-15' }));

const rewriteNetlistSyntax = createRewriter([
  // Comments, and the commands other than .param.
  [/^\*.*|;.*|^\.(?!param)[a-z].*/i, ''],
  [PARAMETER_PREFIX, ''],
  [LAPLACE_PREFIX, ''],
  [/\s(?=\w+\s*=)/g, ';'],
  [/\{(\w+)\}/g, '$1'],
  [/\{([^{}]*)\}/g, '($1)'],
  [/\bS\b/g, 's'],
]);

export function isSpiceLine(text: string): boolean {
  return LAPLACE_PREFIX.test(text) || PARAMETER_PREFIX.test(text);
}

function rewriteNumber(_match: string, digits: string, suffix: string, decimals: string): string {
  const prefix = SUFFIXES.get(suffix.toLowerCase()) ?? suffix.toLowerCase();
  return digits + (decimals && `.${decimals}`) + prefix;
}

/** Translates a line of a SPICE netlist into the plain syntax. */
export function rewriteSpice(text: string): string {
  return rewriteNetlistSyntax(text).replace(SUFFIXED_NUMBER, rewriteNumber);
}
