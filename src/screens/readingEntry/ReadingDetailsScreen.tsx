import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { NumberField } from '../../components/NumberField';
import { TextField } from '../../components/TextField';
import { listConductorChoices } from '../../domain/conductors';
import { setReadingConductor, setReadingNote, setTestVoltage } from '../../domain/readingEdits';
import { findRow } from '../../domain/rows';
import { t } from '../../i18n';
import { formatReadingName } from '../../i18n/formatReading';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';

export function ReadingDetailsScreen({ route }: EditorScreenProps<'ReadingDetails'>): ReactNode {
  const { readingId, focusedField } = route.params;
  const { readings, circuits, equipmentType } = useSheet();
  const { editSheet } = useEditorActions();
  const reading = findRow(readings, readingId);
  if (!reading) return null;

  function setConductor(conductor: string): void {
    editSheet((sheet) => setReadingConductor(sheet, readingId, conductor));
  }

  return (
    <EditorSubScreen
      title={t('readings.details.title')}
      subtitle={formatReadingName(reading, circuits)}
    >
      {reading.retestOfId === null && (
        <Card>
          <TextField
            label={t('readings.entry.conductor')}
            isCode
            autoFocus={focusedField === 'conductor'}
            value={reading.conductor}
            onChange={setConductor}
          />
          <ChipGroup label={t('readings.details.usualConductors')}>
            {listConductorChoices(reading.kind, equipmentType).map((conductor) => (
              <Chip
                key={conductor}
                label={conductor}
                isSelected={conductor === reading.conductor}
                onPress={() => setConductor(conductor)}
              />
            ))}
          </ChipGroup>
        </Card>
      )}
      <Card>
        {reading.kind === 'insulationResistance' && reading.retestOfId === null && (
          <NumberField
            label={t('readings.entry.testVoltage')}
            suffix="V"
            rules={{ isPositive: true }}
            autoFocus={focusedField === 'testVoltage'}
            value={reading.testVoltageV}
            onChange={(voltage) => editSheet((sheet) => setTestVoltage(sheet, readingId, voltage))}
          />
        )}
        <TextField
          label={t('readings.entry.note')}
          multiline
          autoFocus={focusedField === 'note'}
          value={reading.note}
          onChange={(note) => editSheet((sheet) => setReadingNote(sheet, readingId, note))}
        />
      </Card>
    </EditorSubScreen>
  );
}
