import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { revokeLink } from '../../api/linkOperations';
import { Button } from '../../components/Button';
import type { Link } from '../../domain/link';
import { useInvalidateLinks } from '../../hooks/useLinks';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { describeRevocationFailure } from './linkDialogs';

interface RevokeLinkButtonProps {
  link: Link;
  variant: 'danger' | 'dangerTonal';
}

export function RevokeLinkButton({ link, variant }: RevokeLinkButtonProps): ReactNode {
  const { database } = useStorage();
  const { confirmAction, showDialog } = useDialogs();
  const showToast = useShowToast();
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
    <Button
      label={t('links.revoke.action')}
      icon="link-variant-off"
      variant={variant}
      isBusy={revocation.isPending}
      onPress={() => void confirmRevocation()}
    />
  );
}
