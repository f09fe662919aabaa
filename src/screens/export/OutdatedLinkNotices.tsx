import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { isLive } from '../../domain/link';
import { findRow } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { formatHeadline } from '../../export/reportText';
import { useSheetLinks } from '../../hooks/useLinks';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/formatLink';
import type { HandoverLink } from '../../storage/linkRepository';
import { RevokeLinkButton } from '../links/RevokeLinkButton';

interface SheetState {
  sheet: Sheet;
  latestRevision: number;
}

function OutdatedLinkNotice({
  sheet,
  latestRevision,
  link,
  handover,
}: SheetState & HandoverLink): ReactNode {
  const issuedSheet = findRow(handover.sheets, sheet.id);
  if (!issuedSheet || !isLive(link)) return null;
  const { revision } = issuedSheet;
  const isSuperseded = revision < latestRevision;
  // Only an edit takes a sheet out of Exported.
  if (!isSuperseded && sheet.status === 'exported') return null;

  const values = { revision, latestRevision, headline: formatHeadline(issuedSheet) };
  const title =
    handover.sheetId === null
      ? t('links.outdated.packTitle', { title: handover.title })
      : t('links.outdated.revisionTitle', { revision });
  return (
    <Notice
      tone="warning"
      title={title}
      message={t(isSuperseded ? 'links.outdated.superseded' : 'links.outdated.edited', values)}
    >
      <Text preset="secondary" color="neutral">
        {t('links.entry.created', { time: formatInstant(link.createdAt) })}
      </Text>
      <RevokeLinkButton link={link} variant="danger" />
    </Notice>
  );
}

/** One warning for each live link, of a revision or a pack, that shows `sheet` as it no longer is. */
export function OutdatedLinkNotices(props: SheetState): ReactNode {
  return useSheetLinks(props.sheet.id).map((entry) => (
    <OutdatedLinkNotice key={entry.link.id} {...props} {...entry} />
  ));
}
