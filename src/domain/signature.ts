import { isReadyForHandover } from './readiness';
import type { Sheet } from './sheet';
import type { Timestamp } from './time';

export const SIGNATURE_ROLES = ['technician', 'reviewer', 'witness'] as const;
export type SignatureRole = (typeof SIGNATURE_ROLES)[number];

/** The coordinate space of `Signature.pathData`. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };

export interface Signature {
  id: string;
  role: SignatureRole;
  name: string;
  signedAt: Timestamp;
  /** The strokes, as SVG path data. */
  pathData: string;
}

export function removeSignature(sheet: Sheet, role: SignatureRole): Sheet {
  return { ...sheet, signatures: sheet.signatures.filter((signature) => signature.role !== role) };
}

/** Adds or replaces the signature of one role. The status stays as it is. */
export function signSheet(sheet: Sheet, signature: Signature): Sheet {
  if (!isReadyForHandover(sheet)) return sheet;
  const { signatures } = removeSignature(sheet, signature.role);
  return { ...sheet, signatures: [...signatures, signature] };
}

/** Returns the name typed on the QA tab, or else that of whoever signed as reviewer. */
export function getReviewerName({ reviewer, signatures }: Sheet): string {
  return reviewer.trim() || (signatures.find(({ role }) => role === 'reviewer')?.name ?? '');
}
