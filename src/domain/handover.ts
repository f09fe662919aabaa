import type { Sheet } from './sheet';
import { summarizeSheet, type SheetSummary } from './sheetSummary';
import { normalizeForSearch } from './text';
import type { Timestamp } from './time';

/** The title prints in large type on the cover. */
export const MAX_PACK_TITLE_LENGTH = 100;

/** A sheet as it was when one of its revisions was issued. */
export interface IssuedSheet extends Omit<SheetSummary, 'status'> {
  revision: number;
}

/** An issued PDF in the handover log: one revision of a sheet, or a pack. It is never altered. */
export interface Handover {
  id: string;
  /** The sheet of a revision. Null for a pack, which outlives its sheets. */
  sheetId: string | null;
  /** Counts from 1. Null for a pack. */
  revision: number | null;
  title: string;
  site: string;
  issuedAt: Timestamp;
  /** One sheet for a revision; for a pack, its sheets in page order. */
  sheets: IssuedSheet[];
  /** The SHA-256 of every input of the PDF. Equal hashes mean that no new revision is due. */
  contentHash: string;
  /** Relative to the documents directory. */
  filePath: string;
  /** The SHA-256 of the file. */
  sha256: string;
  byteCount: number;
  pageCount: number;
  /** Whether the PDF prints a labour rate or a part's cost. Null if its version did not record it. */
  includesPrices: boolean | null;
}

export interface SupersededSheet extends IssuedSheet {
  latestRevision: number;
}

export interface LogEntry extends Handover {
  /** Those of `sheets` that have a later revision. */
  supersededSheets: SupersededSheet[];
}

export type PackSheet = SheetSummary & Pick<Sheet, 'client'>;

export function createIssuedSheet(sheet: Sheet, revision: number): IssuedSheet {
  const { status, ...summary } = summarizeSheet(sheet);
  return { ...summary, revision };
}

/** Returns the trimmed `values` that have text, each once. */
export function listDistinctValues(values: string[]): string[] {
  return [...new Set(values.map((value) => value.trim()))].filter((value) => value !== '');
}

/** Returns the site that `sheets` name, or an empty string if they name several. */
export function findCommonSite(sheets: Pick<Sheet, 'site'>[]): string {
  const [site = '', ...otherSites] = listDistinctValues(sheets.map((sheet) => sheet.site));
  return otherSites.length === 0 ? site : '';
}

/** Returns each client that `sheets` name once, whatever its case, accents or spacing. */
export function listClients(sheets: PackSheet[]): string[] {
  const clients = listDistinctValues(sheets.map((sheet) => sheet.client));
  return [...new Map(clients.map((client) => [normalizeForSearch(client), client])).values()];
}

/** Orders sheets by site, board, circuit and date, with "DB-2" before "DB-10". */
export function sortForPack(sheets: PackSheet[]): PackSheet[] {
  const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  const compareText = (first: string, second: string): number =>
    collator.compare(first.trim(), second.trim());
  return [...sheets].sort(
    (first, second) =>
      compareText(first.site, second.site) ||
      compareText(first.board || first.assetTag, second.board || second.assetTag) ||
      compareText(first.circuit, second.circuit) ||
      compareText(first.testDate, second.testDate) ||
      compareText(first.number, second.number),
  );
}
