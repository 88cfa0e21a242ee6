import { createTransferFunction } from '@/tests/support/createStep';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { drawPoleZeroMap } from './drawPoleZeroMap';
import { listPolesAndZeros } from '../../analysis/polesAndZeros';
import { LABEL_BASELINE_OFFSET } from '../paneShapes';

function drawMap(text) {
  const roots = listPolesAndZeros(createTransferFunction(text));
  const { shapes } = drawPoleZeroMap(roots, { width: 360, height: 220 });
  return { shapes, listShapes: (id) => shapes.filter((shape) => shape.id === id) };
}

it('puts a root at the ticks of its real and imaginary parts', () => {
  const { listShapes } = drawMap('s^2+6*s+25');

  const [, upperZero] = listShapes('zero');

  expectCloseTo(upperZero.x, listShapes('x-tick-−3')[0].x, { absolute: 0.1 });
  expectCloseTo(upperZero.y + LABEL_BASELINE_OFFSET, listShapes('y0-tick-4')[0].y, {
    absolute: 0.1,
  });
});

it('puts a root at its tick on a logarithmic axis', () => {
  const { listShapes } = drawMap('(s+1)*(s+1000)');

  expectCloseTo(listShapes('zero')[1].x, listShapes('x-tick-−1k')[0].x, { absolute: 0.1 });
});

it.each([
  ['a repeated pole', '1/(s+1)^3'],
  ['poles too close to tell apart', '1/((s+1)*(s+1.0001)*(s+1.0002))'],
])('draws %s as one cross with a count', (_title, text) => {
  const { listShapes } = drawMap(text);

  expect(listShapes('pole')).toHaveLength(1);
  expect(listShapes('pole-count')).toMatchObject([{ text: '3' }]);
});

it('keeps poles that are decades apart separate', () => {
  expect(drawMap('1/(s*(s+0.01)*(s+1)*(s-1)*(s+1e6))').listShapes('pole')).toHaveLength(5);
});

it.each(['1/s', '1/(s^2+1)', '(s+1e-200)/(s+1e200)', '1/(s+1e308)', '1/(s+1e-320)'])(
  'draws %s with finite coordinates only',
  (text) => {
    expect(JSON.stringify(drawMap(text).shapes)).not.toMatch(/NaN|Infinity|null|undefined/);
  },
);
