import { createTestCalculationReport, createTestPlotReport } from '@/tests/support/reportFixtures';

import { selectPageSize } from './exportFile';
import { createReportHtml } from './reportHtml';

function createHtml(report) {
  return createReportHtml(report, new Date(2027, 0, 7), selectPageSize('en-GB'));
}

it.each([
  ['title', 'Bode plot'],
  ['date', 'Rolloff · 7 January 2027'],
  ['parameter value', '= 16'],
  ['axis label', 'ω (rad/s)'],
  ['gain margin', '−6.02 dB'],
  ['stability verdict', 'Closed loop is unstable'],
])('prints the %s', (_, expected) => {
  const report = createTestPlotReport(['K/(s+1)^3'], { sliders: { K: { value: 16 } } });

  expect(createHtml(report)).toContain(`>${expected}`);
});

it('prints the margins and the verdict of every curve in an overlay', () => {
  const html = createHtml(createTestPlotReport(['4/(s+1)^3', '16/(s+1)^3']));

  expect(html).toMatch(/>6.02 dB<.*>Closed loop is stable<.*>−6.02 dB<.*>Closed loop is unstable</);
});

it.each([
  ['title', { title: '<b>&' }],
  ['notes', { notes: ['<b>&'] }],
])('escapes markup in the %s', (_, fields) => {
  const html = createHtml({ ...createTestCalculationReport('1+1'), ...fields });

  expect(html).toContain('&lt;b&gt;&amp;');
  expect(html).not.toContain('<b>');
});

it('refers to no other file, since the iOS web view cannot load one', () => {
  expect(createHtml(createTestPlotReport(['1/(s+1)']))).not.toMatch(/src=|href=|url\(/);
});

it.each(['1/(s^2+1)', 's/0', '0*s', 'tan(t)', 't/0'])('has finite coordinates for %s', (text) => {
  expect(createHtml(createTestPlotReport([text]))).not.toMatch(/NaN|Infinity/);
});

it('prints the values that only a formula uses', () => {
  const options = { formulas: { Z: 'R+j' }, parameterValues: { R: 1234.56789 } };

  expect(createHtml(createTestCalculationReport('2*Z', options))).toContain('>= 1.23456789k<');
});

it('wraps a long note instead of shrinking it', () => {
  const html = createHtml({
    ...createTestCalculationReport('1+1'),
    notes: ['A word. '.repeat(30)],
  });

  const fontSizes = html.match(/(?<=font-size=")[\d.]+/g).map(Number);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(11);
});
