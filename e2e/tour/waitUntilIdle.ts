import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 3;

/** Waits until images have loaded and the document has not changed for `IDLE_FRAME_COUNT` frames. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(async (expectedFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (frameCount < expectedFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoading = [...document.images].some(
        (image) => !image.complete && image.checkVisibility({ visibilityProperty: true }),
      );
      frameCount = isLoading ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
