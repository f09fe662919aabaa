import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { splitByWeight } from '../../domain/batches';
import { html, type Html, type HtmlValue } from '../html';

export type Column = [heading: string, widthPercent: number, alignment?: 'right'];

export interface TableRow {
  /** An array prints one element to a line. */
  cells: HtmlValue[];
  /** Prints under the cells, across the whole table. */
  remark?: string;
}

/** Approximate sizes, which decide only where one short table ends and the next begins. */
export interface TableMetrics {
  charactersPerLine: number;
  linesPerTable: number;
}

const PORTRAIT_METRICS: TableMetrics = { charactersPerLine: 115, linesPerTable: 26 };
const ROW_PADDING_LINES = 0.6;
const MAX_CELL_LINE_COUNT = 5;

function estimateLineCount(value: HtmlValue, charactersPerLine: number): number {
  return [value]
    .flat()
    .flatMap((line) => html`${line}`.text.split('\n'))
    .reduce((sum, line) => sum + Math.ceil(line.length / charactersPerLine), 0);
}

function estimateRowHeight(row: TableRow, columns: Column[], charactersPerLine: number): number {
  const cellLineCounts = columns.map(([, widthPercent], index) =>
    estimateLineCount(row.cells[index], (charactersPerLine * widthPercent) / 100),
  );
  const remarkLineCount = estimateLineCount(row.remark, charactersPerLine);
  return Math.max(...cellLineCounts) + remarkLineCount + ROW_PADDING_LINES;
}

/** Moves text that would make a tall, narrow cell into the row's remark. */
function moveLongText(row: TableRow, columns: Column[], charactersPerLine: number): TableRow {
  const movedTexts: string[] = [];
  const cells = columns.map(([heading, widthPercent], index) =>
    [row.cells[index]].flat().map((line) => {
      const lineCount = estimateLineCount(line, (charactersPerLine * widthPercent) / 100);
      if (typeof line !== 'string' || lineCount <= MAX_CELL_LINE_COUNT) return line;
      movedTexts.push(`${heading}: ${line}`);
      return t('report.seeBelow');
    }),
  );
  return { cells, remark: joinParts([...movedTexts, row.remark], '\n') };
}

function renderRow({ cells, remark }: TableRow, columns: Column[]): Html {
  const cellElements = columns.map(([, , alignment], index) => {
    const lines = [cells[index]].flat().map((line) => html`<div>${line}</div>`);
    return html`<td class="${alignment}">${lines}</td>`;
  });
  const remarkRow =
    remark &&
    html`<tr class="remark">
      <td colspan="${columns.length}">${remark}</td>
    </tr>`;
  return html`<tbody class="block">
    <tr>
      ${cellElements}
    </tr>
    ${remarkRow}
  </tbody>`;
}

/**
 * Returns `rows` as a series of short tables, each with the header, because WebKit neither repeats
 * a header after a page break nor keeps a row whole. Returns no table if there are no rows.
 */
export function renderTables(
  columns: Column[],
  rows: TableRow[],
  { charactersPerLine, linesPerTable }: TableMetrics = PORTRAIT_METRICS,
): Html[] {
  const headings = columns.map(
    ([heading, widthPercent, alignment]) =>
      html`<th class="${alignment}" style="width: ${widthPercent}%">${heading}</th>`,
  );
  const fittedRows = rows.map((row) => moveLongText(row, columns, charactersPerLine));
  const batches = splitByWeight(fittedRows, linesPerTable, (row) =>
    estimateRowHeight(row, columns, charactersPerLine),
  );
  return batches.map(
    (batch) =>
      html`<table>
        <thead>
          <tr>
            ${headings}
          </tr>
        </thead>
        ${batch.map((row) => renderRow(row, columns))}
      </table>`,
  );
}
