import { formatDecimal } from '../domain/decimal';
import { listDistinctValues, type Handover } from '../domain/handover';
import { isCalibrationExpired } from '../domain/instrument';
import { countAnswers } from '../domain/qa';
import { UNIT_BY_KIND, type Reading } from '../domain/reading';
import type { Sheet } from '../domain/sheet';
import type { SheetSummary } from '../domain/sheetSummary';
import { joinParts, exceedsLength, truncateToLength } from '../domain/text';
import { getUtcOffset, type Timestamp } from '../domain/time';
import { t } from '../i18n';
import { formatLimitBasis, formatPassLimit } from '../i18n/formatReading';
import { formatTimestamp } from '../i18n/formatValues';

const MAX_VALUE_COUNT = 4;
const MAX_VALUE_LENGTH = 60;

export type SheetOutcome = Pick<SheetSummary, 'recommendation' | 'isIncomplete'>;

/** "Incomplete" takes the place of the recommendation wherever an export shows one. */
export function formatHeadline({ recommendation, isIncomplete }: SheetOutcome): string {
  if (isIncomplete || recommendation === null) return t('terms.incomplete');
  return t(`terms.recommendation.${recommendation}`);
}

/** The line under an "Incomplete" headline. Empty for a complete sheet. */
export function formatProvisional({ recommendation, isIncomplete }: SheetOutcome): string {
  if (recommendation === null) return t('terms.noRecommendation');
  if (!isIncomplete) return '';
  return t('report.provisional', { recommendation: t(`terms.recommendation.${recommendation}`) });
}

/** Facts that do not block a recommendation but belong beside it. */
export function listCaveats({ qaItems, instruments, testDate }: Sheet): string[] {
  const caveats: string[] = [];
  const noAnswerCount = countAnswers(qaItems, 'no');
  if (noAnswerCount > 0) caveats.push(t('terms.noAnswerCount', { count: noAnswerCount }));
  if (instruments.some((instrument) => isCalibrationExpired(instrument, testDate))) {
    caveats.push(t('report.calibrationWarning'));
  }
  return caveats;
}

/** Both parts are empty for polarity, which has no limit. */
export function getLimitParts(reading: Reading): { limit: string; basis: string } {
  if (reading.kind === 'polarity') return { limit: '', basis: '' };
  const limit = formatPassLimit(reading.passLimit, UNIT_BY_KIND[reading.kind]);
  return { limit, basis: formatLimitBasis(reading) };
}

/** "8 Jan 2027 09:12 UTC+10:00" */
export function formatZonedTimestamp(timestamp: Timestamp): string {
  return `${formatTimestamp(timestamp)} UTC${getUtcOffset(timestamp)}`;
}

export function formatQuantity(value: number | null, unit: string): string {
  return value === null ? '' : `${formatDecimal(value)} ${unit}`;
}

export function formatYesNo(value: boolean): string {
  return t(value ? 'common.yes' : 'common.no');
}

export function formatHoldPoint({ holdPointAffected }: Sheet): string {
  return t(holdPointAffected ? 'report.holdPoint.affected' : 'report.holdPoint.unaffected');
}

/** Returns the first `maxCount` of `items`, followed by "and 3 more" if any are left out. */
export function truncateList(items: string[], maxCount: number): string[] {
  if (items.length <= maxCount) return items;
  return [...items.slice(0, maxCount), t('report.moreCount', { total: items.length - maxCount })];
}

/** Shortens a heading or a reference whose full text prints elsewhere. */
export function truncateText(text: string, maxLength: number): string {
  return exceedsLength(text, maxLength) ? `${truncateToLength(text, maxLength)}…` : text;
}

/** Returns the distinct `values`, limited in length and in count. */
export function listShortValues(values: string[]): string[] {
  const shortValues = listDistinctValues(values).map((value) =>
    truncateText(value, MAX_VALUE_LENGTH),
  );
  return truncateList(shortValues, MAX_VALUE_COUNT);
}

/** "Plant B", or for a pack of several sites "Plant A · Plant B". */
export function formatSites({ site, sheets }: Handover): string {
  return site || joinParts(listShortValues(sheets.map((sheet) => sheet.site)));
}
