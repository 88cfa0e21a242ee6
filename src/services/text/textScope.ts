import type { Choose } from './readings';

/** The symbol ids of the workspace that receives a text. */
export interface Destination {
  /** The letters with a formula, so that the text may write C(s) for C. */
  readonly formulaIds: readonly string[];
  /** The letters that the editor's content uses. */
  readonly usedIds: readonly string[];
}

/** What the whole text tells about each of its expressions. */
export interface TextScope extends Destination {
  readonly choose: Choose;
  /** True if the text contains * or several assignments. Each identifier is then one name. */
  readonly isCode: boolean;
  /** True if the text calls tf or zpk, or assigns a list. Its square brackets then hold lists. */
  readonly hasLists: boolean;
  /** The program whose syntax the text has. */
  readonly dialect?: 'spreadsheet' | 'python' | 'matlab';
  /** The names that the text assigns or binds in a template, as they are written. */
  readonly declaredNames: ReadonlySet<string>;
  /** The parameters of each name that is defined as in H(s) = …, with their brackets. */
  readonly parameterLists: ReadonlyMap<string | undefined, string | undefined>;
}
