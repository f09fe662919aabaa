import type { Page } from '@playwright/test';

import { expect } from '../support/test';

type Role = Parameters<Page['getByRole']>[0];

/** Finds controls on the visible screen. Screens lower in the stack stay in the document. */
export class AppPage {
  constructor(readonly page: Page) {}

  getControl(role: Role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.getControl('button', name);
  }

  getField(label: string) {
    return this.getControl('textbox', label);
  }

  getText(text: string | RegExp) {
    const isOnScreen = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(isOnScreen).filter({ visible: true });
  }

  getDialog() {
    return this.page.getByRole('alertdialog');
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.tapButton(name);
  }

  async chooseOption(group: string, option: string) {
    await this.getControl('radiogroup', group)
      .getByRole('radio', { name: option, exact: true })
      .tap();
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  /** Taps a button that opens the camera or the library, which in a browser choose files. */
  async pickImages(buttonName: string, images: Buffer[]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles(
      images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
  }

  /** Opens a fresh install and accepts the disclaimer. */
  async launchFresh(query = '') {
    await this.page.goto(`/${query}`);
    await this.tapButton('I understand');
  }

  async launchWithSamples(query = '') {
    await this.page.goto(`/?samples=1${query}`);
    await expect(this.getButton(/^MCC-1/)).toBeVisible();
  }
}
