import { act } from '@testing-library/react-native';

import { MAX_WRITE_DELAY_MS } from '@/src/services/storage/writeQueue';

const FRAME_DURATION_MS = 17;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function advanceFrame() {
  await advanceTime(FRAME_DURATION_MS);
}

export async function waitForWrites() {
  await advanceTime(MAX_WRITE_DELAY_MS);
}
