import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/Toast';
import { createRequiredContext } from './createRequiredContext';

/** Returns a function that hides this toast early. For Undo, call it through `useUndoToast`. */
type ShowToast = (message: string, onUndo?: () => void) => () => void;

const [Provider, useShowToast] = createRequiredContext<ShowToast>('ToastProvider');
export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ id: number; content: ToastContent } | null>(null);

  const showToast = useCallback<ShowToast>((message, onUndo) => {
    const content = { message, onUndo };
    AccessibilityInfo.announceForAccessibility(message);
    setToast((current) => ({ id: (current?.id ?? 0) + 1, content }));
    return () => setToast((current) => (current?.content === content ? null : current));
  }, []);

  return (
    <Provider value={showToast}>
      {children}
      {toast && <Toast key={toast.id} {...toast.content} onDismiss={() => setToast(null)} />}
    </Provider>
  );
}
