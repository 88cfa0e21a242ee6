import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fireLayoutEvents } from './layoutEvents';
import { advanceTime } from './timers';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await fireLayoutEvents();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function pressTab(name: string | RegExp) {
  await pressControl('tab', name);
}

export async function runAccessibilityAction(element, actionName: string) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Performs the tap or long press with the given test id. */
export async function fireGesture(testId: string, event = {}) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [event]));
}
