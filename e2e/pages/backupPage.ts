import { readFile } from 'node:fs/promises';

import { AppPage } from './appPage';

export class BackupPage extends AppPage {
  async openFromRecords() {
    await this.tapButton('Settings');
    await this.tapButton('Backup and restore');
  }

  async returnToRecords() {
    await this.tapButton('Back');
    await this.tapButton('Back');
  }

  /** Taps a button that opens the share sheet, which in a browser downloads the file. */
  async receiveFile(buttonName: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButton(buttonName),
    ]);
    return readFile(await download.path());
  }

  async pickBackup(buffer: Buffer) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton('Restore'),
    ]);
    await chooser.setFiles({ name: 'backup.megohm', mimeType: 'application/octet-stream', buffer });
  }

  async restoreBackup(buffer: Buffer) {
    await this.pickBackup(buffer);
    await this.tapButton('Add to this phone');
    await this.tapButton('Done');
  }
}
