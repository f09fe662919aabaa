export interface CrashReporter {
  /** Sends the error's type and stack frames, never its message. Does not throw or block. */
  reportError(error: unknown): void;
}
