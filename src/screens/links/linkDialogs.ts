import { isTransient, type ApiFailure } from '../../api/apiResult';
import type { LinkFailure } from '../../api/linkOperations';
import type { DialogContent } from '../../components/Dialog';
import type { Handover } from '../../domain/handover';
import { isPublished, LINK_LIFETIME_DAYS, type Link } from '../../domain/link';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatByteCount } from '../../i18n/formatByteCount';
import { formatPriceNotice, formatReference } from '../../i18n/formatHandover';
import { formatInstant, formatServerHost } from '../../i18n/formatLink';

type Recovery = 'retry' | 'openSettings' | 'sharePdf';

export function describeUpload(handover: Handover, serverUrl: string): DialogContent<'upload'> {
  const summary = joinParts([formatReference(handover), formatPriceNotice(handover)], '\n');
  const details = [
    t('handover.card.pageCount', { count: handover.pageCount }),
    formatByteCount(handover.byteCount),
    handover.sheets.some((sheet) => sheet.isIncomplete) && t('terms.incomplete'),
  ];
  const contents = t('links.confirmUpload.contents', {
    title: handover.title,
    details: joinParts(details, ', '),
    host: formatServerHost(serverUrl),
  });
  const access = t('links.confirmUpload.access', { dayCount: LINK_LIFETIME_DAYS });
  return {
    icon: 'cloud-upload-outline',
    title: t('links.confirmUpload.title'),
    message: `${summary}\n\n${contents}\n\n${access} ${t('links.confirmUpload.retention')}`,
    actions: [{ value: 'upload', label: t('links.confirmUpload.action') }],
  };
}

export function describeExistingLink(link: Link): DialogContent<'reuse' | 'create'> {
  return {
    icon: 'link-variant',
    title: t('links.existing.title'),
    message: t('links.existing.message', { time: formatInstant(link.expiresAt) }),
    actions: [
      { value: 'reuse', label: t('links.existing.reuse') },
      { value: 'create', label: t('links.existing.create'), variant: 'tonal' },
    ],
  };
}

export function describeFailure(failure: ApiFailure): { title: string; message: string } {
  return {
    title: t(`links.failure.${failure}.title`),
    message: t(`links.failure.${failure}.message`),
  };
}

export function describeUploadFailure(failure: ApiFailure): DialogContent<Recovery> {
  const actions: DialogContent<Recovery>['actions'] = [];
  if (isTransient(failure) || failure === 'notFound') {
    actions.push({ value: 'retry', label: t('common.tryAgain') });
  }
  if (failure === 'wrongKey' || failure === 'unknownService') {
    actions.push({ value: 'openSettings', label: t('links.upload.openSettings') });
  }
  if (failure !== 'damagedPdf') {
    actions.push({ value: 'sharePdf', label: t('links.upload.sharePdf'), variant: 'tonal' });
  }
  return {
    ...describeFailure(failure),
    icon: 'cloud-alert-outline',
    tone: 'warning',
    actions,
    dismissLabel: t('common.close'),
  };
}

/** Says why links could not be revoked, and until when they stay live. Null if none failed. */
export function describeRevocationFailure(
  failures: LinkFailure[],
): Omit<DialogContent, 'actions'> | null {
  const publishedFailures = failures.filter(({ link }) => isPublished(link));
  const count = publishedFailures.length;
  const [latest] = [...(count > 0 ? publishedFailures : failures)].sort(
    (first, second) => Date.parse(second.link.expiresAt) - Date.parse(first.link.expiresAt),
  );
  if (!latest) return null;

  const reason = describeFailure(latest.failure).title;
  const time = formatInstant(latest.link.expiresAt);
  return {
    icon: 'link-variant',
    tone: 'warning',
    title: count > 0 ? t('links.stillLive.title', { count }) : t('links.stillLive.uploadTitle'),
    message:
      count > 0
        ? t('links.stillLive.message', { count, reason, time })
        : t('links.stillLive.uploadMessage', { reason, time }),
  };
}
