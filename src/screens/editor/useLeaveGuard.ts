import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useShowToast } from '../../providers/ToastProvider';
import type { EditorStore } from '../../stores/editorStore';

/** Lets the user leave the editor only once every edit is stored, or knowingly given up. */
export function useLeaveGuard(store: EditorStore): void {
  const navigation = useRootNavigation();
  const { showDialog } = useDialogs();
  const showToast = useShowToast();
  const hasSaveFailed = useStore(store, (state) => state.saveStatus === 'failed');
  const hasPendingTask = useStore(store, (state) => state.pendingTaskCount > 0);

  const leaveAfterSave = useCallback(
    async (action: NavigationAction): Promise<void> => {
      const { flushEdits, discardUnsavedEdits } = store.getState().actions;
      while (!(await flushEdits())) {
        const choice = await showDialog({
          icon: 'content-save-alert-outline',
          tone: 'fail',
          title: t('editor.unsaved.title'),
          message: t('editor.unsaved.message'),
          actions: [
            { value: 'retry', label: t('common.retry') },
            { value: 'leave', label: t('editor.unsaved.leave'), variant: 'dangerTonal' },
          ],
          dismissLabel: t('editor.unsaved.stay'),
        });
        if (choice === null) return;
        if (choice === 'leave') discardUnsavedEdits();
      }
      navigation.dispatch(action);
    },
    [navigation, showDialog, store],
  );

  // This also stops the iOS back swipe, but it renders the navigator whenever its flag changes.
  usePreventRemove(hasSaveFailed || hasPendingTask, ({ data }) => {
    if (hasPendingTask) showToast(t('editor.stillAddingPhotos'));
    else void leaveAfterSave(data.action);
  });

  // So a write in progress, which follows every key press, is awaited through the plain event.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const { saveStatus, pendingTaskCount } = store.getState();
        if (saveStatus !== 'saving' || pendingTaskCount > 0) return;
        event.preventDefault();
        void leaveAfterSave(event.data.action);
      }),
    [leaveAfterSave, navigation, store],
  );
}
