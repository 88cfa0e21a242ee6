import { act } from '@testing-library/react-native';

import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, renderPlot } from '@/tests/support/screen/renderApp';

import { copyToUiRuntime, isAppWorklet } from './uiRuntime';

/** The arguments of each mounted gesture and animation hook, by component instance. */
const mockHookCalls = new Map();

function mockRecordHooks(moduleName, namePattern) {
  const { useEffect, useId } = jest.requireActual('react');
  return new Proxy(jest.requireActual(moduleName), {
    get(exports, name) {
      if (!namePattern.test(String(name))) return exports[name];
      return function useRecordedHook(...args) {
        const id = useId();
        useEffect(() => {
          mockHookCalls.set(id, { name, args });
          return () => void mockHookCalls.delete(id);
        });
        return exports[name](...args);
      };
    },
  });
}

jest.mock('react-native-gesture-handler', () =>
  mockRecordHooks('react-native-gesture-handler', /^use\w+Gesture$/),
);
jest.mock('react-native-reanimated', () =>
  mockRecordHooks('react-native-reanimated', /^use(Animated(Style|Props|Reaction)|DerivedValue)$/),
);

/** In the order of one touch. */
const CALLBACK_NAMES = [
  'onTouchesDown',
  'onBegin',
  'onTouchesMove',
  'onActivate',
  'onUpdate',
  'onTouchesUp',
  'onDeactivate',
  'onTouchesCancel',
  'onFinalize',
];

function createGestureEvent(pointerCount, distance) {
  const touches = Array.from({ length: pointerCount }, (_, id) => {
    const x = 100 + id * 50 + distance * (id + 1);
    return { id, x, y: x, absoluteX: x, absoluteY: x };
  });
  const motion = ['change', 'translation', 'velocity'].flatMap((name) => [
    [`${name}X`, distance],
    [`${name}Y`, distance],
  ]);
  return {
    ...touches[0],
    ...Object.fromEntries(motion),
    handlerTag: 1,
    numberOfTouches: pointerCount,
    allTouches: touches,
    changedTouches: touches,
  };
}

function performGesture(config, pointerCount, stepDistance) {
  CALLBACK_NAMES.forEach((name, index) =>
    copyToUiRuntime(config[name])?.(createGestureEvent(pointerCount, index * stepDistance)),
  );
}

/** Runs what the mounted screens hand to the UI thread, and returns the number of hooks run. */
async function runMountedWorklets() {
  const calls = [...mockHookCalls.values()];
  const gestures = calls
    .filter(({ name }) => name.endsWith('Gesture'))
    .map(({ args }) => args[0])
    .filter((config) => config && !config.runOnJS);
  const animations = calls.map(({ args }) => args).filter(([worklet]) => isAppWorklet(worklet));
  await act(async () => {
    for (const config of gestures) {
      performGesture(config, 1, 0);
      performGesture(config, 1, 20);
      performGesture(config, 2, 20);
    }
    for (const [computeValue, reactToValue] of animations) {
      const value = copyToUiRuntime(computeValue)();
      if (typeof reactToValue === 'function') copyToUiRuntime(reactToValue)(value, null);
    }
  });
  return { gestureCount: gestures.length, animationCount: animations.length };
}

async function expectWorkletsToRun() {
  const { gestureCount, animationCount } = await runMountedWorklets();
  expect(gestureCount).toBeGreaterThan(0);
  expect(animationCount).toBeGreaterThan(0);
}

it('rejects a call from a worklet to a function without the directive', () => {
  const getOffset = () => 1;
  const moveThumb = () => {
    'worklet';
    return getOffset();
  };

  expect(copyToUiRuntime(moveThumb)).toThrow('getOffset is not a worklet');
});

it('runs the worklets of the keypad, a slider and an editor that scrolls', async () => {
  await renderApp({ expressions: [`K*sqrt(${'1+'.repeat(60)}1)`] });

  await expectWorkletsToRun();
});

it('runs the worklets of the number pad', async () => {
  await renderApp({ expressions: ['K'] });
  await pressButton('Value of K');

  await expectWorkletsToRun();
});

it.each(['Bode', 'Nyquist', 'Step'])('runs the worklets of the %s view', async (viewName) => {
  await renderPlot(['K/(s+1)']);
  await pressTab(viewName);

  await expectWorkletsToRun();
});

it('runs the worklets of a list row', async () => {
  await renderApp();
  await pressKeys('1 =');
  await pressButton('History');

  await expectWorkletsToRun();
});
