export const FUNCTION_NAMES = [
  'sin',
  'cos',
  'tan',
  'sec',
  'csc',
  'cot',
  'asin',
  'acos',
  'atan',
  'atan2',
  'sinh',
  'cosh',
  'tanh',
  'asinh',
  'acosh',
  'atanh',
  'exp',
  'ln',
  'log10',
  'log2',
  'logBase',
  'sqrt',
  'root',
  'factorial',
  'abs',
  'arg',
  're',
  'im',
  'conj',
  'floor',
  'ceil',
  'round',
  'u',
] as const;

export type FunctionName = (typeof FUNCTION_NAMES)[number];

/** The functions whose argument is an angle in the current angle unit. */
export const CIRCULAR_FUNCTIONS: readonly FunctionName[] = [
  'sin',
  'cos',
  'tan',
  'sec',
  'csc',
  'cot',
];

/** The functions whose result is an angle in the current angle unit. */
export const ANGLE_FUNCTIONS: readonly FunctionName[] = ['asin', 'acos', 'atan', 'atan2', 'arg'];
