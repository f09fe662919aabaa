import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useServices } from '../../providers/ServicesProvider';
import { useSettingsActions } from '../../providers/SettingsProvider';
import { useStorage } from '../../providers/StorageProvider';
import { deleteAllRecords } from '../../storage/deletion';
import { StackScreen } from '../shared/StackScreen';

export function DeleteAllDataScreen(): ReactNode {
  const { fileSystem } = useServices();
  const storage = useStorage();
  const { reloadSettings } = useSettingsActions();
  const [typedWord, setTypedWord] = useState('');

  const deletion = useMutation({
    async mutationFn() {
      await fileSystem.clearCache();
      await deleteAllRecords(storage);
      // The disclaimer is no longer accepted, so the app returns to its first screen.
      await reloadSettings();
    },
  });

  return (
    <StackScreen title={t('settings.deleteAll.title')}>
      <Notice
        tone="warning"
        title={t('settings.deleteAll.warning')}
        message={t('settings.deleteAll.message')}
      />
      <Card>
        <TextField
          label={t('settings.deleteAll.prompt')}
          isCode
          value={typedWord}
          onChange={setTypedWord}
        />
        <Button
          label={t('settings.deleteAll.title')}
          icon="trash-can-outline"
          variant="danger"
          isDisabled={typedWord.trim() !== t('settings.deleteAll.confirmationWord')}
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </Card>
      {deletion.isError && <Notice tone="fail" message={t('settings.deleteAll.failed')} />}
    </StackScreen>
  );
}
