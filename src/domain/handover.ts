import type { SheetSummary } from './sheetSummary';
import type { Timestamp } from './time';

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
}
