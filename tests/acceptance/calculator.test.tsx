import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/screen/controls';
import { expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp } from '@/tests/support/screen/renderApp';
import { swipeResult } from '@/tests/support/screen/swipeResult';

it('check 1: 2+3×4 and "=" show 14 and leave one entry in History', async () => {
  const services = await renderApp();
  await pressKeys('2 + 3 × 4 =');
  expectResult('14');

  await pressButton('History');

  expect(screen.getByHintText('Loads the calculation')).toHaveAccessibleName(
    /^2 plus 3 times 4 gives 14,/,
  );
  expect(await readStoredData(services, 'history')).toMatchObject([{ resultText: '14' }]);
});

it('check 2: the square root of −9 shows 3j', async () => {
  await renderApp();
  await pressKeys('√ − 9');
  expectResult('3j');
});

it('check 9: a 40 pt swipe to the right turns 1.2345e6 into 123.45e4', async () => {
  await renderApp();
  await pressKeys('1 . 2 3 4 5 EXP 6');

  await swipeResult(40);

  expectResult('123.45e4');
});

it('check 10: the speed of light from the catalogue evaluates to 299792458 m/s', async () => {
  await renderApp();

  await pressButton('Constants');
  await pressButton(/^Speed of light/);
  await pressKeys('=');

  expectExpression('Speed of light in vacuum');
  expectResult('299792458');
  expect(screen.getByText('m/s')).toBeOnTheScreen();
});

it('check 11: 1+2, undone twice and redone once, reads 1+', async () => {
  await renderApp();
  await pressKeys('1 + 2');
  await pressButton('Undo');
  await pressButton('Undo');
  await pressButton('Redo');
  expectExpression('1 plus');
});
