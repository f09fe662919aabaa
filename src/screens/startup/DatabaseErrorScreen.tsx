import type { ReactNode } from 'react';

import { ErrorState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { NewerDatabaseError } from '../../storage/migrate';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const cause = error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
  return (
    <Screen header={<Header title={t('common.appName')} isRounded />}>
      <ErrorState
        title={t(`backup.database.${cause}.title`)}
        message={t(`backup.database.${cause}.message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
