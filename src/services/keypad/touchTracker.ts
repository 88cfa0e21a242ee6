import { CURSOR_KEYS, type KeypadKeyId } from './keypadLayout';
import type { Point } from '../drawing/shapes';
import type { ArrowKeyId } from '../editor/keys';

/** Points of travel for each cursor move in joystick mode. */
const JOYSTICK_STEP = 24;

/** Points of travel at which a touch stops being a tap. A fast thumb slides on a key as it lifts. */
const MAX_TAP_DISTANCE = 32;

export const REPEAT_DELAY_MS = 400;
export const REPEAT_INTERVAL_MS = 70;

/** A pointer's position in the window. `pointerId` is unique among the pointers on one target. */
export interface KeypadTouch extends Point {
  readonly targetId: number;
  readonly pointerId: number;
}

export interface TouchTracker {
  /** `keyId` is null for a disabled key, on which a swipe may still start. */
  readonly beginTouch: (touch: KeypadTouch, keyId: KeypadKeyId | null) => void;
  readonly moveTouch: (touch: KeypadTouch) => void;
  readonly endTouch: (touch: KeypadTouch) => void;
  /** Ends the touch on a target that is unmounting, whose release will never be reported. */
  readonly releaseTarget: (targetId: number) => void;
  readonly cancelTarget: (targetId: number) => void;
}

interface TouchTrackerOptions {
  readonly pressKey: (keyId: KeypadKeyId) => void;
  readonly playTick: () => void;
  readonly isJoystickEnabled: () => boolean;
}

interface ActiveTouch {
  readonly start: KeypadTouch;
  /** Where the last joystick step ended. */
  anchor: Point;
  /** The key to press when the touch ends; null once it has repeated or become a swipe. */
  pendingKeyId: KeypadKeyId | null;
  repeatTimeoutId?: ReturnType<typeof setTimeout>;
}

/** A step discards the travel along the other axis, so that a slanted swipe keeps one direction. */
function findJoystickStep(
  anchor: Point,
  { x, y }: Point,
): { keyId: ArrowKeyId; anchor: Point } | null {
  // Rounded, because single-precision coordinates can report 24 pt as 23.99999.
  const dx = Math.round(x - anchor.x);
  const dy = Math.round(y - anchor.y);
  if (Math.max(Math.abs(dx), Math.abs(dy)) < JOYSTICK_STEP) {
    return null;
  }
  return Math.abs(dx) >= Math.abs(dy)
    ? { keyId: dx > 0 ? '→' : '←', anchor: { x: anchor.x + Math.sign(dx) * JOYSTICK_STEP, y } }
    : { keyId: dy > 0 ? '↓' : '↑', anchor: { x, y: anchor.y + Math.sign(dy) * JOYSTICK_STEP } };
}

/**
 * Turns the touches on the keypad into key presses. A key is pressed when its touch ends or when
 * the next touch begins, so overlapping taps are typed in the order in which they began.
 */
export function createTouchTracker({
  pressKey,
  playTick,
  isJoystickEnabled,
}: TouchTrackerOptions): TouchTracker {
  let activeTouch: ActiveTouch | null = null;

  function findActiveTouch({ targetId, pointerId }: KeypadTouch): ActiveTouch | null {
    const start = activeTouch?.start;
    return start?.targetId === targetId && start.pointerId === pointerId ? activeTouch : null;
  }

  function cancelPress(touch: ActiveTouch): void {
    clearTimeout(touch.repeatTimeoutId);
    touch.pendingKeyId = null;
  }

  function finishActiveTouch(): void {
    const touch = activeTouch;
    activeTouch = null;
    clearTimeout(touch?.repeatTimeoutId);
    if (touch?.pendingKeyId) {
      pressKey(touch.pendingKeyId);
    }
  }

  function scheduleRepeat(touch: ActiveTouch, keyId: KeypadKeyId, delayMs: number): void {
    touch.repeatTimeoutId = setTimeout(() => {
      touch.pendingKeyId = null;
      scheduleRepeat(touch, keyId, REPEAT_INTERVAL_MS);
      playTick();
      pressKey(keyId);
    }, delayMs);
  }

  function moveJoystick(touch: ActiveTouch, position: Point): void {
    let step = findJoystickStep(touch.anchor, position);
    while (step) {
      cancelPress(touch);
      touch.anchor = step.anchor;
      playTick();
      pressKey(step.keyId);
      step = findJoystickStep(touch.anchor, position);
    }
  }

  function beginTouch(start: KeypadTouch, keyId: KeypadKeyId | null): void {
    finishActiveTouch();
    activeTouch = { start, anchor: start, pendingKeyId: keyId };
    if (keyId) {
      playTick();
      // A thumb may rest on any key before it swipes, and that must delete nothing.
      const mayDeleteByAccident = keyId === '⌫' && isJoystickEnabled();
      if (CURSOR_KEYS.includes(keyId) && !mayDeleteByAccident) {
        scheduleRepeat(activeTouch, keyId, REPEAT_DELAY_MS);
      }
    }
  }

  function moveTouch(position: KeypadTouch): void {
    const touch = findActiveTouch(position);
    if (!touch) {
      return;
    }
    const distance = Math.hypot(position.x - touch.start.x, position.y - touch.start.y);
    if (distance > MAX_TAP_DISTANCE) {
      cancelPress(touch);
    }
    if (isJoystickEnabled()) {
      moveJoystick(touch, position);
    }
  }

  function endTouch(position: KeypadTouch): void {
    if (findActiveTouch(position)) {
      moveTouch(position);
      finishActiveTouch();
    }
  }

  function releaseTarget(targetId: number): void {
    if (activeTouch?.start.targetId === targetId) {
      finishActiveTouch();
    }
  }

  function cancelTarget(targetId: number): void {
    if (activeTouch?.start.targetId === targetId) {
      cancelPress(activeTouch);
      activeTouch = null;
    }
  }

  return { beginTouch, moveTouch, endTouch, releaseTarget, cancelTarget };
}
