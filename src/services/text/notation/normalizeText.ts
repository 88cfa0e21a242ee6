import { normalizeCharacters } from '../../formatting/normalizeCharacters';
import { createRewriter } from '../patterns';

const SUPERSCRIPTS = '⁰¹²³⁴-⁹⁺⁻⁽⁾ⁱⁿʰʲʳʷʸˡˢˣᵃᵇᶜᵈᵉᶠᵍᵏᵐᵒᵖᵗᵘᵛᶻᵝᵞᵟᵠᶿ';
/** A point or middle dot between superscripts is their decimal point. */
const SUPERSCRIPT_RUN = new RegExp(`[${SUPERSCRIPTS}]+(?:[.·][${SUPERSCRIPTS}]+)?`, 'g');
const SUBSCRIPT_RUN = /[₀-₉ₐ-ₜᵢ-ᵪⱼ]+/g;
const MIXED_NUMBER = /(?:\b(\d+) ?)?([¼-¾⅐-⅞])/g;

/** These come before NFKC, which would turn º into o and ³√ into 3√. */
const replaceHomoglyphs = createRewriter([
  [/[º˚◦∘]/g, '°'],
  [/[∡∢]/g, '∠'],
  [/[‘’]/g, "'"],
  [/ℜ/g, 'Re'],
  [/ℑ/g, 'Im'],
  [/(^|[\s(=+−*/×-])³√/g, '$1∛'],
]);

const replaceOperatorVariants = createRewriter([
  [/[•∙⋅]/g, '·'],
  [/∗/g, '*'],
  [/[✕✖⨯]/g, '×'],
  [/[⁄∕]/g, '/'],
  [/∆/g, 'Δ'],
  [/‖/g, '∥'],
  [/[≈≃≅]/g, '='],
  [/[─━―]/g, '-'],
]);

/** Keeps what later stages tell apart: a cell boundary, a wide gap and a space. */
function collapseWhitespace(whitespace: string): string {
  return ['\t', '  '].find((separator) => whitespace.includes(separator)) ?? ' ';
}

function rewriteTypography(text: string): string {
  const linearText = replaceHomoglyphs(text)
    .replace(SUPERSCRIPT_RUN, (run) => `^(${run.replace('·', '.')})`)
    .replace(SUBSCRIPT_RUN, '_{$&}')
    .replace(MIXED_NUMBER, (_match, whole, fraction) => `(${whole ? `${whole}+` : ''}${fraction})`);
  return replaceOperatorVariants(normalizeCharacters(linearText));
}

/** Rewrites a line of typographic text in plain characters: "𝑠² − R₁" becomes "s^(2) - R_{1}". */
export function normalizeText(text: string): string {
  const isAscii = /^[\t -~]*$/.test(text);
  return (isAscii ? text : rewriteTypography(text)).replace(/\s+/g, collapseWhitespace);
}
