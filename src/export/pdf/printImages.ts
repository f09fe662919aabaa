import type { Photo } from '../../domain/photo';
import { t } from '../../i18n';
import type { JpegOptions } from '../../services/imageProcessor/imageProcessor';
import { LOGO_EDGE_PIXELS } from '../../storage/photoFiles';
import { throwIfCancelled, type ExportJob } from '../exportJob';
import type { Letterhead, ReportContent } from '../reportContent';
import type { PrintPhoto } from '../templates/photoSection';

/** Five full pages of six photos. */
export const PHOTOS_PER_BATCH = 30;

/**
 * Keeps the HTML of a batch under 8 MB, since Android's WebView discards large documents. It gives
 * each photo of a full batch 140 kB, which is 28 MB for 200 photos.
 */
const BASE64_LENGTH_PER_BATCH = 5_600_000;

/** Tried in order until a photo fits its share of the batch. */
const PRINT_ENCODINGS: JpegOptions[] = [
  { maxEdgePixels: 1000, quality: 0.6 },
  { maxEdgePixels: 800, quality: 0.5 },
  { maxEdgePixels: 600, quality: 0.4 },
];

export class UnreadablePhotoError extends Error {
  override name = 'UnreadablePhotoError';

  constructor(
    readonly sheetNumber: string,
    readonly photoNumber: number,
    options: ErrorOptions,
  ) {
    super(`Cannot encode photo ${photoNumber} of sheet ${sheetNumber}`, options);
  }
}

export async function encodeLogo(
  { services, storage }: ExportJob,
  { logoPath }: Letterhead,
): Promise<string | null> {
  if (logoPath === null) return null;
  const uri = await storage.documents.getUri(logoPath);
  return services.imageProcessor.encodePngBase64(uri, { maxEdgePixels: LOGO_EDGE_PIXELS });
}

async function encodePhoto(job: ExportJob, photo: Photo, maxLength: number): Promise<string> {
  const uri = await job.storage.documents.getUri(photo.fileUri);
  let base64 = '';
  for (const encoding of PRINT_ENCODINGS) {
    base64 = await job.services.imageProcessor.encodeJpegBase64(uri, encoding);
    if (base64.length <= maxLength) break;
  }
  return base64;
}

/** Makes the print copies of `batch` one at a time, so that one decoded image is in memory. */
export async function encodePhotos(
  job: ExportJob,
  { sheet, missingPhotoIds }: ReportContent,
  batch: Photo[],
): Promise<PrintPhoto[]> {
  const total = sheet.photos.length;
  const maxLength = BASE64_LENGTH_PER_BATCH / Math.min(total, PHOTOS_PER_BATCH);
  const printPhotos: PrintPhoto[] = [];
  for (const photo of batch) {
    throwIfCancelled(job.signal);
    const number = sheet.photos.indexOf(photo) + 1;
    const message = t('handover.progress.photo', { number, total });
    job.onProgress({ fraction: 0.1 + (0.7 * number) / total, message });
    try {
      const isMissing = missingPhotoIds.includes(photo.id);
      const jpegBase64 = isMissing ? null : await encodePhoto(job, photo, maxLength);
      printPhotos.push({ ...photo, number, jpegBase64 });
    } catch (cause) {
      throw new UnreadablePhotoError(sheet.number, number, { cause });
    }
  }
  return printPhotos;
}
