import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ResultCounts, Sheet } from '../../domain/handover.js';
import { getSheetVerdict, SEVERITIES, sortSheetsBySeverity } from '../../domain/verdict.js';
import {
  formatProvisionalRecommendation,
  getVerdictAppearance,
  RESULT_LABELS,
  SEVERITY_APPEARANCES,
} from '../appearance.js';
import { Chip } from './Chip.js';

const EXPANDED_SHEET_COUNT = 5;

function formatResultCounts(counts: ResultCounts): string {
  const parts = RESULT_LABELS.filter(([key]) => counts[key] > 0).map(
    ([key, label]) => `${counts[key]} ${label.toLowerCase()}`,
  );
  return parts.join(' · ') || 'No readings';
}

function SheetRow({ sheet }: { sheet: Sheet }): JSX.Element {
  const verdict = getSheetVerdict(sheet);
  return (
    <li class="sheet">
      <h3>{sheet.title || 'Untitled sheet'}</h3>
      <p>{`${sheet.sheetNumber} · Revision ${sheet.revision}`}</p>
      <div class="sheet-result">
        <p class={sheet.resultCounts.fail > 0 ? 'has-failures' : undefined}>
          {formatResultCounts(sheet.resultCounts)}
        </p>
        <Chip {...getVerdictAppearance(verdict)} />
      </div>
      {verdict.isIncomplete && <p>{formatProvisionalRecommendation(verdict)}</p>}
    </li>
  );
}

function VerdictTotals({ sheets }: { sheets: Sheet[] }): JSX.Element {
  const labels = sheets.map((sheet) => getVerdictAppearance(getSheetVerdict(sheet)).label);
  return (
    <p class="chips">
      {SEVERITIES.map((severity) => {
        const appearance = SEVERITY_APPEARANCES[severity];
        const sheetCount = labels.filter((label) => label === appearance.label).length;
        return (
          sheetCount > 0 && <Chip {...appearance} label={`${sheetCount} ${appearance.label}`} />
        );
      })}
    </p>
  );
}

/** Lists the worst sheets first, so that collapsing a long pack hides only the better ones. */
export function SheetList({ sheets }: { sheets: Sheet[] }): JSX.Element {
  const rows = sortSheetsBySeverity(sheets).map((sheet) => <SheetRow sheet={sheet} />);
  const collapsedRows = rows.slice(EXPANDED_SHEET_COUNT);
  const isPack = sheets.length > 1;

  return (
    <section class="card">
      <h2>{isPack ? `${sheets.length} test sheets` : 'Test sheet'}</h2>
      {isPack && <VerdictTotals sheets={sheets} />}
      <ul>{rows.slice(0, EXPANDED_SHEET_COUNT)}</ul>
      {collapsedRows.length > 0 && (
        <details>
          <summary>{collapsedRows.length} more in this pack</summary>
          <ul>{collapsedRows}</ul>
        </details>
      )}
    </section>
  );
}
