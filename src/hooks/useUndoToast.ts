import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useShowToast } from '../providers/ToastProvider';

/** Returns a function that offers Undo until the calling screen loses focus. */
export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const showToast = useShowToast();
  const hideToast = useRef<() => void>(null);
  useFocusEffect(useCallback(() => () => hideToast.current?.(), []));
  return useCallback(
    (message, onUndo) => {
      hideToast.current = showToast(message, onUndo);
    },
    [showToast],
  );
}
