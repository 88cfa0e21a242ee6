import upperFirst from 'lodash/upperFirst';

const LOWER_CASE_LETTERS = {
  alpha: 'α',
  beta: 'β',
  gamma: 'γ',
  delta: 'δ',
  epsilon: 'ε',
  zeta: 'ζ',
  eta: 'η',
  theta: 'θ',
  kappa: 'κ',
  lambda: 'λ',
  mu: 'μ',
  nu: 'ν',
  xi: 'ξ',
  pi: 'π',
  rho: 'ρ',
  sigma: 'σ',
  tau: 'τ',
  phi: 'φ',
  chi: 'χ',
  psi: 'ψ',
  omega: 'ω',
};

/** The other capitals look like Latin letters, or have names such as Xi that are parameters. */
const CAPITAL_NAMES = [
  'gamma',
  'delta',
  'theta',
  'lambda',
  'sigma',
  'phi',
  'psi',
  'omega',
] as const;

export const GREEK_LETTERS_BY_NAME: ReadonlyMap<string, string> = new Map([
  ...Object.entries(LOWER_CASE_LETTERS),
  ...CAPITAL_NAMES.map(
    (name) => [upperFirst(name), LOWER_CASE_LETTERS[name].toUpperCase()] as const,
  ),
  ['Pi', 'π'],
  ['PI', 'π'],
]);

/** The alternatives of a regular expression. */
export const GREEK_NAME = [...GREEK_LETTERS_BY_NAME.keys()].join('|');
