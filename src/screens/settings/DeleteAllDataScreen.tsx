import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { deleteServerConnection } from '../../api/serverConnection';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { isLive } from '../../domain/link';
import { joinParts } from '../../domain/text';
import { useLinks } from '../../hooks/useLinks';
import { t } from '../../i18n';
import { useServices } from '../../providers/ServicesProvider';
import { useSettingsActions } from '../../providers/SettingsProvider';
import { useStorage } from '../../providers/StorageProvider';
import { deleteAllRecords } from '../../storage/deletion';
import { ALL_LINKS } from '../../storage/linkRepository';
import { useRevokeBeforeDeletion } from '../links/useRevokeBeforeDeletion';
import { StackScreen } from '../shared/StackScreen';

export function DeleteAllDataScreen(): ReactNode {
  const { fileSystem, secretStore } = useServices();
  const storage = useStorage();
  const { reloadSettings } = useSettingsActions();
  const { revokeOrConfirm } = useRevokeBeforeDeletion();
  const [typedWord, setTypedWord] = useState('');
  const liveLinkCount = useLinks().filter(isLive).length;
  const linkNotice = liveLinkCount > 0 && t('links.deletion.allNotice', { count: liveLinkCount });

  const deletion = useMutation({
    async mutationFn() {
      if (!(await revokeOrConfirm(ALL_LINKS))) return;
      await deleteServerConnection(secretStore);
      await deleteAllRecords(storage);
      await fileSystem.clearCache();
      // The disclaimer is no longer accepted, so the app returns to its first screen.
      await reloadSettings();
    },
  });

  return (
    <StackScreen title={t('settings.deleteAll.title')}>
      <Notice
        tone="warning"
        title={t('settings.deleteAll.warning')}
        message={joinParts([t('settings.deleteAll.message'), linkNotice], ' ')}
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
