import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { findCrossing } from '@/tests/support/plotPaths';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { getElementName, listRenderedNames } from '@/tests/support/screen/listRenderedNames';
import { getGridPoint, listTickLabels, readCurve } from '@/tests/support/screen/readPlot';
import { renderPlot } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import { waitForWrites } from '@/tests/support/screen/timers';
import { tapPlot } from '@/tests/support/screen/touchPlot';

describe('during a slider drag', () => {
  it('the margins follow', async () => {
    await renderPlot(['K/s']);

    await (await startSliderDrag('K')).moveTo(0.5);

    expect(
      screen.getByRole('button', { name: 'Phase margin 90.0° at 5.00 rad/s' }),
    ).toBeOnTheScreen();
  });

  it('the crosshair follows', async () => {
    await renderPlot(['K*t']);
    await tapPlot(getGridPoint('4', '4'));

    await (await startSliderDrag('K')).moveTo(0.2);

    expect(screen.getByLabelText('Crosshair: t = 4 s, y = 8')).toBeOnTheScreen();
  });

  it('the axes hold still', async () => {
    await renderPlot(['K*t']);
    const gridPoint = getGridPoint('10', '10');

    await (await startSliderDrag('K')).moveTo(1);

    expect(getGridPoint('10', '10')).toEqual(gridPoint);
  });

  it('an overlaid workspace keeps its own value of the parameter', async () => {
    await renderPlot(['K/s', '2*K/s']);
    await pressButton('Overlay');

    await (await startSliderDrag('K')).moveTo(1);

    expectCloseTo(findCrossing(readCurve('magnitude', 2)[0], 'y', 0).x, 2, { relative: 0.03 });
  });

  it('nothing is written to storage', async () => {
    const { storage } = await renderPlot(['K/s']);
    const setItem = jest.spyOn(storage, 'setItem');

    await (await startSliderDrag('K')).moveTo(0.5);
    await waitForWrites();

    expect(setItem).not.toHaveBeenCalled();
  });

  it('only the trace, markers and readouts that the gain changes re-render', async () => {
    await renderPlot(['K/(s*(s+1)*(s+2))', '1/s']);
    await pressButton('Overlay');
    const drag = await startSliderDrag('K');
    await drag.moveTo(0.2);
    const elements = screen.container.queryAll(getElementName);

    const renderedNames = await listRenderedNames(elements, () => drag.moveTo(0.3));

    expect(new Set(renderedNames)).toEqual(
      new Set([
        'magnitude-trace-1',
        'gain-crossover',
        'gain-margin',
        'phase-margin',
        'Phase margin 20.0° at 0.969 rad/s',
        'Gain margin 6.02 dB at 1.41 rad/s',
      ]),
    );
  });
});

describe("the stable interval 0 < K < 20 on K's track", () => {
  async function showClosedLoopRoots(slider) {
    await renderPlot(['K/(s*(s+1)*(s+4))'], { sliders: { K: slider } });
    await pressTab('Roots');
    await pressTab('Closed loop');
  }

  it.each([
    [{ max: 50 }, 40],
    [{ min: 0.2, max: 2000, scale: 'logarithmic' }, 50],
  ])('covers the slider %j for %d percent', async (slider, expectedPercent) => {
    await showClosedLoopRoots(slider);

    const { left, width } = StyleSheet.flatten(screen.getByTestId('track-highlight').props.style);

    expect([left, width].map(parseFloat)).toEqual([0, expect.closeTo(expectedPercent)]);
  });

  it('is not drawn on a range beyond it', async () => {
    await showClosedLoopRoots({ value: 30, min: 30, max: 50 });

    expect(screen.queryByTestId('track-highlight')).toBeNull();
  });
});

it('rescales the axes when the slider is released', async () => {
  await renderPlot(['K*t']);
  const drag = await startSliderDrag('K');
  await drag.moveTo(1);

  await drag.endDrag();

  expect(listTickLabels('y0')).toContain('100');
});
