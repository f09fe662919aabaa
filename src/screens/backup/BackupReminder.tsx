import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useBackupReminder } from './useBackupReminder';

export function BackupReminder(): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { isDue, dismissReminder } = useBackupReminder();
  if (!isDue) return null;
  return (
    <View style={styles.container}>
      <Touchable
        label={t('backup.reminder.title')}
        accessibilityHint={t('backup.reminder.message')}
        onPress={() => navigation.navigate('Backup')}
        style={styles.link}
      >
        <Icon name="shield-alert-outline" color="primary" />
        <View style={styles.text}>
          <Text preset="label" color="primary">
            {t('backup.reminder.title')}
          </Text>
          <Text preset="secondary">{t('backup.reminder.message')}</Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t('backup.reminder.dismiss')} onPress={dismissReminder} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.primary,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));
