import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressStatus } from '../../components/ProgressStatus';
import type { Handover } from '../../domain/handover';
import { UnreadablePhotoError } from '../../export/pdf/printImages';
import type { HandoverIssuer } from '../../hooks/useIssueHandover';
import { useShareHandover } from '../../hooks/useShareExports';
import { t } from '../../i18n';

function describeFailure(error: Error): string {
  if (!(error instanceof UnreadablePhotoError)) return t('handover.failure.general');
  const { photoNumber, sheetNumber } = error;
  return t('handover.failure.unreadablePhoto', { photoNumber, sheetNumber });
}

interface ExportFooterProps {
  issuer: HandoverIssuer;
  /** Runs after the commit and before the share sheet opens. */
  onIssued: (handover: Handover) => void;
}

/** The button that issues and shares a PDF, or the progress of the running export. */
export function ExportFooter({ issuer, onIssued }: ExportFooterProps): ReactNode {
  const { progress, error, startExport, cancelExport } = issuer;
  const sharing = useShareHandover();

  function shareIssuedPdf(handover: Handover): void {
    onIssued(handover);
    sharing.mutate(handover);
  }

  if (progress) {
    return (
      <Row>
        <View style={styles.progress}>
          <ProgressStatus label={progress.message} fraction={progress.fraction} />
        </View>
        <Button label={t('common.cancel')} variant="text" onPress={cancelExport} />
      </Row>
    );
  }
  return (
    <>
      {error && (
        <Notice tone="fail" title={t('handover.failure.title')} message={describeFailure(error)} />
      )}
      <Button
        label={t('handover.createPdf')}
        icon="file-pdf-box"
        isBusy={sharing.isPending}
        onPress={() => startExport(shareIssuedPdf)}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
