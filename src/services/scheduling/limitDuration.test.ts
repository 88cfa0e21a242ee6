import { limitDuration } from './limitDuration';
import { runToCompletion } from './task';

jest.useFakeTimers();

function* createSlowTask(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    jest.advanceTimersByTime(10);
    yield index / stepCount;
  }
  return 'finished';
}

it('returns the result of a task within its budget', () => {
  expect(runToCompletion(limitDuration(createSlowTask(5), 100))).toBe('finished');
});

it('abandons an endless task', () => {
  expect(runToCompletion(limitDuration(createSlowTask(Infinity), 100))).toBeNull();
});

it('does not count the time between steps', () => {
  const task = limitDuration(createSlowTask(5), 100);
  task.next();

  jest.advanceTimersByTime(1000);

  expect(runToCompletion(task)).toBe('finished');
});
