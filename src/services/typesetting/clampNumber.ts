/** Unlike lodash's, it does not coerce its arguments, which is measurable on every key press. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
