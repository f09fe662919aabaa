import { isCalibrationExpired, type Instrument } from '../../domain/instrument';
import { hasValue, isLiveTest } from '../../domain/reading';
import type { Sheet } from '../../domain/sheet';
import { getReviewerName } from '../../domain/signature';
import { isBlank, joinParts } from '../../domain/text';
import type { CalendarDate, Timestamp } from '../../domain/time';
import { t } from '../../i18n';
import { formatProtection } from '../../i18n/formatReading';
import { formatDate } from '../../i18n/formatValues';
import type { Html } from '../html';
import { formatQuantity, formatYesNo } from '../reportText';
import { renderChip } from './chips';
import { EMPTY_VALUE, renderFieldRows, renderSection, renderTimestamp, type Field } from './layout';
import { renderTables, type Column } from './table';

const INSTRUMENT_COLUMNS: Column[] = [
  [t('report.field.instrument'), 36],
  [t('report.field.serialNo'), 24],
  [t('report.field.calibrationDue'), 18],
  [t('report.field.calibration'), 22],
];

export function renderIdentity(sheet: Sheet): Html {
  const fields: Field[] = [
    [t('report.field.site'), sheet.site],
    [t('report.field.location'), sheet.location],
    [t('report.field.client'), sheet.client],
    [t('report.field.jobNo'), sheet.jobNo],
    [t('report.field.equipmentType'), t(`terms.equipmentType.${sheet.equipmentType}`)],
    [t('report.field.board'), sheet.board],
    [t('report.field.circuit'), sheet.circuit],
    [t('report.field.assetTag'), sheet.assetTag],
    [t('report.field.rating'), formatQuantity(sheet.ratingA, 'A')],
    [t('report.field.voltage'), formatQuantity(sheet.voltageV, 'V')],
    [t('report.field.protection'), formatProtection(sheet.protection)],
    [t('report.field.standard'), sheet.standard ? t(`terms.standard.${sheet.standard}`) : ''],
    [t('report.field.testType'), t(`terms.testType.${sheet.testType}`)],
    [t('report.field.testDate'), formatDate(sheet.testDate)],
    [t('report.field.technician'), sheet.technician],
    [t('report.field.reviewer'), getReviewerName(sheet)],
  ];
  return renderSection(t('report.section.identity'), renderFieldRows(fields));
}

/** A sheet with live tests always gets these, so it never implies that they ran under lockout. */
function listSupplyFields({ supplyRestoredAt, supplyRestoredBy, readings }: Sheet): Field[] {
  if (supplyRestoredAt !== null) {
    return [
      [t('terms.supplyRestored'), renderTimestamp(supplyRestoredAt)],
      [t('report.field.restoredBy'), supplyRestoredBy],
    ];
  }
  const hasLiveTest = readings.some((reading) => isLiveTest(reading.kind) && hasValue(reading));
  return hasLiveTest ? [[t('terms.supplyRestored'), t('report.notRecorded')]] : [];
}

export function renderSafety(sheet: Sheet): Html {
  const notConfirmed = renderChip(t('report.notConfirmed'), 'fail');
  const renderStep = (timestamp: Timestamp | null): Html =>
    timestamp ? renderTimestamp(timestamp) : notConfirmed;
  const fields: Field[] = [
    [t('terms.safetyCheck.isolationConfirmedAt'), renderStep(sheet.isolationConfirmedAt)],
    [t('terms.safetyCheck.locksAppliedAt'), renderStep(sheet.locksAppliedAt)],
    [t('report.field.zeroEnergy'), renderStep(sheet.zeroEnergyAt)],
    [t('terms.safetyCheck.testerProved'), sheet.testerProved ? t('common.yes') : notConfirmed],
    [t('report.field.permit'), sheet.permitNo],
    [t('report.field.lockout'), sheet.lockoutRef],
    ...listSupplyFields(sheet),
  ];
  return renderSection(t('report.section.safety'), renderFieldRows(fields));
}

function renderCalibration(instrument: Instrument, testDate: CalendarDate): Html {
  if (instrument.calibrationDueDate === null) return renderChip(t('report.notRecorded'), 'neutral');
  return isCalibrationExpired(instrument, testDate)
    ? renderChip(t('report.calibration.expired'), 'fail')
    : renderChip(t('report.calibration.valid'), 'pass');
}

export function renderInstruments({ instruments, testDate }: Sheet): Html {
  const rows = instruments.map((instrument) => ({
    cells: [
      instrument.model,
      instrument.serialNo,
      instrument.calibrationDueDate ? formatDate(instrument.calibrationDueDate) : EMPTY_VALUE,
      renderCalibration(instrument, testDate),
    ],
  }));
  return renderSection(t('report.section.instruments'), renderTables(INSTRUMENT_COLUMNS, rows));
}

export function renderLabels(sheet: Sheet): Html {
  const { labelStatus, drawingRev } = sheet;
  const revision = !isBlank(drawingRev) && t('report.drawingRevision', { revision: drawingRev });
  const fields: Field[] = [
    [t('report.field.labelStatus'), labelStatus ? t(`terms.labelStatus.${labelStatus}`) : ''],
    [t('report.field.labelText'), sheet.labelText],
    [t('report.field.drawing'), joinParts([sheet.drawingNo, revision], ' ')],
    [t('report.field.asBuilt'), formatYesNo(sheet.asBuiltUpdated)],
  ];
  return renderSection(t('report.section.labels'), renderFieldRows(fields));
}
