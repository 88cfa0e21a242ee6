/** Searches that narrow an interval down to about one ulp of its ends. */

function getResolution(start: number, end: number): number {
  return Math.max(Number.EPSILON * Math.max(Math.abs(start), Math.abs(end)), Number.MIN_VALUE);
}

/** Returns the last x on the way from `inside` to `outside` for which `isInside` holds. */
export function findBoundary(
  isInside: (x: number) => boolean,
  inside: number,
  outside: number,
): number {
  const minStep = getResolution(inside, outside) / 4;
  let point = inside;
  for (let step = (outside - inside) / 2; Math.abs(step) > minStep; step /= 2) {
    if (isInside(point + step)) point += step;
  }
  return point;
}

/** Returns the x of a local maximum of `getHeight` near `initialPoint`, within [start, end]. */
export function findMaximum(
  getHeight: (x: number) => number,
  initialPoint: number,
  start: number,
  end: number,
): number {
  const resolution = getResolution(start, end);
  let point = initialPoint;
  let height = getHeight(point);
  for (let radius = (end - start) / 2; radius > resolution; radius /= 2) {
    for (const candidate of [Math.max(point - radius, start), Math.min(point + radius, end)]) {
      const candidateHeight = getHeight(candidate);
      if (candidateHeight > height) [point, height] = [candidate, candidateHeight];
    }
  }
  return point;
}
