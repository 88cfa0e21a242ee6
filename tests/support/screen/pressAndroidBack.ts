import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const listeners = new Set<() => boolean | null | undefined>();

// The iOS preset's BackHandler discards its listeners.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Calls the listeners as Android does: newest first, until one handles the press. */
export async function pressAndroidBack() {
  await act(async () => [...listeners].reverse().some((listener) => listener()));
}
