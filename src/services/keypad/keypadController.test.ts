import { createKeypadController } from './keypadController';

function pressKeysOnTab(tab, keys) {
  const inputKeyIds = [];
  const controller = createKeypadController({
    onInput: (keyId) => inputKeyIds.push(keyId),
    playTick: () => {},
    isJoystickEnabled: () => false,
  });
  controller.selectTab(tab);
  keys.split(' ').forEach(controller.pressKey);
  return { input: inputKeyIds.join(' '), page: controller.store.getState().page };
}

it.each([
  ['Trig', 'sinh', 'Main'],
  ['More', 'prefix:k', 'Main'],
  ['More', '4 . 7 ←', 'More'],
  ['abc', 'q', 'abc'],
  ['abc', 'greek ζ', 'Greek'],
  ['abc', 'greek latin', 'abc'],
])('on %s, "%s" leaves the keypad on %s', (tab, keys, expected) => {
  expect(pressKeysOnTab(tab, keys).page).toBe(expected);
});

it.each([
  ['shift r c', 'R c'],
  ['shift shift r', 'r'],
  ['shift 2 r', '2 R'],
  ['shift v shift xₙ t', 'V xₙ T'],
])('shift capitalizes one letter: "%s" types "%s"', (keys, expected) => {
  expect(pressKeysOnTab('abc', keys).input).toBe(expected);
});
