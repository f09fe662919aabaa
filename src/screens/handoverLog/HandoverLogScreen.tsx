import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState, ErrorState, LoadingState } from '../../components/EmptyState';
import { useHandoverLog } from '../../hooks/useHandovers';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { LinkRefreshBanner } from '../links/LinkRefreshBanner';
import { UploadProgress } from '../links/UploadProgress';
import { useShareLink } from '../links/useShareLink';
import { StackScreen } from '../shared/StackScreen';
import { CardList } from './CardList';
import { HandoverCard } from './HandoverCard';

export function HandoverLogScreen({ navigation }: RootScreenProps<'HandoverLog'>): ReactNode {
  const log = useHandoverLog();
  const linkSharer = useShareLink();
  const hasEntries = log.isSuccess && log.data.length > 0;

  return (
    <StackScreen
      title={t('records.handoverLog')}
      subtitle={t('handover.log.subtitle')}
      isScrollable={!hasEntries}
      banner={<LinkRefreshBanner />}
      footer={linkSharer.progress && <UploadProgress {...linkSharer} />}
    >
      {log.isPending && <LoadingState />}
      {log.isError && (
        <ErrorState
          title={t('handover.log.loadFailed')}
          message={t('records.error.message')}
          onRetry={() => void log.refetch()}
        />
      )}
      {log.isSuccess && !hasEntries && (
        <EmptyState
          icon="history"
          title={t('handover.log.emptyTitle')}
          message={t('handover.log.emptyMessage')}
        >
          <Button label={t('handover.log.emptyAction')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {hasEntries && (
        <CardList
          data={log.data}
          renderCard={(handover) => <HandoverCard handover={handover} linkSharer={linkSharer} />}
          onEndReached={() => {
            if (log.hasNextPage) void log.fetchNextPage({ cancelRefetch: false });
          }}
        />
      )}
    </StackScreen>
  );
}
