import type { Locator, Page } from '@playwright/test';

import { EditorPage } from '../pages/editorPage';
import { expect } from '../support/test';
import { waitUntilIdle } from './waitUntilIdle';

/** Receives the page in each state that the tour reaches. */
export type StateInspector = (page: Page, stateName: string) => Promise<void>;

export class TourPage extends EditorPage {
  constructor(
    page: Page,
    private readonly runInspector: StateInspector,
  ) {
    super(page);
  }

  /** Inspects the state once `expected`, an element or its text, is visible. */
  async inspectState(name: string, expected: string | RegExp | Locator) {
    const isText = typeof expected === 'string' || expected instanceof RegExp;
    await expect((isText ? this.getText(expected) : expected).first()).toBeVisible();
    await waitUntilIdle(this.page);
    await this.runInspector(this.page, name);
  }

  /** Inspects the open dialog, then closes it with `buttonName` or else with its last button. */
  async inspectDialog(name: string, buttonName?: string) {
    await this.inspectState(name, this.getDialog());
    await this.getDialog().getByRole('button', { name: buttonName, exact: true }).last().tap();
  }

  /** Opens the sheet whose title starts with `titlePrefix` from Records. */
  async openSheet(titlePrefix: string, tabName: string) {
    await this.tapButton(new RegExp(`^${titlePrefix}`));
    await this.openTab(tabName);
  }
}
