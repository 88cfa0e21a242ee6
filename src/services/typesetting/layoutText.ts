import { type Box, concatenateBoxes, groupBoxes, placeBox, type VerticalExtent } from './boxes';
import { type FontStyle, getGlyph } from './glyphs';
import type { MathStyle } from './mathStyle';

/** Font units at scale 1, after the script parameters of the font's MATH table. */
const SCRIPT = {
  minSuperscriptShift: 380,
  /** How far a superscript's baseline may lie below the top of its base. */
  maxSuperscriptDrop: 300,
  minSuperscriptBottom: 130,
  minSubscriptShift: 180,
  /** How far a subscript's baseline lies at least below the bottom of its base. */
  minSubscriptDrop: 20,
  maxSubscriptTop: 340,
};

/** Font units at scale 1. */
export const SPACE_AFTER_SCRIPT = 40;

/** A glyph that overhangs its advance is widened to contain its outline: italic correction. */
export function layoutGlyph(character: string, fontStyle: FontStyle, style: MathStyle): Box {
  const { advance, left, right, height, depth, outline } = getGlyph(character, fontStyle, style);
  const leftOverhang = Math.max(0, -left);
  return {
    width: leftOverhang + Math.max(advance, right),
    height,
    depth,
    children: [],
    outline: leftOverhang > 0 ? `m${leftOverhang} 0${outline}` : outline,
  };
}

export function layoutText(text: string, fontStyle: FontStyle, style: MathStyle): Box {
  return text.length === 1
    ? layoutGlyph(text, fontStyle, style)
    : concatenateBoxes(Array.from(text, (character) => layoutGlyph(character, fontStyle, style)));
}

/** Returns how far an italic letter leans past its advance. A subscript tucks in by as much. */
export function getItalicCorrection(letter: string, style: MathStyle): number {
  const { advance, right } = getGlyph(letter, 'italic', style);
  return Math.max(0, right - advance);
}

/** Returns the distance from the baseline of `base` up to the baseline of `superscript`. */
export function getSuperscriptShift(
  base: VerticalExtent,
  superscript: VerticalExtent,
  { scale }: MathStyle,
): number {
  return Math.max(
    SCRIPT.minSuperscriptShift * scale,
    base.height - SCRIPT.maxSuperscriptDrop * scale,
    superscript.depth + SCRIPT.minSuperscriptBottom * scale,
  );
}

/** Returns the distance from the baseline of `base` down to the baseline of `subscript`. */
export function getSubscriptShift(
  base: VerticalExtent,
  subscript: VerticalExtent,
  { scale }: MathStyle,
): number {
  return Math.max(
    SCRIPT.minSubscriptShift * scale,
    base.depth + SCRIPT.minSubscriptDrop * scale,
    subscript.height - SCRIPT.maxSubscriptTop * scale,
  );
}

export function attachSuperscript(base: Box, superscript: Box, style: MathStyle): Box {
  const shift = getSuperscriptShift(base, superscript, style);
  return groupBoxes(
    [placeBox(base), placeBox(superscript, base.width, -shift)],
    SPACE_AFTER_SCRIPT * style.scale,
  );
}

export function attachSubscript(
  base: Box,
  subscript: Box,
  style: MathStyle,
  italicCorrection = 0,
): Box {
  const shift = getSubscriptShift(base, subscript, style);
  return groupBoxes(
    [placeBox(base), placeBox(subscript, base.width - italicCorrection, shift)],
    SPACE_AFTER_SCRIPT * style.scale,
  );
}
