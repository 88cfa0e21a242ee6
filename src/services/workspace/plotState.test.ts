import { DEFAULT_PLOT_STATE, plotStateSchema, resetViewports, setViewport } from './plotState';

const VIEWPORT = { xRange: { min: 0, max: 1 }, yRanges: [{ min: -1, max: 1 }] };

it('resets one view and keeps the other', () => {
  const plotState = { ...DEFAULT_PLOT_STATE, viewports: { time: VIEWPORT, nyquist: VIEWPORT } };

  expect(setViewport(plotState, 'time', null).viewports).toEqual({ nyquist: VIEWPORT });
});

it('keeps the view and the overlay when it resets every viewport', () => {
  const choices = { frequencyViewId: 'nyquist', isOverlayEnabled: true };

  expect(resetViewports({ ...choices, viewports: { nyquist: VIEWPORT } })).toEqual({
    ...choices,
    viewports: {},
  });
});

it('rejects a stored range whose min is not below its max', () => {
  const plotState = setViewport(DEFAULT_PLOT_STATE, 'time', {
    ...VIEWPORT,
    xRange: { min: 1, max: 1 },
  });

  expect(plotStateSchema.safeParse(plotState).success).toBe(false);
});
