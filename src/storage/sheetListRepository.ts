import { and, count, desc, eq, lt, max, ne, or, sql, type SQL } from 'drizzle-orm';

import type { SheetStatus } from '../domain/sheet';
import type { SheetSummary } from '../domain/sheetSummary';
import { normalizeForSearch } from '../domain/text';
import type { Orm } from './database';
import { buildSourceNumberCondition, COPY_SOURCE_COLUMNS } from './restoredCopyRepository';
import { restoredCopies } from './schema/restoredCopies';
import { sheets } from './schema/sheets';

const PAGE_SIZE = 20;
const SUGGESTION_SHEET_COUNT = 1000;

export interface SheetFilter {
  search: string;
  status: SheetStatus | 'all';
}

export interface SheetPage {
  summaries: SheetSummary[];
  /** Null on the last page. */
  nextCursor: number | null;
}

export type StatusCounts = Record<SheetFilter['status'], number>;

const SUMMARY_COLUMNS = {
  id: sheets.id,
  number: sheets.number,
  status: sheets.status,
  site: sheets.site,
  board: sheets.board,
  circuit: sheets.circuit,
  assetTag: sheets.assetTag,
  testDate: sheets.testDate,
  recommendation: sheets.recommendation,
  circuitCount: sheets.circuitCount,
  resultCounts: sheets.resultCounts,
  isIncomplete: sheets.isIncomplete,
};

/** Every word must occur. `instr` has no wildcards, so "%" and "_" match themselves. */
function buildCondition({ search, status }: SheetFilter): SQL | undefined {
  const words = normalizeForSearch(search).split(' ').filter(Boolean);
  return and(
    status === 'all' ? undefined : eq(sheets.status, status),
    ...words.map((word) =>
      or(sql`instr(${sheets.searchText}, ${word}) > 0`, buildSourceNumberCondition(word)),
    ),
  );
}

/** Returns one page of matching sheets, the most recently changed first. */
export async function listSheets(
  orm: Orm,
  filter: SheetFilter,
  cursor: number | null,
): Promise<SheetPage> {
  const rows = await orm
    .select({
      summary: SUMMARY_COLUMNS,
      copySource: COPY_SOURCE_COLUMNS,
      cursor: sheets.changeSequence,
    })
    .from(sheets)
    .leftJoin(restoredCopies, eq(restoredCopies.sheetId, sheets.id))
    .where(and(buildCondition(filter), cursor ? lt(sheets.changeSequence, cursor) : undefined))
    .orderBy(desc(sheets.changeSequence))
    .limit(PAGE_SIZE);
  return {
    summaries: rows.map(({ summary, copySource }) =>
      copySource ? { ...summary, copySource } : summary,
    ),
    nextCursor: rows[PAGE_SIZE - 1]?.cursor ?? null,
  };
}

export async function listSheetIds(orm: Orm, filter: SheetFilter): Promise<string[]> {
  const rows = await orm
    .select({ id: sheets.id })
    .from(sheets)
    .where(buildCondition(filter))
    .orderBy(desc(sheets.changeSequence));
  return rows.map((row) => row.id);
}

export async function countSheets(orm: Orm, search: string): Promise<StatusCounts> {
  const rows = await orm
    .select({ status: sheets.status, sheetCount: count() })
    .from(sheets)
    .where(buildCondition({ search, status: 'all' }))
    // For a search, the unary plus rules out the status index, which lacks the search text.
    .groupBy(search === '' ? sheets.status : sql`+${sheets.status}`);

  const counts: StatusCounts = { all: 0, draft: 0, ready: 0, exported: 0 };
  for (const { status, sheetCount } of rows) {
    counts[status] = sheetCount;
    counts.all += sheetCount;
  }
  return counts;
}

/** Returns the distinct sites or clients of recent sheets, the latest first. */
export async function listRecentValues(orm: Orm, field: 'site' | 'client'): Promise<string[]> {
  const recent = orm
    .select({
      value: sql<string>`trim(${sheets[field]})`.as('value'),
      changeSequence: sheets.changeSequence,
    })
    .from(sheets)
    .orderBy(desc(sheets.changeSequence))
    .limit(SUGGESTION_SHEET_COUNT)
    .as('recent');
  const rows = await orm
    .select({ value: recent.value })
    .from(recent)
    .where(ne(recent.value, ''))
    .groupBy(sql`${recent.value}`)
    .orderBy(desc(max(recent.changeSequence)));
  return rows.map((row) => row.value);
}
