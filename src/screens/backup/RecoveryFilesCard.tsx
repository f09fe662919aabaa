import type { ReactNode } from 'react';

import { shareRecoveryFiles } from '../../backup/rawFileSharing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { TaskControls } from './TaskControls';
import { useBackupTask } from './useBackupTask';

export function RecoveryFilesCard(): ReactNode {
  const task = useBackupTask<void>(shareRecoveryFiles);
  return (
    <Card>
      <Text preset="secondary">{t('backup.recovery.setAsideMessage')}</Text>
      <TaskControls
        task={task}
        progressLabel={t('backup.share.progress')}
        failureTitle={t('backup.share.failed')}
      >
        <Button
          label={t('backup.recovery.shareSetAside')}
          icon="tray-arrow-up"
          variant="tonal"
          onPress={task.startTask}
        />
      </TaskControls>
    </Card>
  );
}
