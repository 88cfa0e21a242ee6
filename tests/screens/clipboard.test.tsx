import { fireEvent, screen } from '@testing-library/react-native';

import { describeRow } from '@/src/services/typesetting/describeRow';
import { parseText } from '@/tests/support/parseText';
import { fireGesture, pressButton } from '@/tests/support/screen/controls';
import { expectAlert, expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressAndroidBack } from '@/tests/support/screen/pressAndroidBack';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';

async function openMenu({ expressions = ['1+'], clipboardText = '' } = {}) {
  const { clipboard } = await renderApp({ expressions });
  clipboard.text = clipboardText;
  await fireGesture('editor-long-press');
  return clipboard;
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
    const clipboard = await openMenu({ expressions: ['10/(s² + 2s)'] });

    await pressButton('Copy');

    expect(clipboard.text).toBe('10/(s^2+2*s)');
    expectAlert('Expression copied');
  });

  it('is disabled for an empty expression', async () => {
    await openMenu({ expressions: [] });

    expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  });

  it('reports a clipboard failure', async () => {
    const clipboard = await openMenu();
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
    ['an ambiguous number', '1,000+1', /1,000/],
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
    const clipboard = await openMenu();
    jest.spyOn(clipboard, 'getText').mockRejectedValue(new Error('clipboard unavailable'));

    await pressButton('Paste');

    expectAlert('Couldn’t read the clipboard');
    expectExpressionOfText('1+');
  });

  it.each([
    ['Natural', '1+ln(100)'],
    ['Base 10', '1+log10(100)'],
    ['Cancel', '1+'],
  ])('asks about a bare log, and after "%s" reads %s', async (choice, expected) => {
    await openMenu({ clipboardText: 'log(100)' });
    await pressButton('Paste');

    await pressButton(choice);

    expectExpressionOfText(expected);
    expect(screen.queryByText(/Which logarithm/)).toBeNull();
  });
});
