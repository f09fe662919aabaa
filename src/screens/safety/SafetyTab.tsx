import type { ReactNode } from 'react';

import { Card, ListCard } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { ISOLATION_STEPS } from '../../domain/safety';
import { useSheetFields } from '../../hooks/useSheetFields';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';
import { NextSectionButton } from '../editor/NextSectionButton';
import { SheetTextField } from '../editor/SheetTextField';
import { TimestampSwitch } from './TimestampSwitch';

const STEP_ICONS = {
  isolationConfirmedAt: 'electric-switch',
  locksAppliedAt: 'lock-outline',
  zeroEnergyAt: 'flash-off-outline',
} as const;

export function SafetyTab(): ReactNode {
  const sheet = useSheetFields('testerProved', 'supplyRestoredAt');
  const { updateFields } = useEditorActions();
  return (
    <Screen isTab>
      <Section title={t('editor.safety.permit')}>
        <Card>
          <Columns minWidth={164}>
            <SheetTextField field="permitNo" label={t('editor.safety.permitNo')} isCode />
            <SheetTextField field="lockoutRef" label={t('editor.safety.lockoutRef')} isCode />
          </Columns>
        </Card>
      </Section>

      <Section title={t('editor.safety.isolation')}>
        <ListCard>
          {ISOLATION_STEPS.map((step) => (
            <TimestampSwitch
              key={step}
              field={step}
              icon={STEP_ICONS[step]}
              tone="pass"
              title={t(`terms.safetyCheck.${step}`)}
              offText={t('editor.safety.notConfirmed')}
            />
          ))}
          <SwitchRow
            icon="gauge"
            tone="pass"
            title={t('terms.safetyCheck.testerProved')}
            subtitle={t(`editor.safety.${sheet.testerProved ? 'confirmed' : 'notConfirmed'}`)}
            value={sheet.testerProved}
            onChange={(testerProved) => updateFields({ testerProved })}
          />
        </ListCard>
      </Section>

      <Section title={t('editor.safety.liveTests')} hint={t('editor.safety.liveTestsHint')}>
        <ListCard>
          <TimestampSwitch
            field="supplyRestoredAt"
            icon="flash-outline"
            tone="primary"
            title={t('terms.supplyRestored')}
            offText={t('editor.safety.notRecorded')}
          />
        </ListCard>
        {sheet.supplyRestoredAt !== null && (
          <Card>
            <SheetTextField
              field="supplyRestoredBy"
              label={t('editor.safety.restoredBy')}
              autoCapitalize="words"
            />
          </Card>
        )}
      </Section>

      <NextSectionButton section="Readings" />
    </Screen>
  );
}
