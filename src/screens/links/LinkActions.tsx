import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import type { LogEntry } from '../../domain/handover';
import type { Link } from '../../domain/link';
import { useCopyText } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { useConfirmSharing } from '../handoverLog/useConfirmSharing';
import { RevokeLinkButton } from './RevokeLinkButton';

export interface LinkProps {
  link: Link;
  handover: LogEntry;
}

export function LinkActions({ link, handover }: LinkProps): ReactNode {
  const copyLink = useCopyText(t('links.entry.copied'));
  const confirmSharing = useConfirmSharing(handover);
  return (
    <Columns>
      <Button
        label={t('links.entry.copy')}
        icon="content-copy"
        variant="tonal"
        onPress={() => void confirmSharing(() => copyLink(link.url))}
      />
      <RevokeLinkButton link={link} variant="dangerTonal" />
    </Columns>
  );
}
