import type { ReactNode } from 'react';

import { ErrorState, LoadingState } from '../../components/EmptyState';
import { usePackSheets } from '../../hooks/useHandovers';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { StackScreen } from '../shared/StackScreen';
import { PackForm } from './PackForm';

export function PackScreen({ route }: RootScreenProps<'Pack'>): ReactNode {
  const { data: sheets, isError, refetch } = usePackSheets(route.params.sheetIds);
  if (sheets) return <PackForm sheets={sheets} />;
  return (
    <StackScreen title={t('report.pack.title')}>
      {isError ? (
        <ErrorState
          title={t('records.error.title')}
          message={t('records.error.message')}
          onRetry={() => void refetch()}
        />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}
