import { expect, type Page } from '@playwright/test';

import { locateEditor } from './locators';

/** `text` is what a screen reader says, such as "1 plus". */
export async function expectExpression(page: Page, text: string | RegExp) {
  await expect(locateEditor(page)).toHaveAttribute('aria-valuetext', text);
}
