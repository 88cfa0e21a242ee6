import { screen } from '@testing-library/react-native';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { findCrossing } from '@/tests/support/plotPaths';
import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import {
  listDrawnTexts,
  listTickLabels,
  readCurve,
  readCurveAt,
} from '@/tests/support/screen/readPlot';
import {
  readStoredData,
  renderApp,
  renderPlot,
  restartApp,
} from '@/tests/support/screen/renderApp';
import { advanceTime } from '@/tests/support/screen/timers';

describe('the calculator', () => {
  it('redraws its thumbnail as the expression is typed', async () => {
    await renderApp({ expressions: ['t'] });
    const linePath = screen.getByTestId('thumbnail-real-trace-1', { hidden: true }).props.d;

    await pressKeys('x²');

    expect(screen.getByTestId('thumbnail-real-trace-1', { hidden: true }).props.d).not.toBe(
      linePath,
    );
  });

  it('opens the plot on a tap on the thumbnail', async () => {
    await renderApp({ expressions: ['1/(s+1)'] });

    await pressButton(/^Preview/);

    expect(screen.getByRole('img', { name: /^Bode plot/ })).toBeOnTheScreen();
  });

  it('shows in its thumbnail the view that the plot was left in', async () => {
    await renderApp({ expressions: ['1/(s+1)'] });
    await pressButton('Plot');
    await pressTab('Nyquist');

    await pressButton('Back');

    expect(screen.getByTestId('thumbnail-nyquist-trace-1', { hidden: true })).toBeOnTheScreen();
  });

  it('gives up on a thumbnail that exceeds its budget', async () => {
    await renderApp({ expressions: ['integral(exp(-x)*exp(-s*x),x,0,1/0)'] });
    let timeMs = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));

    await pressKeys('+ 1');
    for (let sliceIndex = 0; sliceIndex < 10; sliceIndex++) await advanceTime(1);
    clock.mockRestore();

    expect(screen.getByText('Bode plot', { hidden: true })).toBeOnTheScreen();
  });

  it('writes history when it opens a plot', async () => {
    const services = await renderApp({ expressions: ['1/(s+1)'] });

    await pressButton('Plot');

    expect(await readStoredData(services, 'history')).toHaveLength(1);
  });
});

it('says what to enter when the expression has no variable', async () => {
  await renderPlot(['2+3']);

  expect(screen.getByText('Nothing to plot yet')).toBeOnTheScreen();
});

it('names the formulas of the plotted expression in its caption', async () => {
  await renderPlot(['C*G'], { formulas: { C: 's+1', G: '2*s' } });

  expect(
    screen.getByLabelText(/^Plot of .*where .*C is s plus 1, where .*G is 2/),
  ).toBeOnTheScreen();
});

describe('the Bode view', () => {
  it('opens on the default range', async () => {
    await renderPlot(['1/(s+1)'], { settings: { freqMin: 0.1, freqMax: 1000 } });

    expect(listTickLabels('x')).toEqual(['0.1', '1', '10', '100', '1k']);
  });

  it('draws 1/s³ at −270°', async () => {
    await renderPlot(['1/s^3']);

    expectCloseTo(readCurveAt('phase', 1), -270, { absolute: 0.2 });
  });

  it('gives a screen reader a summary', async () => {
    await renderPlot(['1/s']);

    expect(
      screen.getByRole('img', { name: /^Bode plot.*Phase is constant at −90.0°/ }),
    ).toBeOnTheScreen();
  });

  it('says why a gain of 0 has nothing to plot', async () => {
    await renderPlot(['K/s'], { sliders: { K: { value: 0 } } });

    expect(screen.getByText('The value is 0, which is −∞ dB')).toBeOnTheScreen();
  });
});

describe('the Nyquist view', () => {
  it('draws the unit circle and −1', async () => {
    await renderPlot(['1/(s+1)']);

    await pressTab('Nyquist');

    expect(screen.getByTestId('unit-circle')).toBeOnTheScreen();
    expect(screen.getByTestId('critical-point')).toBeOnTheScreen();
  });

  it('is still selected after a restart', async () => {
    const services = await renderPlot(['1/(s+1)']);
    await pressTab('Nyquist');

    await restartApp(services, '/plot');

    expect(screen.getByRole('tab', { name: 'Nyquist' })).toBeSelected();
  });
});

describe('the time view', () => {
  it('opens on a few cycles of the mains', async () => {
    await renderPlot(['325*sin(2*pi*50*t)']);

    expect(listTickLabels('x').at(-1)).toBe('0.1');
  });

  it('stays on the default range after Reset and a restart', async () => {
    const services = await renderPlot(['1-exp(-t/1e-6)']);

    await pressButton('Reset view');
    await restartApp(services, '/plot');

    expect(listTickLabels('x').at(-1)).toBe('10');
  });

  it('draws both parts of a complex value', async () => {
    await renderPlot(['exp(j*t)']);

    expectCloseTo(readCurveAt('real', 1), Math.cos(1), { absolute: 0.01 });
    expectCloseTo(readCurveAt('imaginary', 1), Math.sin(1), {
      absolute: 0.01,
    });
  });

  it('draws a step as a vertical edge', async () => {
    await renderPlot(['u(t-pi)']);

    const [points] = readCurve('real');

    expectCloseTo(findCrossing(points, 'y', 0.01).x, Math.PI, { absolute: 0.04 });
    expectCloseTo(findCrossing(points, 'y', 0.99).x, Math.PI, { absolute: 0.04 });
  });

  it('says when no point is finite', async () => {
    await renderPlot(['t/0']);

    expect(screen.getByText('Nothing to plot in this range')).toBeOnTheScreen();
  });

  it('redraws when its chip switches the angle unit', async () => {
    await renderPlot(['sin(9*t)']);

    await pressButton(/^Angle unit/);

    expectCloseTo(readCurve('real')[0].at(-1).y, 1, { absolute: 0.01 });
  });

  it('has no angle chip when the curve does not depend on the unit', async () => {
    await renderPlot(['exp(-t)']);

    expect(screen.queryByRole('button', { name: /^Angle unit/ })).toBeNull();
  });
});

it.each([
  ['magnitude', '1/(s^2+0.002*s+1)'],
  ['phase', 'exp(-s)/(s+1)'],
  ['real', 'sin(2*pi*1000*t)'],
])('draws 10,000 %s samples of %s with at most about two points a column', async (name, text) => {
  await renderPlot([text], { settings: { samples: 10_000, tMax: 20 } });

  expect(readCurve(name).flat().length).toBeLessThan(
    2.1 * screen.getByTestId('pane-0').props.width,
  );
});

describe('the margins', () => {
  it('include a crossover beyond the visible range', async () => {
    await renderPlot(['1e8/s']);

    await pressButton('Reset view');

    expect(
      screen.getByRole('button', { name: 'Phase margin 90.0° at 100 Mrad/s' }),
    ).toBeOnTheScreen();
  });

  it('are ∞ without a crossover', async () => {
    await renderPlot(['0.5/(s+1)']);

    await pressTab('Loop');

    expect(screen.getAllByRole('button', { name: /margin ∞ no crossover$/ })).toHaveLength(2);
  });

  it.each(['Bode', 'Nyquist'])('are labelled on the %s view', async (viewLabel) => {
    await renderPlot(['3/(s*(s+1)*(s+2))']);

    await pressTab(viewLabel);

    expect(listDrawnTexts()).toEqual(expect.arrayContaining(['PM 20.0°', 'GM 6.02 dB']));
  });

  it('open a list of every crossover', async () => {
    await renderPlot(['7*exp(-s)/s']);

    await pressButton(/^Gain margin/);

    expect(screen.getByRole('listitem', { name: /at 7.85 rad\/s.*1.00 dB/ })).toBeOnTheScreen();
  });

  it.each([
    ['3/(s-1)', 'Closed loop is stable'],
    ['2*exp(-s)/(5*s+1)', 'Closed loop is stable'],
    ['1/s^2', 'Closed loop is marginally stable'],
    ['(s-1)/((s-1)*(s+2))', 'Closed loop is unstable'],
  ])('of %s stand beside "%s"', async (text, expected) => {
    await renderPlot([text]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the overlay', () => {
  it('says so when no other workspace has the same mode', async () => {
    await renderPlot(['sin(t)', '1/s']);

    await pressButton('Overlay');

    expect(screen.getByText('No other workspace has a time plot to overlay')).toBeOnTheScreen();
  });

  it('has a legend entry for each trace', async () => {
    await renderPlot(['1/s', '2/s', 't', '4/s']);

    await pressButton('Overlay');

    expect(screen.getAllByRole('button', { name: /^Trace [124]/ })).toHaveLength(3);
  });

  it('shows the margins of the workspace whose legend entry is tapped', async () => {
    await renderPlot(['1/s', '2/s']);
    await pressButton('Overlay');

    await pressButton(/^Trace 2/);

    expect(
      screen.getByRole('button', { name: 'Phase margin 90.0° at 2.00 rad/s' }),
    ).toBeOnTheScreen();
  });

  it('keeps its view and traces when the legend switches workspace', async () => {
    await renderPlot(['1/s', '2/s']);
    await pressButton('Overlay');
    await pressTab('Nyquist');

    await pressButton(/^Trace 2/);

    expect(screen.getAllByTestId(/^nyquist-trace/)).toHaveLength(2);
  });

  it('leaves its own view, zoom and overlay to the workspace that the legend selects', async () => {
    const services = await renderApp({ expressions: ['1/s', '2/s'] });
    await pressTab(/^Workspace 2/);
    await pressButton('Plot');
    await pressTab('Nyquist');
    await runAccessibilityAction(screen.getByRole('img'), 'zoomIn');
    const { plot: expected } = await readStoredData(services, 'workspace:2');
    await pressButton('Back');
    await pressTab(/^Workspace 1/);
    await pressButton('Plot');
    await pressButton('Overlay');

    await pressButton(/^Trace 2/);
    await pressButton('Fit');
    await pressButton('Back');
    await pressButton('Plot');

    expect(screen.getByRole('tab', { name: 'Nyquist' })).toBeSelected();
    expect((await readStoredData(services, 'workspace:2')).plot).toEqual(expected);
  });

  it('fits again when it is turned on', async () => {
    await renderPlot(['1/(s+1)', '100/(s+1)']);
    await pressButton('Fit');

    await pressButton('Overlay');

    expectCloseTo(readCurveAt('magnitude', 1, 1), -3.01, { absolute: 0.1 });
    expectCloseTo(readCurveAt('magnitude', 1, 2), 36.99, { absolute: 0.1 });
  });
});

describe('a slow plot', () => {
  /** Makes each reading of the clock advance it, so that sampling takes many time slices. */
  async function openSlowPlot() {
    await renderApp({ expressions: ['integral(x,x,0,t)'] });
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 5));
    await pressButton('Plot');
  }

  afterEach(() => jest.mocked(performance.now).mockRestore());

  it('shows its progress', async () => {
    await openSlowPlot();

    expect(screen.getByRole('progressbar', { name: 'Plotting' })).toBeOnTheScreen();
  });

  it('replaces the progress bar with the curve', async () => {
    await openSlowPlot();

    while (screen.queryByRole('progressbar')) await advanceTime(1);

    expectCloseTo(readCurve('real')[0].at(-1).y, 50, { absolute: 0.1 });
  });

  it('can be left before it is drawn', async () => {
    await openSlowPlot();

    await pressButton('Back');

    expect(screen.queryByRole('progressbar', { hidden: true })).toBeNull();
  });
});
