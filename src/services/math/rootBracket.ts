/** The state of the Illinois method: two points at which a function has opposite signs. */
interface RootBracket {
  readonly opposite: number;
  readonly oppositeError: number;
  readonly latest: number;
  readonly latestError: number;
}

export function createBracket(
  opposite: number,
  oppositeError: number,
  latest: number,
  latestError: number,
): RootBracket {
  return { opposite, oppositeError, latest, latestError };
}

/** Returns the next point to evaluate. */
export function getSecantPoint({
  opposite,
  oppositeError,
  latest,
  latestError,
}: RootBracket): number {
  return latest + (opposite - latest) * (latestError / (latestError - oppositeError));
}

/** Halving the error of an end that stays keeps the convergence superlinear. */
export function narrowBracket(bracket: RootBracket, point: number, error: number): RootBracket {
  return Math.sign(error) === Math.sign(bracket.latestError)
    ? createBracket(bracket.opposite, bracket.oppositeError / 2, point, error)
    : createBracket(bracket.latest, bracket.latestError, point, error);
}
