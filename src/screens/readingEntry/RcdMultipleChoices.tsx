import type { ReactNode } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { RCD_MULTIPLES, type RcdMultiple } from '../../domain/rcdLimit';
import { hasValue, type Reading } from '../../domain/reading';
import { addReadings } from '../../domain/readingEdits';
import { changeRcdMultiple, findRcdTest, planRcdRound } from '../../domain/testerSetting';
import { useReadingContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import { formatRcdMultiple, formatReadingValue } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions, useEditorStore } from '../../providers/EditorProvider';

type Intent = 'change' | 'add' | 'addRound';

const CHOICES = RCD_MULTIPLES.map((value) => ({ value, label: formatRcdMultiple(value) }));

export function RcdMultipleChoices({ reading }: { reading: Reading }): ReactNode {
  const navigation = useEditorNavigation();
  const store = useEditorStore();
  const { editSheet } = useEditorActions();
  const { showDialog } = useDialogs();
  const { limits, createId } = useReadingContext();

  function addReading(rcdMultiple: RcdMultiple, isForEveryRcd: boolean): void {
    const { kind, conductor, circuitId } = reading;
    const readingId = createId();
    const context = { limits, createId: () => readingId };
    editSheet(
      (sheet) => {
        const edited = addReadings(sheet, [{ kind, conductor, circuitId, rcdMultiple }], context);
        const round = isForEveryRcd ? planRcdRound(edited, rcdMultiple) : [];
        return addReadings(edited, round, { limits, createId });
      },
      () => navigation.setParams({ readingId }),
    );
  }

  // Relabelling a value unasked would turn "No trip" at ×1 into a pass at ×½.
  function askForIntent(rcdMultiple: RcdMultiple): Promise<Intent | null> {
    const intents: Intent[] = reading.circuitId ? ['change', 'add', 'addRound'] : ['change', 'add'];
    const values = { multiple: formatRcdMultiple(rcdMultiple), value: formatReadingValue(reading) };
    return showDialog({
      title: t('readings.multiple.title', values),
      actions: intents.map((value) => ({
        value,
        label: t(`readings.multiple.${value}`, values),
        variant: 'tonal',
      })),
    });
  }

  async function chooseMultiple(rcdMultiple: RcdMultiple): Promise<void> {
    if (rcdMultiple === reading.rcdMultiple) return;
    const existing = findRcdTest(store.getState().sheet, reading.circuitId, rcdMultiple);
    if (existing?.conductor === reading.conductor) {
      navigation.setParams({ readingId: existing.id });
      return;
    }
    const intent = hasValue(reading) ? await askForIntent(rcdMultiple) : 'change';
    if (intent === 'add' || intent === 'addRound') addReading(rcdMultiple, intent === 'addRound');
    if (intent === 'change')
      editSheet((sheet) => changeRcdMultiple(sheet, reading, rcdMultiple, { limits, createId }));
  }

  return (
    <ChoiceGroup
      label={t('readings.entry.testCurrent')}
      choices={CHOICES}
      minChoiceWidth={36}
      value={reading.rcdMultiple}
      onChange={(multiple) => void chooseMultiple(multiple)}
    />
  );
}
