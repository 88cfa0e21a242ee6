import { normalizeCharacters } from '../../formatting/normalizeCharacters';
import { applyReplacements, type Replacement } from '../patterns';

const SUPERSCRIPTS = '⁰¹²³⁴-⁹⁺⁻⁽⁾ⁱⁿʰʲʳʷʸˡˢˣᵃᵇᶜᵈᵉᶠᵍᵏᵐᵒᵖᵗᵘᵛᶻᵝᵞᵟᵠᶿ';
/** A point or middle dot between superscripts is their decimal point. */
const SUPERSCRIPT_RUN = new RegExp(`[${SUPERSCRIPTS}]+(?:[.·][${SUPERSCRIPTS}]+)?`, 'g');
const SUBSCRIPT_RUN = /[₀-₉ₐ-ₜᵢ-ᵪⱼ]+/g;
const MIXED_NUMBER = /(?:\b(\d+) ?)?([¼-¾⅐-⅞])/g;

/** These come before NFKC, which would turn º into o and ³√ into 3√. */
const LOOKALIKES: readonly Replacement[] = [
  [/[º˚◦∘]/g, '°'],
  [/[∡∢]/g, '∠'],
  [/[‘’]/g, "'"],
  [/ℜ/g, 'Re'],
  [/ℑ/g, 'Im'],
  [/(^|[\s(=+−*/×-])³√/g, '$1∛'],
];

const PLAIN_FORMS: readonly Replacement[] = [
  [/[•∙⋅]/g, '·'],
  [/∗/g, '*'],
  [/[✕✖⨯]/g, '×'],
  [/[⁄∕]/g, '/'],
  [/∆/g, 'Δ'],
  [/‖/g, '∥'],
  [/[≈≃≅]/g, '='],
  [/[─━―]/g, '-'],
];

/** Keeps what later stages tell apart: a cell boundary, a wide gap and a space. */
function collapseWhitespace(whitespace: string): string {
  return ['\t', '  '].find((separator) => whitespace.includes(separator)) ?? ' ';
}

/** Rewrites a line of typographic text in plain characters: "𝑠² − R₁" becomes "s^(2) - R_{1}". */
export function normalizeText(text: string): string {
  const linearText = applyReplacements(text, LOOKALIKES)
    .replace(SUPERSCRIPT_RUN, (run) => `^(${run.replace('·', '.')})`)
    .replace(SUBSCRIPT_RUN, '_{$&}')
    .replace(MIXED_NUMBER, (_match, whole, fraction) =>
      whole ? `(${whole}+${fraction})` : `(${fraction})`,
    );
  return applyReplacements(normalizeCharacters(linearText), PLAIN_FORMS)
    .replace(/\s+/g, collapseWhitespace)
    .trim();
}
