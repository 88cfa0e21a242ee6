import { memoizeTask, shareTask } from './shareTask';
import { runToCompletion } from './task';

function* countToThree() {
  yield 1;
  yield 2;
  return 3;
}

it('continues a task where an abandoned caller left it', () => {
  const joinTask = shareTask(countToThree);
  joinTask().next();

  expect([...joinTask()]).toEqual([2]);
});

it('gives the result to a caller that was paused while another one finished', () => {
  const joinTask = shareTask(countToThree);
  const pausedTask = joinTask();
  pausedTask.next();
  runToCompletion(joinTask());

  expect(pausedTask.next()).toEqual({ done: true, value: 3 });
});

it('runs a memoized task once for each key', () => {
  const createTask = jest.fn(countToThree);
  const getTask = memoizeTask(createTask);
  const [firstKey, secondKey] = [{}, {}];
  [firstKey, secondKey, firstKey].forEach((key) => runToCompletion(getTask(key)));

  expect(createTask).toHaveBeenCalledTimes(2);
});
