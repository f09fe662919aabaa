import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuard {
  /** Pass this to the control's `disabled`. */
  isLocked: boolean;
  lockControl: () => void;
}

/**
 * Locks a control briefly after a press, so that a double tap acts once. With `startsLocked` it
 * also ignores the second half of the double tap that made it appear.
 */
export function useDoubleTapGuard({ startsLocked = false } = {}): DoubleTapGuard {
  const [isLocked, setIsLocked] = useState(startsLocked);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockControl: () => setIsLocked(true) };
}
