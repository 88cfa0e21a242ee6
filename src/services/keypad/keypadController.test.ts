import { createKeypadController } from './keypadController';

function pressKeysOnTab(tab, keys) {
  const inputKeyIds = [];
  const controller = createKeypadController({
    onInput: (keyId) => inputKeyIds.push(keyId),
    playTick: () => {},
    isJoystickEnabled: () => false,
  });
  [tab, ...keys.split(' ')].forEach(controller.pressKey);
  return { input: inputKeyIds.join(' '), page: controller.store.getState().page };
}

it.each([
  ['Trig', 'sinh', 'Main'],
  ['More', 'prefix:k', 'Main'],
  ['More', '4 . 7 ←', 'More'],
  ['abc', 'q', 'abc'],
  ['abc', '( )', 'abc'],
  ['abc', 'greek ζ', 'Greek'],
  ['abc', 'greek ( τ s )', 'Greek'],
  ['abc', 'greek latin', 'abc'],
  ['Var', 'variable:Z_1 ∥ Name', 'Var'],
])('on %s, "%s" leaves the keypad on %s', (tab, keys, expected) => {
  expect(pressKeysOnTab(tab, keys).page).toBe(expected);
});

it.each([
  ['shift r c', 'R c'],
  ['shift 2 r', '2 R'],
  ['shift Main abc r', 'r'],
  ['shift v shift xₙ t', 'V xₙ T'],
])('shift capitalizes one letter: "%s" types "%s"', (keys, expected) => {
  expect(pressKeysOnTab('abc', keys).input).toBe(expected);
});

it.each([
  ['shift shift r 1 c 1', 'R 1 C 1'],
  ['shift shift r Main s abc c', 'R s C'],
  ['shift shift r shift c', 'R c'],
])('a second shift locks the capitals of the letter page: "%s" types "%s"', (keys, expected) => {
  expect(pressKeysOnTab('abc', keys).input).toBe(expected);
});
