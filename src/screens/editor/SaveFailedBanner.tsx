import type { ReactNode } from 'react';

import { AlertBanner } from '../../components/AlertBanner';
import { t } from '../../i18n';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';

export function SaveFailedBanner(): ReactNode {
  const hasSaveFailed = useEditorState((state) => state.saveStatus === 'failed');
  const { flushEdits } = useEditorActions();
  if (!hasSaveFailed) return null;
  return (
    <AlertBanner
      message={t('common.saveStatus.failed')}
      actionLabel={t('common.retry')}
      onAction={() => void flushEdits()}
    />
  );
}
