import * as v from 'valibot';

import {
  applyDefaultRanges,
  DEFAULT_PLOT_STATE,
  migratePlotState,
  plotStateSchema,
  resetViewports,
  setFraming,
  toggleOverlay,
} from './plotState';
import { DEFAULT_SETTINGS } from '../settings/settings';

const VIEWPORT = { xRange: { min: 0, max: 1 }, yRanges: [{ min: -1, max: 1 }] };
const ZOOMED_STATE = { ...DEFAULT_PLOT_STATE, viewports: { time: VIEWPORT, bode: VIEWPORT } };

it('frames one view and keeps the other', () => {
  expect(setFraming(ZOOMED_STATE, 'time', 'fit').viewports).toEqual({
    time: 'fit',
    bode: VIEWPORT,
  });
});

it('keeps the view and the overlay when it resets every viewport', () => {
  const choices = { frequencyViewId: 'nyquist', isOverlayEnabled: true };

  expect(resetViewports({ ...choices, viewports: { nyquist: VIEWPORT } })).toEqual({
    ...choices,
    viewports: {},
  });
});

describe('the overlay', () => {
  it('fits every zoomed view when it is turned on', () => {
    expect(toggleOverlay(ZOOMED_STATE).viewports).toEqual({ time: 'fit', bode: 'fit' });
  });

  it('keeps every zoom when it is turned off', () => {
    expect(toggleOverlay({ ...ZOOMED_STATE, isOverlayEnabled: true })).toEqual(ZOOMED_STATE);
  });
});

it.each([
  [{ tMax: 20 }, ['bode']],
  [{ freqMin: 1 }, ['time']],
  [{ samples: 500 }, ['time', 'bode']],
])('after the setting %j keeps the zoom of %j', (changes, expected) => {
  const settings = { ...DEFAULT_SETTINGS, ...changes };

  const { viewports } = applyDefaultRanges(ZOOMED_STATE, settings, DEFAULT_SETTINGS);

  expect(Object.keys(viewports)).toEqual(expected);
});

describe('the stored state', () => {
  it.each(['default', 'fit', VIEWPORT, { xRange: VIEWPORT.xRange, typedYRanges: [null] }])(
    'keeps the framing %j',
    (framing) => {
      const plotState = setFraming(DEFAULT_PLOT_STATE, 'time', framing);

      expect(v.parse(plotStateSchema, JSON.parse(JSON.stringify(plotState)))).toEqual(plotState);
    },
  );

  it('is invalid with a range whose min is not below its max', () => {
    const viewport = { ...VIEWPORT, xRange: { min: 1, max: 1 } };

    expect(v.is(plotStateSchema, setFraming(DEFAULT_PLOT_STATE, 'time', viewport))).toBe(false);
  });

  it.each([
    ['bode', false, null],
    ['step', false, false],
    ['bode', true, true],
  ])(
    'of version 1 on %s reads isClosedLoop %s as %s',
    (frequencyViewId, isClosedLoop, expected) => {
      const data = { frequencyViewId, isClosedLoop, isOverlayEnabled: false, viewports: {} };

      expect(v.parse(plotStateSchema, migratePlotState(data)).isClosedLoop).toBe(expected);
    },
  );
});
