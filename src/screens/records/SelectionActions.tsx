import type { ReactNode } from 'react';

import { writeSheetFile } from '../../backup/writeBackup';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { useStorage } from '../../providers/StorageProvider';
import { MissingFilesNotice } from '../backup/BackupCard';
import { TaskControls } from '../backup/TaskControls';
import { useBackupTask } from '../backup/useBackupTask';

export function SelectionActions({ sheetIds }: { sheetIds: string[] }): ReactNode {
  const navigation = useRootNavigation();
  const storage = useStorage();
  const shareTask = useBackupTask(async (job) => {
    const backup = await writeSheetFile(job, storage, sheetIds);
    await job.services.sharing.shareFile(backup.file);
    return backup;
  });

  return (
    <TaskControls
      task={shareTask}
      progressLabel={t('backup.share.progress')}
      failureTitle={t('backup.share.failed')}
    >
      <MissingFilesNotice backup={shareTask.result} />
      <Columns>
        <Button
          label={t('backup.share.action')}
          variant="tonal"
          isDisabled={sheetIds.length === 0}
          onPress={shareTask.startTask}
        />
        <Button
          label={t('records.selection.createPack')}
          isDisabled={sheetIds.length === 0}
          onPress={() => navigation.navigate('Pack', { sheetIds })}
        />
      </Columns>
    </TaskControls>
  );
}
