import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import type { Company } from '../../domain/settings';
import { t } from '../../i18n';
import { useSetting, useSettingsActions } from '../../providers/SettingsProvider';
import { DefaultTechnicianField } from './DefaultTechnicianField';
import { LogoCard } from './LogoCard';
import { SettingsPage } from './SettingsPage';

export function CompanyScreen(): ReactNode {
  const { editSetting } = useSettingsActions();
  const company = useSetting('company');

  function updateCompany(changes: Partial<Company>): void {
    editSetting('company', (current) => ({ ...current, ...changes }));
  }

  return (
    <SettingsPage title={t('settings.company.title')} subtitle={t('settings.company.hint')}>
      <Card>
        <TextField
          label={t('settings.company.name')}
          autoCapitalize="words"
          value={company.name}
          onChange={(name) => updateCompany({ name })}
        />
        <TextField
          label={t('settings.company.contactLine')}
          isCode
          autoCapitalize="none"
          value={company.contactLine}
          onChange={(contactLine) => updateCompany({ contactLine })}
        />
      </Card>
      <Section title={t('settings.company.logo')}>
        <LogoCard
          logoPath={company.logoPath}
          onChange={(logoPath) => updateCompany({ logoPath })}
        />
      </Section>
      <Section title={t('settings.company.technician')} hint={t('settings.company.licenceHint')}>
        <Card>
          <DefaultTechnicianField />
          <TextField
            label={t('settings.company.licenceNo')}
            isCode
            value={company.licenceNo}
            onChange={(licenceNo) => updateCompany({ licenceNo })}
          />
        </Card>
      </Section>
    </SettingsPage>
  );
}
