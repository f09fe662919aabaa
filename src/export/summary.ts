import { getOpenDefects, type Defect } from '../domain/defect';
import { computeEstimateTotals } from '../domain/estimate';
import { listBlockers } from '../domain/readiness';
import type { Reading } from '../domain/reading';
import { countResults, getCurrentReadings, getResult } from '../domain/readingResult';
import { isIsolationProven } from '../domain/safety';
import type { Settings } from '../domain/settings';
import type { Sheet } from '../domain/sheet';
import { getReviewerName } from '../domain/signature';
import { summarizeSheet } from '../domain/sheetSummary';
import { isBlank, joinParts } from '../domain/text';
import { getClockTime } from '../domain/time';
import { t } from '../i18n';
import { formatReadingName, formatReadingValue } from '../i18n/formatReading';
import { formatDate, formatMoney } from '../i18n/formatValues';
import {
  formatHeadline,
  formatHoldPoint,
  formatProvisional,
  getLimitParts,
  listCaveats,
  truncateList,
} from './reportText';

const MAX_LIST_LENGTH = 20;

type CostSettings = Pick<Settings, 'currency' | 'includesCostEstimate'>;

/** Empty if `value` is blank. */
function formatLine(label: string, value: string): string {
  return isBlank(value) ? '' : `${label}: ${value.trim()}`;
}

function formatList(heading: string, items: string[]): string[] {
  const lines = truncateList(items, MAX_LIST_LENGTH).map(
    (item) => `• ${item.replace(/\s+/g, ' ')}`,
  );
  return lines.length === 0 ? [] : [heading, ...lines];
}

function listIdentityLines(sheet: Sheet): string[] {
  const blockerCount = listBlockers(sheet).length;
  const circuitCount = sheet.circuits.length;
  return [
    t('report.summary.title'),
    blockerCount > 0 ? t('report.summary.incomplete', { count: blockerCount }) : '',
    formatLine(t('report.field.site'), joinParts([sheet.site, sheet.location], ', ')),
    joinParts([
      formatLine(t('report.field.board'), sheet.board),
      formatLine(t('report.field.circuit'), sheet.circuit),
      circuitCount > 0 && t('terms.circuitCount', { count: circuitCount }),
    ]),
    formatLine(t('report.field.assetTag'), sheet.assetTag),
    formatLine(t('report.field.client'), sheet.client),
    formatLine(t('report.field.jobNo'), sheet.jobNo),
    `${t(`terms.testType.${sheet.testType}`)}, ${formatDate(sheet.testDate)}`,
    formatLine(t('report.field.technician'), sheet.technician),
  ];
}

function formatIsolation(sheet: Sheet): string {
  const { zeroEnergyAt, permitNo, lockoutRef } = sheet;
  const state =
    zeroEnergyAt && isIsolationProven(sheet)
      ? t('report.summary.proven', { time: getClockTime(zeroEnergyAt) })
      : t('report.summary.notProven');
  const permit = !isBlank(permitNo) && t('report.summary.permit', { number: permitNo });
  const lockout = !isBlank(lockoutRef) && t('report.summary.lockout', { reference: lockoutRef });
  return permit || lockout ? `${state} (${joinParts([permit, lockout], ', ')})` : state;
}

function formatResults(readings: Reading[]): string {
  const { pass, fail, notTested, overridden } = countResults(readings);
  const parts = [
    t('report.summary.readingCount', { count: pass + fail + notTested }),
    t('terms.resultCount.pass', { total: pass }),
    t('terms.resultCount.fail', { total: fail }),
    notTested > 0 && t('terms.resultCount.notTested', { total: notTested }),
    overridden > 0 && t('terms.resultCount.overridden', { total: overridden }),
  ];
  return joinParts(parts, ', ');
}

function formatDefectCounts(defects: Defect[]): string {
  if (defects.length === 0) return t('report.summary.noDefects');
  const open = getOpenDefects(defects).length;
  return t('report.summary.defectCounts', { open, rectified: defects.length - open });
}

function formatCosts(sheet: Sheet, { currency, includesCostEstimate }: CostSettings): string {
  const { total, labourTotal, partsTotal } = computeEstimateTotals(sheet);
  if (!includesCostEstimate || total === 0) return '';
  return t('report.summary.costs', {
    total: formatMoney(total, currency),
    labour: formatMoney(labourTotal, currency),
    parts: formatMoney(partsTotal, currency),
  });
}

function listOutcomeLines(sheet: Sheet, settings: CostSettings): string[] {
  const summary = summarizeSheet(sheet);
  const days = t('report.dayCount', { count: sheet.delayDays });
  const delay = sheet.delayDays > 0 && t('report.summary.delay', { days });
  const holdPoint = joinParts([formatHoldPoint(sheet).toLowerCase(), delay], ', ');
  const signers = sheet.signatures.map((signature) => signature.name);
  return [
    formatLine(t('report.section.safety'), formatIsolation(sheet)),
    formatLine(t('report.field.results'), formatResults(sheet.readings)),
    formatLine(t('terms.section.Defects'), formatDefectCounts(sheet.defects)),
    ...listCaveats(sheet),
    formatLine(t('report.section.estimate'), formatCosts(sheet, settings)),
    formatLine(t('report.field.holdPoint'), holdPoint),
    formatLine(t('report.field.recommendation'), formatHeadline(summary)),
    sheet.recommendation ? formatProvisional(summary) : '',
    formatLine(t('report.field.conditions'), sheet.conditions),
    formatLine(t('report.field.reviewer'), getReviewerName(sheet)),
    formatLine(t('report.summary.signedBy'), joinParts(signers, ', ')),
  ];
}

function describeReading(reading: Reading, sheet: Sheet): string {
  const { limit } = getLimitParts(reading);
  const value = joinParts([formatReadingValue(reading), limit && `(${limit})`], ' ');
  const override = reading.overrideResult && formatLine(t('terms.overridden'), reading.note);
  return joinParts([`${formatReadingName(reading, sheet.circuits)}: ${value}`, override], '. ');
}

function describeDefect({ severity, description }: Defect): string {
  return `${t(`terms.severity.${severity}`)}: ${description.trim() || t('report.noDescription')}`;
}

/** Returns the sheet as plain text for a chat message. */
export function buildSummary(sheet: Sheet, settings: CostSettings): string {
  const readings = getCurrentReadings(sheet.readings);
  const failures = readings
    .filter((reading) => getResult(reading) === 'fail')
    .map((reading) => describeReading(reading, sheet));
  const overrides = readings
    .filter((reading) => reading.overrideResult === 'pass')
    .map((reading) => describeReading(reading, sheet));
  const paragraphs = [
    listIdentityLines(sheet),
    listOutcomeLines(sheet, settings),
    formatList(t('report.summary.failedReadings'), failures),
    formatList(t('report.summary.overriddenReadings'), overrides),
    formatList(t('report.summary.openDefects'), getOpenDefects(sheet.defects).map(describeDefect)),
    [joinParts([sheet.number, t('report.stamp.notice')])],
  ].map((lines) => joinParts(lines, '\n'));
  return joinParts(paragraphs, '\n\n');
}
