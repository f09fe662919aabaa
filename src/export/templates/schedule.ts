import { findWorstReading, groupByCircuit } from '../../domain/board';
import type { Circuit } from '../../domain/circuit';
import { READING_KINDS, UNIT_BY_KIND, type Reading, type ReadingKind } from '../../domain/reading';
import {
  countResults,
  getCurrentReadings,
  getResult,
  isUnresolved,
} from '../../domain/readingResult';
import type { Sheet } from '../../domain/sheet';
import { isBlank, joinParts } from '../../domain/text';
import { t } from '../../i18n';
import {
  formatDevice,
  formatRcd,
  formatTestSetting,
  getValueParts,
} from '../../i18n/formatReading';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { html, type Html, type HtmlValue } from '../html';
import { formatQuantity, getLimitParts, truncateText } from '../reportText';
import { renderChip, renderResultChip } from './chips';
import { EMPTY_VALUE, renderSection } from './layout';
import { MAX_LABEL_LENGTH } from './readingSections';
import { renderTables, type Column, type TableMetrics, type TableRow } from './table';

/** One table fills most of a landscape page. */
const METRICS: TableMetrics = { charactersPerLine: 215, linesPerTable: 45 };
const MAX_TITLE_LENGTH = 80;

const WIDTH_PERCENT_BY_KIND: Record<ReadingKind, number> = {
  continuity: 9.5,
  insulationResistance: 18,
  polarity: 9,
  earthLoop: 16,
  rcdTrip: 14,
};

const COLUMNS: Column[] = [
  [t('report.field.number'), 3.5],
  [t('report.field.circuit'), 11],
  [t('report.field.protection'), 11.5],
  ...READING_KINDS.map((kind): Column => {
    const unit = kind !== 'polarity' && `(${UNIT_BY_KIND[kind]})`;
    return [joinParts([t(`terms.readingKind.${kind}`), unit], ' '), WIDTH_PERCENT_BY_KIND[kind]];
  }),
  [t('report.field.result'), 7.5],
];

/** The marks are those of `report.schedule.legend`. */
function renderValue(reading: Reading, isWorst: boolean): Html {
  const hasRemark = reading.retestOfId !== null || !isBlank(reading.note);
  const mark = reading.overrideResult ? '*' : hasRemark && '†';
  const text = joinParts(
    [getValueParts(reading).text || EMPTY_VALUE, isUnresolved(reading) && '?', mark],
    ' ',
  );
  const emphasized = isWorst ? html`<b>${text}</b>` : text;
  const value = getResult(reading) === 'fail' ? renderChip(text, 'fail') : emphasized;
  const conductor = truncateText(reading.conductor, MAX_LABEL_LENGTH);
  return html`<span class="value"><small>${conductor}</small> ${value}</span>`;
}

function formatCriteria(reading: Reading): string {
  const { limit, basis } = getLimitParts(reading);
  return joinParts([formatTestSetting(reading), limit && `${limit} (${basis})`]);
}

/** Readings with the same setting and limit share a line, so a three-phase row stays two lines. */
function listCellLines(circuitReadings: Reading[], kind: ReadingKind): Html[] {
  const readings = circuitReadings.filter((reading) => reading.kind === kind);
  const worst = findWorstReading(readings, kind);
  const criteriaByIndex = readings.map(formatCriteria);
  return [...new Set(criteriaByIndex)].flatMap((criteria) => {
    const values = readings
      .filter((_, index) => criteriaByIndex[index] === criteria)
      .map((reading) => renderValue(reading, reading === worst));
    return [html`${values}`, html`<small>${criteria}</small>`];
  });
}

/** A circuit passes only if every one of its readings does. */
function renderCircuitResult(circuit: Circuit, readings: Reading[]): HtmlValue {
  const { pass, fail, notTested } = countResults(readings);
  if (fail > 0) return renderResultChip('fail');
  if (pass === 0) return circuit.isSpare ? EMPTY_VALUE : renderResultChip('notTested');
  if (notTested > 0) return renderChip(t('report.schedule.partlyTested'), 'warning');
  return renderResultChip('pass');
}

function buildRow(circuit: Circuit, readings: Reading[]): TableRow {
  const phases = t('report.schedule.phases', { phaseCount: circuit.phaseCount });
  const wiring = joinParts([phases, formatQuantity(circuit.cableSizeMm2, 'mm²')]);
  const hasOverride = readings.some((reading) => reading.overrideResult !== null);
  const cells = [
    circuit.number,
    joinParts([circuit.isSpare && t('terms.spare'), circuit.description]),
    [
      html`${formatDevice(circuit.protection)} <small>${wiring}</small>`,
      html`<small>${formatRcd(circuit.protection)}</small>`,
    ],
    ...READING_KINDS.map((kind) => listCellLines(readings, kind)),
    [
      renderCircuitResult(circuit, readings),
      hasOverride && html`<small>${t('terms.overridden')}</small>`,
    ],
  ];
  return { cells };
}

/** Returns the landscape schedule: one row for each circuit, holding all its current readings. */
export function renderSchedule(sheet: Sheet): Html {
  const readingsByCircuitId = groupByCircuit(getCurrentReadings(sheet.readings));
  const rows = sheet.circuits.map((circuit) =>
    buildRow(circuit, readingsByCircuitId.get(circuit.id) ?? []),
  );
  const subject = truncateText(joinParts([formatSheetTitle(sheet), sheet.site]), MAX_TITLE_LENGTH);
  const legend = html`<p class="lead"><small>${t('report.schedule.legend')}</small></p>`;
  const sections = renderTables(COLUMNS, rows, METRICS).map((table) =>
    renderSection(`${t('report.section.schedule')}: ${subject}`, [[legend, table]]),
  );
  return html`<div class="schedule">${sections}</div>`;
}
