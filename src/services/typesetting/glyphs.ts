import generatedTables from './glyphs.generated.json';
import type { MathStyle } from './mathStyle';

export type FontStyle = 'upright' | 'italic';

/** `left`, `right`, `height` and `depth` bound the outline, measured from the glyph's origin. */
export interface Glyph {
  readonly advance: number;
  readonly left: number;
  readonly right: number;
  readonly height: number;
  readonly depth: number;
  readonly outline: string;
}

export type GlyphTable = Readonly<Record<FontStyle, Readonly<Record<string, Glyph>>>>;

/** One table for each script level, already at that level's scale. */
const GLYPH_TABLES: readonly GlyphTable[] = generatedTables;

/** A character without an italic form is upright, and an unknown one is a question mark. */
export function getGlyph(character: string, fontStyle: FontStyle, style: MathStyle): Glyph {
  const table = GLYPH_TABLES[style.level];
  return table[fontStyle][character] ?? table.upright[character] ?? table.upright['?'];
}
