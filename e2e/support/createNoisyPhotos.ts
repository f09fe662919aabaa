import type { Page } from '@playwright/test';

/**
 * Returns JPEGs of 1600 px, every third one portrait. Their edges and grain make them compress as
 * poorly as photos of wiring, and each is different, so a PDF cannot store one for all.
 */
export async function createNoisyPhotos(page: Page, count: number): Promise<Buffer[]> {
  const dataUrls = await page.evaluate(
    (length) =>
      Array.from({ length }, (_, index) => {
        const canvas = document.createElement('canvas');
        [canvas.width, canvas.height] = index % 3 === 2 ? [1200, 1600] : [1600, 1200];
        const context = canvas.getContext('2d', { willReadFrequently: true })!;
        const tile = new OffscreenCanvas(127, 127);
        const pixels = crypto.getRandomValues(new Uint8ClampedArray(127 * 127 * 4));
        tile.getContext('2d')!.putImageData(new ImageData(pixels, 127), 0, 0);

        context.fillStyle = context.createPattern(tile, 'repeat')!;
        for (const [scale, opacity] of [
          [120, 1],
          [12, 0.5],
          [1, 0.25],
        ] as const) {
          context.setTransform(scale, 0, 0, scale, 0, 0);
          context.globalAlpha = opacity;
          context.fillRect(0, 0, canvas.width, canvas.height);
        }
        return canvas.toDataURL('image/jpeg', 0.85);
      }),
    count,
  );
  return dataUrls.map((url) => Buffer.from(url.slice(url.indexOf(',') + 1), 'base64'));
}
