import { findAcceptRefusal, isAcceptance } from '../../domain/qa';
import { isIncomplete } from '../../domain/readiness';
import { applyChanges } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { serializeSheetContent } from '../../domain/sheetContent';
import type { Cryptography } from '../../services/cryptography/cryptography';

/**
 * Removes an Accept, a Ready status or signatures that the sheet's own content does not allow.
 * Returns `sheet` itself if there are none.
 */
export function withdrawUnearnedApprovals(sheet: Sheet): Sheet {
  const isAcceptRefused = isAcceptance(sheet.recommendation) && findAcceptRefusal(sheet) !== null;
  if (isAcceptRefused) {
    return applyChanges(sheet, { recommendation: null, status: 'draft', signatures: [] });
  }
  if (sheet.status !== 'draft' && !isIncomplete(sheet)) return sheet;
  // An incomplete sheet can be exported, and then shows as Incomplete.
  const status = sheet.status === 'exported' ? 'exported' : 'draft';
  return applyChanges(sheet, { status, signatures: [] });
}

/** Leaves out the paths of photos, which can differ between phones that hold the same sheet. */
export function hashSheetContent(cryptography: Cryptography, sheet: Sheet): Promise<string> {
  const photos = sheet.photos.map((photo) => ({ ...photo, fileUri: '' }));
  const content = serializeSheetContent({ ...withdrawUnearnedApprovals(sheet), photos });
  return cryptography.computeSha256(new TextEncoder().encode(content));
}
