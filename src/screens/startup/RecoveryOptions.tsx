import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { shareDatabaseFiles } from '../../backup/rawFileSharing';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { isCorruptionError } from '../../storage/corruption';
import { NewerDatabaseError } from '../../storage/migrate';
import { MissingDatabaseError, moveStorageToRecovery } from '../../storage/recovery';
import { CardHeading } from '../backup/CardHeading';
import { RestoreCard } from '../backup/RestoreCard';
import type { RestoreFlow } from '../backup/useRestoreFlow';

interface RecoveryOptionsProps {
  error: unknown;
  flow: RestoreFlow;
  onReopen: () => Promise<void>;
}

function classifyError(error: unknown): 'newer' | 'missing' | 'corrupt' | 'unreadable' {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (error instanceof MissingDatabaseError) return 'missing';
  return isCorruptionError(error) ? 'corrupt' : 'unreadable';
}

export function RecoveryOptions({ error, flow, onReopen }: RecoveryOptionsProps): ReactNode {
  const services = useServices();
  const { confirmAction } = useDialogs();
  const showToast = useShowToast();
  const cause = classifyError(error);

  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: () => showToast(t('common.actionFailed')),
  });

  /** Every action opens, copies or moves the database file, so they run one at a time. */
  function startAction(action: () => Promise<void>): void {
    if (!isPending && !flow.isRunning) mutate(action);
  }

  async function startEmpty(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'archive-arrow-down-outline',
      title: t('backup.recovery.confirmStartEmpty'),
      message: t('backup.recovery.restoreMessage'),
      confirmLabel: t('backup.recovery.confirmStartEmptyAction'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await moveStorageToRecovery(services);
    await onReopen();
  }

  return (
    <>
      <Card>
        <CardHeading
          icon={cause === 'newer' ? 'update' : 'alert-circle-outline'}
          tone={cause === 'newer' ? 'warning' : 'fail'}
          title={t(`backup.database.${cause}.title`)}
          subtitle={t(`backup.database.${cause}.message`)}
        />
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          isDisabled={isPending || flow.isRunning}
          onPress={() => startAction(onReopen)}
        />
      </Card>
      <RestoreCard
        flow={flow}
        message={t('backup.recovery.restoreMessage')}
        isDisabled={isPending}
      />
      <ListCard>
        {cause !== 'missing' && (
          <ListRow
            icon="tray-arrow-up"
            title={t('backup.recovery.share')}
            subtitle={t('backup.recovery.shareHint')}
            onPress={() => startAction(() => shareDatabaseFiles(services))}
          />
        )}
        <ListRow
          icon="archive-arrow-down-outline"
          tone="neutral"
          title={t('backup.recovery.startEmpty')}
          subtitle={t('backup.recovery.startEmptyHint')}
          onPress={() => startAction(startEmpty)}
        />
      </ListCard>
    </>
  );
}
