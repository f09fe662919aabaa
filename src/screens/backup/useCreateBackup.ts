import { listLatestChangeTimes } from '../../backup/backupReminder';
import { writeFullBackup, type WrittenBackup } from '../../backup/writeBackup';
import { createTimestamp } from '../../domain/time';
import { useSettingsActions } from '../../providers/SettingsProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useBackupTask, type BackupTask } from './useBackupTask';

/** Writes a full backup, opens the share sheet on it, and then records its time. */
export function useCreateBackup(): BackupTask<WrittenBackup> {
  const storage = useStorage();
  const { flushSettings, updateSettings } = useSettingsActions();

  return useBackupTask(async (job) => {
    await flushSettings();
    const backedUpChangeTimes = await storage.database.read(listLatestChangeTimes);
    const lastBackupAt = createTimestamp();
    const backup = await writeFullBackup(job, storage);
    await job.services.sharing.shareFile(backup.file);
    updateSettings({ lastBackupAt, backedUpChangeTimes, backupReminderStartedAt: null });
    return backup;
  });
}
