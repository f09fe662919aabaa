import type { Appearance } from '../../components/stateAppearance';
import type { LinkStatus } from '../../domain/link';
import { t } from '../../i18n';

export const LINK_APPEARANCE: Record<Exclude<LinkStatus, 'uploading'>, Appearance> = {
  awaiting: { label: t('links.status.awaiting'), tone: 'primary', icon: 'clock-outline' },
  received: { label: t('links.status.received'), tone: 'pass', icon: 'email-check-outline' },
  changesRequested: {
    label: t('links.status.changesRequested'),
    tone: 'warning',
    icon: 'comment-edit-outline',
  },
  expired: { label: t('links.status.expired'), tone: 'neutral', icon: 'timer-sand-complete' },
  revoked: { label: t('links.status.revoked'), tone: 'neutral', icon: 'link-variant-off' },
  missing: { label: t('links.status.missing'), tone: 'warning', icon: 'cloud-question-outline' },
};
