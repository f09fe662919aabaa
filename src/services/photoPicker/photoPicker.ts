export type PickResult =
  { outcome: 'picked'; uris: string[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

/** Each call requests its permission first. The URIs name temporary files. */
export interface PhotoPicker {
  takePhoto(): Promise<PickResult>;
  pickFromLibrary(options: { allowsMultiple: boolean }): Promise<PickResult>;
  /** Returns the photos of a call that was interrupted when Android killed the app. */
  getPendingUris(): Promise<string[]>;
}
