import type { BrowserContext, Page } from '@playwright/test';

/** A browser whose profile is on disk, so that its storage outlives its processes. */
export class PersistentBrowser {
  private context: BrowserContext | undefined;

  constructor(private readonly launchContext: () => Promise<BrowserContext>) {}

  /** Starts the browser, on the same profile each time, and returns a blank page. */
  async launch(): Promise<Page> {
    this.context = await this.launchContext();
    return this.context.newPage();
  }

  /** Sends SIGKILL to every process of this browser, so that no lifecycle event fires. */
  async kill(): Promise<void> {
    const browser = this.context?.browser();
    if (!browser) throw new Error('kill() requires a preceding launch()');

    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const mainProcess = processInfo.find(({ type }) => type === 'browser');
    if (!mainProcess) throw new Error('SystemInfo.getProcessInfo listed no browser process');

    const disconnection = new Promise((resolve) => browser.once('disconnected', resolve));
    // Playwright starts the browser as a process group leader; a negative ID targets that group.
    process.kill(-mainProcess.id, 'SIGKILL');
    await disconnection;
    this.context = undefined;
  }

  async close(): Promise<void> {
    await this.context?.close();
  }
}
