import type { Locator } from '@playwright/test';

/** Drags one finger through `points`, given as fractions of the element's width and height. */
export async function dragFinger(element: Locator, points: { x: number; y: number }[]) {
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  const session = await element.page().context().newCDPSession(element.page());
  for (const [index, { x, y }] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });
  }
  // The later timestamp makes the finger rest before it lifts. After a fling, Chromium drops a tap.
  const timestamp = Date.now() / 1000 + 0.2;
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  await session.detach();
}
