import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { LogEntry } from '../../domain/handover';
import { getCurrentStatus, isLive, type Link } from '../../domain/link';
import { joinParts } from '../../domain/text';
import { useLinks } from '../../hooks/useLinks';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/formatLink';
import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { AcknowledgementQuote } from './AcknowledgementQuote';
import { LinkActions, type LinkProps } from './LinkActions';
import { LINK_APPEARANCE } from './linkAppearance';

function formatLifetime(link: Link): string | false {
  const time = formatInstant(link.revokedAt ?? link.expiresAt);
  if (isLive(link)) return t('links.entry.openUntil', { time });
  return getCurrentStatus(link) !== 'missing' && t('links.entry.closed', { time });
}

function LinkEntry({ link, handover }: LinkProps): ReactNode {
  const styles = useStyles();
  const { acknowledgement } = link;
  const status = getCurrentStatus(link);
  if (status === 'uploading') return null;

  const creationLine = t('links.entry.created', { time: formatInstant(link.createdAt) });
  // A reply may have arrived since then, also on a link that has expired in the meantime.
  const checkLine =
    link.status === 'awaiting' && t('links.entry.checked', { time: formatInstant(link.checkedAt) });

  return (
    <Stack role="group" aria-label={creationLine} style={styles.entry}>
      <Row wraps>
        {acknowledgement && <Badge {...LINK_APPEARANCE[acknowledgement.decision]} />}
        {status !== acknowledgement?.decision && <Badge {...LINK_APPEARANCE[status]} />}
      </Row>
      {acknowledgement && <AcknowledgementQuote acknowledgement={acknowledgement} />}

      <Text preset="secondary" color="neutral">
        {joinParts([creationLine, formatLifetime(link), checkLine], '\n')}
      </Text>

      {isLive(link) && <LinkActions link={link} handover={handover} />}
    </Stack>
  );
}

/** The links of one log entry in their last known state, the latest first. */
export function HandoverLinks({ handover }: { handover: LogEntry }): ReactNode {
  return useLinks()
    .filter((link) => link.handoverId === handover.id)
    .map((link) => <LinkEntry key={link.id} link={link} handover={handover} />);
}

const useStyles = createThemedStyles((colors) => ({
  entry: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
