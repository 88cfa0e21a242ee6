import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { THUMB_SIZE } from '@/components/sliders/useSliderGesture';
import { MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

import { pressButton } from './controls';
import { LAYOUT_SIZE } from './layoutEvents';
import { advanceFrame } from './timers';

/** Puts a finger on the track of a visible slider. Positions are fractions of its range. */
export async function startSliderDrag(symbolId: string) {
  const controller = createGestureController(`slider-${symbolId}`);
  await act(async () => {
    controller.begin({ x: -LAYOUT_SIZE.width });
    controller.activate();
  });
  return {
    async moveTo(fraction: number, verticalDistance = 0) {
      const x = THUMB_SIZE / 2 + fraction * (LAYOUT_SIZE.width - THUMB_SIZE);
      await act(async () => controller.update({ x, y: MIN_TOUCH_SIZE / 2 + verticalDistance }));
      await advanceFrame();
    },
    async cancelDrag() {
      await act(async () => controller.cancel());
      await advanceFrame();
    },
    async endDrag() {
      await act(async () => controller.end());
      await advanceFrame();
    },
  };
}

/** Enters `text` into the slider field with the label `fieldLabel`, such as "Value of R". */
export async function enterSliderField(fieldLabel: string, text: string) {
  await pressButton(fieldLabel);
  const editor = within(screen.getByTestId('modal-card'));
  await fireEvent.changeText(editor.getByLabelText(fieldLabel), text);
  await pressButton('Done');
}

/** `expectedTexts` holds the text of each field by its name, such as { Value: '4.7k' }. */
export function expectSliderFields(letter: string, expectedTexts: Record<string, string>) {
  for (const [fieldName, text] of Object.entries(expectedTexts)) {
    const field = screen.getByRole('button', { name: `${fieldName} of ${letter}` });
    expect(field).toHaveAccessibilityValue({ text });
  }
}
