import { createTouchTracker, REPEAT_DELAY_MS, REPEAT_INTERVAL_MS } from './touchTracker';

const FIRST_TOUCH = { targetId: 1, pointerId: 0, x: 100, y: 500 };
const SECOND_TOUCH = { targetId: 2, pointerId: 0, x: 300, y: 500 };

function offsetTouch(touch, dx, dy = 0) {
  return { ...touch, x: touch.x + dx, y: touch.y + dy };
}

function setUpTracker({ isJoystickEnabled = false } = {}) {
  const pressedKeyIds = [];
  const playTick = jest.fn();
  const tracker = createTouchTracker({
    pressKey: (keyId) => pressedKeyIds.push(keyId),
    playTick,
    isJoystickEnabled: () => isJoystickEnabled,
  });
  return { tracker, pressedKeyIds, playTick };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each([false, true])('with isJoystickEnabled = %s', (isJoystickEnabled) => {
  let tracker, pressedKeyIds, playTick;

  beforeEach(() => {
    ({ tracker, pressedKeyIds, playTick } = setUpTracker({ isJoystickEnabled }));
  });

  it('plays a tick as soon as a key is touched', () => {
    tracker.beginTouch(FIRST_TOUCH, '7');
    expect(playTick).toHaveBeenCalledTimes(1);
  });

  it('presses a key when a tap that slid a little ends', () => {
    tracker.beginTouch(FIRST_TOUCH, '7');
    tracker.endTouch(offsetTouch(FIRST_TOUCH, 8, 5));
    expect(pressedKeyIds).toEqual(['7']);
  });

  it.each([
    ['first', [FIRST_TOUCH, SECOND_TOUCH]],
    ['second', [SECOND_TOUCH, FIRST_TOUCH]],
  ])('presses overlapping taps in order when the %s ends first', (_title, endingTouches) => {
    tracker.beginTouch(FIRST_TOUCH, '7');
    tracker.beginTouch(SECOND_TOUCH, '+');
    endingTouches.forEach(tracker.endTouch);
    expect(pressedKeyIds).toEqual(['7', '+']);
  });

  it('presses a key twice for two overlapping taps on it', () => {
    const secondPointer = { ...FIRST_TOUCH, pointerId: 1 };
    tracker.beginTouch(FIRST_TOUCH, '0');
    tracker.beginTouch(secondPointer, '0');
    [FIRST_TOUCH, secondPointer].forEach(tracker.endTouch);
    expect(pressedKeyIds).toEqual(['0', '0']);
  });

  it('presses a touched key that unmounts', () => {
    tracker.beginTouch(FIRST_TOUCH, 'sinh');
    tracker.releaseTarget(FIRST_TOUCH.targetId);
    expect(pressedKeyIds).toEqual(['sinh']);
  });

  it('presses nothing for a touch that the system cancels', () => {
    tracker.beginTouch(FIRST_TOUCH, '⌫');
    tracker.cancelTarget(FIRST_TOUCH.targetId);
    jest.advanceTimersByTime(REPEAT_DELAY_MS);
    tracker.beginTouch(SECOND_TOUCH, '+');
    expect(pressedKeyIds).toEqual([]);
  });

  it.each(isJoystickEnabled ? ['←', '→'] : ['←', '→', '⌫'])(
    'repeats %s only while it is held',
    (keyId) => {
      tracker.beginTouch(FIRST_TOUCH, keyId);
      jest.advanceTimersByTime(REPEAT_DELAY_MS + 2 * REPEAT_INTERVAL_MS);
      tracker.endTouch(FIRST_TOUCH);
      jest.advanceTimersByTime(REPEAT_DELAY_MS);
      expect(pressedKeyIds).toEqual([keyId, keyId, keyId]);
    },
  );

  it('presses a held digit once', () => {
    tracker.beginTouch(FIRST_TOUCH, '7');
    jest.advanceTimersByTime(2 * REPEAT_DELAY_MS);
    tracker.endTouch(FIRST_TOUCH);
    expect(pressedKeyIds).toEqual(['7']);
  });
});

describe('a swipe that starts on ⌫', () => {
  function listKeysForSwipe(offsets, options) {
    const { tracker, pressedKeyIds } = setUpTracker(options);
    const touches = offsets.map(([dx, dy]) => offsetTouch(FIRST_TOUCH, dx, dy));
    tracker.beginTouch(FIRST_TOUCH, '⌫');
    touches.forEach(tracker.moveTouch);
    jest.advanceTimersByTime(REPEAT_DELAY_MS);
    tracker.endTouch(touches.at(-1));
    return pressedKeyIds.join(' ');
  }

  // prettier-ignore
  it.each([
    [[[23, 0]], '⌫'],
    [[[24, 0]], '→'],
    [[[-72, 0]], '← ← ←'],
    [[[71.99999, 0]], '→ → →'],
    [[[0, -48]], '↑ ↑'],
    [[[24, 0], [24, 24]], '→ ↓'],
    [[[48, 0], [0, 0]], '→ → ← ←'],
    [[[24, 10], [48, 20], [72, 30], [80, 33]], '→ → →'],
  ])('through %j presses "%s" in joystick mode', (offsets, expected) => {
    expect(listKeysForSwipe(offsets, { isJoystickEnabled: true })).toBe(expected);
  });

  it('deletes nothing after a rest', () => {
    const { tracker, pressedKeyIds } = setUpTracker({ isJoystickEnabled: true });
    tracker.beginTouch(FIRST_TOUCH, '⌫');
    jest.advanceTimersByTime(3 * REPEAT_DELAY_MS);
    tracker.endTouch(offsetTouch(FIRST_TOUCH, -24));
    expect(pressedKeyIds).toEqual(['←']);
  });

  it('presses nothing outside joystick mode', () => {
    expect(listKeysForSwipe([[72, 0]], { isJoystickEnabled: false })).toBe('');
  });
});
