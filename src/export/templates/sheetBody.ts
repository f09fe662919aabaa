import { joinParts } from '../../domain/text';
import type { Timestamp } from '../../domain/time';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { formatDate } from '../../i18n/formatValues';
import { html, type Html } from '../html';
import type { ReportContent } from '../reportContent';
import { formatZonedTimestamp, truncateText } from '../reportText';
import { renderIdentity, renderInstruments, renderLabels, renderSafety } from './detailSections';
import { renderHeader, renderLimitsNotice } from './layout';
import {
  renderBlockers,
  renderChecklist,
  renderRecommendation,
  renderSignatures,
} from './outcomeSections';
import { renderCircuitDetails, renderReadings } from './readingSections';
import { renderDefects, renderEstimate, renderHoldPoint } from './reworkSections';

const MAX_HEADING_LENGTH = 70;

export interface SheetReport extends ReportContent {
  revision: number;
  issuedAt: Timestamp;
}

function renderTitle({ sheet, revision }: SheetReport): Html {
  const address = joinParts([sheet.site, sheet.location], ', ');
  const reference = joinParts([
    t('report.sheetReference', { number: sheet.number, revision }),
    t('report.tested', { date: formatDate(sheet.testDate) }),
  ]);
  return html`<p class="kicker">${t('report.title')}</p>
    <h1>${truncateText(formatSheetTitle(sheet), MAX_HEADING_LENGTH)}</h1>
    <p class="subtitle">${truncateText(address, MAX_HEADING_LENGTH)}</p>
    <p>${reference}</p>`;
}

/** Returns the portrait pages of a sheet: everything but the schedule and the photos. */
export function renderSheetBody(report: SheetReport, logoBase64: string | null): Html {
  const { sheet, costCurrency } = report;
  const issueLine = joinParts([
    t('report.started', { time: formatZonedTimestamp(sheet.createdAt) }),
    t('report.issued', { time: formatZonedTimestamp(report.issuedAt) }),
  ]);
  const sections = [
    renderHeader(renderTitle(report), report.letterhead, logoBase64),
    renderRecommendation(sheet),
    renderBlockers(sheet),
    renderIdentity(sheet),
    renderSafety(sheet),
    renderInstruments(sheet),
    renderReadings(sheet),
    renderCircuitDetails(sheet),
    renderDefects(sheet),
    renderLabels(sheet),
    costCurrency !== null && renderEstimate(sheet, costCurrency),
    renderHoldPoint(sheet),
    renderChecklist(sheet, [renderSignatures(sheet), renderLimitsNotice(issueLine)]),
  ];
  return html`${sections}`;
}
