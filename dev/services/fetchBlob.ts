/** In the preview, the URI of every file is an object URL or a data URL. */
export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
