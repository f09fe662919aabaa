import { useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { ListItemField } from '../../components/ListItemField';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { isCalibrationExpired, type Instrument } from '../../domain/instrument';
import { insertAt, removeRow, upsertRow } from '../../domain/rows';
import { createTimestamp, getCalendarDate } from '../../domain/time';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useUnusedId } from '../../hooks/useUnusedId';
import { t } from '../../i18n';
import { useSetting, useSettingsActions } from '../../providers/SettingsProvider';
import { SettingsPage } from './SettingsPage';

export function InstrumentsScreen(): ReactNode {
  const instruments = useSetting('instruments');
  const { editSetting } = useSettingsActions();
  const showUndoToast = useUndoToast();
  const [today] = useState(() => getCalendarDate(createTimestamp()));
  const id = useUnusedId(instruments);
  const newInstrument: Instrument = { id, model: '', serialNo: '', calibrationDueDate: null };

  function saveInstrument(instrument: Instrument): void {
    editSetting('instruments', (current) => upsertRow(current, instrument));
  }

  function removeInstrument(instrument: Instrument, index: number): void {
    editSetting('instruments', (current) => removeRow(current, instrument.id));
    showUndoToast(t('settings.instruments.removed'), () =>
      editSetting('instruments', (current) => insertAt(current, index, instrument)),
    );
  }

  return (
    <SettingsPage title={t('settings.instruments.title')}>
      {[...instruments, newInstrument].map((instrument, index) => {
        const isNew = instrument === newInstrument;
        return (
          <Card key={instrument.id}>
            <ListItemField
              label={t(isNew ? 'settings.instruments.add' : 'settings.instruments.model')}
              isCode
              autoCapitalize="words"
              value={instrument.model}
              onChange={(model) => saveInstrument({ ...instrument, model })}
              onRemove={isNew ? undefined : () => removeInstrument(instrument, index)}
            />
            {!isNew && (
              <>
                <TextField
                  label={t('settings.instruments.serialNo')}
                  isCode
                  value={instrument.serialNo}
                  onChange={(serialNo) => saveInstrument({ ...instrument, serialNo })}
                />
                <DateField
                  label={t('settings.instruments.calibrationDue')}
                  value={instrument.calibrationDueDate}
                  onChange={(date) => saveInstrument({ ...instrument, calibrationDueDate: date })}
                />
              </>
            )}
            {isCalibrationExpired(instrument, today) && (
              <Notice tone="fail" message={t('settings.instruments.expired')} />
            )}
          </Card>
        );
      })}
      <Notice tone="neutral" message={t('settings.instruments.hint')} />
    </SettingsPage>
  );
}
