import { isBlank } from '../../domain/text';
import { getUtcOffset, type Timestamp } from '../../domain/time';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import { splitByWeight } from '../../domain/batches';
import { html, type Html, type HtmlValue } from '../html';
import type { Letterhead } from '../reportContent';

export const EMPTY_VALUE = '–';

const FIELD_COLUMN_COUNT = 4;
const MAX_ONE_COLUMN_LENGTH = 44;

export type Field = [label: string, value: string | Html];
export type Count = [label: string, count: number];

/** No page break falls inside one of `blocks`, or between `title` and the first of them. */
export function renderSection(title: string, blocks: HtmlValue[]): Html {
  return html`${blocks.map(
    (block, index) =>
      html`<div class="block">${index === 0 && html`<h2>${title}</h2>`}${block}</div>`,
  )}`;
}

function getColumnSpan([, value]: Field): number {
  const { length } = html`${value}`.text;
  if (length <= MAX_ONE_COLUMN_LENGTH) return 1;
  return length <= 2 * MAX_ONE_COLUMN_LENGTH ? 2 : FIELD_COLUMN_COUNT;
}

function renderField(field: Field): Html {
  const [label, value] = field;
  const isEmpty = typeof value === 'string' && isBlank(value);
  return html`<div class="field span-${getColumnSpan(field)}">
    <small>${label}</small> <b>${isEmpty ? EMPTY_VALUE : value}</b>
  </div>`;
}

/** Returns rows of labelled values. A long value takes two columns or the whole row. */
export function renderFieldRows(fields: Field[]): Html[] {
  return splitByWeight(fields, FIELD_COLUMN_COUNT, getColumnSpan).map(
    (row) => html`<div class="row">${row.map(renderField)}</div>`,
  );
}

export function renderCounts(counts: Count[]): Html[] {
  return counts.map(([label, count]) => html`<div class="count"><b>${count}</b>${label}</div>`);
}

export function renderTimestamp(timestamp: Timestamp): Html {
  return html`${formatTimestamp(timestamp)} <small>UTC${getUtcOffset(timestamp)}</small>`;
}

/** Returns the page header: `title` on the left and the company on the right. */
export function renderHeader(title: Html, letterhead: Letterhead, logoBase64: string | null): Html {
  return html`<header class="row">
    <div class="grow">${title}</div>
    <div class="company">
      ${logoBase64 && html`<img alt="" src="data:image/png;base64,${logoBase64}" />`}
      <p><b>${letterhead.name}</b></p>
      <p>${letterhead.contactLine}</p>
      <p>${letterhead.licenceLine}</p>
    </div>
  </header>`;
}

export function renderLimitsNotice(issueLine: string): Html {
  return html`<div class="block notice">
    <p>${t('common.limitsNotice')} ${t('common.limitsAdvice')}</p>
    <p>${issueLine}</p>
  </div>`;
}
