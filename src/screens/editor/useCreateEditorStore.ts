import { useState } from 'react';

import type { Sheet } from '../../domain/sheet';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatAcceptRefusal } from '../../i18n/formatSheet';
import { useDialogs } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { createEditorStore, type EditorStore } from '../../stores/editorStore';

function describeReturnToDraft({ status, signatures }: Sheet): string {
  const sentences = [
    t(status === 'ready' ? 'editor.returnToDraft.ready' : 'editor.returnToDraft.exported'),
    signatures.length > 0 && t('editor.returnToDraft.signatures'),
  ];
  return joinParts(sentences, ' ');
}

/** Creates the store once, and connects its questions and notices to the user interface. */
export function useCreateEditorStore(sheet: Sheet, isNew: boolean): EditorStore {
  const { crashReporter, haptics } = useServices();
  const { database } = useStorage();
  const { confirmAction } = useDialogs();
  const showToast = useShowToast();

  const [store] = useState(() =>
    createEditorStore({
      database,
      sheet,
      isNew,
      confirmReturnToDraft: (current) =>
        confirmAction({
          icon: 'pencil-outline',
          tone: 'warning',
          title: t('editor.returnToDraft.title'),
          message: describeReturnToDraft(current),
          confirmLabel: t('editor.returnToDraft.confirm'),
        }),
      onAcceptWithdrawn(refusal) {
        haptics.playFeedback('warning');
        showToast(t('editor.acceptWithdrawn', { reason: formatAcceptRefusal(refusal) }));
      },
      onSaveError: (error) => crashReporter.reportError(error),
    }),
  );
  return store;
}
