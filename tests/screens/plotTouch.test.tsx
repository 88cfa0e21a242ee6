import { screen } from '@testing-library/react-native';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parsePath } from '@/tests/support/plotPaths';
import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { getGridPoint, listTickLabels, readCurve } from '@/tests/support/screen/readPlot';
import { renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import { waitForWrites } from '@/tests/support/screen/timers';
import { dragPlot, startPlotTouch, tapPlot } from '@/tests/support/screen/touchPlot';

const DEFAULT_TIME_LABELS = ['0', '2', '4', '6', '8', '10'];
const PANNED_TIME_LABELS = ['4', '6', '8', '10', '12', '14'];

async function renderPannedPlot() {
  const services = await renderPlot(['t']);
  await dragPlot(getGridPoint('6', '4'), getGridPoint('2', '4'));
  return services;
}

describe('a pan', () => {
  it('samples the new range before the finger lifts', async () => {
    await renderPlot(['sin(t)']);

    const touch = await startPlotTouch(getGridPoint('6', '0'));
    await touch.moveTo(getGridPoint('2', '0'));

    expectCloseTo(readCurve('real')[0].at(-1).y, Math.sin(14), { absolute: 0.01 });
  });

  it('writes nothing before the finger lifts', async () => {
    const { storage } = await renderPlot(['t']);
    const setItem = jest.spyOn(storage, 'setItem');

    const touch = await startPlotTouch(getGridPoint('6', '4'));
    await touch.moveTo(getGridPoint('2', '4'));
    await waitForWrites();

    expect(setItem).not.toHaveBeenCalled();
  });

  it('in the magnitude pane leaves the phase range', async () => {
    await renderPlot(['1/(s+1)']);
    const phaseLabels = listTickLabels('y1');

    await dragPlot(getGridPoint('1', '0'), getGridPoint('1', '−40'));

    expect(listTickLabels('y0')).toContain('40');
    expect(listTickLabels('y1')).toEqual(phaseLabels);
  });
});

it('zooms only x with a level pinch', async () => {
  await renderPlot(['t']);

  const touch = await startPlotTouch(getGridPoint('4', '4'), getGridPoint('6', '4'));
  await touch.moveTo(getGridPoint('0', '4'), getGridPoint('10', '4'));
  await touch.endTouch();

  expect(listTickLabels('x')).toEqual(['4', '4.5', '5', '5.5', '6']);
  expect(listTickLabels('y0')).toEqual(DEFAULT_TIME_LABELS);
});

describe('the viewport', () => {
  it('survives a restart', async () => {
    await restartApp(await renderPannedPlot(), '/plot');

    expect(listTickLabels('x')).toEqual(PANNED_TIME_LABELS);
  });

  it('returns to the default range on Reset', async () => {
    await renderPannedPlot();

    await pressButton('Reset view');

    expect(listTickLabels('x')).toEqual(DEFAULT_TIME_LABELS);
  });

  it('is reset by an edit', async () => {
    await renderPannedPlot();

    await pressButton('Back');
    await pressKeys('+ 1 =');

    expect(listTickLabels('x')).toEqual(DEFAULT_TIME_LABELS);
  });

  it('frames the corner on Fit', async () => {
    await renderPlot(['1/(s+10)']);

    await pressButton('Fit');

    expect(listTickLabels('x')).toEqual(['1', '2', '5', '10', '20', '50', '100']);
  });

  it('is separate for each view', async () => {
    await renderPlot(['1/(s+10)']);
    await pressButton('Fit');

    await pressTab('Nyquist');

    expect(screen.getByRole('button', { name: 'Reset view' })).toBeDisabled();
  });

  it('zooms by a screen reader action', async () => {
    await renderPlot(['t']);

    await runAccessibilityAction(screen.getByRole('img'), 'zoomIn');

    expect(listTickLabels('x')).toEqual(['3', '4', '5', '6', '7']);
  });
});

describe('the crosshair', () => {
  it('reads the exact value at a tap', async () => {
    await renderPlot(['1/(s+1)']);

    await tapPlot(getGridPoint('1', '0'));

    expect(screen.getByText('−3.010 dB, −45.00°')).toBeOnTheScreen();
  });

  it('spans both Bode panes', async () => {
    await renderPlot(['1/(s+1)']);

    await tapPlot(getGridPoint('1', '0'));

    const [[top, bottom]] = parsePath(screen.getByTestId('crosshair').props.d);
    const [topPane, bottomPane] = screen.getAllByTestId(/^pane-/).map(({ props }) => props);
    expect([top.y, bottom.y]).toEqual([topPane.y, bottomPane.y + bottomPane.height]);
  });

  it('follows a drag that starts on it', async () => {
    await renderPlot(['t']);
    await tapPlot(getGridPoint('2', '2'));

    await dragPlot(getGridPoint('2', '8'), getGridPoint('6', '8'));

    expect(screen.getByLabelText('Crosshair: t = 6 s, y = 6')).toBeOnTheScreen();
  });

  it('is hidden by a tap away from the trace', async () => {
    await renderPlot(['t']);
    await tapPlot(getGridPoint('2', '2'));

    await tapPlot(getGridPoint('8', '2'));

    expect(screen.queryByLabelText(/^Crosshair/)).toBeNull();
  });

  it('names the workspace of an overlaid trace', async () => {
    await renderPlot(['t', 't/2']);
    await pressButton('Overlay');

    await tapPlot(getGridPoint('8', '4'));

    expect(screen.getByLabelText('Crosshair: t = 8 s, y = 4, Workspace 2')).toBeOnTheScreen();
  });

  it('starts at the left edge by a screen reader action', async () => {
    await renderPlot(['t+1']);

    await runAccessibilityAction(screen.getByRole('img'), 'nextPoint');

    expect(screen.getByLabelText('Crosshair: t = 0 s, y = 1')).toBeOnTheScreen();
  });
});
