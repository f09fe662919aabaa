import type { Handover } from '../domain/handover';
import { getCalendarDate } from '../domain/time';
import { t } from '../i18n';
import type { Services } from '../services/services';
import { createFileName, shareBytes } from './sharedFiles';

export class MissingPdfError extends Error {
  override name = 'MissingPdfError';
}

/** Returns null if the stored file is missing or no longer has the checksum it was issued with. */
export async function readHandoverPdf(
  { cryptography, fileSystem }: Services,
  { filePath, sha256 }: Handover,
): Promise<Uint8Array | null> {
  if (!(await fileSystem.documents.hasFile(filePath))) return null;
  const bytes = await fileSystem.documents.readBytes(filePath);
  return (await cryptography.computeSha256(bytes)) === sha256 ? bytes : null;
}

/** "Plant-B_DB-03_TS-270108-K4Q9_rev1.pdf" or "Handover-pack_Plant-B_2027-01-08.pdf". */
function getHandoverFileName({ revision, sheets, title, issuedAt }: Handover): string {
  const [sheet] = sheets;
  const parts =
    sheet && revision !== null
      ? [
          sheet.site,
          sheet.board.trim() || sheet.assetTag,
          sheet.number,
          t('report.fileName.revision', { revision }),
        ]
      : [...new Set([t('report.pack.title'), title]), getCalendarDate(issuedAt)];
  return createFileName(parts, 'pdf');
}

/** Opens the share sheet on the issued file. Throws `MissingPdfError` if it is gone or damaged. */
export async function shareHandover(services: Services, handover: Handover): Promise<void> {
  const bytes = await readHandoverPdf(services, handover);
  if (!bytes) throw new MissingPdfError(`Handover ${handover.id} has no intact file`);
  await shareBytes(services, {
    fileName: getHandoverFileName(handover),
    mimeType: 'application/pdf',
    bytes,
  });
}
