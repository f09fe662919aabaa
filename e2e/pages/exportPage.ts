import { downloadPdf } from '../support/pdf';
import { expect } from '../support/test';
import { AppPage } from './appPage';

/** The Export, Handover pack and Handover log screens. */
export class ExportPage extends AppPage {
  /** Opens Export from the editor's header. */
  async openFromEditor() {
    await this.getButton('Export').first().tap();
  }

  getLogEntry(name: RegExp) {
    return this.getControl('group', name);
  }

  createPdf() {
    return downloadPdf(this.page, () => this.tapButton('Create PDF'));
  }

  shareAgain(entryName: RegExp, { isSuperseded = false } = {}) {
    const button = this.getLogEntry(entryName).getByRole('button', { name: 'Share again' });
    return downloadPdf(this.page, async () => {
      await button.tap();
      if (isSuperseded) await this.tapButton('Use it anyway');
    });
  }

  async copySummary() {
    await this.tapButton('Copy');
    await expect(this.getText('Summary copied')).toBeVisible();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
