import { showNote } from './showNote';

const LOCK_NAME = 'megohm-preview';

/** Resolves with whether the lock was granted. A granted lock is held until the page unloads. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, options, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}

/** Waits until no other tab runs the preview, since only one can open the SQLite files. */
export async function acquireTabLock(): Promise<void> {
  if (await requestLock({ ifAvailable: true })) return;

  const note = showNote(
    'Megohm is open in another tab',
    'The preview can open its records in only one tab at a time. Close the other tab and this one will carry on.',
    'Try again',
  );
  note.addEventListener('close', () => location.reload());
  await requestLock({});
  note.remove();
}
