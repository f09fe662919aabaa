import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import {
  findCommonSite,
  MAX_PACK_TITLE_LENGTH,
  type Handover,
  type LogEntry,
  type PackSheet,
} from '../../domain/handover';
import type { Sheet } from '../../domain/sheet';
import { issuePack } from '../../export/issuePack';
import { useIssueHandover } from '../../hooks/useIssueHandover';
import { t } from '../../i18n';
import { useStorage } from '../../providers/StorageProvider';
import { loadSheet } from '../../storage/sheetRepository';
import { ExportFooter } from '../export/ExportFooter';
import { ExportOptions } from '../export/ExportOptions';
import { CardList } from '../handoverLog/CardList';
import { HandoverCard } from '../handoverLog/HandoverCard';
import { useShareLink } from '../links/useShareLink';
import { StackScreen } from '../shared/StackScreen';
import { IncompleteNotice } from './IncompleteNotice';
import { MixedClientsNotice } from './MixedClientsNotice';
import { PackSheetCard } from './PackSheetCard';

/** `sheets` are in page order. */
export function PackForm({ sheets }: { sheets: PackSheet[] }): ReactNode {
  const { database } = useStorage();
  const listRef = useRef<FlashListRef<PackSheet>>(null);
  const [title, setTitle] = useState(() => findCommonSite(sheets) || t('report.pack.title'));
  const [issuedPack, setIssuedPack] = useState<LogEntry | null>(null);
  const sheetIds = sheets.map((sheet) => sheet.id);
  const issuer = useIssueHandover((job) => issuePack(job, { title, sheetIds }));
  const linkSharer = useShareLink();

  function showPack(pack: Handover): void {
    setIssuedPack({ ...pack, supersededSheets: [] });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function cancelSharing(): void {
    issuer.cancelExport();
    linkSharer.cancelUpload();
  }

  function loadSheetsInPageOrder(): Promise<Sheet[]> {
    return Promise.all(sheetIds.map((id) => database.read((orm) => loadSheet(orm, id))));
  }

  const listHeader = (
    <Stack>
      {issuedPack && (
        <Section title={t('handover.pack.issued')}>
          <HandoverCard
            handover={issuedPack}
            linkSharer={linkSharer}
            onDeleted={() => setIssuedPack(null)}
          />
        </Section>
      )}
      <Card>
        <TextField
          label={t('handover.pack.titleField')}
          value={title}
          maxLength={MAX_PACK_TITLE_LENGTH}
          onChange={setTitle}
        />
      </Card>
      <MixedClientsNotice sheets={sheets} />
      <IncompleteNotice sheets={sheets} />
      <ExportOptions loadSheets={loadSheetsInPageOrder} onCostsChange={cancelSharing} />
      <Section title={t('handover.pack.sheets')} />
    </Stack>
  );

  return (
    <StackScreen
      title={t('report.pack.title')}
      subtitle={t('report.pack.sheetCount', { count: sheets.length })}
      isScrollable={false}
      footer={<ExportFooter issuer={issuer} linkSharer={linkSharer} onIssued={showPack} />}
    >
      <CardList
        ref={listRef}
        data={sheets}
        renderCard={(sheet) => <PackSheetCard sheet={sheet} />}
        ListHeaderComponent={listHeader}
      />
    </StackScreen>
  );
}
