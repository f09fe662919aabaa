import { formatDecimal } from '../../domain/decimal';
import type { PassLimit } from '../../domain/measurement';
import type { MeasurementError, Unit } from '../../domain/measurementParser';
import { UNIT_BY_KIND, type Reading } from '../../domain/reading';
import { assessReading } from '../../domain/readingResult';
import { t } from '../../i18n';
import { formatPassLimit } from '../../i18n/formatReading';

type ComparedVerdict = 'withinLimit' | 'belowMinimum' | 'aboveMaximum';

function describeError(error: MeasurementError, unit: Unit): string {
  if (error === 'wrongUnit') return t('readings.entry.error.wrongUnit', { unit });
  if (error === 'ambiguousPrefix') return t('readings.entry.error.ambiguousPrefix');
  if (error === 'unfinished') return t('readings.entry.error.unfinished');
  return t(`common.numberError.${error}`);
}

function describeComparison(verdict: ComparedVerdict, passLimit: PassLimit, unit: Unit): string {
  if (passLimit.limitType === 'noTrip') return t('readings.entry.verdict.noTrip');
  if (passLimit.limitType === 'between') {
    const key = verdict === 'withinLimit' ? 'withinInterval' : 'outsideInterval';
    return t(`readings.entry.verdict.${key}`, { limit: formatPassLimit(passLimit, unit) });
  }
  const passKey = passLimit.limitType === 'min' ? 'meetsMinimum' : 'withinMaximum';
  return t(`readings.entry.verdict.${verdict === 'withinLimit' ? passKey : verdict}`, {
    limit: `${formatDecimal(passLimit.limit)} ${unit}`,
  });
}

/** Explains a reading's result: "Below the 1 MΩ minimum". */
export function describeVerdict(reading: Reading): string {
  const { measurement, verdict, computedResult } = assessReading(reading);
  if (reading.overrideResult !== null) {
    return t('readings.entry.verdict.overridden', { result: t(`terms.result.${computedResult}`) });
  }
  if (verdict === 'skipped') return t('readings.entry.verdict.skipped');
  if (reading.kind === 'polarity') {
    return t(`readings.entry.polarityVerdict.${computedResult}`);
  }

  const unit = UNIT_BY_KIND[reading.kind];
  if (measurement.type === 'invalid') return describeError(measurement.error, unit);
  if (reading.passLimit === null) return t('readings.entry.verdict.missingLimit');
  switch (verdict) {
    case 'withinLimit':
    case 'belowMinimum':
    case 'aboveMaximum':
      return describeComparison(verdict, reading.passLimit, unit);
    case 'tripped':
    case 'indeterminate':
      return t(`readings.entry.verdict.${verdict}`);
    default:
      return t('readings.entry.verdict.empty', { limit: formatPassLimit(reading.passLimit, unit) });
  }
}
