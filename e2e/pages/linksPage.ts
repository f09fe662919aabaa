import { DEV_UPLOAD_KEY } from '../../server/dev/settings';
import { SERVER_PORT } from '../support/handoverServer';
import { expect } from '../support/test';
import { AppPage } from './appPage';

export class LinksPage extends AppPage {
  /** Starts and ends on Records. */
  async connectServer() {
    await this.tapButton('Settings');
    await this.tapButton('Handover server');
    await this.fillField('Server address', `localhost:${SERVER_PORT}`);
    await this.fillField('Upload key', DEV_UPLOAD_KEY);
    await this.tapButton('Test connection');
    await expect(this.getText('Connected')).toBeVisible();
    await this.tapButton('Back');
    await this.tapButton('Back');
  }

  /** Taps the footer's button, and returns the URL in the text that reaches the share sheet. */
  async shareAsLink() {
    await this.getButton('Share as link').last().tap();
    await this.tapButton('Upload and share');
    return this.readSharedUrl();
  }

  async readSharedUrl() {
    const shareSheet = this.page.getByRole('dialog', { name: /share sheet/ });
    const text = await shareSheet.getByRole('paragraph').textContent();
    await shareSheet.getByRole('button', { name: 'Close' }).tap();
    return text!.split('\n').at(-1)!;
  }
}
