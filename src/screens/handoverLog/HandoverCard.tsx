import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Columns, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { LogEntry } from '../../domain/handover';
import { useIsNarrow } from '../../components/useIsNarrow';
import { joinParts } from '../../domain/text';
import { formatSites } from '../../export/reportText';
import { useShareHandover } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { formatByteCount } from '../../i18n/formatByteCount';
import { formatReference } from '../../i18n/formatHandover';
import { formatTimestamp } from '../../i18n/formatValues';
import { SPACING } from '../../theme/tokens';
import { HandoverLinks } from '../links/HandoverLinks';
import { ShareLinkButton } from '../links/ShareLinkButton';
import type { LinkSharer } from '../links/useShareLink';
import { HandoverMenu, type HandoverProps } from './HandoverMenu';
import { HandoverWarnings } from './HandoverWarnings';
import { PackOutcomeRow, SheetOutcomeRow } from './Outcomes';
import { useConfirmSharing } from './useConfirmSharing';

const CHECKSUM_PREFIX_LENGTH = 8;

interface HandoverCardProps extends HandoverProps {
  handover: LogEntry;
  /** Belongs to the screen, so that an upload outlives a card that scrolls out of view. */
  linkSharer: LinkSharer;
}

/** One entry of the handover log: a revision or a pack. */
export function HandoverCard({ handover, linkSharer, onDeleted }: HandoverCardProps): ReactNode {
  const { shareLink, progress } = linkSharer;
  const sharing = useShareHandover();
  const confirmSharing = useConfirmSharing(handover);
  const isSuperseded = handover.supersededSheets.length > 0;
  const sites = formatSites(handover);
  const isNarrow = useIsNarrow();
  const sheet = handover.sheets.find(({ id }) => id === handover.sheetId);
  const reference = formatReference(handover);
  const issueLine = t('report.issued', { time: formatTimestamp(handover.issuedAt) });
  const fileDetails = joinParts([
    t('handover.card.pageCount', { count: handover.pageCount }),
    formatByteCount(handover.byteCount),
    t('handover.card.shortChecksum', { prefix: handover.sha256.slice(0, CHECKSUM_PREFIX_LENGTH) }),
  ]);

  return (
    <Card role="group" aria-label={joinParts([handover.title, reference])}>
      <Row style={styles.heading}>
        {!isNarrow && (
          <IconDisc icon={sheet ? 'file-document-outline' : 'file-document-multiple-outline'} />
        )}
        <View style={styles.titles}>
          <Text preset="cardTitle" numberOfLines={2}>
            {handover.title}
          </Text>
          <Text preset="secondary" color="neutral">
            {reference}
          </Text>
        </View>
        <HandoverMenu handover={handover} onDeleted={onDeleted} />
      </Row>
      <HandoverWarnings handover={handover} />
      {sheet ? (
        <SheetOutcomeRow sheet={sheet} isSuperseded={isSuperseded} />
      ) : (
        <PackOutcomeRow sheets={handover.sheets} isSuperseded={isSuperseded} />
      )}
      <View>
        {sites !== '' && <Text numberOfLines={1}>{sites}</Text>}
        <Text preset="secondary" color="neutral">
          {issueLine}
        </Text>
        <Text preset="secondary" color="neutral">
          {fileDetails}
        </Text>
      </View>
      <Columns minWidth={isNarrow ? 128 : 160}>
        <Button
          label={t('handover.card.shareAgain')}
          icon={isNarrow ? undefined : 'share-variant-outline'}
          variant="tonal"
          isBusy={sharing.isPending}
          onPress={() => void confirmSharing(() => sharing.mutate(handover))}
        />
        {shareLink && (
          <ShareLinkButton
            isDisabled={progress !== null}
            onPress={() => void confirmSharing(() => shareLink(handover))}
          />
        )}
      </Columns>
      <HandoverLinks handover={handover} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, marginRight: -SPACING.md },
  titles: { flex: 1, marginRight: -SPACING.md },
});
