import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Columns, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { PHASE_COUNTS, type PhaseCount } from '../../domain/conductors';
import { addReadings } from '../../domain/readingEdits';
import type { Sheet } from '../../domain/sheet';
import { planStandardTests } from '../../domain/standardTests';
import { useReadingContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';

/** The empty state of the Readings tab. */
export function StandardTestsCard({ sheet }: { sheet: Sheet }): ReactNode {
  const { editSheet } = useEditorActions();
  const context = useReadingContext();

  function addStandardTests(phaseCount: PhaseCount): void {
    editSheet((current) => addReadings(current, planStandardTests(current, phaseCount), context));
  }

  return (
    <Card>
      <Row>
        <IconDisc icon="playlist-check" />
        <Text preset="cardTitle" role="heading" fillsRow>
          {t('readings.standardTests.title')}
        </Text>
      </Row>
      <Text color="neutral">
        {t('readings.standardTests.message', {
          equipment: t(`terms.equipmentType.${sheet.equipmentType}`),
        })}
      </Text>
      <Columns>
        {PHASE_COUNTS.map((phaseCount) => (
          <Button
            key={phaseCount}
            label={t(`terms.phaseCount${phaseCount}`)}
            variant="tonal"
            onPress={() => addStandardTests(phaseCount)}
          />
        ))}
      </Columns>
    </Card>
  );
}
