import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServerConnection, useSetServerConnection } from '../../hooks/useServerConnection';
import { t } from '../../i18n';
import { formatServerHost } from '../../i18n/formatLink';
import { useDialogs } from '../../providers/DialogProvider';
import { useSetting } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { SPACING } from '../../theme/tokens';

interface ServerSummaryProps {
  /** A running test would save the server again after its removal. */
  isTesting: boolean;
  onRemoved: () => void;
}

/** Says what the server is for and whether one is set, and removes it. */
export function ServerSummary({ isTesting, onRemoved }: ServerSummaryProps): ReactNode {
  const serverUrl = useSetting('serverUrl');
  const connection = useServerConnection();
  const setServerConnection = useSetServerConnection();
  const { confirmAction } = useDialogs();
  const showToast = useShowToast();

  const removal = useMutation({
    async mutationFn() {
      const isConfirmed = await confirmAction({
        icon: 'link-variant-off',
        title: t('links.server.removeTitle'),
        message: t('links.server.removeMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await setServerConnection(null);
      onRemoved();
      showToast(t('links.server.removed'));
    },
    onError: () => showToast(t('common.actionFailed')),
  });

  return (
    <Card>
      <Row style={styles.heading}>
        <IconDisc icon="link-variant" tone={connection ? 'pass' : 'primary'} />
        <View style={styles.titles}>
          <Text preset="strong">
            {t(connection ? 'links.server.savedTitle' : 'links.server.introTitle')}
          </Text>
          {connection && (
            <Text preset="secondary" color="neutral">
              {formatServerHost(connection.serverUrl)}
            </Text>
          )}
        </View>
      </Row>
      <Text preset="secondary" color="neutral">
        {t('links.server.intro')}
      </Text>
      {serverUrl !== null && (
        <Button
          label={t('links.server.remove')}
          variant="dangerTonal"
          isDisabled={isTesting}
          onPress={() => removal.mutate()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.md }, titles: { flex: 1 } });
