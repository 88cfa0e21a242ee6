import { parseText } from '@/tests/support/parseText';
import { createLongSum } from '@/tests/support/reportFixtures';
import { typeKeys } from '@/tests/support/typeKeys';

import { drawWrappedExpression } from './drawWrappedExpression';
import { UNITS_PER_EM } from '../typesetting/mathStyle';

const MAX_WIDTH = 540;
const SUM = createLongSum(60);

function drawRow(row) {
  return drawWrappedExpression(row, 24, MAX_WIDTH);
}

describe.each([
  ['sum', SUM],
  ['product', '(s+1.5)'.repeat(40)],
  ['fraction', `(${SUM})/(${SUM})`],
  ['exponent', `e^(${SUM})`],
  ['integrand', `integral(x+${SUM},x,0,1)`],
  ['nest of calls', `${'sin(1+'.repeat(40)}1${')'.repeat(40)}`],
])('a long %s', (_, text) => {
  it('fits the width', () => {
    expect(drawRow(parseText(text)).width).toBeLessThanOrEqual(MAX_WIDTH);
  });

  it('stays readable', () => {
    const paths = drawRow(parseText(text)).shapes.filter(({ kind }) => kind === 'path');

    const fontSizes = paths.map(({ transform: [scale] }) => scale * UNITS_PER_EM);
    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(10);
  });
});

it('draws an implied bracket as a typed one', () => {
  expect(drawRow(typeKeys('1 a/b sin 2').row)).toEqual(drawRow(typeKeys('1 a/b sin 2 )').row));
});
