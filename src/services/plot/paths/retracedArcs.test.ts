import range from 'lodash/range';

import { SQUARE_PANE } from '@/tests/support/plotFixtures';

import { dropRetracedArcs } from './retracedArcs';

const POINTS_PER_TURN = 64;

/** Returns ten turns that start at a radius of 45 pt and lose `pitch` points each. */
function createSpiral(pitch) {
  return range(10 * POINTS_PER_TURN).map((index) => {
    const turnCount = index / POINTS_PER_TURN;
    const radius = 45 - pitch * turnCount;
    const angle = 2 * Math.PI * turnCount;
    return { x: 50 + radius * Math.cos(angle), y: 50 + radius * Math.sin(angle) };
  });
}

it('keeps one turn of a repeated circle', () => {
  const circle = createSpiral(0);

  expect(dropRetracedArcs([circle], SQUARE_PANE)).toEqual([circle.slice(0, POINTS_PER_TURN + 1)]);
});

it('keeps every turn of a spiral whose turns can be told apart', () => {
  const spiral = createSpiral(2);

  expect(dropRetracedArcs([spiral], SQUARE_PANE)).toEqual([spiral]);
});
