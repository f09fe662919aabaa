import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { listClients, type PackSheet } from '../../domain/handover';
import { joinParts } from '../../domain/text';
import { listShortValues } from '../../export/reportText';
import { t } from '../../i18n';

export function MixedClientsNotice({ sheets }: { sheets: PackSheet[] }): ReactNode {
  const clients = listClients(sheets);
  if (clients.length < 2) return null;
  return (
    <Notice
      tone="warning"
      title={t('handover.pack.mixedClients', { total: clients.length })}
      message={t('handover.pack.mixedClientsHint', {
        clients: joinParts(listShortValues(clients)),
      })}
    />
  );
}
