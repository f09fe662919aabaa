import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CancellableProgress } from '../../components/CancellableProgress';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import type { Handover } from '../../domain/handover';
import { UnreadablePhotoError } from '../../export/pdf/printImages';
import type { HandoverIssuer } from '../../hooks/useIssueHandover';
import { useShareHandover } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { ShareLinkButton } from '../links/ShareLinkButton';
import { UploadProgress } from '../links/UploadProgress';
import type { LinkSharer } from '../links/useShareLink';

function describeFailure(error: Error): string {
  if (!(error instanceof UnreadablePhotoError)) return t('handover.failure.general');
  const { photoNumber, sheetNumber } = error;
  return t('handover.failure.unreadablePhoto', { photoNumber, sheetNumber });
}

interface ExportFooterProps {
  issuer: HandoverIssuer;
  linkSharer: LinkSharer;
  /** Runs after the commit and before the share sheet opens. */
  onIssued: (handover: Handover) => void;
}

/** The buttons that issue and share a PDF, or the progress of the running export or upload. */
export function ExportFooter({ issuer, linkSharer, onIssued }: ExportFooterProps): ReactNode {
  const { progress, error, startExport, cancelExport } = issuer;
  const { shareLink } = linkSharer;
  const sharing = useShareHandover();

  function issueAndShare(shareHandover: (handover: Handover) => void): void {
    startExport((handover) => {
      onIssued(handover);
      shareHandover(handover);
    });
  }

  if (progress) {
    const { message, fraction } = progress;
    return <CancellableProgress label={message} fraction={fraction} onCancel={cancelExport} />;
  }
  if (linkSharer.progress) return <UploadProgress {...linkSharer} />;
  return (
    <>
      {error && (
        <Notice tone="fail" title={t('handover.failure.title')} message={describeFailure(error)} />
      )}
      <Columns>
        <Button
          label={t('handover.createPdf')}
          icon="file-pdf-box"
          isBusy={sharing.isPending}
          onPress={() => issueAndShare(sharing.mutate)}
        />
        {shareLink && <ShareLinkButton onPress={() => issueAndShare(shareLink)} />}
      </Columns>
    </>
  );
}
