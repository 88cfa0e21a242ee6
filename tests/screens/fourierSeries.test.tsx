import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readCurve, readCurveAt } from '@/tests/support/screen/readPlot';
import { renderApp } from '@/tests/support/screen/renderApp';
import { enterSliderField, startSliderDrag } from '@/tests/support/screen/sliderActions';

async function plotSquareWave() {
  await renderApp();
  await pressKeys('4 a/b π → Σ 1 → N → sin ( 2 n − 1 ) t ) a/b 2 n − 1 =');
}

function readPeak() {
  return Math.max(...readCurve('real').flatMap((points) => points.map(({ y }) => y)));
}

it('follows a drag of its number of terms', async () => {
  await plotSquareWave();
  expectCloseTo(readPeak(), 4 / Math.PI, { absolute: 0.002 });
  const drag = await startSliderDrag('N');
  await drag.moveTo(0.22);
  expectCloseTo(readPeak(), 1.2004, { absolute: 0.002 });
});

it('is a square wave that peaks at 1.179 with 50 terms', async () => {
  await plotSquareWave();
  await enterSliderField('Value of N', '50');
  expectCloseTo(readPeak(), 1.179, { absolute: 0.001 });
  expectCloseTo(readCurveAt('real', 1.5), 1, { absolute: 0.02 });
  expectCloseTo(readCurveAt('real', 4.5), -1, { absolute: 0.02 });
});
