import type { ReactNode } from 'react';

import { Card, ListCard } from '../../components/Card';
import { ChoiceGroup, type Choice } from '../../components/ChoiceGroup';
import { Columns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { LABEL_STATUSES, type LabelStatus } from '../../domain/sheet';
import { useSheetFields } from '../../hooks/useSheetFields';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';
import { NextSectionButton } from '../editor/NextSectionButton';
import { SheetTextField } from '../editor/SheetTextField';

const STATUS_STYLES = {
  fitted: { tone: 'pass', icon: 'check-bold' },
  missing: { tone: 'fail', icon: 'tag-off-outline' },
  incorrect: { tone: 'warning', icon: 'alert-outline' },
  notRequired: { tone: 'primary', icon: 'minus' },
} as const;

const STATUS_CHOICES: Choice<LabelStatus>[] = LABEL_STATUSES.map((value) => ({
  value,
  label: t(`terms.labelStatus.${value}`),
  ...STATUS_STYLES[value],
}));

export function LabelsTab(): ReactNode {
  const sheet = useSheetFields('labelStatus', 'asBuiltUpdated');
  const { updateFields } = useEditorActions();
  return (
    <Screen isTab>
      <Section title={t('editor.labels.label')}>
        <Card>
          <ChoiceGroup
            label={t('editor.labels.status')}
            showsLabel
            choices={STATUS_CHOICES}
            minChoiceWidth={120}
            value={sheet.labelStatus}
            onChange={(labelStatus) => updateFields({ labelStatus })}
          />
          <SheetTextField field="labelText" label={t('editor.labels.text')} isCode />
        </Card>
      </Section>

      <Section title={t('editor.labels.drawing')}>
        <Card>
          <Columns minWidth={160}>
            <SheetTextField field="drawingNo" label={t('editor.labels.drawingNo')} isCode />
            <SheetTextField field="drawingRev" label={t('editor.labels.revision')} isCode />
          </Columns>
        </Card>
        <ListCard>
          <SwitchRow
            icon="floor-plan"
            tone="pass"
            title={t('editor.labels.asBuiltUpdated')}
            value={sheet.asBuiltUpdated}
            onChange={(asBuiltUpdated) => updateFields({ asBuiltUpdated })}
          />
        </ListCard>
      </Section>

      <NextSectionButton section="Photos" />
    </Screen>
  );
}
