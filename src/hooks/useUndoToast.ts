import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useShowToast } from '../providers/ToastProvider';

/** Returns a function that offers Undo until the screen loses focus or `subjectId` changes. */
export function useUndoToast(subjectId?: string): (message: string, onUndo: () => void) => void {
  const showToast = useShowToast();
  const hideToast = useRef<() => void>(null);
  useFocusEffect(useCallback(() => () => hideToast.current?.(), []));
  useEffect(() => () => hideToast.current?.(), [subjectId]);
  return useCallback(
    (message, onUndo) => {
      hideToast.current = showToast(message, onUndo);
    },
    [showToast],
  );
}
