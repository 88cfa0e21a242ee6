import {
  type Box,
  concatenateBoxes,
  createOutlineBox,
  getRightEdge,
  groupBoxes,
  type NodeBox,
  placeBox,
  type VerticalExtent,
} from './boxes';
import { type FontStyle, getGlyph } from './glyphs';
import type { MathStyle } from './mathStyle';

/** Font units at scale 1, after the script parameters of the font's MATH table. */
const SCRIPT = {
  minSuperscriptShift: 390,
  /** How far a superscript's baseline may lie below the top of its base. */
  maxSuperscriptDrop: 300,
  minSuperscriptBottom: 130,
  minSubscriptShift: 180,
  /** How far a subscript's baseline lies at least below the bottom of its base. */
  minSubscriptDrop: 20,
  maxSubscriptTop: 340,
  minGapBetweenScripts: 130,
};

/** Font units at scale 1. */
export const SPACE_AFTER_SCRIPT = 40;

/** A glyph that overhangs its advance is widened to contain its outline: italic correction. */
export function layoutGlyph(character: string, fontStyle: FontStyle, style: MathStyle): Box {
  const { advance, left, right, height, depth, outline } = getGlyph(character, fontStyle, style);
  const leftOverhang = Math.max(0, -left);
  const shiftedOutline = leftOverhang > 0 ? `m${leftOverhang} 0${outline}` : outline;
  return createOutlineBox(shiftedOutline, leftOverhang + Math.max(advance, right), height, depth);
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
  base: NodeBox,
  superscript: VerticalExtent,
  { scale }: MathStyle,
): number {
  const minBottom = base.subscript
    ? base.subscript.box.height - base.subscript.y + SCRIPT.minGapBetweenScripts * scale
    : SCRIPT.minSuperscriptBottom * scale;
  return Math.max(
    SCRIPT.minSuperscriptShift * scale,
    base.height - SCRIPT.maxSuperscriptDrop * scale,
    superscript.depth + minBottom,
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
  script: Box,
  style: MathStyle,
  italicCorrection = 0,
): NodeBox {
  const shift = getSubscriptShift(base, script, style);
  const subscript = placeBox(script, base.width - italicCorrection, shift);
  return {
    ...groupBoxes([placeBox(base), subscript], SPACE_AFTER_SCRIPT * style.scale),
    subscript,
  };
}

/** Returns how far an exponent moves left to stand above the subscript of `base`. */
export function getSubscriptOverlap(base: NodeBox): number {
  return base.subscript ? base.width - getRightEdge(base.children[0]) : 0;
}
