export interface JpegOptions {
  /** A larger image is scaled down to this long edge. A smaller one is never enlarged. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface JpegFile {
  uri: string;
  width: number;
  height: number;
}

/** Re-encodes images as JPEG, which also drops their metadata. */
export interface ImageProcessor {
  /** Writes a temporary file. */
  encodeJpegFile(sourceUri: string, options: JpegOptions): Promise<JpegFile>;
  /** Leaves no file behind. */
  encodeJpegBase64(sourceUri: string, options: JpegOptions): Promise<string>;
}
