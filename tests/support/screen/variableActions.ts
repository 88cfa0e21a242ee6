import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, pressTab } from './controls';
import { pressKeys } from './pressKeys';

/** Takes one tap, or none while the page is open. */
export async function openVarPage() {
  if (!screen.queryByRole('tab', { name: 'Var', selected: true })) await pressTab('Var');
}

/** Takes Var, Name and Done, and one tap for each of `keyLabels`. Without any it takes the suggestion. */
export async function nameExpression(...keyLabels: string[]) {
  await openVarPage();
  await pressButton('Name');
  for (const name of keyLabels) {
    await fireEvent.press(within(screen.getByTestId('modal-card')).getByRole('button', { name }));
  }
  await pressButton('Done');
}

/** Takes Var and the key of the variable `name`, such as "Z₁". */
export async function insertVariable(name: string) {
  await openVarPage();
  await pressButton(new RegExp(`^Insert ${name},`));
}

/** Stores the result on screen in Memory, under the free letter `name`. */
export async function storeResult(name: string) {
  for (const label of ['Memory', /^Store/, name, 'Back']) await pressButton(label);
}

/** Types `keys` as the formula of the selected slider `name`, and returns to the expression. */
export async function enterFormula(name: string, keys: string) {
  await pressButton(`Value of ${name}`);
  await pressButton('Formula…');
  await pressKeys(keys);
  await pressButton('Done');
}
