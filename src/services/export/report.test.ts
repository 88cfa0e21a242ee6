import { createTestCalculationReport, createTestPlotReport } from '@/tests/support/reportFixtures';

it('gives a complex result in both forms', () => {
  const [{ value, detail }] = createTestCalculationReport('sqrt(-4)').entries[0].readouts;

  expect(value).toBe('2j');
  expect(detail).toMatch(/^2\s∠\s90°$/);
});

it('states the angle unit when the result depends on it', () => {
  expect(createTestCalculationReport('sin(1)').notes).toEqual([
    'Angles in the expression are in radians.',
  ]);
});

it('omits the angle unit when the result does not depend on it', () => {
  expect(createTestCalculationReport('sin(30°)').notes).toEqual([]);
});

it('states the assumption behind the margins', () => {
  expect(createTestPlotReport(['1/s']).notes).toEqual(['Margins assume unity negative feedback.']);
});

it('copies the margins of every curve in an overlay', () => {
  const blocks = createTestPlotReport(['1/s', '2/s']).clipboardText.split('\n\n');

  expect(blocks).toEqual([
    expect.stringContaining('Workspace 1\n1/s\nPhase margin: 90.0° (at 1.00 rad/s)'),
    expect.stringContaining('Workspace 2\n2/s\nPhase margin: 90.0° (at 2.00 rad/s)'),
  ]);
});

it('gives the reason instead of a plot when there is no step response', () => {
  expect(createTestPlotReport(['exp(-s)'], { frequencyViewId: 'step' })).toMatchObject({
    plot: null,
    entries: [{ statement: 'H has dead time, so its step response can’t be drawn.' }],
  });
});

it('does not mention margins under a time plot', () => {
  expect(createTestPlotReport(['exp(-t)']).notes).toEqual([]);
});

it('copies a time plot as its expression and its parameters in slider order', () => {
  const sliders = { a: { value: 2 }, b: { value: -0.5 } };

  expect(createTestPlotReport(['b+t^a'], { sliders }).clipboardText).toBe('b+t^a\nb = -0.5, a = 2');
});
