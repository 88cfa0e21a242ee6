import { drawMarker } from './paneShapes';

const RANGE = { min: 0, max: 100 };
const PANE = { index: 0, x: 0, y: 0, width: 100, height: 100, xRange: RANGE, yRange: RANGE };

it('centres a marker on its point', () => {
  expect(drawMarker(PANE, { x: 30, y: 50 }, 'marker')).toMatchObject([{ x: 30, y: 50 }]);
});

it('keeps a marker at the end of the range within the pane', () => {
  const [{ x, radius, strokeWidth }] = drawMarker(PANE, { x: 100, y: 50 }, 'marker');

  expect(x + radius + strokeWidth / 2).toBe(PANE.width);
});
