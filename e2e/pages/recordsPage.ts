import type { Locator } from '@playwright/test';

import { dragFinger } from '../support/dragFinger';
import { AppPage } from './appPage';
import { EditorPage } from './editorPage';

export class RecordsPage extends AppPage {
  getRows() {
    return this.getButton(/, (Draft|Ready|Exported),/);
  }

  async createSheet({ site = 'Plant B', board = 'DB-03' } = {}) {
    await this.tapButton('New test sheet');
    const editor = new EditorPage(this.page);
    await editor.fillField('Site', site);
    await editor.fillField('Board', board);
    return editor;
  }

  async openSheet(board: string) {
    await this.getRows().filter({ hasText: board }).tap();
    return new EditorPage(this.page);
  }

  async revealSwipeActions(row: Locator) {
    await dragFinger(
      row,
      [0.85, 0.7, 0.55, 0.4, 0.25, 0.1].map((x) => ({ x, y: 0.6 })),
    );
  }

  /** Swipes a row to the left and taps one of the actions under it. */
  async swipeRow(row: Locator, action: 'Duplicate' | 'Delete') {
    await this.revealSwipeActions(row);
    await this.page.getByLabel(action, { exact: true }).first().tap();
  }
}
