import { act, screen, within } from '@testing-library/react-native';

import { GRAPHITE_LIGHT, PHOSPHOR } from '@/src/services/theme/palettes';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectAlert } from '@/tests/support/screen/expectDisplay';
import { pressAndroidBack } from '@/tests/support/screen/pressAndroidBack';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { listDrawnTexts } from '@/tests/support/screen/readPlot';
import { renderApp } from '@/tests/support/screen/renderApp';

const CALCULATION = { expressions: ['3-sqrt(-16)'] };
const PLOT = {
  expressions: ['K/(s+1)^3', '1/(s+a)'],
  sliders: { K: { value: 4 }, a: { value: 2.5 } },
  initialUrl: '/plot',
};

async function openExportSheet(options) {
  const services = await renderApp(options);
  await pressButton('Export');
  return services;
}

function querySheetTitle() {
  return screen.queryByRole('heading', { name: 'Export' });
}

function listCardTexts() {
  return listDrawnTexts(screen.getByTestId('export-card'));
}

/** Keeps calls of a method pending. Returns a function that resolves them. */
function deferMethod(object, methodName) {
  let resolvePromise;
  const promise = new Promise((resolve) => (resolvePromise = resolve));
  jest.spyOn(object, methodName).mockReturnValue(promise);
  return (value) => act(async () => resolvePromise(value));
}

describe.each([
  { source: 'a calculation', options: CALCULATION, stem: 'calculation' },
  { source: 'a plot', options: PLOT, stem: 'bode-plot' },
  { source: 'a plot on the calculator', options: { ...PLOT, initialUrl: '/' }, stem: 'bode-plot' },
])('exporting $source', ({ options, stem }) => {
  it('shares a PNG with a readable name', async () => {
    const { fileExporter } = await openExportSheet(options);

    await pressButton('PNG image');

    const [{ uri }] = fileExporter.capturedFiles;
    expect(uri).toMatch(new RegExp(`/rolloff-${stem}-[\\d-]+\\.png$`));
    expect(fileExporter.sharedFiles).toEqual([{ uri, mimeType: 'image/png' }]);
  });

  it('shares a PDF with a readable name', async () => {
    const { fileExporter } = await openExportSheet(options);

    await pressButton('PDF');

    const [{ uri }] = fileExporter.printedFiles;
    expect(uri).toMatch(new RegExp(`/rolloff-${stem}-[\\d-]+\\.pdf$`));
    expect(fileExporter.sharedFiles).toEqual([{ uri, mimeType: 'application/pdf' }]);
  });
});

describe('the PNG', () => {
  it('captures the card', async () => {
    const { fileExporter } = await openExportSheet(CALCULATION);

    await pressButton('PNG image');

    expect(fileExporter.capturedFiles[0].view.props.testID).toBe('export-card');
  });

  it('has a native view with an opaque background to capture', async () => {
    await openExportSheet(CALCULATION);

    const card = screen.getByTestId('export-card');
    expect(card).toHaveProp('collapsable', false);
    expect(card).toHaveStyle({ backgroundColor: GRAPHITE_LIGHT.surface });
  });

  it('holds no control', async () => {
    await openExportSheet(PLOT);

    const card = within(screen.getByTestId('export-card'));
    expect(card.queryAllByRole(/button|tab|adjustable/, { hidden: true })).toEqual([]);
  });

  it('shows the result of a calculation', async () => {
    await openExportSheet(CALCULATION);

    expect(listCardTexts()).toContain('3 − 4j');
  });

  it('shows the axis labels, parameter values and margins of a plot', async () => {
    await openExportSheet(PLOT);

    expect(listCardTexts()).toEqual(
      expect.arrayContaining(['Magnitude (dB)', 'Phase (°)', 'ω (rad/s)', '= 4', '6.02 dB']),
    );
  });

  it.each([
    ['Nyquist', 'Nyquist plot'],
    ['Step', 'Step response'],
  ])('shows the %s view when it is on the screen', async (label, title) => {
    await renderApp(PLOT);
    await pressTab(label);

    await pressButton('Export');

    expect(listCardTexts()).toContain(title);
  });
});

describe('the PDF', () => {
  it('includes an overlaid curve and its parameter', async () => {
    const { fileExporter } = await renderApp(PLOT);
    await pressButton('Overlay');

    await pressButton('Export');
    await pressButton('PDF');

    const [{ html }] = fileExporter.printedFiles;
    expect(html).toContain('id="magnitude-trace-2"');
    expect(html).toContain('>= 2.5<');
  });

  it('holds the closed-loop step response and its metrics', async () => {
    const { fileExporter } = await renderApp({ ...PLOT, expressions: ['1/s'] });
    await pressTab('Step');
    await pressTab('Closed loop');

    await pressButton('Export');
    await pressButton('PDF');

    const [{ html }] = fileExporter.printedFiles;
    expect(html).toMatch(/>Closed-loop step response<.*id="real-trace-1".*>3.91 s</);
  });

  it('is dark on white in a dark theme', async () => {
    const theme = { settings: { theme: 'phosphor' }, data: { unlocked: true } };
    const { fileExporter } = await openExportSheet({ ...PLOT, ...theme });

    await pressButton('PDF');

    const [{ html }] = fileExporter.printedFiles;
    expect(html).toContain(GRAPHITE_LIGHT.text);
    expect(html).not.toContain(PHOSPHOR.text);
  });
});

describe('Copy as text', () => {
  it('copies the expression and the result of a calculation', async () => {
    const { clipboard } = await openExportSheet(CALCULATION);

    await pressButton('Copy as text');

    expect(clipboard.text).toBe('3-sqrt(-16)\nResult: 3 - 4j (5 ∠ -53.13010235°)');
  });

  it('copies the expression, parameters and margins of a plot', async () => {
    const { clipboard } = await openExportSheet(PLOT);

    await pressButton('Copy as text');

    expect(clipboard.text.split('\n')).toEqual([
      'K/(s+1)^3',
      'K = 4 (0 to 10)',
      'Frequency: rad/s (s = jω)',
      'Phase margin: 27.1° (at 1.23 rad/s)',
      'Gain margin: 6.02 dB (at 1.73 rad/s)',
      'Result: Closed loop is stable',
    ]);
  });

  it('copies the metrics of a step response, and says that the loop is closed', async () => {
    const { clipboard } = await renderApp({ ...PLOT, expressions: ['1/s'] });
    await pressTab('Step');
    await pressTab('Closed loop');

    await pressButton('Export');
    await pressButton('Copy as text');

    expect(clipboard.text.split('\n')).toEqual([
      '1/s',
      'Frequency: rad/s (s = jω)',
      'Overshoot: 0% (no peak)',
      'Rise time: 2.20 s (10% to 90%)',
      'Settling time: 3.91 s (within 2%)',
      'Result: The closed loop has a final value of 1.',
    ]);
  });

  it('closes the sheet with a confirmation', async () => {
    await openExportSheet(CALCULATION);

    await pressButton('Copy as text');

    expect(querySheetTitle()).toBeNull();
    expect(screen.getByText('Copied as text')).toBeOnTheScreen();
  });
});

describe('while a file is being prepared', () => {
  it('shows that it is working', async () => {
    const { fileExporter } = await openExportSheet(CALCULATION);
    deferMethod(fileExporter, 'printPdf');

    await pressButton('PDF');

    expect(screen.getByRole('button', { name: 'PDF' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'PNG image' })).toBeDisabled();
  });

  it('shares once after a double tap', async () => {
    const { fileExporter } = await openExportSheet(CALCULATION);
    const resolveCalls = deferMethod(fileExporter, 'printPdf');

    await pressButton('PDF');
    await pressButton('PDF');
    await resolveCalls('file:///report.pdf');

    expect(fileExporter.sharedFiles).toHaveLength(1);
  });

  it('shares nothing if the sheet is closed', async () => {
    const { fileExporter } = await openExportSheet(CALCULATION);
    const resolveCalls = deferMethod(fileExporter, 'printPdf');
    await pressButton('PDF');

    await pressButton('Close');
    await resolveCalls('file:///report.pdf');

    expect(fileExporter.sharedFiles).toEqual([]);
  });
});

it('returns to the choices without a message when sharing is cancelled', async () => {
  const { fileExporter } = await openExportSheet(CALCULATION);
  const resolveCalls = deferMethod(fileExporter, 'shareFile');
  await pressButton('PDF');

  await resolveCalls();

  expect(screen.getByRole('button', { name: 'PNG image' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a failure', () => {
  it.each([
    ['capturePng', 'PNG image', 'Couldn’t export the image. Try again.'],
    ['printPdf', 'PDF', 'Couldn’t export the PDF. Try again.'],
    ['shareFile', 'PDF', 'Couldn’t export the PDF. Try again.'],
  ])('of %s shows a toast', async (methodName, buttonName, expected) => {
    const { fileExporter } = await openExportSheet(CALCULATION);
    jest.spyOn(fileExporter, methodName).mockRejectedValue(new Error('disk full'));

    await pressButton(buttonName);

    expectAlert(expected);
  });

  it('does not block the next attempt', async () => {
    const { fileExporter } = await openExportSheet(CALCULATION);
    jest.spyOn(fileExporter, 'printPdf').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('PDF');

    await pressButton('PDF');

    expect(fileExporter.sharedFiles).toHaveLength(1);
  });
});

it.each([
  ['an empty', '', 'Type an expression, then export its result or its plot.'],
  ['an unfinished', '1 +', 'Finish the expression first.'],
])('says what to do with %s expression', async (_, keys, expected) => {
  await renderApp();
  await pressKeys(keys);

  await pressButton('Export');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("closes the sheet, not the plot, on Android's back button", async () => {
  await openExportSheet(PLOT);

  await pressAndroidBack();

  expect(querySheetTitle()).toBeNull();
  expect(screen.getByRole('tab', { name: 'Nyquist' })).toBeOnTheScreen();
});
