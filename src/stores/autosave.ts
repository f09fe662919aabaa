export type SaveStatus = 'saved' | 'saving' | 'failed';

const RETRY_DELAY_MS = 2000;

interface AutosaveOptions<Value> {
  writeValue: (value: Value) => Promise<void>;
  onStatusChange: (status: SaveStatus) => void;
  /** Called for the first failure of a series. */
  onError: (error: unknown) => void;
}

export interface Autosave<Value> {
  /** Writes `value` now, or directly after the write in progress. */
  enqueue: (value: Value) => void;
  /** Resolves to true once the latest value is stored, or to false if its write failed. */
  flush: () => Promise<boolean>;
  /** Drops a value that could not be written, and stops retrying. */
  discard: () => void;
}

/**
 * Writes on every change, with no debounce, because a killed app gets no chance to flush. Values
 * that arrive during a write are coalesced. A failed write is retried until it succeeds.
 */
export function createAutosave<Value>(options: AutosaveOptions<Value>): Autosave<Value> {
  let unsavedValue: Value | null = null;
  let activeWrite: Promise<boolean> | null = null;
  let hasFailed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeUnsavedValues(): Promise<boolean> {
    try {
      while (unsavedValue !== null) {
        const value: Value = unsavedValue;
        await options.writeValue(value);
        if (unsavedValue === value) unsavedValue = null;
      }
      hasFailed = false;
    } catch (error) {
      if (!hasFailed) options.onError(error);
      hasFailed = true;
      retryTimer = setTimeout(() => void flush(), RETRY_DELAY_MS);
    }
    activeWrite = null;
    options.onStatusChange(hasFailed ? 'failed' : 'saved');
    return !hasFailed;
  }

  function flush(): Promise<boolean> {
    if (unsavedValue === null) return Promise.resolve(true);
    clearTimeout(retryTimer);
    activeWrite ??= writeUnsavedValues();
    return activeWrite;
  }

  return {
    flush,
    enqueue(value) {
      unsavedValue = value;
      // "Not saved" stays on screen until a write succeeds.
      if (!hasFailed) options.onStatusChange('saving');
      void flush();
    },
    discard() {
      clearTimeout(retryTimer);
      unsavedValue = null;
      hasFailed = false;
    },
  };
}
