import { screen } from '@testing-library/react-native';

import { fireGesture, runAccessibilityAction } from '@/tests/support/screen/controls';
import { expectExpression } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';

describe('the expression editor', () => {
  beforeEach(() => renderApp());

  it('inserts at the tapped position', async () => {
    await pressKeys('2 + 3');
    await fireGesture('editor-tap', { x: 0, y: 0 });
    await pressKeys('1');
    expectExpression('12 plus 3');
  });

  it('hides the cursor while the result is final', async () => {
    await pressKeys('2 =');
    expect(screen.queryByTestId('editor-cursor')).toBeNull();
  });

  it('shows the cursor again after a tap on a final expression', async () => {
    await pressKeys('2 =');
    await fireGesture('editor-tap', { x: 300, y: 0 });
    expect(screen.getByTestId('editor-cursor')).toBeOnTheScreen();
  });

  it.each(['1 . 2 . 3', '1 + =', '1 a/b ='])('highlights the error in %s', async (keys) => {
    await pressKeys(keys);
    expect(screen.getByTestId('editor-error-highlight')).toBeOnTheScreen();
  });

  it('highlights nothing in an unfinished expression', async () => {
    await pressKeys('1 +');
    expect(screen.queryByTestId('editor-error-highlight')).toBeNull();
  });

  it('offers Paste on a long press', async () => {
    await fireGesture('editor-long-press');
    expect(screen.getByLabelText('Paste')).toBeOnTheScreen();
  });

  it('offers Paste through an accessibility action', async () => {
    await runAccessibilityAction(screen.getByLabelText('Expression'), 'longpress');
    expect(screen.getByLabelText('Paste')).toBeOnTheScreen();
  });
});
