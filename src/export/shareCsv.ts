import { findCommonSite } from '../domain/handover';
import type { Sheet } from '../domain/sheet';
import { t } from '../i18n';
import type { Services } from '../services/services';
import { buildReadingsCsv } from './csv';
import { createFileName, shareBytes } from './sharedFiles';

/** Shares the readings of `sheets`. A CSV is not a handover, so no status or log entry changes. */
export function shareReadingsCsv(services: Services, sheets: Sheet[]): Promise<void> {
  const sheetParts =
    sheets.length === 1 ? sheets.flatMap(({ board, number }) => [board, number]) : [];
  const nameParts = [findCommonSite(sheets), ...sheetParts, t('report.fileName.readings')];
  return shareBytes(services, {
    fileName: createFileName(nameParts, 'csv'),
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(buildReadingsCsv(sheets)),
  });
}
