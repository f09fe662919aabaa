import { memo, type ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { isCalibrationExpired, type Instrument } from '../../domain/instrument';
import { findRow, removeRow } from '../../domain/rows';
import { joinParts } from '../../domain/text';
import type { CalendarDate } from '../../domain/time';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatValues';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { useSetting, useSettingsActions, useSettingsStore } from '../../providers/SettingsProvider';

function describeCalibration(instrument: Instrument, testDate: CalendarDate): string | undefined {
  if (instrument.calibrationDueDate === null) return undefined;
  const date = formatDate(instrument.calibrationDueDate);
  return isCalibrationExpired(instrument, testDate)
    ? t('editor.identity.calibrationExpired', { date })
    : t('editor.identity.calibrationDue', { date });
}

function formatInstrumentName({ model, serialNo }: Instrument): string {
  return joinParts([model, serialNo]);
}

function isNamed(instrument: Instrument): boolean {
  return formatInstrumentName(instrument) !== '';
}

export const InstrumentPicker = memo(function InstrumentPicker(): ReactNode {
  const navigation = useEditorNavigation();
  const used = useEditorState((state) => state.sheet.instruments);
  const testDate = useEditorState((state) => state.sheet.testDate);
  const owned = useSetting('instruments');
  const settingsStore = useSettingsStore();
  const { editSheet } = useEditorActions();
  const { updateSettings } = useSettingsActions();

  // The sheet's own copy is what prints, so it is shown even if Settings has changed since.
  const choices = [
    ...owned.map((instrument) => findRow(used, instrument.id) ?? instrument),
    ...used.filter((instrument) => !findRow(owned, instrument.id)),
  ].filter(isNamed);

  function setInstruments(instruments: Instrument[]): void {
    editSheet(
      (sheet) => ({ ...sheet, instruments }),
      () => updateSettings({ lastInstrumentIds: instruments.map(({ id }) => id) }),
    );
  }

  function toggleInstrument(instrument: Instrument): void {
    setInstruments(
      used.includes(instrument) ? removeRow(used, instrument.id) : [...used, instrument],
    );
  }

  /** Opens the list in Settings, and on return ticks whatever was added there. */
  function addInstrument(): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const { instruments } = settingsStore.getState().settings;
      const added = instruments.filter(isNamed).filter(({ id }) => !findRow(choices, id));
      if (added.length > 0) setInstruments([...used, ...added]);
    });
    navigation.navigate('Instruments');
  }

  return (
    <Section title={t('editor.identity.instruments')}>
      <ListCard>
        {choices.map((instrument) => {
          const isExpired = isCalibrationExpired(instrument, testDate);
          return (
            <ListRow
              key={instrument.id}
              role="checkbox"
              aria-checked={used.includes(instrument)}
              icon={isExpired ? 'alert-outline' : 'gauge'}
              tone={isExpired ? 'fail' : 'neutral'}
              title={formatInstrumentName(instrument)}
              subtitle={describeCalibration(instrument, testDate)}
              subtitleTone={isExpired ? 'fail' : 'neutral'}
              trailing={<CheckMark isChecked={used.includes(instrument)} />}
              onPress={() => toggleInstrument(instrument)}
            />
          );
        })}
        <ListRow icon="plus" title={t('editor.identity.addInstrument')} onPress={addInstrument} />
      </ListCard>
    </Section>
  );
});
