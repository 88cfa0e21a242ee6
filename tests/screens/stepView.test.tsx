import { screen } from '@testing-library/react-native';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { findCrossing, parsePath } from '@/tests/support/plotPaths';
import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import {
  getGridPoint,
  listDrawnTexts,
  listTickLabels,
  readCurve,
  readCurveAt,
} from '@/tests/support/screen/readPlot';
import { renderApp, renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import { dragPlot, tapPlot } from '@/tests/support/screen/touchPlot';

const UNDERDAMPED = '4/(s^2+1.2*s+4)';

async function renderStep(expressions: string[], options = {}) {
  const services = await renderPlot(expressions, options);
  await pressTab('Step');
  return services;
}

function queryTile(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

function readEndTime(workspaceId = 1) {
  return readCurve('real', workspaceId)[0].at(-1).x;
}

function panLeft() {
  return dragPlot({ x: 300, y: 100 }, { x: 100, y: 100 });
}

describe('a lead-compensated loop typed on the keypad', () => {
  beforeEach(async () => {
    await renderApp();
    await pressKeys('1 6 6 . 8 ( s + 4 . 4 1 ) a/b s ( s + 2 ) ( s + 1 8 . 4 )');
    await pressButton('Plot');
  });

  it('has a phase margin of 50.5° at 8.89 rad/s and a stable closed loop', () => {
    expect(queryTile('Phase margin 50.5° at 8.89 rad/s')).toBeOnTheScreen();
    expect(screen.getByText('Closed loop is stable')).toBeOnTheScreen();
  });

  it('has a closed-loop step with 21.7% overshoot that settles in 0.619 s', async () => {
    await pressTab('Step');
    await pressTab('Closed loop');

    expect(queryTile(/^Overshoot 21.7%/)).toBeOnTheScreen();
    expect(queryTile(/^Settling time 0.619 s/)).toBeOnTheScreen();
  });
});

describe('the curve', () => {
  it('is the step response of H', async () => {
    await renderStep(['1/(s+1)']);

    expectCloseTo(readCurveAt('real', 1), 1 - Math.exp(-1), { absolute: 0.002 });
  });

  it('is the step response of H/(1 + H) with the closed loop selected', async () => {
    await renderStep(['1/(s+1)']);

    await pressTab('Closed loop');

    expectCloseTo(readCurveAt('real', 1), (1 - Math.exp(-2)) / 2, { absolute: 0.002 });
  });

  it('starts after the dead time of H', async () => {
    await renderStep(['2*exp(-s)/(5*s+1)']);

    expectCloseTo(readCurveAt('real', 6), 2 * (1 - Math.exp(-1)), { absolute: 0.004 });
  });

  it('jumps at t = 0 with direct feedthrough', async () => {
    await renderStep(['(3*s+1)/(s+1)']);

    expectCloseTo(findCrossing(readCurve('real')[0], 'y', 2.9).x, 0, { absolute: 0.01 });
  });

  it.each([1e-9, 1, 3600])('fills the time range for a time constant of %s s', async (tau) => {
    await renderStep([`1/(${tau}*s+1)`]);

    expectCloseTo(readEndTime(), 6 * tau, { relative: 0.3 });
  });

  it('has its final value marked', async () => {
    await renderStep(['-2/(s+1)']);

    const [[{ y }]] = parsePath(screen.getByTestId('final-value').props.d);

    expectCloseTo(y, getGridPoint('0', '−2').y, { absolute: 0.1 });
    expect(listDrawnTexts()).toContain('Final value: −2');
  });

  it('has a crosshair', async () => {
    await renderStep(['1/(s+1)']);

    await tapPlot(getGridPoint('1', '0.6'));

    expect(screen.getByLabelText('Crosshair: t = 1 s, y = 0.6321')).toBeOnTheScreen();
  });

  it('has a summary for a screen reader', async () => {
    await renderStep([UNDERDAMPED]);

    const name = /^Step response. From 0 s.*maximum of 1.37. H has a final value of 1\./;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('the closed-loop switch', () => {
  it.each([
    ['1/(s+1)', 'H(s)'],
    ['2*exp(-s)/(5*s+1)', 'H(s)'],
    ['1/(s*(s+1))', 'Closed loop'],
    ['3/(s-1)', 'Closed loop'],
  ])('of %s opens on "%s"', async (text, name) => {
    await renderStep([text]);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  it('stays during a drag that takes away the final value', async () => {
    await renderStep(['1/(s+a)']);

    await (await startSliderDrag('a')).moveTo(0);

    expect(screen.getByRole('tab', { name: 'H(s)' })).toBeSelected();
  });

  it('keeps the position that the user chose after a restart', async () => {
    const services = await renderStep(['1/s']);
    await pressTab('H(s)');

    await restartApp(services, '/plot');

    expect(screen.getByRole('tab', { name: 'H(s)' })).toBeSelected();
  });

  it('does not carry the viewport of H over to the closed loop', async () => {
    await renderStep(['1/(s+1)']);
    await panLeft();

    await pressTab('Closed loop');

    expect(screen.getByRole('button', { name: 'Reset view' })).toBeDisabled();
  });
});

describe('a PI loop with dead time', () => {
  beforeEach(() =>
    renderStep(['K*(1+1/(T*s))*2*exp(-s)/(5*s+1)'], {
      sliders: { K: { value: 1.5 }, T: { value: 4 } },
    }),
  );

  it('is stable', async () => {
    await pressTab('Bode');

    expect(screen.getByText('Closed loop is stable')).toBeOnTheScreen();
  });

  it('has 18.5% overshoot and settles in 6.69 s', () => {
    expect(queryTile(/^Overshoot 18.5%/)).toBeOnTheScreen();
    expect(queryTile(/^Settling time 6.69 s/)).toBeOnTheScreen();
  });

  it('has a curve that follows a drag of K', async () => {
    await (await startSliderDrag('K')).moveTo(0.075);

    // Until 2 s the response is proportional to K, and it is 0.3036 at 1.5 s for K = 1.5.
    expectCloseTo(readCurveAt('real', 1.5), 0.1518, { absolute: 0.002 });
  });
});

it('opens on the closed loop of a sampled integrator', async () => {
  await renderStep(['0.5/(exp(0.1*s)-1)']);

  expect(queryTile(/^Settling time 0.600 s/)).toBeOnTheScreen();
});

describe('the metrics', () => {
  it('are shown in three tiles', async () => {
    await renderStep([UNDERDAMPED]);

    expect(queryTile('Overshoot 37.2% at 1.65 s')).toBeOnTheScreen();
    expect(queryTile('Rise time 0.661 s 10% to 90%')).toBeOnTheScreen();
    expect(queryTile('Settling time 5.62 s within 2%')).toBeOnTheScreen();
  });

  it('stay the same when the peak is out of view', async () => {
    await renderStep([UNDERDAMPED]);

    await panLeft();

    expect(screen.queryByTestId('peak')).toBeNull();
    expect(queryTile('Overshoot 37.2% at 1.65 s')).toBeOnTheScreen();
  });

  it.each([
    ['1/(s-1)', 'H is unstable'],
    ['1/(s*(s+1))', 'H has an integrator'],
    ['1/(s^2+1)', 'H is undamped'],
    ['s/(s+1)', 'H has a final value of 0'],
  ])('of %s give way to "%s" under the curve', async (text, cause) => {
    await renderStep([text]);

    await pressTab('H(s)');

    const statement = `${cause}, so there is no overshoot, rise time or settling time.`;
    expect(screen.getByText(statement)).toBeOnTheScreen();
    expect(screen.getByTestId('real-trace-1')).toBeOnTheScreen();
    expect(queryTile(/^Overshoot/)).toBeNull();
  });

  it.each(['H(s)', 'Closed loop'])('of %s do not hide a cancelled unstable pole', async (label) => {
    await renderStep(['(s-1)/((s-1)*(s+2))']);

    await pressTab(label);

    expect(listDrawnTexts()).toContain('A zero hides an unstable pole');
  });
});

it.each([
  ['1/(s+exp(-s))', 'H is not a ratio of polynomials times one dead time'],
  ['exp(s)/(s+1)', 'H has a negative dead time'],
  ['((1-s)/(1+s))^30', 'H has too high an order or too extreme values'],
  ['1/sqrt(s)', 'H is not a ratio of polynomials in s'],
  ['1/(s+j)', 'H has complex coefficients'],
  ['s+1', 'H has more zeros than poles'],
  ['s/0', 'H is undefined'],
])('draws nothing for %s and says "%s"', async (text, cause) => {
  await renderStep([text]);

  expect(screen.getByText(`${cause}, so its step response can’t be drawn.`)).toBeOnTheScreen();
  expect(screen.queryByTestId('pane-0')).toBeNull();
});

describe('the viewport', () => {
  it.each(['Reset view', 'Fit'])('returns to the whole response with %s', async (name) => {
    await renderStep([UNDERDAMPED]);
    const labels = listTickLabels('x');
    await panLeft();

    await pressButton(name);

    expect(listTickLabels('x')).toEqual(labels);
  });

  it('zooms on a nanosecond scale', async () => {
    await renderStep(['1/(1e-9*s+1)']);
    const endTime = readEndTime();

    await runAccessibilityAction(screen.getByRole('img', { name: /^Step response/ }), 'zoomOut');

    expectCloseTo(readEndTime(), 1.5 * endTime, { relative: 0.05 });
  });
});

describe('a slider drag', () => {
  it('updates the tiles before the finger lifts', async () => {
    await renderStep(['a/(s+a)']);

    await (await startSliderDrag('a')).moveTo(1);

    expect(queryTile(/^Settling time 0.391 s/)).toBeOnTheScreen();
  });

  it('holds the axes still', async () => {
    await renderStep(['1/(s+a)']);
    const gridPoint = getGridPoint('5', '1');

    await (await startSliderDrag('a')).moveTo(1);

    expect(getGridPoint('5', '1')).toEqual(gridPoint);
  });

  it('draws a faster response across the whole held range', async () => {
    await renderStep(['a/(s+a)']);
    const endTime = readEndTime();

    await (await startSliderDrag('a')).moveTo(1);

    expectCloseTo(readEndTime(), endTime, { relative: 0.01 });
  });

  it('refits the time range on release', async () => {
    await renderStep(['a/(s+a)']);
    const endTime = readEndTime();
    const drag = await startSliderDrag('a');
    await drag.moveTo(1);

    await drag.endDrag();

    expectCloseTo(readEndTime(), endTime / 10, { relative: 0.01 });
  });

  it('draws the response once the dead time reaches 0', async () => {
    await renderStep(['exp(-a*s)/(s+1)']);

    await (await startSliderDrag('a')).moveTo(0);

    expectCloseTo(readCurveAt('real', 1), 1 - Math.exp(-1), { absolute: 0.002 });
  });
});

describe('the overlay', () => {
  it('closes the loop of every workspace', async () => {
    await renderStep(['1/s', '2/s']);
    await pressButton('Overlay');

    await pressTab('Closed loop');

    expectCloseTo(readCurveAt('real', 1, 2), 1 - Math.exp(-2), { absolute: 0.002 });
  });

  it('names the workspaces that have no step response', async () => {
    await renderStep(['1/(s+1)', 'sqrt(s)', '2/(s+2)', 's']);

    await pressButton('Overlay');

    expect(screen.getByText('No step response for workspaces 2, 4')).toBeOnTheScreen();
  });
});
