import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { CANVAS_SIZE, createPlotFromTexts, createTestPlot } from '@/tests/support/plotFixtures';

import { runToCompletion } from '../../scheduling/task';
import { LABEL_BASELINE_OFFSET } from '../paneShapes';
import { createPlotFigure } from '../plotFigure';

const MAP = { frequencyViewId: 'roots', isClosedLoop: false };
const LOCUS = { frequencyViewId: 'roots', isClosedLoop: true };

function createFigure(texts, options) {
  return runToCompletion(createPlotFigure(createPlotFromTexts(texts, options), CANVAS_SIZE, 1000));
}

function drawRoots(texts, options) {
  const { shapes } = createFigure(texts, options).drawing;
  return (id) => shapes.filter((shape) => shape.id === id);
}

function getStatement(text, options = {}) {
  return createFigure([text], { ...LOCUS, ...options }).entries[0].statement.replace(/\s/g, ' ');
}

describe('the pole-zero map', () => {
  it('puts a root at the ticks of its real and imaginary parts', () => {
    const listShapes = drawRoots(['s^2+4*s+20'], MAP);

    const [, upperZero] = listShapes('zero');

    expectCloseTo(upperZero.x, listShapes('x-tick-−2')[0].x, { absolute: 0.1 });
    expectCloseTo(upperZero.y + LABEL_BASELINE_OFFSET, listShapes('y0-tick-4')[0].y, {
      absolute: 0.1,
    });
  });

  it('puts a root at its tick on a logarithmic scale', () => {
    const listShapes = drawRoots(['(s+1)*(s+1000)'], MAP);

    expectCloseTo(listShapes('zero')[1].x, listShapes('x-tick-−1k')[0].x, { absolute: 0.1 });
  });

  it.each([
    ['a repeated pole', '1/(s+1)^3'],
    ['poles too close to tell apart', '1/((s+1)*(s+1.0001)*(s+1.0002))'],
  ])('draws %s as one cross with a count', (_title, text) => {
    const listShapes = drawRoots([text], MAP);

    expect(listShapes('pole')).toHaveLength(1);
    expect(listShapes('pole-count')).toMatchObject([{ text: '3' }]);
  });

  it('keeps poles that are decades apart separate', () => {
    expect(drawRoots(['1/(s*(s+0.01)*(s+1)*(s-1)*(s+1e6))'], MAP)('pole')).toHaveLength(5);
  });

  it('frames the roots of every overlaid workspace, each in its colour', () => {
    const poles = drawRoots(['1/(s+1)', '1/(s+20)'], MAP)('pole');

    expect(new Set(poles.map(({ stroke }) => stroke)).size).toBe(2);
  });

  it('reads a root with its natural frequency in the unit of the expression', () => {
    const [trace] = createTestPlot(['1/(1+j*f/1000)'], MAP).traces;

    expect(trace.evaluateAt(0, 1).lines).toEqual([
      'Pole',
      's = −6283 rad/s',
      'ζ = 1',
      'fₙ = 1.00 kHz',
    ]);
  });

  it('lists the roots for a screen reader', () => {
    const [trace] = createTestPlot(['(s+1)/((s+2)^2*(s^2+6*s+25))'], MAP).traces;

    expect(trace.getSummary()).toBe('Poles at −2 (2 times), −3 ± 4j. Zero at −1.');
  });
});

describe('the statement under a locus', () => {
  it.each([
    ['K/(s*(s+1)*(s+4))', 'Stable for 0 < K < 20'],
    ['K*(s+1)/(s*(s-1)*(s^2+4*s+16))', 'Unstable now. Stable for 23.3 < K < 35.7'],
    ['10/(s*(s+a)*(s+2))', 'Unstable now. Stable for a > 1.45'],
    ['20*K/(s*(s+1)*(s+4))', 'Marginal now. Stable for 0 < K < 1'],
    ['2/(s*(s+1)*(s+4))', 'Stable for 0 < gain < 10'],
    ['K*(s+2)/(s+1)', 'Stable for K > −0.5'],
    ['K^2/(s+1)', 'Stable for every K'],
    ['K/s^2', 'No K makes the closed loop stable'],
    ['K*(s^2+2*s+4)/(s*(s+4)*(s+6)*(s^2+1.4*s+1))', 'Stable for 0 < K < 15.6 or 67.5 < K < 164'],
    ['1/(s+1)^n', 'The closed loop is stable'],
  ])('of %s is "%s"', (text, expected) => {
    expect(getStatement(text)).toBe(expected);
  });

  it('includes negative intervals once the slider reaches them', () => {
    expect(getStatement('K*(s+2)/(s+1)', { sliders: { K: { min: -5 } } })).toBe(
      'Stable for K < −1 or K > −0.5',
    );
  });

  it('is about K until another slider is chosen', () => {
    expect(getStatement('K/(s*(s+a)*(s+2))')).toBe('Stable for 0 < K < 6');
  });

  it('is about K again once the chosen slider has left the expression', () => {
    expect(getStatement('K/(s*(s+a)*(s+2))', { locusSymbolId: 'b' })).toBe('Stable for 0 < K < 6');
  });
});

describe('the locus', () => {
  it('reads and offers the gain at which it crosses the imaginary axis', () => {
    const [trace] = createTestPlot(['K/(s*(s+1)*(s+4))'], LOCUS).traces;

    expect(trace.evaluateAt(20, 0)).toMatchObject({
      lines: ['K = 20', 's = 2j', 'ζ = 0', 'ωₙ = 2.00 rad/s'],
      assignment: { symbolId: 'K', value: 20 },
    });
  });

  it('offers no value to apply without a slider', () => {
    const [trace] = createTestPlot(['1/(s*(s+2))'], LOCUS).traces;

    expect(trace.evaluateAt(2, 0)).toMatchObject({
      points: [{ x: -1, y: 1 }],
      assignment: undefined,
    });
  });

  it('frames a return to the real axis beyond the roots of H', () => {
    const { panes } = createTestPlot(['K*(s+3)/(s*(s+1))'], LOCUS);

    expect(panes[0].xRange.min).toBeLessThan(-3 - Math.sqrt(6));
  });

  it('keeps the closed-loop poles on those of H at a gain of 0', () => {
    const listShapes = drawRoots(['K/(s*(s+2))'], { ...LOCUS, sliders: { K: { value: 0 } } });

    expect([listShapes('pole').length, listShapes('closed-loop-pole').length]).toEqual([2, 2]);
  });

  it('yields before it has closed a loop of 30 resonances', () => {
    const factors = Array.from({ length: 30 }, (_, index) => `(s^2/${(index + 1) ** 2}+0.01*s+1)`);
    const { view, activeSource } = createPlotFromTexts([`K/(${factors.join('*')})`], LOCUS);

    const task = view.createModel(activeSource.tree, { K: 1 }).computeAnalysis();

    expect(task.next().done).toBe(false);
  });
});

describe.each([
  ['map', MAP],
  ['locus', LOCUS],
])('the %s', (_title, options) => {
  it.each([
    '1/s',
    's',
    '1/(s^2+1)',
    '(s+1e-200)/(s+1e200)',
    '1/(s+1.7e308)',
    '1/((s+1.7e308)*(s-1.7e308))',
    '1/((s+1.7e308)*(s+1))',
    '1/(s+1e-320)',
    '1/((s+1e-323)*(s+1e-315))',
    '1e300/(s*(s+1))',
  ])('of %s has finite coordinates only', (text) => {
    const { drawing } = createFigure([text], options);

    expect(JSON.stringify(drawing ?? {})).not.toMatch(/NaN|Infinity|null|undefined/);
  });

  it.each([
    ['exp(-s)/s', 'H has dead time, so its roots can’t be drawn.'],
    ['1/sqrt(s)', 'H is not a ratio of polynomials in s, so its roots can’t be drawn.'],
    ['2*s/s', 'H is a constant, so it has no poles or zeros.'],
  ])('of %s gives way to "%s"', (text, statement) => {
    expect(createFigure([text], options)).toMatchObject({
      drawing: null,
      entries: [{ statement }],
    });
  });
});
