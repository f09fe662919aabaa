import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { formatByteCount } from '../../i18n/formatByteCount';
import { useStorage } from '../../providers/StorageProvider';
import { measureStorageUsage, type StorageUsage } from '../../storage/storageUsage';
import { FigureRow } from './FigureRow';
import { RecoveryFilesCard } from './RecoveryFilesCard';

const CATEGORIES = ['sheets', 'photos', 'pdfs', 'recovery'] as const;

function UsageCard({ usage }: { usage: StorageUsage }): ReactNode {
  const total = CATEGORIES.reduce((sum, category) => sum + usage[category], 0);
  const categories = CATEGORIES.filter((category) => category !== 'recovery' || usage.recovery > 0);
  return (
    <ListCard>
      {categories.map((category) => (
        <FigureRow
          key={category}
          label={t(`backup.usage.${category}`)}
          value={formatByteCount(usage[category])}
        />
      ))}
      <FigureRow label={t('backup.usage.total')} value={formatByteCount(total)} isTotal />
    </ListCard>
  );
}

export function StorageUsageSection(): ReactNode {
  const storage = useStorage();
  const usage = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorageUsage(storage),
  });
  return (
    <Section title={t('backup.usage.title')}>
      {usage.isPending && <LoadingState />}
      {usage.isError && <Notice tone="warning" message={t('backup.usage.failed')} />}
      {usage.isSuccess && <UsageCard usage={usage.data} />}
      {usage.isSuccess && usage.data.recovery > 0 && <RecoveryFilesCard />}
    </Section>
  );
}
