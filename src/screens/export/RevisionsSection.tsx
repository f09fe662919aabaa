import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ErrorState, LoadingState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useRevisions } from '../../hooks/useHandovers';
import { t } from '../../i18n';
import { HandoverCard } from '../handoverLog/HandoverCard';
import type { LinkSharer } from '../links/useShareLink';

interface RevisionsSectionProps {
  sheetId: string;
  linkSharer: LinkSharer;
}

export function RevisionsSection({ sheetId, linkSharer }: RevisionsSectionProps): ReactNode {
  const { data: revisions, isPending, isError, refetch } = useRevisions(sheetId);
  const hint = revisions?.length ? t('handover.export.revisionsHint') : undefined;

  return (
    <Section title={t('handover.export.revisions')} hint={hint}>
      {isPending && <LoadingState />}
      {isError && (
        <ErrorState
          title={t('handover.export.revisionsFailed')}
          message={t('records.error.message')}
          onRetry={() => void refetch()}
        />
      )}
      {revisions?.length === 0 && (
        <Card>
          <Row>
            <IconDisc icon="history" tone="neutral" />
            <Text preset="secondary" color="neutral" fillsRow>
              {t('handover.export.noRevisions')}
            </Text>
          </Row>
        </Card>
      )}
      {revisions?.map((handover) => (
        <HandoverCard key={handover.id} handover={handover} linkSharer={linkSharer} />
      ))}
    </Section>
  );
}
