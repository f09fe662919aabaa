import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { listIdentityBlockers } from '../../domain/readiness';
import { EQUIPMENT_TYPES, TEST_TYPES } from '../../domain/sheet';
import { isFutureDate } from '../../domain/time';
import { useScrollTargets } from '../../hooks/useScrollTargets';
import { useSheetFields } from '../../hooks/useSheetFields';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions, useEditorState, useEditorStore } from '../../providers/EditorProvider';
import { NextSectionButton } from '../editor/NextSectionButton';
import { SheetTextField } from '../editor/SheetTextField';
import { InstrumentPicker } from './InstrumentPicker';
import { Suggestions } from './Suggestions';

const EQUIPMENT_OPTIONS = EQUIPMENT_TYPES.map((value) => ({
  value,
  label: t(`terms.equipmentType.${value}`),
}));
const TEST_TYPE_OPTIONS = TEST_TYPES.map((value) => ({
  value,
  label: t(`terms.testType.${value}`),
}));

export function IdentityTab(): ReactNode {
  const navigation = useEditorNavigation();
  const store = useEditorStore();
  const sheet = useSheetFields(
    'number',
    'equipmentType',
    'ratingA',
    'voltageV',
    'testType',
    'testDate',
  );
  const blockerTypes = useEditorState(
    useShallow((state) => listIdentityBlockers(state.sheet).map(({ type }) => type)),
  );
  const { updateFields } = useEditorActions();
  const { scrollRef, recordTarget, scrollToTarget } = useScrollTargets();

  // A new sheet shows what is missing only after the user has left this tab once.
  const [showsErrors, setShowsErrors] = useState(() => store.getState().saveStatus !== 'new');
  useEffect(() => navigation.addListener('blur', () => setShowsErrors(true)), [navigation]);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const [blocker] = listIdentityBlockers(store.getState().sheet);
        if (blocker) scrollToTarget(blocker.type);
      }),
    [navigation, scrollToTarget, store],
  );

  function getError(type: 'missingSite' | 'missingBoard'): string | undefined {
    return showsErrors && blockerTypes.includes(type) ? t(`terms.blocker.${type}`) : undefined;
  }

  return (
    <Screen isTab scrollRef={scrollRef}>
      <Section title={t('editor.identity.where')}>
        <Card>
          <SheetTextField
            field="site"
            isRequired
            label={t('editor.identity.site')}
            error={getError('missingSite')}
          />
          <Suggestions field="site" />
          <SheetTextField field="location" label={t('editor.identity.location')} />
        </Card>
      </Section>

      <View onLayout={(event) => recordTarget('missingBoard', event)}>
        <Section title={t('editor.identity.equipment')} hint={t('editor.identity.requiredHint')}>
          <Card>
            <SelectField
              label={t('editor.identity.equipmentType')}
              options={EQUIPMENT_OPTIONS}
              value={sheet.equipmentType}
              onChange={(equipmentType) => updateFields({ equipmentType })}
            />
            <Columns>
              <SheetTextField
                field="board"
                isRequired
                label={t('editor.identity.board')}
                error={getError('missingBoard')}
                isCode
              />
              <SheetTextField field="circuit" label={t('editor.identity.circuit')} />
            </Columns>
            <SheetTextField field="assetTag" label={t('editor.identity.assetTag')} isCode />
            <Columns>
              <NumberField
                label={t('editor.identity.rating')}
                suffix="A"
                value={sheet.ratingA}
                onChange={(ratingA) => updateFields({ ratingA })}
              />
              <NumberField
                label={t('editor.identity.voltage')}
                suffix="V"
                value={sheet.voltageV}
                onChange={(voltageV) => updateFields({ voltageV })}
              />
            </Columns>
          </Card>
        </Section>
      </View>

      <Section title={t('editor.identity.test')}>
        <Card>
          <SelectField
            label={t('editor.identity.testType')}
            options={TEST_TYPE_OPTIONS}
            value={sheet.testType}
            onChange={(testType) => updateFields({ testType })}
          />
          <SheetTextField
            field="technician"
            label={t('editor.identity.technician')}
            autoCapitalize="words"
          />
          <DateField
            label={t('editor.identity.testDate')}
            value={sheet.testDate}
            onChange={(testDate) => updateFields({ testDate })}
          />
          {isFutureDate(sheet.testDate) && (
            <Notice tone="warning" message={t('editor.identity.futureDate')} />
          )}
        </Card>
      </Section>

      <Section
        title={t('editor.identity.job')}
        hint={t('editor.identity.sheetNumber', { number: sheet.number })}
      >
        <Card>
          <SheetTextField field="client" label={t('editor.identity.client')} />
          <Suggestions field="client" />
          <SheetTextField field="jobNo" label={t('editor.identity.jobNo')} isCode />
        </Card>
      </Section>

      <InstrumentPicker />
      <NextSectionButton section="Safety" />
    </Screen>
  );
}
