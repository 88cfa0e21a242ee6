/** Extracts the outlines and metrics of STIX Two that the typesetter draws. */
import { create, type Font, type Glyph as FontGlyph, type PathCommand } from 'fontkit';
import range from 'lodash/range';
import { readFileSync, writeFileSync } from 'node:fs';

import type { Glyph, GlyphTable } from '@/src/services/typesetting/glyphs';
import { MATH_STYLES, type MathStyle } from '@/src/services/typesetting/mathStyle';
import { createOutline, type PathSegment } from '@/src/services/typesetting/outline';

const FONT_MODULE = '@expo-google-fonts/stix-two-math/400Regular/STIXTwoMath_400Regular.ttf';
const OUTPUT_PATH = 'src/services/typesetting/glyphs.generated.json';

const UPRIGHT_SYMBOLS = '0123456789 .,+−×÷=/∥∠°!?()∫∑⋅√∞ħℏµ';

/** Each alphabet's first and last letter, and the first letter of its mathematical italic. */
const ALPHABETS = [
  { first: 0x41, last: 0x5a, firstItalic: 0x1d434 },
  { first: 0x61, last: 0x7a, firstItalic: 0x1d44e },
  { first: 0x391, last: 0x3a9, firstItalic: 0x1d6e2 },
  { first: 0x3b1, last: 0x3c9, firstItalic: 0x1d6fc },
];

/** Unicode encodes the italic h outside its alphabet. */
const ITALIC_H = '\u210e';

/** Factors that match the font's display operators to the height of a simple fraction. */
const DISPLAY_OPERATOR_SCALES: Partial<Record<string, number>> = { '∫': 0.82, '∑': 0.9 };

const SEGMENT_COMMANDS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
} as const;

const font = create(readFileSync(require.resolve(FONT_MODULE))) as Font;

function convertCommand({ command, args }: PathCommand): PathSegment[] {
  return command === 'closePath' ? [] : [[SEGMENT_COMMANDS[command], ...args]];
}

function convertGlyph(fontGlyph: FontGlyph, scale: number): Glyph {
  // A font's y axis points up and SVG's points down.
  const { commands, bbox } = fontGlyph.path.scale(scale, -scale);
  const bounds = commands.length > 0 ? bbox : { minX: 0, maxX: 0, minY: 0, maxY: 0 };
  return {
    advance: Math.round(fontGlyph.advanceWidth * scale),
    left: Math.round(bounds.minX),
    right: Math.round(bounds.maxX),
    height: Math.round(-bounds.minY),
    depth: Math.round(bounds.maxY),
    outline: createOutline(commands.flatMap(convertCommand)),
  };
}

const glyphsByName = new Map(
  range(font.numGlyphs).map((id) => [font.getGlyph(id).name, font.getGlyph(id)]),
);

/** Scripts use the font's optical sizes where it has them, whose strokes stay legible when small. */
function extractGlyph(character: string, { level, scale }: MathStyle): Glyph {
  const [fontGlyph] = font.glyphsForString(character);
  if (fontGlyph.id === 0) throw new Error(`${font.fullName} has no glyph for "${character}"`);
  const displayScale = level === 0 ? DISPLAY_OPERATOR_SCALES[character] : undefined;
  const suffix = displayScale ? '.dsp' : ['', '.ssty', '.ssty2'][level];
  return convertGlyph(
    glyphsByName.get(fontGlyph.name + suffix) ?? fontGlyph,
    displayScale ?? scale,
  );
}

function createGlyphTable(style: MathStyle): GlyphTable {
  const upright: Record<string, Glyph> = {};
  const italic: Record<string, Glyph> = {};
  for (const symbol of UPRIGHT_SYMBOLS) upright[symbol] = extractGlyph(symbol, style);
  for (const { first, last, firstItalic } of ALPHABETS) {
    const codePoints = range(first, last + 1).filter((code) => font.hasGlyphForCodePoint(code));
    for (const codePoint of codePoints) {
      const letter = String.fromCodePoint(codePoint);
      const italicLetter = String.fromCodePoint(firstItalic + codePoint - first);
      upright[letter] = extractGlyph(letter, style);
      italic[letter] = extractGlyph(letter === 'h' ? ITALIC_H : italicLetter, style);
    }
  }
  return { upright, italic };
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(MATH_STYLES.map(createGlyphTable))}\n`);
