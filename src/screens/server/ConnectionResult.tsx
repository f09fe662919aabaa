import type { ReactNode } from 'react';

import { isTransient } from '../../api/apiResult';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { describeFailure } from '../links/linkDialogs';
import type { ServerForm } from './useServerForm';

/** The outcome of the last submission, until a field changes. */
export function ConnectionResult({ form }: { form: ServerForm }): ReactNode {
  const { data: failure, variables, isError, isSuccess } = form.submission;
  if (isError) return <Notice tone="fail" message={t('links.server.saveFailed')} />;
  if (!isSuccess) return null;

  if (failure) {
    return (
      <>
        <Notice tone="fail" {...describeFailure(failure)} />
        {isTransient(failure) && form.isDirty && (
          <Button
            label={t('links.server.saveAnyway')}
            variant="tonal"
            onPress={() => form.submitForm('untested')}
          />
        )}
      </>
    );
  }
  return variables.mode === 'tested' ? (
    <Notice
      tone="pass"
      title={t('links.server.connectedTitle')}
      message={t('links.server.connected')}
    />
  ) : (
    <Notice tone="primary" message={t('links.server.savedUntested')} />
  );
}
