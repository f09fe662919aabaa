import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import type { LogEntry } from '../../domain/handover';
import { t } from '../../i18n';
import { formatPriceNotice } from '../../i18n/formatHandover';

/** What the user must know before sharing an entry again. */
export function HandoverWarnings({ handover }: { handover: LogEntry }): ReactNode {
  const isSuperseded = handover.supersededSheets.length > 0;
  const priceNotice = formatPriceNotice(handover);
  if (!isSuperseded && priceNotice === null) return null;
  return (
    <Row wraps>
      {isSuperseded && (
        <Badge label={t('handover.superseded.badge')} tone="warning" icon="history" />
      )}
      {priceNotice !== null && (
        <Badge label={priceNotice} tone="primary" icon="calculator-variant-outline" />
      )}
    </Row>
  );
}
