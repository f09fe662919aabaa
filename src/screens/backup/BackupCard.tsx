import type { ReactNode } from 'react';

import type { WrittenBackup } from '../../backup/writeBackup';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import { useSetting } from '../../providers/SettingsProvider';
import { CardHeading } from './CardHeading';
import { TaskControls } from './TaskControls';
import type { BackupTask } from './useBackupTask';

interface BackupCardProps {
  task: BackupTask<WrittenBackup>;
  isDisabled: boolean;
}

export function MissingFilesNotice({ backup }: { backup: WrittenBackup | undefined }): ReactNode {
  const count = backup?.missingFileCount ?? 0;
  return (
    count > 0 && <Notice tone="warning" message={t('backup.create.missingFiles', { count })} />
  );
}

export function BackupCard({ task, isDisabled }: BackupCardProps): ReactNode {
  const lastBackupAt = useSetting('lastBackupAt');
  return (
    <Card>
      {lastBackupAt ? (
        <CardHeading
          icon="shield-check-outline"
          title={t('backup.create.lastBackup')}
          subtitle={formatTimestamp(lastBackupAt)}
        />
      ) : (
        <CardHeading
          icon="shield-alert-outline"
          tone="warning"
          title={t('settings.noBackup')}
          subtitle={t('backup.create.onlyHere')}
        />
      )}
      <Text preset="secondary">{t('backup.create.message')}</Text>
      {task.result && (
        <Notice
          tone="pass"
          title={t('backup.create.done')}
          message={t('backup.create.doneMessage')}
        />
      )}
      <MissingFilesNotice backup={task.result} />
      <TaskControls
        task={task}
        progressLabel={t('backup.create.progress')}
        failureTitle={t('backup.create.failed')}
      >
        <Button
          label={t('backup.create.action')}
          icon="tray-arrow-up"
          isDisabled={isDisabled}
          onPress={task.startTask}
        />
      </TaskControls>
    </Card>
  );
}
