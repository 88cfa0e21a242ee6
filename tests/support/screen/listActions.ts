import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, runAccessibilityAction } from './controls';

/** Runs a row's accessibility action. The swipe needs a layout engine, so tests/e2e covers it. */
export async function deleteRow(name: string | RegExp) {
  await runAccessibilityAction(screen.getByRole('button', { name }), 'delete');
}

export async function enterSearchQuery(query: string) {
  await fireEvent.changeText(screen.getByLabelText('Search constants'), query);
}

/** Opens the catalogue from the calculator and taps the constant called `name`. */
export async function insertConstant(name: string) {
  await pressButton('Constants');
  await enterSearchQuery(name);
  await pressButton(new RegExp(`^${name},`));
}
