import type { ReactNode } from 'react';

import appConfig from '../../../app.json';
import { Card, ListCard } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { getQaChecklist, MAX_CURRENCY_LENGTH, THEME_MODES } from '../../domain/settings';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import type { RootScreenProps } from '../../navigation/routes';
import { useSettings, useSettingsActions } from '../../providers/SettingsProvider';
import { DefaultTechnicianField } from './DefaultTechnicianField';
import { SettingsPage } from './SettingsPage';

const THEME_CHOICES = THEME_MODES.map((value) => ({
  value,
  label: t(`settings.themeMode.${value}`),
}));

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const settings = useSettings();
  const { updateSettings } = useSettingsActions();
  const backupSummary = settings.lastBackupAt
    ? t('settings.lastBackup', { time: formatTimestamp(settings.lastBackupAt) })
    : t('settings.noBackup');

  return (
    <SettingsPage title={t('settings.title')}>
      <Section title={t('settings.you')}>
        <Card>
          <DefaultTechnicianField />
          <TextField
            label={t('settings.currency')}
            isCode
            maxLength={MAX_CURRENCY_LENGTH}
            value={settings.currency}
            onChange={(currency) => updateSettings({ currency })}
          />
        </Card>
        <ListCard>
          <ListRow
            icon="domain"
            title={t('settings.company.title')}
            subtitle={settings.company.name.trim() || t('settings.company.summary')}
            onPress={() => navigation.navigate('Company')}
          />
        </ListCard>
      </Section>

      <Section title={t('settings.testing')}>
        <ListCard>
          <ListRow
            icon="omega"
            title={t('settings.limits.title')}
            subtitle={t('settings.limits.summary')}
            onPress={() => navigation.navigate('DefaultLimits')}
          />
          <ListRow
            icon="clipboard-check-outline"
            title={t('settings.qaTemplate.title')}
            subtitle={t('settings.qaTemplate.summary', { count: getQaChecklist(settings).length })}
            onPress={() => navigation.navigate('QaTemplate')}
          />
          <ListRow
            icon="gauge"
            title={t('settings.instruments.title')}
            subtitle={t('settings.instruments.summary')}
            onPress={() => navigation.navigate('Instruments')}
          />
        </ListCard>
      </Section>

      <Section title={t('settings.appearance')}>
        <Card>
          <ChoiceGroup
            label={t('settings.appearance')}
            choices={THEME_CHOICES}
            value={settings.themeMode}
            onChange={(themeMode) => updateSettings({ themeMode })}
          />
        </Card>
      </Section>

      <Section title={t('settings.data')}>
        <ListCard>
          <ListRow
            icon="backup-restore"
            title={t('settings.backup')}
            subtitle={backupSummary}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="link-variant"
            title={t('settings.server')}
            subtitle={settings.serverUrl ?? t('settings.noServer')}
            onPress={() => navigation.navigate('Server')}
          />
          <ListRow
            icon="trash-can-outline"
            tone="fail"
            title={t('settings.deleteAll.title')}
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </ListCard>
      </Section>

      <ListCard>
        <ListRow
          icon="information-outline"
          title={t('settings.disclaimer.title')}
          onPress={() => navigation.navigate('DisclaimerReview')}
        />
      </ListCard>
      <Text preset="secondary" color="neutral" isCentered>
        {t('settings.version', { version: appConfig.expo.version })}
      </Text>
    </SettingsPage>
  );
}
