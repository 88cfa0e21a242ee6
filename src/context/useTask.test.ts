import { act, renderHook } from '@testing-library/react-native';

import type { Task } from '@/src/services/scheduling/task';

import { useTask } from './useTask';

let clockMs = 0;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
});

function* runFastTask(): Task<string> {
  yield 0.5;
  return 'fast';
}

function* runSlowTask(): Task<string> {
  for (const progress of [0.25, 0.5, 0.75]) {
    clockMs += 1000;
    yield progress;
  }
  return 'slow';
}

it('returns the result of a fast task from the first render', async () => {
  const { result } = await renderHook(useTask, { initialProps: runFastTask });
  expect(result.current).toMatchObject({ result: 'fast', progress: null });
});

it('reports progress and keeps the previous result while a slow task runs', async () => {
  const { result, rerender } = await renderHook(useTask, { initialProps: runFastTask });
  await rerender(runSlowTask);
  expect(result.current).toMatchObject({ result: 'fast', progress: 0.25 });
});

it('finishes a slow task in later time slices', async () => {
  const { result } = await renderHook(useTask, { initialProps: runSlowTask });
  for (let sliceIndex = 0; sliceIndex < 3; sliceIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
  expect(result.current).toMatchObject({ result: 'slow', progress: null });
});

it('stops a slow task on unmount', async () => {
  const { unmount } = await renderHook(useTask, { initialProps: runSlowTask });
  await unmount();
  const clockAtUnmountMs = clockMs;
  await jest.advanceTimersByTimeAsync(100);
  expect(clockMs).toBe(clockAtUnmountMs);
});
