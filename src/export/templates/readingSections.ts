import type { Reading } from '../../domain/reading';
import {
  assessReading,
  countResults,
  getResult,
  getSupersededIds,
  isUnresolved,
} from '../../domain/readingResult';
import { findRow } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { isBlank, joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatReadingValue, formatTestSetting } from '../../i18n/formatReading';
import { formatResultCounts } from '../../i18n/formatSheet';
import { html, type Html } from '../html';
import { sortReadings } from '../readingOrder';
import { getLimitParts, truncateText } from '../reportText';
import { renderChip, renderResultChip } from './chips';
import { EMPTY_VALUE, renderSection } from './layout';
import { renderTables, type Column } from './table';

/** The longest conductor or circuit number that prints whole where it only labels a value. */
export const MAX_LABEL_LENGTH = 24;

const COLUMNS: Column[] = [
  [t('report.field.test'), 19],
  [t('report.field.conductor'), 11],
  [t('report.field.setting'), 9, 'right'],
  [t('report.field.measured'), 12, 'right'],
  [t('report.field.limitAndBasis'), 27],
  [t('report.field.result'), 22],
];

function formatRemark(reading: Reading, isSuperseded: boolean): string {
  const result = t(`terms.result.${assessReading(reading).computedResult}`);
  const parts = [
    isSuperseded && t('report.reading.superseded'),
    isUnresolved(reading) && t('report.reading.unresolved'),
    reading.overrideResult
      ? t('report.reading.override', { result, reason: reading.note })
      : reading.note,
  ];
  return joinParts(parts, ' ');
}

function renderResult(reading: Reading, isSuperseded: boolean): Html {
  const chips = [
    renderResultChip(getResult(reading)),
    reading.overrideResult && renderChip(t('terms.overridden'), 'warning'),
    reading.retestOfId && renderChip(t('terms.retest'), 'primary'),
    isSuperseded && renderChip(t('terms.superseded'), 'neutral'),
  ];
  return html`${chips.map((chip) => chip && [chip, ' '])}`;
}

function renderReadingTables(readings: Reading[], sheet: Sheet): Html[] {
  const supersededIds = getSupersededIds(sheet.readings);
  const rows = readings.map((reading) => {
    const isSuperseded = supersededIds.has(reading.id);
    const circuit = findRow(sheet.circuits, reading.circuitId);
    const circuitName =
      circuit &&
      t('terms.circuitNumber', { number: truncateText(circuit.number, MAX_LABEL_LENGTH) });
    const value = formatReadingValue(reading) || EMPTY_VALUE;
    const { limit, basis } = getLimitParts(reading);
    const cells = [
      [html`<b>${circuitName}</b>`, t(`terms.readingKind.${reading.kind}`)],
      reading.conductor,
      formatTestSetting(reading),
      isSuperseded ? html`<s>${value}</s>` : html`<b>${value}</b>`,
      limit && html`${limit} <small>(${basis})</small>`,
      renderResult(reading, isSuperseded),
    ];
    return { cells, remark: formatRemark(reading, isSuperseded) };
  });
  return renderTables(COLUMNS, rows);
}

/** Returns the readings that belong to no circuit. */
export function renderReadings(sheet: Sheet): Html {
  const readings = sortReadings(sheet).filter((reading) => reading.circuitId === null);
  const blocks =
    sheet.readings.length > 0 ? renderReadingTables(readings, sheet) : [t('report.reading.none')];
  return renderSection(t('report.section.readings'), blocks);
}

/** True if there is more to say about `reading` than a cell of the schedule holds. */
function hasDetails(reading: Reading): boolean {
  return (
    getResult(reading) === 'fail' ||
    isUnresolved(reading) ||
    reading.overrideResult !== null ||
    reading.retestOfId !== null ||
    reading.conductor.length > MAX_LABEL_LENGTH ||
    !isBlank(reading.note)
  );
}

/** Returns the totals of the circuits, and their readings that have details. */
export function renderCircuitDetails(sheet: Sheet): Html {
  if (sheet.circuits.length === 0) return html``;
  const readings = sortReadings(sheet).filter((reading) => reading.circuitId !== null);
  const [firstTable, ...otherTables] = renderReadingTables(readings.filter(hasDetails), sheet);
  const overview = t('report.schedule.overview', {
    circuits: t('terms.circuitCount', { count: sheet.circuits.length }),
    results: formatResultCounts(countResults(readings)),
  });
  const lead = html`<p class="lead">${overview} ${firstTable && t('report.schedule.remarks')}</p>`;
  return renderSection(t('report.section.circuits'), [[lead, firstTable], ...otherTables]);
}
