import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/OverflowMenu';
import type { Handover } from '../../domain/handover';
import { useDeletePack } from '../../hooks/useHandovers';
import { useCopyText } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useRevokeBeforeDeletion } from '../links/useRevokeBeforeDeletion';

export interface HandoverProps {
  handover: Handover;
  onDeleted?: () => void;
}

export function HandoverMenu({ handover, onDeleted }: HandoverProps): ReactNode {
  const { showDialog } = useDialogs();
  const { confirmAndRevoke } = useRevokeBeforeDeletion();
  const showToast = useShowToast();
  const copyChecksum = useCopyText(t('handover.card.checksumCopied'));
  const deletion = useDeletePack();

  async function showChecksum(): Promise<void> {
    const groupedChecksum = handover.sha256.replace(/.{8}(?!$)/g, '$& ');
    const choice = await showDialog({
      title: t('handover.card.checksumTitle'),
      message: `${t('handover.card.checksumMessage')}\n\n${groupedChecksum}`,
      icon: 'fingerprint',
      actions: [{ value: 'copy', label: t('handover.copy'), icon: 'content-copy' }],
      dismissLabel: t('common.close'),
    });
    if (choice) copyChecksum(handover.sha256);
  }

  async function deletePack(): Promise<void> {
    const text = {
      title: t('handover.card.deleteTitle'),
      message: t('handover.card.deleteMessage', { title: handover.title }),
    };
    try {
      if (!(await confirmAndRevoke({ handoverId: handover.id }, text))) return;
      await deletion.mutateAsync(handover.id);
      showToast(t('handover.card.packDeleted'));
      onDeleted?.();
    } catch {
      showToast(t('common.actionFailed'));
    }
  }

  return (
    <OverflowMenu
      label={t('records.actionsFor', { title: handover.title })}
      items={[
        { label: t('handover.card.showChecksum'), icon: 'fingerprint', onPress: showChecksum },
        handover.sheetId === null && {
          label: t('handover.card.deletePack'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deletePack,
        },
      ]}
    />
  );
}
