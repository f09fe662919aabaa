import type { Page } from '@playwright/test';

/** Returns the app's files as sorted `documents/…` and `cache/…` paths, without the database. */
export async function listStoredFiles(page: Page): Promise<string[]> {
  const allPaths = await page.evaluate(async () => {
    const paths: string[] = [];
    const directories = [{ prefix: '', handle: await navigator.storage.getDirectory() }];
    for (const { prefix, handle } of directories) {
      for await (const entry of handle.values()) {
        if (entry.kind === 'file') paths.push(prefix + entry.name);
        else directories.push({ prefix: `${prefix}${entry.name}/`, handle: entry });
      }
    }
    return paths;
  });
  return allPaths.filter((path) => /^(documents|cache)\//.test(path)).sort();
}
