import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { SettingsPage } from '../settings/SettingsPage';
import { ConnectionResult } from './ConnectionResult';
import { ServerSummary } from './ServerSummary';
import { useServerForm } from './useServerForm';

export function ServerScreen({ navigation }: RootScreenProps<'Server'>): ReactNode {
  const form = useServerForm();
  const { confirmAction } = useDialogs();
  const [isKeyVisible, setIsKeyVisible] = useState(false);

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'content-save-alert-outline',
      title: t('links.server.unsavedTitle'),
      message: t('links.server.unsavedMessage'),
      confirmLabel: t('links.server.leave'),
      dismissLabel: t('links.server.stay'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(form.isDirty, ({ data }) => void confirmLeaving(data.action));

  return (
    <SettingsPage title={t('settings.server')}>
      <Card>
        <TextField
          {...form.addressField}
          label={t('links.server.address')}
          placeholder={t('links.server.addressExample')}
          inputMode="url"
          autoCapitalize="none"
          isCode
        />
        <TextField
          {...form.keyField}
          label={t('links.server.uploadKey')}
          secureTextEntry={!isKeyVisible}
          autoCapitalize="none"
          isCode
          onSubmitEditing={() => form.submitForm('tested')}
        />
        <Row>
          <Text preset="secondary" color="neutral" fillsRow>
            {t(form.hasSavedKey ? 'links.server.keySaved' : 'links.server.keyHint')}
          </Text>
          {form.keyField.value !== '' && (
            <IconButton
              icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(isKeyVisible ? 'links.server.hideKey' : 'links.server.showKey')}
              color="primary"
              onPress={() => setIsKeyVisible(!isKeyVisible)}
            />
          )}
        </Row>
        <Button
          label={t('links.server.test')}
          icon="connection"
          isBusy={form.submission.isPending}
          onPress={() => form.submitForm('tested')}
        />
        <ConnectionResult form={form} />
      </Card>
      <ServerSummary isTesting={form.submission.isPending} onRemoved={form.clearForm} />
    </SettingsPage>
  );
}
