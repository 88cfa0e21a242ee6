import type { Choose } from './readings';

/** What the whole text tells about each of its expressions. */
export interface TextScope {
  readonly choose: Choose;
  /** True if the text contains * or several assignments. Each identifier is then one name. */
  readonly isCode: boolean;
  /** True if the text calls tf or zpk, or assigns a list. Its square brackets then hold lists. */
  readonly hasLists: boolean;
  /** The program that the text shows signs of, among those with their own order of operations. */
  readonly dialect: 'matlab' | 'spreadsheet' | null;
  /** The names that the text assigns or binds in a template, as they are written. */
  readonly declaredNames: ReadonlySet<string>;
  /** The parameters of each name that is defined as in H(s) = …, with their brackets. */
  readonly parameterLists: ReadonlyMap<string, string>;
  /** The symbol ids of the formulas in the workspace that receives the text. */
  readonly formulaIds: readonly string[];
}
