import { getOpenDefects } from '../../domain/defect';
import type { QaAnswer, QaItem } from '../../domain/qa';
import { listBlockers } from '../../domain/readiness';
import { countResults, type ResultCounts } from '../../domain/readingResult';
import { isIsolationProven } from '../../domain/safety';
import type { Sheet } from '../../domain/sheet';
import { summarizeSheet } from '../../domain/sheetSummary';
import { SIGNATURE_ROLES, SIGNATURE_SIZE, type Signature } from '../../domain/signature';
import { isBlank, joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatBlocker } from '../../i18n/formatSheet';
import type { Tone } from '../../theme/colors';
import { html, type Html } from '../html';
import { formatHeadline, formatProvisional, listCaveats } from '../reportText';
import { getOutcomeTone, renderChip } from './chips';
import { renderCounts, renderSection, renderTimestamp } from './layout';
import { renderTables, type Column } from './table';

const TONE_BY_ANSWER: Record<QaAnswer, Tone> = { yes: 'pass', no: 'fail', na: 'neutral' };

const CHECKLIST_COLUMNS: Column[] = [
  [t('report.field.number'), 6],
  [t('report.field.check'), 77],
  [t('report.field.answer'), 17],
];

/** Returns the totals of results and open defects over `sheets`. */
export function renderResultCounts(sheets: Sheet[]): Html[] {
  const counts = sheets.map((sheet) => countResults(sheet.readings));
  const sumCounts = (key: keyof ResultCounts): number =>
    counts.reduce((sum, sheetCounts) => sum + sheetCounts[key], 0);
  const openDefectCount = sheets.flatMap((sheet) => getOpenDefects(sheet.defects)).length;
  return renderCounts([
    [t('terms.result.pass'), sumCounts('pass')],
    [t('terms.result.fail'), sumCounts('fail')],
    [t('terms.result.notTested'), sumCounts('notTested')],
    [t('terms.overridden'), sumCounts('overridden')],
    [t('report.openDefects', { count: openDefectCount }), openDefectCount],
  ]);
}

export function renderRecommendation(sheet: Sheet): Html {
  const summary = summarizeSheet(sheet);
  const isolationWarning = !isIsolationProven(sheet) && t('report.isolationNotProven');
  const caveats = joinParts([isolationWarning, ...listCaveats(sheet)]);
  const conditions = html`<p><b>${t('report.field.conditions')}:</b> ${sheet.conditions}</p>`;
  return html`<div class="panel ${getOutcomeTone(summary)}">
    <div class="row">
      <div class="grow">
        <div>${t('report.recommendation')}</div>
        <div class="headline">${formatHeadline(summary)}</div>
        <p>${formatProvisional(summary)}</p>
      </div>
      ${renderResultCounts([sheet])}
    </div>
    ${!isBlank(sheet.conditions) && conditions} ${caveats && html`<p><b>${caveats}</b></p>`}
  </div>`;
}

export function renderBlockers(sheet: Sheet): Html {
  const lines = listBlockers(sheet).map(
    (blocker) => html`<p>☐ ${formatBlocker(blocker, sheet)}</p>`,
  );
  return renderSection(t('report.section.missing'), lines);
}

function renderAnswer({ answer }: QaItem): Html {
  if (answer === null) return renderChip(t('report.notAnswered'), 'warning');
  return renderChip(t(`terms.qaAnswer.${answer}`), TONE_BY_ANSWER[answer]);
}

/** `closing` stays with the last table, so that signatures never stand alone on a page. */
export function renderChecklist({ qaItems }: Sheet, closing: Html[]): Html {
  const rows = qaItems.map((item, index) => ({
    cells: [index + 1, item.text, renderAnswer(item)],
  }));
  const tables = renderTables(CHECKLIST_COLUMNS, rows);
  const blocks = [...tables.slice(0, -1), [tables.at(-1), closing]];
  return renderSection(t('report.section.checklist'), blocks);
}

function renderSignature({ role, name, signedAt, pathData }: Signature): Html {
  return html`<div class="signature">
    <svg viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
      <path d="${pathData}" />
    </svg>
    <small>${t(`terms.signatureRole.${role}`)}</small>
    <p><b>${name}</b></p>
    <p>${renderTimestamp(signedAt)}</p>
  </div>`;
}

export function renderSignatures({ signatures }: Sheet): Html {
  if (signatures.length === 0) return html``;
  const sorted = SIGNATURE_ROLES.flatMap((role) =>
    signatures.filter((signature) => signature.role === role),
  );
  const row = html`<div class="row">${sorted.map(renderSignature)}</div>`;
  return renderSection(t('report.section.signatures'), [row]);
}
