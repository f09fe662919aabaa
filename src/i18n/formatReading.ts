import type { Circuit } from '../domain/circuit';
import { formatDecimal } from '../domain/decimal';
import type { PassLimit } from '../domain/measurement';
import type { Unit } from '../domain/measurementParser';
import type { Protection } from '../domain/protection';
import type { RcdMultiple, RcdType } from '../domain/rcdLimit';
import { UNIT_BY_KIND, type Reading } from '../domain/reading';
import { assessReading } from '../domain/readingResult';
import { findRow } from '../domain/rows';
import { joinParts } from '../domain/text';
import { t } from '.';

/** Returns the value as measured (">999"), and its unit if the value is a number. */
export function getValueParts(reading: Reading): { text: string; unit: Unit | null } {
  if (reading.passFail) return { text: t(`terms.polarity.${reading.passFail}`), unit: null };
  const { measurement } = assessReading(reading);
  if (reading.kind === 'polarity' || measurement.type !== 'quantity') {
    return { text: reading.valueText.trim(), unit: null };
  }
  return { text: measurement.comparator + measurement.digits, unit: UNIT_BY_KIND[reading.kind] };
}

/** ">999 MΩ", "Correct" or "LIM". Empty for a reading with no value. */
export function formatReadingValue(reading: Reading): string {
  const { text, unit } = getValueParts(reading);
  return joinParts([text, unit], ' ');
}

/** "min 1 MΩ" */
export function formatPassLimit(passLimit: PassLimit | null, unit: Unit): string {
  if (passLimit === null) return t('terms.limit.missing');
  switch (passLimit.limitType) {
    case 'noTrip':
      return t('terms.limit.noTrip');
    case 'between':
      return t('terms.limit.between', { ...passLimit, unit });
    default:
      return t(`terms.limit.${passLimit.limitType}`, {
        value: formatDecimal(passLimit.limit),
        unit,
      });
  }
}

export function formatRcdMultiple(multiple: RcdMultiple): string {
  return multiple === 0.5 ? '×½' : `×${multiple}`;
}

function formatRcdName(rcdType: RcdType): string {
  return t('terms.rcdName', { type: t(`terms.rcdType.${rcdType}`) });
}

/** "C20, AS/NZS 3000", "default" or "entered". */
export function formatLimitBasis({
  limitBasis,
  passLimit,
}: Pick<Reading, 'limitBasis' | 'passLimit'>): string {
  if (limitBasis.source === 'breaker') {
    const { curve, ratingA, standard } = limitBasis;
    return `${curve}${formatDecimal(ratingA)}, ${t(`terms.standard.${standard}`)}`;
  }
  if (limitBasis.source === 'rcd') return formatRcdName(limitBasis.rcdType);
  if (limitBasis.source === 'otherDevice' && passLimit === null) {
    return t('terms.limitBasis.otherDeviceMissing');
  }
  return t(`terms.limitBasis.${limitBasis.source}`);
}

/** The tester's setting: "500 V" for insulation, "×5" for an RCD, otherwise empty. */
export function formatTestSetting({ testVoltageV, rcdMultiple }: Reading): string {
  if (rcdMultiple !== null) return formatRcdMultiple(rcdMultiple);
  return testVoltageV === null ? '' : `${formatDecimal(testVoltageV)} V`;
}

/** "Circuit 3 · Office power" */
export function formatCircuitName({ number, description }: Circuit): string {
  return joinParts([t('terms.circuitNumber', { number }), description]);
}

/** "Circuit 3, Insulation resistance L–E" */
export function formatReadingName(reading: Reading, circuits: Circuit[]): string {
  const circuit = findRow(circuits, reading.circuitId);
  const test = joinParts([t(`terms.readingKind.${reading.kind}`), reading.conductor], ' ');
  return joinParts([circuit && t('terms.circuitNumber', { number: circuit.number }), test], ', ');
}

/** "C20" or "gG fuse 63 A". Empty if no device is named. */
export function formatDevice({ deviceType, deviceName, ratingA }: Protection): string {
  if (deviceType === null) return '';
  const rating = ratingA === null ? '' : formatDecimal(ratingA);
  if (deviceType !== 'other') return deviceType + rating;
  return joinParts([deviceName.trim() || t('terms.otherDevice'), rating && `${rating} A`], ' ');
}

/** "30 mA" or "Selective RCD 300 mA". Empty if there is no RCD. */
export function formatRcd({ rcdType, rcdRatingMa }: Protection): string {
  if (rcdType === null) return '';
  if (rcdRatingMa === null) return formatRcdName(rcdType);
  const rating = `${formatDecimal(rcdRatingMa)} mA`;
  return rcdType === 'general' ? rating : `${formatRcdName(rcdType)} ${rating}`;
}

/** "C20 · 30 mA" */
export function formatProtection(protection: Protection): string {
  return joinParts([formatDevice(protection), formatRcd(protection)]);
}
