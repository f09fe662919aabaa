import { dragFinger } from '../support/dragFinger';
import { expect } from '../support/test';
import { AppPage } from './appPage';

const KEY_NAMES: Record<string, string> = {
  '.': 'Decimal point',
  '>': 'Greater than or less than',
};

export class EditorPage extends AppPage {
  async openTab(name: string) {
    await this.getControl('tab', new RegExp(`^${name}`)).tap();
  }

  async waitUntilSaved() {
    await expect(this.getText('Saved')).toBeVisible();
  }

  async proveIsolation() {
    await this.openTab('Safety');
    for (const name of [/^Isolation point/, /^Locks/, /^Zero-energy/, /^Tester proved/]) {
      await this.getControl('switch', name).tap();
    }
  }

  /** Types on the app's own keypad. */
  async tapKeys(text: string) {
    for (const key of text) await this.tapButton(KEY_NAMES[key] ?? key);
  }

  /** Adds a reading and stays on its screen. */
  async startReading(kind: string) {
    await this.openTab('Readings');
    await this.tapButton('Add reading');
    await this.tapButton(kind);
  }

  async addReading(kind: string, value: string) {
    await this.startReading(kind);
    await this.tapKeys(value);
    await this.tapButton('Close');
  }

  /** Answers Yes to the first `count` items of the default checklist. */
  async answerChecklist(count = 7) {
    await this.openTab('QA');
    for (let index = 0; index < count; index += 1) {
      await this.getControl('radio', 'Yes').nth(index).tap();
    }
  }

  /** Takes a sheet that has its identity to Ready, with Accept. */
  async completeSheet() {
    await this.proveIsolation();
    await this.addReading('Insulation resistance', '250');
    await this.answerChecklist();
    await this.chooseOption('Recommendation', 'Accept');
    await this.tapButton('Mark ready');
    await expect(this.getText('Ready to hand over')).toBeVisible();
  }

  async signSheet(role: string, name: string) {
    await this.openTab('QA');
    await this.tapButton(role);
    await this.fillField('Name', name);
    await this.drawSignature();
    await this.tapButton('Sign');
  }

  async drawSignature() {
    const points = Array.from({ length: 24 }, (_, index) => ({
      x: 0.12 + index * 0.032 + Math.cos(index) * 0.05,
      y: 0.5 + Math.sin(index) * (0.3 - index * 0.01),
    }));
    await dragFinger(this.getControl('img', 'Signature pad'), points);
  }
}
