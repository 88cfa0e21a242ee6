/** The arguments of `String.prototype.replace`. */
export type Replacement = readonly [pattern: RegExp, replacement: string];

export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
