import { addReadingDefect } from '../../domain/defect';
import { UNIT_BY_KIND, type Reading } from '../../domain/reading';
import type { Sheet } from '../../domain/sheet';
import { t } from '../../i18n';
import { formatPassLimit, formatReadingName, formatReadingValue } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions } from '../../providers/EditorProvider';

function describeFailure(reading: Reading, sheet: Sheet): string {
  const description = t('readings.entry.defectDescription', {
    name: formatReadingName(reading, sheet.circuits),
    value: formatReadingValue(reading),
  });
  if (reading.kind === 'polarity') return description;
  return `${description} (${formatPassLimit(reading.passLimit, UNIT_BY_KIND[reading.kind])})`;
}

export function useLogDefect(): (reading: Reading) => void {
  const navigation = useEditorNavigation();
  const { editSheet } = useEditorActions();
  return (reading) =>
    editSheet(
      (sheet) => addReadingDefect(sheet, reading.id, describeFailure(reading, sheet)),
      () => navigation.navigate('Defect', { defectId: reading.id }),
    );
}
