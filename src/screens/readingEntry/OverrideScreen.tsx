import { useState, type ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { RESULT_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { PASS_FAIL, type PassFail } from '../../domain/reading';
import { setOverride, setReadingNote } from '../../domain/readingEdits';
import { assessReading } from '../../domain/readingResult';
import { findRow } from '../../domain/rows';
import { isBlank } from '../../domain/text';
import { t } from '../../i18n';
import { formatReadingName, formatReadingValue } from '../../i18n/formatReading';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';

const RESULT_CHOICES = PASS_FAIL.map((value) => ({ value, ...RESULT_APPEARANCE[value] }));

export function OverrideScreen({ route, navigation }: EditorScreenProps<'Override'>): ReactNode {
  const { readingId } = route.params;
  const { readings, circuits } = useSheet();
  const { editSheet } = useEditorActions();
  const reading = findRow(readings, readingId);
  const [chosenResult, setChosenResult] = useState(reading?.overrideResult ?? null);
  const [showsErrors, setShowsErrors] = useState(false);
  if (!reading) return null;
  const hasReason = !isBlank(reading.note);

  function applyOverride(result: PassFail | null): void {
    editSheet((sheet) => setOverride(sheet, readingId, result), navigation.goBack);
  }

  function submitOverride(): void {
    if (chosenResult !== null && hasReason) applyOverride(chosenResult);
    else setShowsErrors(true);
  }

  return (
    <EditorSubScreen
      title={t('readings.override.title')}
      subtitle={formatReadingName(reading, circuits)}
      backKind="close"
      footer={null}
    >
      <Card>
        <Row>
          <Text fillsRow numberOfLines={2}>
            {t('readings.override.computed', { value: formatReadingValue(reading) })}
          </Text>
          <Badge {...RESULT_APPEARANCE[assessReading(reading).computedResult]} />
        </Row>
      </Card>
      <Card>
        <ChoiceGroup
          label={t('readings.override.result')}
          showsLabel
          choices={RESULT_CHOICES}
          value={chosenResult}
          onChange={setChosenResult}
        />
        {showsErrors && chosenResult === null && (
          <ErrorText message={t('readings.override.missingResult')} />
        )}
        <TextField
          label={t('readings.override.reason')}
          multiline
          value={reading.note}
          error={showsErrors && !hasReason ? t('readings.override.missingReason') : undefined}
          onChange={(note) => editSheet((sheet) => setReadingNote(sheet, readingId, note))}
        />
        <Button label={t('readings.override.save')} onPress={submitOverride} />
        {reading.overrideResult !== null && (
          <Button
            label={t('readings.override.remove')}
            variant="tonal"
            onPress={() => applyOverride(null)}
          />
        )}
      </Card>
      <Notice tone="warning" message={t('readings.override.hint')} />
    </EditorSubScreen>
  );
}
