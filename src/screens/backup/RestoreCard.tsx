import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { CardHeading } from './CardHeading';
import { TaskControls } from './TaskControls';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreCardProps {
  flow: RestoreFlow;
  message: string;
  isDisabled: boolean;
}

/** The first step of a restore: picking a file and checking it. */
export function RestoreCard({ flow, message, isDisabled }: RestoreCardProps): ReactNode {
  return (
    <Card>
      <CardHeading
        icon="backup-restore"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.subtitle')}
      />
      <Text preset="secondary">{message}</Text>
      <TaskControls
        task={flow.inspectTask}
        progressLabel={t('backup.restore.checking')}
        failureTitle={t('backup.restore.failed')}
      >
        <Button
          label={t('backup.restore.action')}
          icon="tray-arrow-down"
          variant="tonal"
          isDisabled={isDisabled}
          onPress={flow.inspectTask.startTask}
        />
      </TaskControls>
    </Card>
  );
}
