import { listDistinctValues } from '../../domain/handover';
import { RECOMMENDATIONS } from '../../domain/qa';
import { isIncomplete } from '../../domain/readiness';
import type { Sheet } from '../../domain/sheet';
import type { Timestamp } from '../../domain/time';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatValues';
import { html, type Html } from '../html';
import type { Letterhead } from '../reportContent';
import { formatZonedTimestamp, listShortValues } from '../reportText';
import {
  renderCounts,
  renderFieldRows,
  renderHeader,
  renderLimitsNotice,
  renderSection,
  type Count,
  type Field,
} from './layout';
import { renderResultCounts } from './outcomeSections';

export interface PackEntry {
  sheet: Sheet;
  revision: number;
  pageCount: number;
}

export interface PackReport {
  title: string;
  letterhead: Letterhead;
  issuedAt: Timestamp;
  /** In page order. */
  entries: PackEntry[];
}

function formatValues(values: string[]): string {
  return listShortValues(values).join('\n');
}

function formatDateRange(sheets: Sheet[]): string {
  const [first = '', ...later] = listDistinctValues(sheets.map((sheet) => sheet.testDate))
    .sort()
    .map(formatDate);
  const last = later.at(-1);
  return last ? t('report.pack.dateRange', { first, last }) : first;
}

/** An incomplete sheet counts as incomplete only, since its recommendation is provisional. */
function renderOutcomes(sheets: Sheet[]): Html {
  const completeSheets = sheets.filter((sheet) => !isIncomplete(sheet));
  const incompleteCount = sheets.length - completeSheets.length;
  const counts = RECOMMENDATIONS.map((recommendation): Count => [
    t(`terms.recommendation.${recommendation}`),
    completeSheets.filter((sheet) => sheet.recommendation === recommendation).length,
  ]);
  const warning = t('report.pack.incompleteCount', { count: incompleteCount });
  return html`<div class="panel row primary">
      ${renderCounts([...counts, [t('terms.incomplete'), incompleteCount]])}
    </div>
    ${incompleteCount > 0 && html`<div class="panel fail"><b>${warning}</b></div>`}`;
}

export function renderPackCover(pack: PackReport, logoBase64: string | null): Html {
  const sheets = pack.entries.map((entry) => entry.sheet);
  const fields: Field[] = [
    [t('report.field.site'), formatValues(sheets.map((sheet) => sheet.site))],
    [t('report.field.client'), formatValues(sheets.map((sheet) => sheet.client))],
    [t('report.field.jobNo'), formatValues(sheets.map((sheet) => sheet.jobNo))],
    [t('report.field.testDate'), formatDateRange(sheets)],
  ];
  const kicker = html`<p class="kicker headline">${t('report.pack.title')}</p>`;
  const totals = html`<div class="panel row primary">${renderResultCounts(sheets)}</div>`;
  const sections = [
    renderHeader(kicker, pack.letterhead, logoBase64),
    html`<h1>${pack.title}</h1>`,
    renderFieldRows(fields),
    renderSection(t('report.pack.sheetCount', { count: sheets.length }), [renderOutcomes(sheets)]),
    renderSection(t('report.pack.totals'), [totals]),
    renderLimitsNotice(t('report.issued', { time: formatZonedTimestamp(pack.issuedAt) })),
  ];
  return html`<div class="cover">${sections}</div>`;
}
