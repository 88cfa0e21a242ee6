import { getPasteQuestion, serializePastedText } from '@/tests/support/pasteText';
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
    expect.stringContaining(
      'Workspace 1\n1/s\nFrequency: rad/s (s = jω)\nPhase margin: 90.0° (at 1.00 rad/s)',
    ),
    expect.stringContaining(
      'Workspace 2\n2/s\nFrequency: rad/s (s = jω)\nPhase margin: 90.0° (at 2.00 rad/s)',
    ),
  ]);
});

it('gives the reason instead of a plot when there is no step response', () => {
  expect(createTestPlotReport(['1/sqrt(s)'], { frequencyViewId: 'step' })).toMatchObject({
    plot: null,
    entries: [{ statement: expect.stringContaining('step response') }],
  });
});

it('does not mention margins under a time plot', () => {
  expect(createTestPlotReport(['exp(-t)']).notes).toEqual([]);
});

it('copies a time plot as its expression and its parameters in slider order', () => {
  const sliders = { a: { value: 2 }, b: { value: -0.5, min: -1 } };

  expect(createTestPlotReport(['b+t^a'], { sliders }).clipboardText).toBe(
    'b+t^a\nb = -0.5 (-1 to 10)\na = 2 (0 to 10)',
  );
});

it('copies a calculation as its expression, its variables and its result in both forms', () => {
  const options = { formulas: { Z: 'R-4j' }, parameterValues: { R: 3 } };

  expect(createTestCalculationReport('2*Z', options).clipboardText.split('\n')).toEqual([
    '2*Z',
    'Z = R-4*j',
    'R = 3 (0 to 10)',
    'Result: 6 - 8j (10 ∠ -53.13010235°)',
  ]);
});

it('shows only the digits of a result that its error estimate supports', () => {
  const [{ value }] = createTestCalculationReport('1e8*(integral(sqrt(x),x,0,1)-0.66666666)')
    .entries[0].readouts;

  expect(value).toMatch(/^0\.6{0,8}7$/);
});

it('says in the text of a plot that its angles are in degrees', () => {
  expect(createTestPlotReport(['sin(t)'], { settings: { angleUnit: 'deg' } }).clipboardText).toBe(
    'sin(t)\nAngles: degrees',
  );
});

it('offers each workspace of a pasted overlay', () => {
  const { clipboardText } = createTestPlotReport(['1/s', '2/s']);

  expect(getPasteQuestion(clipboardText).readings).toEqual(['[1/s]', '[2/s]']);
});

it('pastes exported text whose values have no ranges and whose verdict has no label', () => {
  const text =
    'K_p/(s+a)\nKp = 4, a = 2\nPhase margin: 27.1° (at 1.23 rad/s)\nClosed loop is stable';

  expect(serializePastedText(text)).toBe('[K_[p]/s+a]; K_p = 4; a = 2');
});

it.each([
  [{ bodeMode: 'response' }, 'Bode plot', 'Cutoff: '],
  [{ bodeMode: 'loop' }, 'Bode plot', 'Phase margin: '],
  [{ bodeMode: 'closedLoop' }, 'Closed-loop Bode plot', 'Bandwidth: '],
  [{ frequencyViewId: 'roots', isClosedLoop: true }, 'Root locus', 'K < 8'],
])('follows the plot state %j', (plotState, title, resultText) => {
  const report = createTestPlotReport(['K/(s+1)^3'], {
    ...plotState,
    sliders: { K: { value: 4 } },
  });

  expect(report).toMatchObject({ title, clipboardText: expect.stringContaining(resultText) });
});
