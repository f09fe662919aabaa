import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ResultBar } from '../../components/ResultBar';
import { RESULT_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { hasValue, type Reading } from '../../domain/reading';
import { countResults } from '../../domain/readingResult';
import { findResumeReading } from '../../domain/readingSequence';
import { findRow } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';

function describeResume(sheet: Sheet, reading: Reading): string {
  const kind = t(`readings.kindInSentence.${reading.kind}`);
  const hasStarted = sheet.readings.some((other) => other.kind === reading.kind && hasValue(other));
  const action = hasStarted ? t('readings.continue', { kind }) : t('readings.start', { kind });
  const circuit = findRow(sheet.circuits, reading.circuitId);
  return circuit ? t('readings.atCircuit', { action, number: circuit.number }) : action;
}

/** Shows how far the testing has come, and leads to where the fitter stopped. */
export function ProgressCard({ sheet }: { sheet: Sheet }): ReactNode {
  const navigation = useEditorNavigation();
  const counts = countResults(sheet.readings);
  const testedCount = counts.pass + counts.fail;
  const resumeReading = findResumeReading(sheet);
  return (
    <Card>
      <Row>
        <Text preset="strong" fillsRow>
          {t('readings.progress', { testedCount, totalCount: testedCount + counts.notTested })}
        </Text>
        {counts.fail > 0 && (
          <Badge
            {...RESULT_APPEARANCE.fail}
            label={t('terms.resultCount.fail', { total: counts.fail })}
          />
        )}
      </Row>
      <ResultBar counts={counts} />
      {resumeReading && (
        <Button
          label={describeResume(sheet, resumeReading)}
          onPress={() => navigation.navigate('Reading', { readingId: resumeReading.id })}
        />
      )}
    </Card>
  );
}
