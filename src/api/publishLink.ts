import dayjs from 'dayjs';

import type { Handover } from '../domain/handover';
import { LINK_LIFETIME_DAYS, type Link } from '../domain/link';
import { formatSites } from '../export/reportText';
import { formatSheetTitle } from '../i18n/formatSheet';
import type { Services } from '../services/services';
import type { UploadRequest } from '../services/uploader/uploader';
import { insertLink, updateLinkState } from '../storage/linkRepository';
import type { Storage } from '../storage/storage';
import type { ApiFailure, ApiResult } from './apiResult';
import { createHandover, uploadPdf, type NewHandover } from './client';
import { activeUploadIds, revokeLink } from './linkOperations';
import type { ServerConnection } from './serverConnection';

const MAX_PDF_BYTE_COUNT = 100 * 1024 * 1024;
const MAX_SHEET_COUNT = 1000;

/** Its data is the recipient's URL. Null if the job was cancelled. */
export type PublishResult = ApiResult<string> | null;

interface UploadJob extends Pick<UploadRequest, 'signal' | 'onProgress'> {
  services: Services;
  storage: Storage;
  connection: ServerConnection;
}

/** Returns the limit of the server that `handover` exceeds, if any. */
export function findExceededLimit({ byteCount, sheets }: Handover): ApiFailure | undefined {
  if (byteCount > MAX_PDF_BYTE_COUNT) return 'tooLarge';
  return sheets.length > MAX_SHEET_COUNT ? 'tooManySheets' : undefined;
}

/** Everything that leaves the phone apart from the PDF. */
function describeHandover(handover: Handover): NewHandover {
  const { title, sheets, sha256, byteCount } = handover;
  return {
    title,
    site: formatSites(handover),
    sheets: sheets.map((sheet) => ({
      sheetNumber: sheet.number,
      revision: sheet.revision,
      title: formatSheetTitle(sheet),
      recommendation: sheet.recommendation,
      resultCounts: sheet.resultCounts,
      isIncomplete: sheet.isIncomplete,
    })),
    sha256,
    sizeBytes: byteCount,
    expiresInDays: LINK_LIFETIME_DAYS,
    utcOffsetMinutes: dayjs().utcOffset(),
  };
}

/** Stores `link` before it uploads, so that the server never holds a PDF whose token is lost. */
async function storeAndUpload(
  { services, storage: { database }, signal, onProgress }: UploadJob,
  link: Link,
  fileUri: string,
): Promise<PublishResult> {
  activeUploadIds.add(link.id);
  try {
    await database.write((orm) => insertLink(orm, link));
    const upload = { fileUri, signal, onProgress };
    const result = await uploadPdf(services.uploader, link, upload);
    if (result.data && !signal.aborted) {
      await database.write((orm) => updateLinkState(orm, link.id, result.data));
      return { data: link.url };
    }
    // The PDF may have arrived all the same. If the revocation fails, the next refresh repeats it.
    revokeLink(database, link).catch(services.crashReporter.reportError);
    return result.failure && !signal.aborted ? result : null;
  } finally {
    activeUploadIds.delete(link.id);
  }
}

/** Uploads the PDF of `handover`. After a failure or a cancellation it has no new published link. */
export async function publishLink(job: UploadJob, handover: Handover): Promise<PublishResult> {
  const { storage, connection, signal } = job;
  if (!(await storage.documents.hasFile(handover.filePath))) return { failure: 'damagedPdf' };
  const fileUri = await storage.documents.getUri(handover.filePath);

  const creation = await createHandover(connection, describeHandover(handover), signal);
  if (signal.aborted) return null;
  if (creation.failure) return creation;

  const now = new Date().toISOString();
  const link: Link = {
    ...creation.data,
    handoverId: handover.id,
    serverUrl: connection.serverUrl,
    status: 'uploading',
    acknowledgement: null,
    revokedAt: null,
    createdAt: now,
    checkedAt: now,
  };
  return storeAndUpload(job, link, fileUri);
}
