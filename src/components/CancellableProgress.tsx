import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { Button } from './Button';
import { Row } from './Layout';
import { ProgressStatus } from './ProgressStatus';

export function CancellableProgress({
  onCancel,
  ...progress
}: ComponentProps<typeof ProgressStatus> & { onCancel: () => void }): ReactNode {
  return (
    <Row>
      <View style={styles.progress}>
        <ProgressStatus {...progress} />
      </View>
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
