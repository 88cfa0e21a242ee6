/** An SVG path command followed by the absolute x and y of each of its points. */
export type PathSegment = readonly ['m' | 'l' | 'q' | 'c', ...number[]];

/**
 * Returns SVG path data in which every point is relative and an integer. After a move to any
 * origin it draws the same contours there, so one path element can hold any number of outlines.
 * Contours are left open, because filling closes them.
 */
export function createOutline(segments: readonly PathSegment[]): string {
  let outline = '';
  let currentX = 0;
  let currentY = 0;
  for (const [command, ...coordinates] of segments) {
    const offsets = coordinates.map(
      (coordinate, index) => Math.round(coordinate) - (index % 2 === 0 ? currentX : currentY),
    );
    outline += command + offsets.join(' ');
    currentX += offsets[offsets.length - 2];
    currentY += offsets[offsets.length - 1];
  }
  return outline;
}
