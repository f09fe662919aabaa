import { findAcceptRefusal, isAcceptance, type AcceptRefusal } from './qa';
import { refreshLimits } from './readingLimit';
import type { Sheet } from './sheet';

/** A pure change to a sheet's content. It returns its input if it changes nothing. */
export type SheetEdit = (sheet: Sheet) => Sheet;

export interface EditOutcome {
  sheet: Sheet;
  /** Set if the edit withdrew an Accept recommendation. */
  acceptRefusal: AcceptRefusal | null;
}

/**
 * Enforces what must hold after any change from `previous` to `edited`: derived limits are
 * current, the sheet is an unsigned draft, and Accept never stands beside a failure.
 */
export function finalizeEdit(previous: Sheet, edited: Sheet): EditOutcome {
  const sheet: Sheet = { ...refreshLimits(previous, edited), status: 'draft', signatures: [] };
  const acceptRefusal = isAcceptance(sheet.recommendation) ? findAcceptRefusal(sheet) : null;
  return { sheet: acceptRefusal ? { ...sheet, recommendation: null } : sheet, acceptRefusal };
}
