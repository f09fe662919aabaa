import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Handover } from '../../domain/handover';
import { listBlockers } from '../../domain/readiness';
import { issueRevision } from '../../export/issueRevision';
import { useRevisions } from '../../hooks/useHandovers';
import { useIssueHandover } from '../../hooks/useIssueHandover';
import { useLinkRefresh } from '../../hooks/useLinks';
import { t } from '../../i18n';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { useShareLink } from '../links/useShareLink';
import { ExportFooter } from './ExportFooter';
import { ExportOptions } from './ExportOptions';
import { OutcomeCard } from './OutcomeCard';
import { OutdatedLinkNotices } from './OutdatedLinkNotices';
import { RevisionsSection } from './RevisionsSection';
import { SummarySection } from './SummarySection';

export function ExportScreen({ navigation }: EditorScreenProps<'Export'>): ReactNode {
  const sheet = useSheet();
  const { persistSheet, reloadSheet } = useEditorActions();
  const showToast = useShowToast();
  const latestRevision = useRevisions(sheet.id).data?.[0];
  const blockerCount = listBlockers(sheet).length;
  const linkSharer = useShareLink();
  useLinkRefresh({ sheetId: sheet.id });

  const issuer = useIssueHandover(async (job) => {
    if (!(await persistSheet())) throw new Error(`Sheet ${sheet.id} has unsaved edits`);
    const handover = await issueRevision(job, sheet.id);
    await reloadSheet();
    return handover;
  });

  function announceRevision(handover: Handover): void {
    const outcome = handover.id === latestRevision?.id ? 'unchanged' : 'issued';
    showToast(t(`handover.export.${outcome}`, { revision: String(handover.revision) }));
  }

  function cancelSharing(): void {
    issuer.cancelExport();
    linkSharer.cancelUpload();
  }

  return (
    <EditorSubScreen
      title={t('editor.export')}
      footer={<ExportFooter issuer={issuer} linkSharer={linkSharer} onIssued={announceRevision} />}
    >
      <OutcomeCard sheet={sheet} />
      <OutdatedLinkNotices sheet={sheet} latestRevision={latestRevision?.revision ?? 0} />
      {blockerCount > 0 && (
        <ListCard>
          <ListRow
            icon="format-list-checks"
            tone="warning"
            title={t('handover.export.showMissing')}
            subtitle={t('handover.export.incomplete', { count: blockerCount })}
            onPress={() => navigation.popTo('Tabs', { screen: 'QA' })}
          />
        </ListCard>
      )}
      <SummarySection sheet={sheet} />
      <ExportOptions loadSheets={async () => [sheet]} onCostsChange={cancelSharing} />
      <RevisionsSection sheetId={sheet.id} linkSharer={linkSharer} />
    </EditorSubScreen>
  );
}
