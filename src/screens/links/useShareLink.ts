import { useMutation } from '@tanstack/react-query';

import type { ApiFailure } from '../../api/apiResult';
import { findExceededLimit } from '../../api/publishLink';
import type { ServerConnection } from '../../api/serverConnection';
import type { Handover } from '../../domain/handover';
import { getCurrentStatus } from '../../domain/link';
import { useLinks } from '../../hooks/useLinks';
import { useLinkUpload, type LinkUpload } from '../../hooks/useLinkUpload';
import { useServerConnection } from '../../hooks/useServerConnection';
import { useShareHandover, useShareText } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { describeExistingLink, describeUpload, describeUploadFailure } from './linkDialogs';

export interface LinkSharer extends Omit<LinkUpload, 'startUpload'> {
  /** Null until a server is set. */
  shareLink: ((handover: Handover) => void) | null;
}

interface ShareRequest {
  connection: ServerConnection;
  handover: Handover;
}

/** Takes an issued PDF through confirmation and upload to the share sheet. */
export function useShareLink(): LinkSharer {
  const { haptics } = useServices();
  const navigation = useRootNavigation();
  const { showDialog } = useDialogs();
  const showToast = useShowToast();
  const shareText = useShareText();
  const pdfSharing = useShareHandover();
  const links = useLinks();
  const savedConnection = useServerConnection();
  const { startUpload, ...upload } = useLinkUpload();

  function shareUrl({ title }: Handover, url: string): void {
    shareText(t('links.shareMessage', { title, url }));
  }

  async function offerRecovery(request: ShareRequest, failure: ApiFailure): Promise<void> {
    haptics.playFeedback('error');
    const choice = await showDialog(describeUploadFailure(failure));
    if (choice === 'retry') await uploadAndShare(request);
    if (choice === 'openSettings') navigation.navigate('Server');
    if (choice === 'sharePdf') pdfSharing.mutate(request.handover);
  }

  async function uploadAndShare(request: ShareRequest): Promise<void> {
    const result = await startUpload(request.connection, request.handover);
    if (!result) return void showToast(t('links.upload.cancelled'));
    if (result.failure) return offerRecovery(request, result.failure);
    haptics.playFeedback('success');
    showToast(t('links.upload.done'));
    shareUrl(request.handover, result.data);
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(request: ShareRequest) {
      const { connection, handover } = request;
      const exceededLimit = findExceededLimit(handover);
      if (exceededLimit) return offerRecovery(request, exceededLimit);

      const awaitingLink = links.find(
        (link) => link.handoverId === handover.id && getCurrentStatus(link) === 'awaiting',
      );
      if (awaitingLink) {
        const choice = await showDialog(describeExistingLink(awaitingLink));
        if (choice === 'reuse') shareUrl(handover, awaitingLink.url);
        if (choice !== 'create') return;
      }
      const choice = await showDialog(describeUpload(handover, connection.serverUrl));
      if (choice) await uploadAndShare(request);
    },
    onError: () => showToast(t('handover.shareFailed')),
  });

  function shareLink(handover: Handover): void {
    if (savedConnection && !isPending) mutate({ connection: savedConnection, handover });
  }

  return { ...upload, shareLink: savedConnection && shareLink };
}
