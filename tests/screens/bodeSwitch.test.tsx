import { screen } from '@testing-library/react-native';
import minBy from 'lodash/minBy';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parsePath } from '@/tests/support/plotPaths';
import { pressButton, pressControl, pressTab } from '@/tests/support/screen/controls';
import { pressPadKeys } from '@/tests/support/screen/pressPadKeys';
import { getGridPoint, listTickLabels, readCurveAt } from '@/tests/support/screen/readPlot';
import { renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import { tapPlot } from '@/tests/support/screen/touchPlot';

const IN_HERTZ = { sDefinition: 'j2pif' };
const LEAD_LOOP = '40*(1+s/4.41)/(s*(s+2)*(1+s/18.4))';

function expectTile(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

function expectPosition(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

function renderLowPass(resistance, capacitance) {
  const sliders = { R: { value: resistance, max: 1e5 }, C: { value: capacitance } };
  return renderPlot(['1/(1+s*R*C)'], { sliders, settings: IN_HERTZ });
}

describe('the switch', () => {
  it.each([
    ['1/(s+1)', 'Response'],
    ['s/10+0.1', 'Response'],
    ['10/(s+1)', 'Loop'],
    ['0.5/(s-1)', 'Loop'],
  ])('starts for %s on %s', async (text, expected) => {
    await renderPlot([text]);

    expectPosition(expected);
  });

  it('holds still while a drag gives H a margin', async () => {
    await renderPlot(['K/(s+2)']);

    await (await startSliderDrag('K')).moveTo(1);

    expectPosition('Response');
    expectTile('Peak 14.0 dB at DC');
  });

  it('keeps the user’s choice through a slider change and a restart', async () => {
    const services = await renderPlot(['K/s']);
    await pressTab('Response');
    const drag = await startSliderDrag('K');
    await drag.moveTo(1);
    await drag.endDrag();

    await restartApp(services, '/plot');

    expectPosition('Response');
  });
});

describe('a response', () => {
  it('gives the cutoff of a low-pass filter', async () => {
    await renderLowPass(1e4, 1e-8);

    expectTile('Cutoff 1.59 kHz −3.01 dB');
  });

  it('opens on a corner beyond the default range', async () => {
    await renderLowPass(1e3, 1e-9);

    expectCloseTo(readCurveAt('magnitude', 159_155), -3.01, { absolute: 0.05 });
  });

  it('is read at a frequency typed into the crosshair', async () => {
    await renderLowPass(1e4, 1e-8);
    await tapPlot(getGridPoint('10', '0'));

    await pressButton(/^Crosshair/);
    await pressPadKeys('1 k Done');

    expect(screen.getByLabelText(/^Crosshair: f = 1 kHz, −1.445 dB, −32.14°/)).toBeOnTheScreen();
  });

  it('gives the band and the peak of a band-pass filter', async () => {
    await renderPlot(['s/(s^2+0.2*s+4)']);

    await pressTab('Response');

    expectTile('Band 1.90 rad/s to 2.10 rad/s');
    expectTile('Peak 14.0 dB at 2.00 rad/s');
  });

  it('tells a screen reader its cutoff', async () => {
    await renderPlot(['1/(s+1)']);

    expect(screen.getByRole('img', { name: /Cutoff 1.00 rad\/s/ })).toBeOnTheScreen();
  });
});

describe('the magnitude title’s menu', () => {
  it('shows the notch of an impedance in absolute values, in view', async () => {
    await renderPlot(['0.02+s*1e-9+1/(s*1e-7)'], { settings: IN_HERTZ });

    await pressButton('Magnitude (dB)');
    await pressControl('radio', 'Absolute values');

    expectTile('Notch 20m at 15.9 MHz');
    expect(screen.getByTestId('extremum')).toBeOnTheScreen();
    expect(listTickLabels('y0')).toEqual(['0.01', '0.1', '1', '10', '100']);
  });

  it('draws the asymptotes in both panes', async () => {
    await renderPlot(['1/(s/10+1)']);

    await pressButton('Magnitude (dB)');
    await pressControl('checkbox', 'Asymptotes');

    const expected = getGridPoint('10', '0');
    const vertices = parsePath(screen.getByTestId('magnitude-asymptote').props.d).flat();
    const corner = minBy(vertices, ({ x }) => Math.abs(x - expected.x));
    expect(corner).toEqual({ x: expect.closeTo(expected.x, 0), y: expect.closeTo(expected.y, 0) });
    expect(screen.getByTestId('phase-asymptote')).toBeOnTheScreen();
  });
});

describe('a closed loop', () => {
  beforeEach(async () => {
    await renderPlot([LEAD_LOOP, '1/s']);
    await pressTab('Closed loop');
  });

  it('gives its bandwidth, peak, maximum sensitivity and stability', () => {
    expectTile(/^Bandwidth 14.6 rad\/s/);
    expectTile(/^Peak 1.87 dB/);
    expectTile(/^Max sensitivity 1.40 /);
    expect(screen.getByText('Closed loop is stable')).toBeOnTheScreen();
  });

  it('draws the sensitivity dashed', () => {
    expect(screen.getByTestId('sensitivity-magnitude-trace-1')).toHaveProp('strokeDasharray');
  });

  it('closes the overlaid loops too', async () => {
    await pressButton('Overlay');

    expectCloseTo(readCurveAt('magnitude', 1, 2), -3.01, { absolute: 0.15 });
  });

  it('tells a screen reader of both curves', () => {
    const name = /^Closed-loop Bode plot.*Magnitude of H\/\(1\+H\).*Magnitude of 1\/\(1\+H\)/;

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it.each([/^System type.*1$/, /^Velocity constant.*20/, /^Delay margin.*99.1 ms$/])(
    'lists %s in its details',
    async (name) => {
      await pressButton('Details');

      expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
    },
  );
});
