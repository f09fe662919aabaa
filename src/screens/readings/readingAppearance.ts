import { RESULT_APPEARANCE, type Appearance } from '../../components/stateAppearance';
import type { Reading } from '../../domain/reading';
import { getResult, isUnresolved } from '../../domain/readingResult';
import { t } from '../../i18n';

/** A value that cannot be judged stands out from one that has not been entered. */
export function getReadingAppearance(reading: Reading): Appearance {
  if (isUnresolved(reading)) {
    return { label: t('readings.check'), tone: 'warning', icon: 'alert-outline' };
  }
  return RESULT_APPEARANCE[getResult(reading)];
}
