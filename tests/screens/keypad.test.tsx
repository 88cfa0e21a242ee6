import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureStateManager } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as keyColors from '@/components/keypad/keyColors';
import { REPEAT_DELAY_MS, REPEAT_INTERVAL_MS } from '@/src/services/keypad/touchTracker';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import {
  expectExpression,
  expectResult,
  expectSecondLine,
} from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';
import { advanceTime } from '@/tests/support/screen/timers';

/** Calls a touch callback of a key's gesture, since `fireGestureHandler` sends no touch events. */
async function fireKeyTouch(keyId, callbackName, { x = 0, y = 0 } = {}) {
  const { config, handlerTag } = getByGestureTestId(`key-${keyId}`);
  await act(() =>
    config[callbackName]({
      handlerTag,
      numberOfTouches: callbackName === 'onTouchesUp' ? 0 : 1,
      changedTouches: [{ id: 0, absoluteX: x, absoluteY: y }],
    }),
  );
  await advanceTime(0);
}

async function touchKey(keyId, endPosition = {}) {
  await fireKeyTouch(keyId, 'onTouchesDown');
  await fireKeyTouch(keyId, 'onTouchesMove', endPosition);
  await fireKeyTouch(keyId, 'onTouchesUp', endPosition);
}

beforeEach(() => {
  // It needs the native module.
  jest.spyOn(GestureStateManager, 'fail').mockImplementation(() => {});
});

describe('pages', () => {
  beforeEach(() => renderApp());

  it.each([
    ['Trig', 'sinh', 'Main'],
    ['More', '∫', 'Main'],
    ['abc', 'q', 'abc'],
  ])('%s, after the key %s, is followed by %s', async (tab, keyId, expected) => {
    await pressTab(tab);
    await pressKeys(keyId);
    expect(screen.getByRole('tab', { name: expected })).toBeSelected();
  });

  it('types a key and then opens a page when their touches overlap', async () => {
    await fireKeyTouch('s', 'onTouchesDown');
    await touchKey('abc');
    expectExpression('s');
    expect(screen.getByRole('tab', { name: 'abc' })).toBeSelected();
  });

  it.each(['R 1 ( 1 + s C 1 )', 'ζ ( τ s + 1 )'])('types %s without leaving abc', async (keys) => {
    await pressKeys(keys);
    expect(screen.getByRole('tab', { name: 'abc' })).toBeSelected();
  });

  it('types capitals, subscripts and Greek letters', async () => {
    await pressKeys('K xₙ p ζ ω xₙ n');
    expectExpression('K sub p ζ ω sub n');
  });

  it('keeps the capitals after two presses of shift', async () => {
    await pressTab('abc');
    for (const name of ['Shift', 'Shift', 'Capital R', 'Capital C', 'Caps lock', 's']) {
      await pressButton(name);
    }
    expectExpression('R C s');
  });
});

describe('a key', () => {
  it.each(['accessibilityTap', 'accessibilityAction'])('responds to %s', async (eventName) => {
    await renderApp();
    await fireEvent(screen.getByRole('button', { name: '7' }), eventName);
    expectExpression('7');
  });

  it('has a screen reader say where an arrow puts the cursor', async () => {
    await renderApp({ expressions: ['1/2'] });
    await pressKeys('←');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'After 2, in the denominator',
    );
  });

  it('plays one haptic tick', async () => {
    const { haptics } = await renderApp();
    await touchKey('7');
    expect(haptics.tickCount).toBe(1);
  });

  it('repeats ⌫ while it is held', async () => {
    await renderApp({ expressions: ['12345'] });
    await fireKeyTouch('⌫', 'onTouchesDown');
    await advanceTime(REPEAT_DELAY_MS + 2 * REPEAT_INTERVAL_MS);
    await fireKeyTouch('⌫', 'onTouchesUp');
    expectExpression('12');
  });

  it('re-renders no key when it is pressed', async () => {
    // Every render of a key looks up its colours.
    const getKeyColors = jest.spyOn(keyColors, 'getKeyColors');
    await renderApp();
    const initialRenderCount = getKeyColors.mock.calls.length;

    for (const keyId of ['1', 'a/b', 's', '+', '⌫', '←']) {
      await touchKey(keyId);
    }

    expectExpression('fraction 1 over s, end fraction');
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(getKeyColors).toHaveBeenCalledTimes(initialRenderCount);
  });
});

describe('a swipe of 48 pt to the left', () => {
  it.each([
    [true, '12934'],
    [false, '12349'],
  ])('with joystick = %s, then a tap on 9, gives %s', async (joystick, expected) => {
    await renderApp({ expressions: ['1234'], settings: { joystick } });
    await touchKey('5', { x: -48 });
    await touchKey('9');
    expectExpression(expected);
  });
});

describe('typed examples', () => {
  it('gives 229.81 as the RMS of 325 sin(2π·50t) over 0 to 0.04', async () => {
    await renderApp({ settings: { sigDigits: 5 } });
    await pressKeys('√ 1 a/b 0 . 0 4 → ∫ 0 → 0 . 0 4 → ( 3 2 5 sin 2 π 5 0 t ) ) x² → t =');
    expectResult('229.81');
  });

  it('shows 2 ∠ −23.13° under 10∠30° over 3+4j', async () => {
    await renderApp({ settings: { sigDigits: 4 } });
    await pressKeys('1 0 ∠ 3 0 a/b 3 + 4 j');
    expectSecondLine('2 ∠ −23.13°');
  });
});
