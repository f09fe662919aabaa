import { isIncomplete } from './readiness';
import { countResults, type ResultCounts } from './readingResult';
import type { Sheet } from './sheet';
import { normalizeForSearch } from './text';
import type { Timestamp } from './time';

/** The version of a sheet that a restore added as a copy. */
export interface CopySource {
  number: string;
  updatedAt: Timestamp;
}

/** What a list shows of a sheet, without its readings, defects or photos. */
export interface SheetSummary extends Pick<
  Sheet,
  | 'id'
  | 'number'
  | 'status'
  | 'site'
  | 'board'
  | 'circuit'
  | 'assetTag'
  | 'testDate'
  | 'recommendation'
> {
  circuitCount: number;
  resultCounts: ResultCounts;
  isIncomplete: boolean;
  /** Set by `listSheets` for a restored copy. */
  copySource?: CopySource;
}

export function summarizeSheet(sheet: Sheet): SheetSummary {
  return {
    id: sheet.id,
    number: sheet.number,
    status: sheet.status,
    site: sheet.site,
    board: sheet.board,
    circuit: sheet.circuit,
    assetTag: sheet.assetTag,
    testDate: sheet.testDate,
    recommendation: sheet.recommendation,
    circuitCount: sheet.circuits.length,
    resultCounts: countResults(sheet.readings),
    isIncomplete: isIncomplete(sheet),
  };
}

export function buildSearchText(sheet: Sheet): string {
  const { site, board, circuit, assetTag, client, jobNo, number } = sheet;
  return normalizeForSearch([site, board, circuit, assetTag, client, jobNo, number].join(' '));
}
