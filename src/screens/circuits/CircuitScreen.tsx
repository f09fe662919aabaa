import { useCallback, type ReactNode } from 'react';

import { Card, ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { MAX_CIRCUIT_NUMBER_LENGTH, type Circuit } from '../../domain/circuit';
import { updateCircuit } from '../../domain/circuitEdits';
import { getSupersededIds } from '../../domain/readingResult';
import { getSequence } from '../../domain/readingSequence';
import { useReadingContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { AddReadingButton } from '../readings/AddReadingButton';
import { ReadingRow } from '../readings/ReadingRow';
import { CircuitDesignFields } from './CircuitDesignFields';
import { CircuitActions } from './CircuitActions';

export function CircuitScreen({ route, navigation }: EditorScreenProps<'Circuit'>): ReactNode {
  const { circuitId } = route.params;
  const sheet = useSheet();
  const { editSheet } = useEditorActions();
  const context = useReadingContext();
  const changeCircuit = useCallback(
    (changes: Partial<Circuit>) =>
      editSheet((current) => updateCircuit(current, circuitId, changes, context)),
    [circuitId, context, editSheet],
  );

  const index = sheet.circuits.findIndex(({ id }) => id === circuitId);
  const circuit = sheet.circuits[index];
  const nextCircuit = sheet.circuits[index + 1];
  if (!circuit) return null;
  const readings = getSequence(sheet, circuitId);
  const isNumberTaken = sheet.circuits.some(
    (other) => other !== circuit && other.number.trim() === circuit.number.trim(),
  );
  const supersededIds = getSupersededIds(readings);

  const nextAction = nextCircuit && {
    label: t('circuits.next'),
    onPress: () => navigation.setParams({ circuitId: nextCircuit.id }),
  };
  return (
    <EditorSubScreen
      key={circuitId}
      title={t('terms.circuitNumber', { number: circuit.number })}
      subtitle={t('circuits.position', { position: index + 1, total: sheet.circuits.length })}
      actions={<CircuitActions circuitId={circuitId} isFirst={index === 0} isLast={!nextCircuit} />}
      nextAction={nextAction}
    >
      <Card>
        <TextField
          label={t('circuits.description')}
          value={circuit.description}
          onChange={(description) => changeCircuit({ description })}
        />
        <TextField
          label={t('circuits.number')}
          isCode
          maxLength={MAX_CIRCUIT_NUMBER_LENGTH}
          value={circuit.number}
          error={isNumberTaken ? t('circuits.numberTaken') : undefined}
          onChange={(number) => changeCircuit({ number })}
        />
      </Card>
      <ListCard>
        <SwitchRow
          title={t('terms.spare')}
          subtitle={t('circuits.spareHint')}
          value={circuit.isSpare}
          onChange={(isSpare) => changeCircuit({ isSpare })}
        />
      </ListCard>
      <Section title={t('terms.section.Readings')}>
        {readings.length > 0 && (
          <ListCard>
            {readings.map((reading) => (
              <ReadingRow
                key={reading.id}
                reading={reading}
                isSuperseded={supersededIds.has(reading.id)}
              />
            ))}
          </ListCard>
        )}
        <AddReadingButton circuitId={circuitId} />
      </Section>
      <CircuitDesignFields
        protection={circuit.protection}
        phaseCount={circuit.phaseCount}
        cableSizeMm2={circuit.cableSizeMm2}
        onChange={changeCircuit}
      />
    </EditorSubScreen>
  );
}
