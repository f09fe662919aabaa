import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { revokeLink } from '../../api/linkOperations';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import type { Link } from '../../domain/link';
import { useInvalidateLinks } from '../../hooks/useLinks';
import { useCopyText } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { describeRevocationFailure } from './linkDialogs';

export function LinkActions({ link }: { link: Link }): ReactNode {
  const { database } = useStorage();
  const { confirmAction, showDialog } = useDialogs();
  const showToast = useShowToast();
  const copyLink = useCopyText(t('links.entry.copied'));
  const invalidateLinks = useInvalidateLinks();

  const revocation = useMutation({
    mutationFn: () => revokeLink(database, link),
    onSuccess(failure) {
      const problem = failure && describeRevocationFailure([{ link, failure }]);
      if (problem) void showDialog({ ...problem, actions: [] });
      else showToast(t('links.revoke.done'));
    },
    onError: () => showToast(t('common.actionFailed')),
    onSettled: invalidateLinks,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'link-variant-off',
      title: t('links.revoke.title'),
      message: t('links.revoke.message'),
      confirmLabel: t('links.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <Columns>
      <Button
        label={t('links.entry.copy')}
        icon="content-copy"
        variant="tonal"
        onPress={() => copyLink(link.url)}
      />
      <Button
        label={t('links.revoke.action')}
        icon="link-variant-off"
        variant="dangerTonal"
        isBusy={revocation.isPending}
        onPress={() => void confirmRevocation()}
      />
    </Columns>
  );
}
