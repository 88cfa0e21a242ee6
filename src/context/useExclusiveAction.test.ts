import { act, renderHook } from '@testing-library/react-native';

import { useExclusiveAction } from './useExclusiveAction';

it('ignores a second call that arrives before the next render', async () => {
  const { result } = await renderHook(useExclusiveAction);
  const { runAction } = result.current;
  const action = jest.fn(async () => {});

  await act(async () => {
    runAction('first', action);
    runAction('second', action);
  });

  expect(action).toHaveBeenCalledTimes(1);
});
