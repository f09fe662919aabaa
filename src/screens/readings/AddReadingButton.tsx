import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { READING_KINDS } from '../../domain/reading';
import { addReadings } from '../../domain/readingEdits';
import { planExtraTest } from '../../domain/standardTests';
import { useReadingContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions } from '../../providers/EditorProvider';

/** Asks for the kind, adds one reading to the sheet or to a circuit, and opens it. */
export function AddReadingButton({ circuitId }: { circuitId: string | null }): ReactNode {
  const navigation = useEditorNavigation();
  const { showDialog } = useDialogs();
  const { editSheet } = useEditorActions();
  const { limits, createId } = useReadingContext();

  async function addReading(): Promise<void> {
    const kind = await showDialog({
      title: t('readings.chooseKind'),
      actions: READING_KINDS.map((value) => ({
        value,
        label: t(`terms.readingKind.${value}`),
        variant: 'tonal',
      })),
    });
    if (kind === null) return;

    const readingId = createId();
    const context = { limits, createId: () => readingId };
    editSheet(
      (sheet) => addReadings(sheet, [planExtraTest(sheet, kind, circuitId)], context),
      () => navigation.navigate('Reading', { readingId, circuitId: circuitId ?? undefined }),
    );
  }

  return (
    <Button
      label={t('readings.add')}
      icon="plus"
      variant={circuitId ? 'tonal' : 'primary'}
      onPress={() => void addReading()}
    />
  );
}
