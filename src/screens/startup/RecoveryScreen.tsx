import type { ReactNode } from 'react';

import { inspectForRecovery, recoverFromBackup } from '../../backup/recovery';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { RestorePreview } from '../backup/RestorePreview';
import { useRestoreFlow } from '../backup/useRestoreFlow';
import { RecoveryOptions } from './RecoveryOptions';

interface RecoveryScreenProps {
  error: unknown;
  onReopen: () => Promise<void>;
}

/** Replaces the app while its database cannot be used. It deletes nothing. */
export function RecoveryScreen({ error, onReopen }: RecoveryScreenProps): ReactNode {
  const flow = useRestoreFlow({ inspectFile: inspectForRecovery, restoreFile: recoverFromBackup });
  const inspection = flow.inspectTask.result;
  return (
    <Screen header={<Header title={t('common.appName')} isRounded />}>
      {inspection ? (
        <RestorePreview
          flow={flow}
          inspection={inspection}
          includesSettingsByDefault
          onDone={() => void onReopen()}
        />
      ) : (
        <RecoveryOptions error={error} flow={flow} onReopen={onReopen} />
      )}
    </Screen>
  );
}
