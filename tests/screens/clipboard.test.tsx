import { fireEvent, screen } from '@testing-library/react-native';

import { TOUCH_BLOCKING_COLOR } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { parseText } from '@/tests/support/parseText';
import { fireGesture, pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectAlert, expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressAndroidBack } from '@/tests/support/screen/pressAndroidBack';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp } from '@/tests/support/screen/renderApp';

async function openMenu({ clipboardText = '', ...state } = {}) {
  const services = await renderApp({ expressions: ['1+'], ...state });
  services.clipboard.text = clipboardText;
  await fireGesture('editor-long-press');
  return services;
}

async function pasteText(clipboardText: string, state = {}) {
  const services = await openMenu({ clipboardText, ...state });
  await pressButton('Paste');
  return services;
}

async function pressReading(text: string) {
  await pressButton(describeRow(parseText(text)));
}

function expectExpressionOfText(text: string) {
  expectExpression(describeRow(parseText(text)));
}

function expectClosedMenu() {
  expect(screen.queryByRole('button', { name: 'Paste' })).toBeNull();
}

describe('the menu', () => {
  it.each(['Copy', 'Paste'])('closes after "%s"', async (name) => {
    await openMenu();

    await pressButton(name);

    expectClosedMenu();
  });

  it('closes on a touch beside it', async () => {
    await openMenu();

    await fireEvent(screen.getByTestId('clipboard-backdrop'), 'pressIn');

    expectClosedMenu();
  });

  it('has a background, without which Android passes a touch on to the editor', async () => {
    await openMenu();

    expect(screen.getByTestId('clipboard-backdrop')).toHaveStyle({
      backgroundColor: TOUCH_BLOCKING_COLOR,
    });
  });

  it('closes when the user goes on typing', async () => {
    await openMenu();

    await pressKeys('2');

    expectClosedMenu();
  });

  it('closes on Android’s back button', async () => {
    await openMenu();

    await pressAndroidBack();

    expectClosedMenu();
  });
});

describe('Copy', () => {
  it('writes the expression as text and confirms it', async () => {
    const { clipboard } = await openMenu({ expressions: ['10/(s² + 2s)'] });

    await pressButton('Copy');

    expect(clipboard.text).toBe('10/(s^2+2*s)\nFrequency: rad/s (s = jω)');
    expectAlert('Expression copied');
  });

  it('is disabled for an empty expression', async () => {
    await openMenu({ expressions: [] });

    expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  });

  it('does not confirm text that the clipboard declined', async () => {
    const { clipboard } = await openMenu();
    jest.spyOn(clipboard, 'setText').mockResolvedValue(false);

    await pressButton('Copy');

    expectAlert('Couldn’t copy to the clipboard');
  });

  it('reports a clipboard failure', async () => {
    const { clipboard } = await openMenu();
    jest.spyOn(clipboard, 'setText').mockRejectedValue(new Error('clipboard unavailable'));

    await pressButton('Copy');

    expectAlert('Couldn’t copy to the clipboard');
  });
});

describe('Paste', () => {
  it('inserts the text at the cursor', async () => {
    await openMenu({ clipboardText: 'y = np.sqrt(16)/2;' });

    await pressButton('Paste');

    expectResult('3');
  });

  it('inserts a sum as one operand', async () => {
    await openMenu({ expressions: ['2×'], clipboardText: '3+4' });

    await pressButton('Paste');

    expectResult('14');
  });

  it('starts a new expression after "="', async () => {
    await openMenu({ expressions: ['2+3'], clipboardText: '7' });
    await pressKeys('=');
    await fireGesture('editor-long-press');

    await pressButton('Paste');

    expectExpressionOfText('7');
  });

  it('is one undo step', async () => {
    await openMenu({ clipboardText: '2/(3+4)' });
    await pressButton('Paste');

    await pressButton('Undo');

    expectExpressionOfText('1+');
  });

  it.each([
    ['an empty clipboard', '', /no text/],
    ['an unknown function', 'besselj(0,1)', /besselj/],
    ['1 MB of text', '1+'.repeat(5e5), /too long/],
    ['10,000 open brackets', '('.repeat(1e4), /nested too deeply/],
    ['text that does not fit in the expression', '1'.repeat(999), /too long/],
  ])('refuses %s with its cause and changes nothing', async (_title, clipboardText, message) => {
    await openMenu({ clipboardText });

    await pressButton('Paste');

    expectAlert(message);
    expectExpressionOfText('1+');
  });

  it('reports a clipboard failure and changes nothing', async () => {
    const { clipboard } = await openMenu();
    jest.spyOn(clipboard, 'getText').mockRejectedValue(new Error('clipboard unavailable'));

    await pressButton('Paste');

    expectAlert('Couldn’t read the clipboard');
    expectExpressionOfText('1+');
  });
});

describe('a script', () => {
  const clipboardText = 'R = 4.7k;\nI = 2e-3;\nV = R*I';

  it('gives its values to sliders, and its last assignment to the editor', async () => {
    await pasteText(clipboardText, { expressions: [] });

    expectExpressionOfText('RI');
    expectResult('9.4');
  });

  it('is one undo step, with the values that it replaced', async () => {
    await pasteText(clipboardText, { expressions: ['R+'], sliders: { R: { value: 5 } } });

    await pressButton('Undo');
    await pressKeys('1');

    expectResult('6');
  });

  it('is refused with the number of its unreadable line, and changes nothing', async () => {
    await pasteText('R = 7\nI = 2 $ 3\nR*I', { expressions: ['R'], sliders: { R: { value: 5 } } });

    expectAlert('Line 2: Can’t read “$”.');
    expectResult('5');
  });
});

describe('an assignment to a letter of the expression', () => {
  it('sets its slider and keeps the expression, also after "="', async () => {
    await openMenu({ expressions: ['2*R'], clipboardText: 'R = 4.7k' });
    await pressKeys('=');
    await fireGesture('editor-long-press');

    await pressButton('Paste');

    expectExpressionOfText('2*R');
    expectResult('9400');
  });

  it('defines its formula', async () => {
    await pasteText('Z = 3+4j', { expressions: ['2*Z'] });

    expectResult('6 + 8j');
  });
});

describe('text with two readings', () => {
  it('names the cause and changes nothing until one is chosen', async () => {
    await pasteText('1,000');

    expect(screen.getByText('“1,000” could mean 1000 or 1.')).toBeOnTheScreen();
    await pressButton('Cancel');
    expectExpressionOfText('1+');
  });

  it.each(['ln(100)', 'log10(100)'])(
    'is pasted as %s after a tap on that reading',
    async (text) => {
      await pasteText('log(100)');

      await pressReading(text);

      expectExpressionOfText(`1+${text}`);
      expect(screen.queryByText('Which do you mean?')).toBeNull();
    },
  );

  it('asks about each kind of ambiguity in turn', async () => {
    await pasteText('log(4R7)');

    await pressReading('log10(4.7)');
    await pressReading('ln(4.7)');

    expectExpressionOfText('1+ln(4.7)');
  });

  it('shows the line of a script in which the readings differ', async () => {
    await pasteText('a = 1,500\nb = 2\na*b');

    await pressButton('a equals 1500');

    expectResult('3001');
  });
});

describe('text that defines an existing formula', () => {
  const workspace = { expressions: ['Z+'], formulas: { Z: '3+4j' } };

  it('replaces it after a confirmation', async () => {
    await pasteText('Z = 2j\n2*Z', workspace);

    expect(screen.getByRole('heading', { name: 'Replace Z?' })).toBeOnTheScreen();
    await pressButton('Replace');
    expectResult('6j');
  });

  it('changes nothing after "Cancel"', async () => {
    await pasteText('Z = 2j\n2*Z', workspace);

    await pressButton('Cancel');
    await pressKeys('1');

    expectResult('4 + 4j');
  });

  it('needs no confirmation when the formula is the same', async () => {
    await pasteText('2*Z\nZ = 3+4*j', workspace);

    expectResult('9 + 12j');
  });

  it('asks for the confirmation after the choice of a reading', async () => {
    await pasteText('Z = 1,000\n2*Z', workspace);

    await pressButton('Z equals 1000');
    await pressButton('Replace');

    expectResult('3000');
  });
});

describe('text with other settings', () => {
  it('offers its angle unit', async () => {
    await pasteText('sin(30)\nAngles: degrees');

    expectAlert('This was calculated in degrees');
    await pressButton('Use degrees');
    expectResult('1.5');
  });

  it('offers its definition of s', async () => {
    const services = await pasteText('1/s\nFrequency: Hz (s = j2πf)');

    await pressButton('Use Hz');

    expect(await readStoredData(services, 'settings')).toMatchObject({ sDefinition: 'j2pif' });
  });

  it('offers nothing when they are the current ones', async () => {
    await pasteText('sin(30)\nAngles: radians');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('takes a design to another workspace by Copy and Paste', async () => {
  await openMenu({ expressions: ['2*Z'], formulas: { Z: 'R+4j' }, sliders: { R: { value: 3 } } });
  await pressButton('Copy');
  await pressTab(/Workspace 2/);
  await fireGesture('editor-long-press');

  await pressButton('Paste');

  expectResult('6 + 8j');
});

describe('while a formula is open', () => {
  async function openFormulaMenu(clipboardText = '') {
    const { clipboard } = await renderApp({ expressions: ['2*Z'], formulas: { Z: 'R+j' } });
    clipboard.text = clipboardText;
    await pressButton(/^Z =/);
    await fireGesture('editor-long-press');
    return clipboard;
  }

  it('Copy writes the formula and its variables', async () => {
    const clipboard = await openFormulaMenu();

    await pressButton('Copy');

    expect(clipboard.text).toBe('R+j\nR = 1 (0 to 10)');
  });

  it('Paste puts a script that ends by assigning the same letter into the formula', async () => {
    await openFormulaMenu('a = 2; Z = a^2');

    await pressButton('Paste');
    await pressButton('Done');

    expectResult('2 + 8j');
  });
});
