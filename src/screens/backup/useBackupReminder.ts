import { useQuery } from '@tanstack/react-query';

import {
  computeReminderStart,
  isReminderDue,
  listLatestChangeTimes,
} from '../../backup/backupReminder';
import { createTimestamp } from '../../domain/time';
import { RECORDS_QUERY_KEY } from '../../hooks/useSheetQueries';
import { useSetting, useSettingsActions, useSettingsStore } from '../../providers/SettingsProvider';
import { useStorage } from '../../providers/StorageProvider';

/** Checks for changes that no backup holds whenever Records refreshes. */
export function useBackupReminder(): { isDue: boolean; dismissReminder: () => void } {
  const { database } = useStorage();
  const settingsStore = useSettingsStore();
  const { updateSettings } = useSettingsActions();
  const startedAt = useSetting('backupReminderStartedAt');

  const { data: checkedAt } = useQuery({
    queryKey: [...RECORDS_QUERY_KEY, 'backupReminder'],
    async queryFn() {
      const changeTimes = await database.read(listLatestChangeTimes);
      const { settings } = settingsStore.getState();
      const now = createTimestamp();
      const backupReminderStartedAt = computeReminderStart(settings, changeTimes, now);
      if (backupReminderStartedAt !== settings.backupReminderStartedAt) {
        updateSettings({ backupReminderStartedAt });
      }
      return now;
    },
  });

  return {
    isDue: checkedAt !== undefined && isReminderDue(startedAt, checkedAt),
    dismissReminder: () => updateSettings({ backupReminderStartedAt: createTimestamp() }),
  };
}
