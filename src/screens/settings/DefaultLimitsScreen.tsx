import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { Section } from '../../components/Section';
import { READING_KINDS, UNIT_BY_KIND, type MeasuredKind } from '../../domain/reading';
import { t } from '../../i18n';
import { useSettings, useSettingsActions } from '../../providers/SettingsProvider';
import { STANDARD_CHOICES } from '../shared/standardChoices';
import { SettingsPage } from './SettingsPage';

const MEASURED_KINDS = READING_KINDS.filter((kind) => kind !== 'polarity');

export function DefaultLimitsScreen(): ReactNode {
  const { limits, standard } = useSettings();
  const { updateSettings } = useSettingsActions();

  function setLimit(kind: MeasuredKind, limit: number | null): void {
    if (limit === null) return;
    updateSettings({ limits: { ...limits, [kind]: { ...limits[kind], limit } } });
  }

  return (
    <SettingsPage title={t('settings.limits.title')}>
      <Notice tone="warning" message={t('settings.limits.notAdvice')} />
      <Section title={t('settings.limits.section')} hint={t('settings.limits.hint')}>
        <Card>
          {MEASURED_KINDS.map((kind) => (
            <NumberField
              key={kind}
              label={t(`settings.limits.${limits[kind].limitType}`, {
                kind: t(`terms.readingKind.${kind}`),
              })}
              suffix={UNIT_BY_KIND[kind]}
              rules={{ isRequired: true, isPositive: true }}
              value={limits[kind].limit}
              onChange={(limit) => setLimit(kind, limit)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('settings.limits.standard')} hint={t('settings.limits.standardHint')}>
        <Card>
          <ChoiceGroup
            label={t('settings.limits.standard')}
            choices={STANDARD_CHOICES}
            minChoiceWidth={120}
            value={standard}
            onChange={(chosen) => updateSettings({ standard: chosen })}
          />
        </Card>
      </Section>
    </SettingsPage>
  );
}
