import { getOpenDefects, SEVERITIES } from '../../domain/defect';
import { summarizeSheet } from '../../domain/sheetSummary';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatResultCounts, formatSheetTitle } from '../../i18n/formatSheet';
import { formatDate } from '../../i18n/formatValues';
import { html, type Html } from '../html';
import { formatHeadline, formatProvisional, truncateText } from '../reportText';
import { getOutcomeTone, renderChip } from './chips';
import { EMPTY_VALUE, renderSection } from './layout';
import type { PackEntry } from './packCover';
import { listDefectCells } from './reworkSections';
import { renderTables, type Column, type TableRow } from './table';

const MAX_NAME_LENGTH = 60;

const SHEET_COLUMN: Column = [t('report.field.sheet'), 25];
const PAGE_COLUMN: Column = [t('report.field.packPage'), 7, 'right'];

const INDEX_COLUMNS: Column[] = [
  SHEET_COLUMN,
  [t('report.field.sheetNumber'), 22],
  [t('report.field.results'), 23],
  [t('report.field.recommendation'), 23],
  PAGE_COLUMN,
];

const DEFECT_COLUMNS: Column[] = [
  SHEET_COLUMN,
  [t('report.field.defect'), 31],
  [t('report.field.severity'), 10],
  [t('report.field.action'), 27],
  PAGE_COLUMN,
];

const HOLD_POINT_COLUMNS: Column[] = [
  SHEET_COLUMN,
  [t('report.field.delay'), 12],
  [t('report.field.note'), 56],
  PAGE_COLUMN,
];

interface IndexEntry extends PackEntry {
  firstPage: number;
}

function listNameLines({ sheet }: IndexEntry, detail: string): Html[] {
  return [
    html`<b>${truncateText(formatSheetTitle(sheet), MAX_NAME_LENGTH)}</b>`,
    html`<small>${truncateText(detail, MAX_NAME_LENGTH)}</small>`,
  ];
}

function buildIndexRow(entry: IndexEntry): TableRow {
  const { sheet, revision } = entry;
  const summary = summarizeSheet(sheet);
  const reference = t('report.shortReference', { number: sheet.number, revision });
  const headline = renderChip(formatHeadline(summary), getOutcomeTone(summary));
  const cells = [
    listNameLines(entry, joinParts([sheet.site, sheet.assetTag])),
    [reference, html`<small>${t('report.tested', { date: formatDate(sheet.testDate) })}</small>`],
    formatResultCounts(summary.resultCounts),
    [headline, html`<small>${formatProvisional(summary)}</small>`],
    html`<b>${entry.firstPage}</b>`,
  ];
  return { cells };
}

/** The most severe defects come first. */
function listDefectRows(entries: IndexEntry[]): TableRow[] {
  return entries
    .flatMap((entry) => getOpenDefects(entry.sheet.defects).map((defect) => ({ entry, defect })))
    .sort(
      (first, second) =>
        SEVERITIES.indexOf(second.defect.severity) - SEVERITIES.indexOf(first.defect.severity),
    )
    .map(({ entry, defect }) => ({
      cells: [
        listNameLines(entry, entry.sheet.number),
        ...listDefectCells(defect),
        entry.firstPage,
      ],
    }));
}

function listHoldPointRows(entries: IndexEntry[]): TableRow[] {
  return entries
    .filter((entry) => entry.sheet.holdPointAffected)
    .map((entry) => ({
      cells: [
        listNameLines(entry, entry.sheet.number),
        t('report.dayCount', { count: entry.sheet.delayDays }),
        entry.sheet.estimateNote.trim() || EMPTY_VALUE,
        entry.firstPage,
      ],
    }));
}

/** Returns the index and the registers. `frontPageCount` pages come before the first sheet. */
export function renderPackIndex(packEntries: PackEntry[], frontPageCount: number): Html {
  const entries: IndexEntry[] = [];
  let firstPage = frontPageCount + 1;
  for (const entry of packEntries) {
    entries.push({ ...entry, firstPage });
    firstPage += entry.pageCount;
  }

  const defects = renderTables(DEFECT_COLUMNS, listDefectRows(entries));
  const holdPoints = renderTables(HOLD_POINT_COLUMNS, listHoldPointRows(entries));
  const sections = [
    renderSection(t('report.pack.index'), renderTables(INDEX_COLUMNS, entries.map(buildIndexRow))),
    renderSection(
      t('report.pack.defectRegister'),
      defects.length > 0 ? defects : [t('report.pack.noOpenDefects')],
    ),
    renderSection(
      t('report.pack.holdPoints'),
      holdPoints.length > 0 ? holdPoints : [t('report.pack.noHoldPoints')],
    ),
  ];
  return html`<div class="new-page">${sections}</div>`;
}
