import { useState, type ReactNode } from 'react';

import type { Inspection } from '../../backup/inspectBackup';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import { CardHeading } from './CardHeading';
import { hasAdditions, RestoreCounts } from './RestoreCounts';
import { RestoreNotices } from './RestoreNotices';
import { TaskControls } from './TaskControls';
import type { RestoreFlow } from './useRestoreFlow';

interface RestorePreviewProps {
  flow: RestoreFlow;
  inspection: Inspection;
  includesSettingsByDefault?: boolean;
  onDone: () => void;
}

/** Shows what a valid file will add and asks to go ahead, and then shows what it added. */
export function RestorePreview({
  flow,
  inspection,
  includesSettingsByDefault = false,
  onDone,
}: RestorePreviewProps): ReactNode {
  const { restoreTask } = flow;
  const { archive, counts, hasSettings } = inspection;
  const [includesSettings, setIncludesSettings] = useState(
    hasSettings && includesSettingsByDefault,
  );
  const addsRecords = hasAdditions(counts);
  const subtitle = t('backup.restore.madeAt', { time: formatTimestamp(archive.createdAt) });

  if (restoreTask.result) {
    return (
      <Card>
        <CardHeading
          icon="check-bold"
          tone="pass"
          title={t('backup.restore.done')}
          subtitle={subtitle}
        />
        <RestoreCounts counts={counts} />
        <RestoreNotices inspection={inspection} />
        {restoreTask.result.includesSettings && <Text>{t('backup.restore.settingsRestored')}</Text>}
        <Button label={t('common.done')} onPress={onDone} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeading
        icon="backup-restore"
        title={t(addsRecords ? 'backup.restore.previewTitle' : 'backup.restore.nothingNew')}
        subtitle={subtitle}
      />
      <RestoreCounts counts={counts} />
      <RestoreNotices inspection={inspection} />
      <TaskControls
        task={restoreTask}
        progressLabel={t('backup.restore.progress')}
        failureTitle={t('backup.restore.failed')}
      >
        {hasSettings && (
          <SwitchRow
            title={t('backup.restore.settings')}
            subtitle={t('backup.restore.settingsHint')}
            value={includesSettings}
            onChange={setIncludesSettings}
          />
        )}
        {(addsRecords || hasSettings) && (
          <Button
            label={t(addsRecords ? 'backup.restore.confirm' : 'backup.restore.confirmSettings')}
            isDisabled={!addsRecords && !includesSettings}
            onPress={() => restoreTask.startTask({ inspection, includesSettings })}
          />
        )}
        <Button label={t('common.cancel')} variant="text" onPress={flow.resetFlow} />
      </TaskControls>
    </Card>
  );
}
