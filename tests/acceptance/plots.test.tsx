import { screen } from '@testing-library/react-native';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { findCrossing } from '@/tests/support/plotPaths';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { listDrawnTexts, readCurve, readCurveAt } from '@/tests/support/screen/readPlot';
import { renderApp } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';

async function plotKeys(keys: string) {
  await pressKeys(keys);
  await pressButton('Plot');
}

/** Returns the frequency at which the drawn magnitude is 3.01 dB below its value at the left edge. */
function readCornerFrequency(workspaceId = 1) {
  const [points] = readCurve('magnitude', workspaceId);
  return findCrossing(points, 'y', points[0].y - 3.01).x;
}

it('check 3: 1/(s+1) is drawn through −3.01 dB and −45° at 1 rad/s', async () => {
  await renderApp();

  await plotKeys('1 a/b s + 1');

  expect(listDrawnTexts()).toContain('ω (rad/s)');
  expectCloseTo(readCurveAt('magnitude', 1), -3.01, { absolute: 0.06 });
  expectCloseTo(readCurveAt('phase', 1), -45, { absolute: 0.1 });
});

it('check 4: the Nyquist view draws a circle through 1 and 0, with a dashed conjugate', async () => {
  await renderApp();
  await plotKeys('1 a/b s + 1');

  await pressTab('Nyquist');

  const [curve] = readCurve('nyquist');
  const [conjugate] = readCurve('conjugate');
  for (const { x, y } of [...curve, ...conjugate]) {
    expectCloseTo(Math.hypot(x - 0.5, y), 0.5, { absolute: 0.002 });
  }
  expectCloseTo(curve[0].x, 1, { absolute: 0.002 });
  expectCloseTo(curve.at(-1).x, 0, { absolute: 0.002 });
  expectCloseTo(findCrossing(curve, 'x', 0.5).y, -0.5, { absolute: 0.002 });
  expectCloseTo(findCrossing(conjugate, 'x', 0.5).y, 0.5, { absolute: 0.002 });
  expect(screen.getByTestId('conjugate-trace-1')).toHaveProp('strokeDasharray');
  expect(screen.getByTestId('nyquist-trace-1')).not.toHaveProp('strokeDasharray');
});

it('check 5: with s = j2πf the −3 dB point of 1/(s+1) is at 0.159 Hz', async () => {
  await renderApp();
  await plotKeys('1 a/b s + 1');
  await pressButton('Back');

  await pressButton('Settings');
  await pressTab('j2πf');
  await pressButton('Back');
  await pressButton('Plot');

  expect(listDrawnTexts()).toContain('f (Hz)');
  expectCloseTo(findCrossing(readCurve('magnitude')[0], 'y', -3.01).x, 0.159, { relative: 0.02 });
});

it('check 6: sin(2πt) is drawn with 10 cycles from 0 to 10', async () => {
  await renderApp();

  await plotKeys('sin 2 × π × t )');

  const [points] = readCurve('real');
  const crestCount = points.filter(({ y }, index) => y > 0.9 && points[index - 1].y <= 0.9).length;
  expect(crestCount).toBe(10);
  expectCloseTo(points[0].x, 0, { absolute: 0.01 });
  expectCloseTo(points.at(-1).x, 10, { absolute: 0.01 });
});

it('check 7: the corner of 1/(s+a) moves to 5 rad/s before the drag ends', async () => {
  await renderApp();
  await plotKeys('1 a/b s + a');
  expect(screen.getByRole('adjustable', { name: 'a' })).toHaveAccessibilityValue({ text: '1' });
  expectCloseTo(readCornerFrequency(), 1, { relative: 0.03 });

  const drag = await startSliderDrag('a');
  await drag.moveTo(0.5);

  expectCloseTo(readCornerFrequency(), 5, { relative: 0.03 });
});

it('check 8: the overlay draws both workspaces in different colours', async () => {
  await renderApp();
  await pressKeys('1 a/b s + 1');
  await pressTab(/^Workspace 2/);
  await plotKeys('1 a/b s + 3 0');

  await pressButton('Overlay');

  expectCloseTo(readCornerFrequency(1), 1, { relative: 0.03 });
  expectCloseTo(readCornerFrequency(2), 30, { relative: 0.03 });
  expect(screen.getByTestId('magnitude-trace-1').props.stroke).not.toEqual(
    screen.getByTestId('magnitude-trace-2').props.stroke,
  );
});
