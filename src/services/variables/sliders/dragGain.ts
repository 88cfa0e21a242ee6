/** In points. More than a thumb's vertical drift during a horizontal drag. */
const FULL_GAIN_DISTANCE = 30;

/** Moves a track of about 100 pt by one step for each point. */
const MIN_GAIN = 0.1;

/** Returns the thumb's travel per point of finger travel, `verticalDistance` points off the track. */
export function getDragGain(verticalDistance: number): number {
  'worklet';
  return Math.max(MIN_GAIN, Math.min(1, (FULL_GAIN_DISTANCE / verticalDistance) ** 2));
}
