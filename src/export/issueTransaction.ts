import { Mutex } from 'async-mutex';

import type { Handover } from '../domain/handover';
import type { Sheet } from '../domain/sheet';
import { createTimestamp, type Timestamp } from '../domain/time';
import { deleteFiles } from '../storage/deletion';
import { recordExport } from '../storage/handoverRepository';
import { DIRECTORIES } from '../storage/storage';
import { throwIfCancelled, type ExportJob } from './exportJob';
import { readHandoverPdf } from './handoverFiles';
import type { PdfFile } from './pdf/pdfDocument';

/** What an export has prepared and not yet committed. */
export interface StagedExport {
  issuedAt: Timestamp;
  /** The sheets as they were printed. */
  sheets: Sheet[];
  /** The new log entries, whose files are written already. */
  handovers: Handover[];
}

type HandoverDetails = Pick<
  Handover,
  'sheetId' | 'revision' | 'title' | 'site' | 'sheets' | 'contentHash' | 'includesPrices'
>;

/** A second export waits, and then finds the revision that the first one issued. */
const issueMutex = new Mutex();

/** Writes and verifies the file of a new log entry, and adds the entry to `staged`. */
export async function stageHandover(
  { services, storage }: ExportJob,
  staged: StagedExport,
  { bytes, pageCount }: PdfFile,
  details: HandoverDetails,
): Promise<Handover> {
  const id = services.cryptography.createId();
  const handover: Handover = {
    ...details,
    id,
    issuedAt: staged.issuedAt,
    filePath: `${DIRECTORIES.handovers}/${id}.pdf`,
    sha256: await services.cryptography.computeSha256(bytes),
    byteCount: bytes.length,
    pageCount,
  };
  // Staged before the write, so that a partly written file is deleted too.
  staged.handovers.push(handover);
  await storage.documents.writeBytes(handover.filePath, bytes);
  if (!(await readHandoverPdf(services, handover))) {
    throw new Error(`${handover.filePath} differs from the bytes written`);
  }
  return handover;
}

/**
 * Runs `stageExport`, then commits its log entries and statuses in one transaction. After a failure
 * or a cancel it deletes the staged files. If the app is killed, `deleteOrphanedFiles` does.
 */
export function runIssueTransaction(
  job: ExportJob,
  stageExport: (staged: StagedExport) => Promise<Handover>,
): Promise<Handover> {
  const { services, storage, signal } = job;
  return issueMutex.runExclusive(async () => {
    const staged: StagedExport = { issuedAt: createTimestamp(), sheets: [], handovers: [] };
    try {
      const handover = await stageExport(staged);
      await storage.database.write(async (orm) => {
        await recordExport(orm, staged.sheets, staged.handovers, staged.issuedAt);
        throwIfCancelled(signal);
      });
      return handover;
    } catch (error) {
      const paths = staged.handovers.map((handover) => handover.filePath);
      await deleteFiles(storage.documents, paths).catch(services.crashReporter.reportError);
      throw error;
    }
  });
}
