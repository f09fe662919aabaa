import type { ReactNode } from 'react';

import { Card, ListCard } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { AmountField } from '../../components/NumberField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { t } from '../../i18n';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { useSetting } from '../../providers/SettingsProvider';
import { NextSectionButton } from '../editor/NextSectionButton';
import { SheetTextField } from '../editor/SheetTextField';
import { EstimateTotalsBar } from './EstimateTotalsBar';
import { PartList } from './PartList';

export function EstimateTab(): ReactNode {
  const sheet = useSheet();
  const currency = useSetting('currency');
  const { updateFields } = useEditorActions();
  return (
    <Screen isTab header={<EstimateTotalsBar sheet={sheet} currency={currency} />}>
      <Section title={t('editor.estimate.labour')}>
        <Card>
          <Columns minWidth={155}>
            <AmountField
              label={t('editor.estimate.hours')}
              suffix="h"
              value={sheet.labourHours}
              onChange={(labourHours) => updateFields({ labourHours })}
            />
            <AmountField
              label={t('editor.estimate.rate')}
              suffix={currency}
              isMoney
              value={sheet.labourRate}
              onChange={(labourRate) => updateFields({ labourRate })}
            />
          </Columns>
        </Card>
      </Section>

      <Section title={t('editor.estimate.parts')}>
        <PartList parts={sheet.parts} currency={currency} />
      </Section>

      <Section title={t('editor.estimate.holdPoint')}>
        <ListCard>
          <SwitchRow
            icon="hand-back-right-outline"
            title={t('editor.estimate.holdPointAffected')}
            subtitle={t(sheet.holdPointAffected ? 'common.yes' : 'common.no')}
            value={sheet.holdPointAffected}
            onChange={(holdPointAffected) => updateFields({ holdPointAffected })}
          />
        </ListCard>
        <Card>
          <AmountField
            label={t('editor.estimate.delay')}
            suffix={t('editor.estimate.days')}
            rules={{ isInteger: true }}
            value={sheet.delayDays}
            onChange={(delayDays) => updateFields({ delayDays })}
          />
          <SheetTextField field="estimateNote" label={t('editor.estimate.note')} multiline />
        </Card>
      </Section>

      <NextSectionButton section="QA" />
    </Screen>
  );
}
