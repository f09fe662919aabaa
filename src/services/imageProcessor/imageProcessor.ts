export interface ScaleOptions {
  /** A larger image is scaled down to this long edge. A smaller one is never enlarged. */
  maxEdgePixels: number;
}

export interface JpegOptions extends ScaleOptions {
  /** From 0 to 1. */
  quality: number;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/**
 * Re-encodes images, which also drops their metadata. Android turns transparent pixels black in a
 * JPEG, so a logo needs PNG.
 */
export interface ImageProcessor {
  /** Writes a temporary file. */
  encodeJpegFile(sourceUri: string, options: JpegOptions): Promise<ImageFile>;
  /** Leaves no file behind. */
  encodeJpegBase64(sourceUri: string, options: JpegOptions): Promise<string>;
  /** Writes a temporary file. */
  encodePngFile(sourceUri: string, options: ScaleOptions): Promise<ImageFile>;
  /** Leaves no file behind. */
  encodePngBase64(sourceUri: string, options: ScaleOptions): Promise<string>;
}
