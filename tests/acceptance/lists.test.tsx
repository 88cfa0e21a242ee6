import { screen } from '@testing-library/react-native';

import { expectExpression, expectResult } from '../support/expectDisplay';
import { pressKeys } from '../support/pressKeys';
import { pressButton, renderApp } from '../support/renderApp';

it('check 1: 2+3×4 and "=" leave one entry on the History screen', async () => {
  await renderApp();
  await pressKeys('2 + 3 × 4 =');

  await pressButton('History');

  expect(screen.getByHintText('Loads the calculation')).toHaveAccessibleName(
    /^2 plus 3 times 4 gives 14,/,
  );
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
