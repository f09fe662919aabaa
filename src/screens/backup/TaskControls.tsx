import type { PropsWithChildren, ReactNode } from 'react';

import { BackupError } from '../../backup/backupJob';
import { CancellableProgress } from '../../components/CancellableProgress';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import type { TaskStatus } from './useBackupTask';

interface TaskControlsProps extends PropsWithChildren {
  task: TaskStatus;
  progressLabel: string;
  /** For a failure that has no more specific title. */
  failureTitle: string;
}

function describeFailure(error: unknown, title: string): { title: string; message: string } {
  if (!(error instanceof BackupError)) return { title, message: t('backup.failure.unknown') };
  return {
    title: t(`backup.failure.${error.reason}.title`),
    message: t(`backup.failure.${error.reason}.message`),
  };
}

/** Shows its children, the buttons that start `task`, or its progress while it runs. */
export function TaskControls({
  task,
  progressLabel,
  failureTitle,
  children,
}: TaskControlsProps): ReactNode {
  if (task.progress === null) {
    return (
      <>
        {task.error ? <Notice tone="fail" {...describeFailure(task.error, failureTitle)} /> : null}
        {children}
      </>
    );
  }
  return (
    <CancellableProgress
      label={progressLabel}
      fraction={task.progress}
      onCancel={task.cancelTask}
    />
  );
}
