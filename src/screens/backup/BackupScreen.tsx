import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { inspectBackup } from '../../backup/inspectBackup';
import { restoreBackup } from '../../backup/restoreBackup';
import { t } from '../../i18n';
import { useSettingsActions } from '../../providers/SettingsProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { SettingsPage } from '../settings/SettingsPage';
import { BackupCard } from './BackupCard';
import { RestoreCard } from './RestoreCard';
import { RestorePreview } from './RestorePreview';
import { StorageUsageSection } from './StorageUsageSection';
import { useCreateBackup } from './useCreateBackup';
import { useRestoreFlow } from './useRestoreFlow';

export function BackupScreen(): ReactNode {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { flushSettings, reloadSettings } = useSettingsActions();
  const backupTask = useCreateBackup();
  const flow = useRestoreFlow({
    inspectFile: (job, cachePath) => inspectBackup(job, storage.database, cachePath),
    async restoreFile(job, request) {
      // `reloadSettings` would drop a change that is not stored yet.
      if (!(await flushSettings())) throw new Error('flushSettings failed before the restore');
      await restoreBackup(job, storage, request);
      await reloadSettings();
      void queryClient.invalidateQueries();
    },
  });
  const inspection = flow.inspectTask.result;
  const isBackingUp = backupTask.progress !== null;

  usePreventRemove(isBackingUp || flow.restoreTask.progress !== null, () => {
    showToast(t('backup.stillRunning'));
  });

  return (
    <SettingsPage title={t('settings.backup')}>
      {inspection ? (
        <RestorePreview flow={flow} inspection={inspection} onDone={flow.resetFlow} />
      ) : (
        <>
          <BackupCard task={backupTask} isDisabled={flow.isRunning} />
          <RestoreCard flow={flow} message={t('backup.restore.message')} isDisabled={isBackingUp} />
          <StorageUsageSection />
        </>
      )}
    </SettingsPage>
  );
}
