export interface SharedFile {
  /** Relative to the cache directory. The recipient sees the last segment as the file name. */
  cachePath: string;
  mimeType: string;
}

/** The system share sheet. It does not report whether the user sent or cancelled. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** The promise can stay pending on iOS, so callers must hold no busy state on it. */
  shareText(text: string): Promise<void>;
}
