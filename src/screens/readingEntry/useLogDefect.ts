import { createDefect } from '../../domain/defect';
import { UNIT_BY_KIND, type Reading } from '../../domain/reading';
import { findRow } from '../../domain/rows';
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

/** The defect takes the reading's id, so logging it again opens it instead of adding another. */
function addReadingDefect(sheet: Sheet, reading: Reading): Sheet {
  if (findRow(sheet.defects, reading.id)) return sheet;
  const description = describeFailure(reading, sheet);
  const defect = { ...createDefect(reading.id), description, severity: 'major' as const };
  return { ...sheet, defects: [...sheet.defects, defect] };
}

export function useLogDefect(): (reading: Reading) => void {
  const navigation = useEditorNavigation();
  const { editSheet } = useEditorActions();
  return (reading) =>
    editSheet(
      (sheet) => addReadingDefect(sheet, reading),
      () => navigation.navigate('Defect', { defectId: reading.id }),
    );
}
