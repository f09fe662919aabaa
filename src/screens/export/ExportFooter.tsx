import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressStatus } from '../../components/ProgressStatus';
import { UnreadablePhotoError } from '../../export/pdf/printImages';
import type { HandoverIssuer } from '../../hooks/useIssueHandover';
import { t } from '../../i18n';

function describeFailure(error: Error): string {
  if (!(error instanceof UnreadablePhotoError)) return t('handover.failure.general');
  const { photoNumber, sheetNumber } = error;
  return t('handover.failure.unreadablePhoto', { photoNumber, sheetNumber });
}

/** Shows its children, the buttons that start an export, or the progress of the running one. */
export function ExportFooter({
  issuer,
  children,
}: PropsWithChildren<{ issuer: HandoverIssuer }>): ReactNode {
  const { progress, error, cancelExport } = issuer;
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
      {children}
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
