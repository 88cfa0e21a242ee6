import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { getGridPoint, listTickLabels } from '@/tests/support/screen/readPlot';
import { renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import { expectSliderFields, startSliderDrag } from '@/tests/support/screen/sliderActions';
import { tapPlot } from '@/tests/support/screen/touchPlot';

const THIRD_ORDER_LOOP = 'K/(s*(s+1)*(s+4))';

async function renderRoots(expressions: string[], options = {}) {
  const services = await renderPlot(expressions, options);
  await pressTab('Roots');
  return services;
}

async function selectSlider(name: string) {
  await pressButton(/^Poles as/);
  await fireEvent.press(screen.getByRole('radio', { name: `Vary ${name}` }));
}

it.each([
  [THIRD_ORDER_LOOP, /Stable for 0 < K < 20$/],
  ['K*(s+1)/(s*(s-1)*(s^2+4*s+16))', /Stable for 23.3 < K < 35.7$/],
  ['10/(s*(s+a)*(s+2))', /Stable for a > 1.45$/],
])('states the stable interval of %s', async (text, statement) => {
  await renderRoots([text]);

  expect(screen.getByText(statement)).toBeOnTheScreen();
});

describe('the shading of the track', () => {
  it('marks the stable interval', async () => {
    await renderRoots([THIRD_ORDER_LOOP], { sliders: { K: { max: 50 } } });

    expect(screen.getByTestId('track-highlight')).toBeOnTheScreen();
  });

  it('goes with the locus', async () => {
    await renderRoots([THIRD_ORDER_LOOP]);

    await pressTab('H(s)');

    expect(screen.queryByTestId('track-highlight')).toBeNull();
  });
});

describe('a tap on the locus', () => {
  beforeEach(async () => {
    await renderRoots([THIRD_ORDER_LOOP]);
    await tapPlot(getGridPoint('0', '2'));
  });

  it('reads the value of the slider, ζ and ωₙ', () => {
    expect(
      screen.getByLabelText('Crosshair: K = 20, s = 2j, ζ = 0, ωₙ = 2.00 rad/s'),
    ).toBeOnTheScreen();
  });

  it('can apply that value', async () => {
    await pressButton(/^Apply/);

    expectSliderFields('K', { Value: '20' });
  });
});

describe('a slider drag', () => {
  it('moves the closed-loop poles along a locus that holds still', async () => {
    await renderRoots([THIRD_ORDER_LOOP]);
    const readDrawing = () => ({
      branch: screen.getByTestId('branch-0-trace-1').props.d,
      poleY: screen.getAllByTestId('closed-loop-pole')[0].props.y,
    });
    const before = readDrawing();

    await (await startSliderDrag('K')).moveTo(1);

    expect(readDrawing().branch).toBe(before.branch);
    expect(readDrawing().poleY).not.toBe(before.poleY);
  });

  it('of another slider updates the stable interval before the finger lifts', async () => {
    await renderRoots(['K/(s*(s+a)*(s+2))']);

    await (await startSliderDrag('a')).moveTo(1);

    expect(screen.getByText('Stable for 0 < K < 240')).toBeOnTheScreen();
  });
});

it('keeps the slider chosen in the menu of its title after a restart', async () => {
  const services = await renderRoots(['K/(s*(s+a)*(s+2))'], { sliders: { K: { value: 10 } } });
  await selectSlider('a');

  await restartApp(services, '/plot');

  expect(screen.getByText(/Stable for a > 1.45$/)).toBeOnTheScreen();
});

it('has a summary for a screen reader', async () => {
  await renderRoots(['2/(s*(s+2))']);

  const name = 'Root locus. Closed-loop poles at −1 ± j. Poles at 0, −2. No zeros.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('returns to the whole locus with Fit after a zoom', async () => {
  await renderRoots([THIRD_ORDER_LOOP]);
  const labels = listTickLabels('x');
  await runAccessibilityAction(screen.getByRole('img', { name: /^Root locus/ }), 'zoomIn');
  expect(listTickLabels('x')).not.toEqual(labels);

  await pressButton('Fit');

  expect(listTickLabels('x')).toEqual(labels);
});

describe('the overlay', () => {
  beforeEach(async () => {
    await renderRoots([THIRD_ORDER_LOOP, '2/(s*(s+2))', 'exp(-s)/s']);
    await pressButton('Overlay');
  });

  it('draws the locus of each workspace', () => {
    expect(screen.getByTestId('branch-0-trace-2').props.d).toMatch(/^M/);
  });

  it('names the workspaces that have none', () => {
    expect(screen.getByText('No root locus for workspace 3')).toBeOnTheScreen();
  });
});

it.each([
  ['exp(-s)/s', 'H has dead time'],
  ['1/(s*(s+1)^100)', 'The closed loop has too high an order or too extreme values'],
])('draws nothing for %s and says "%s"', async (text, cause) => {
  await renderRoots([text]);

  expect(screen.getByText(`${cause}, so its roots can’t be drawn.`)).toBeOnTheScreen();
});
