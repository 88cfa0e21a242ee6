import type { Page } from '@playwright/test';

export function locateEditor(page: Page) {
  return page.getByLabel('Expression', { exact: true });
}

export function locateResult(page: Page) {
  return page.getByLabel('Result', { exact: true });
}

/** While the drawer is open, this is its track and not the one under the result. */
export function locateSlider(page: Page, name: string) {
  return page.getByRole('slider', { name, exact: true }).last();
}

/** The last match is on the front screen, sheet or modal. */
export function locateControl(page: Page, label: string | RegExp) {
  return page.getByLabel(label, { exact: true }).last();
}
