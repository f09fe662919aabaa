import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen header={<Header title={t('common.appName')} isRounded />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="fail"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
