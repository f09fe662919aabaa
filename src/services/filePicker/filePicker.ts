/** The system's document picker. */
export interface FilePicker {
  /** Copies the file that the user picks to `cachePath`. Resolves to false if the user cancels. */
  pickFile(cachePath: string): Promise<boolean>;
}
