import { fireEvent, screen } from '@testing-library/react-native';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parsePath } from '@/tests/support/plotPaths';
import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { getElementName, listRenderedNames } from '@/tests/support/screen/listRenderedNames';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { pressPadKeys } from '@/tests/support/screen/pressPadKeys';
import {
  getGridPoint,
  listDrawnTexts,
  listTickLabels,
  readCurve,
} from '@/tests/support/screen/readPlot';
import { renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import { advanceTime, waitForWrites } from '@/tests/support/screen/timers';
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

  it('redraws nothing in the frames that follow a redraw', async () => {
    await renderPlot(['t']);
    const [start, middle, end] = ['6', '4', '2'].map((label) => getGridPoint(label, '4'));
    const touch = await startPlotTouch(start);
    await touch.moveTo(middle);
    const elements = screen.container.queryAll(getElementName);

    expect(await listRenderedNames(elements, () => touch.moveTo(end))).toEqual([]);
  });

  it('catches up with a finger at rest', async () => {
    await renderPlot(['t']);
    const [start, middle, end] = ['6', '4', '2'].map((label) => getGridPoint(label, '4'));
    const touch = await startPlotTouch(start);
    await touch.moveTo(middle);
    await touch.moveTo(end);

    await advanceTime(200);

    expect(listTickLabels('x')).toEqual(PANNED_TIME_LABELS);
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

  it('frames the transient on Fit after a pinch to zoom out', async () => {
    await renderPlot(['1-exp(-t)']);
    const touch = await startPlotTouch(getGridPoint('0', '1'), getGridPoint('10', '1'));
    await touch.moveTo(getGridPoint('4', '1'), getGridPoint('6', '1'));
    await touch.endTouch();

    await pressButton('Fit');

    expect(listTickLabels('x')).toEqual(['0', '1', '2', '3', '4', '5', '6', '7']);
  });

  it('takes a new default range after a Fit', async () => {
    await renderPlot(['1-exp(-t)']);
    await pressButton('Fit');
    await pressButton('Back');
    await pressButton('Settings');

    await fireEvent.changeText(screen.getByLabelText(/^Maximum time/), '50');
    await fireEvent(screen.getByLabelText(/^Maximum time/), 'blur');
    await pressButton('Back');
    await pressButton('Plot');

    expect(listTickLabels('x').at(-1)).toBe('50');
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

describe('a tap on an axis', () => {
  it('types its range', async () => {
    await renderPlot(['1/(s+1)']);

    await pressButton('Frequency range');
    await pressPadKeys('1 M Next 1 G Done');

    expect(listTickLabels('x')).toEqual(['1M', '10M', '100M', '1G']);
  });

  it('rejects a frequency of 0', async () => {
    await renderPlot(['1/(s+1)']);

    await pressButton('Frequency range');
    await pressPadKeys('0 Done');

    expect(screen.getByText('A frequency must be greater than 0.')).toBeOnTheScreen();
  });

  it('can put a curve out of view, which only its pane then says', async () => {
    await renderPlot(['1/(s+1)']);

    await pressButton('Magnitude range');
    await pressPadKeys('5 0 Next 9 0 Done');

    expect(listDrawnTexts().filter((text) => text === 'The curve is out of view')).toHaveLength(1);
  });

  it('shows no crosshair', async () => {
    await renderPlot(['t']);

    await tapPlot({ ...getGridPoint('0', '4'), x: 20 });

    expect(screen.queryByLabelText(/^Crosshair/)).toBeNull();
  });
});

describe('the crosshair', () => {
  it('widens the view to a typed time beyond it', async () => {
    await renderPlot(['t']);
    await tapPlot(getGridPoint('2', '2'));

    await pressButton(/^Crosshair/);
    await pressPadKeys('4 0 Done');

    expect(screen.getByLabelText('Crosshair: t = 40 s, y = 40')).toBeOnTheScreen();
  });

  it('is hidden by a change of view', async () => {
    await renderPlot(['1/(s+1)']);
    await tapPlot(getGridPoint('1', '0'));

    await pressTab('Step');

    expect(screen.queryByLabelText(/^Crosshair/)).toBeNull();
  });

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
