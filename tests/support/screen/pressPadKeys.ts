import { fireEvent, screen, within } from '@testing-library/react-native';

import { fireLayoutEvents } from './layoutEvents';
import { advanceTime } from './timers';

/** Presses the open number pad's buttons by their space-separated labels, such as '4 . 7 k Done'. */
export async function pressPadKeys(labels: string) {
  for (const name of labels.split(' ')) {
    await fireEvent.press(within(screen.getByTestId('modal-card')).getByRole('button', { name }));
    await advanceTime(0);
  }
  await fireLayoutEvents();
}
